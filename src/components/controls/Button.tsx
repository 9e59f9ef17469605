import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import type { IconName } from '~/components/iconNames';
import type { ColorName } from '~/theme/colors';
import { createStyleHook } from '~/theme/createStyleHook';
import { FLEX } from '~/theme/flexStyles';
import { RADIUS, SIZE, SPACE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onAccent',
  tinted: 'accent',
  text: 'accent',
  destructive: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** For a label that is clear only beside its surroundings. */
  spokenLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={variant === 'filled' ? 'heading' : 'label'}
        color={color}
        isCentered
        style={FLEX.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  filled: { minHeight: SIZE.primaryButton, backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentFill },
  text: {},
  destructive: { backgroundColor: colors.errorFill },
}));
