import type { ReactNode } from 'react';
import { AppText } from '~/components/AppText';
import { Touchable } from '~/components/controls/Touchable';
import { SNOOZE_MIN } from '~/domain/session/sleepSession';
import { useLayout } from '~/hooks/useLayout';
import { useRuntime } from '~/hooks/useRuntime';
import { SESSION_TEXT } from '~/locale/session';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE } from '~/theme/tokens';

const BUTTON_HEIGHT = { regular: 132, short: 96 };

/** Differs from Stop in size, colour and gesture, so that a half-asleep tap can only snooze. */
export function SnoozeButton(): ReactNode {
  const styles = useStyles();
  const { sessionController } = useRuntime();
  const minHeight = useLayout().isShort ? BUTTON_HEIGHT.short : BUTTON_HEIGHT.regular;
  return (
    <Touchable
      aria-label={SESSION_TEXT.snooze}
      accessibilityHint={SESSION_TEXT.snoozeLength(SNOOZE_MIN)}
      onPress={() => sessionController.snoozeAlarm()}
      style={[styles.button, { minHeight }]}
    >
      <AppText variant="value" color="onAccent">
        {SESSION_TEXT.snooze}
      </AppText>
      <AppText variant="detail" color="onAccent">
        {SESSION_TEXT.snoozeLength(SNOOZE_MIN)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    marginBottom: SPACE.md,
    borderRadius: RADIUS.leadCard,
    backgroundColor: colors.accent,
  },
}));
