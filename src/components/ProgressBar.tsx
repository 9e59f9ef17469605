import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS } from '~/theme/tokens';

const BAR_HEIGHT = 6;

/** Decorative: the text beside it states the value. `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.sleepFill },
  fill: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.sleep },
}));
