import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { IconLabel } from '~/components/IconLabel';
import type { IconName } from '~/components/iconNames';
import { useRuntime } from '~/hooks/useRuntime';
import { createStyleHook } from '~/theme/createStyleHook';
import { DURATION_MS, RADIUS, SIZE, SPACE } from '~/theme/tokens';

const HOLD_DURATION_MS = 700;
const LARGE_HEIGHT = 76;

interface HoldButtonProps {
  label: string;
  icon: IconName;
  onHold: () => void;
  isLarge?: boolean;
}

/** Acts after a long press, so that a stray touch does nothing. A screen reader activates it directly. */
export function HoldButton({ label, icon, onHold, isLarge }: HoldButtonProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useRuntime().services;
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.value }] }));

  function completeHold(): void {
    haptics.playConfirmation();
    onHold();
  }

  function animateProgress(toValue: number, duration: number): void {
    // The fill shows how long to hold, so it also runs under Reduce Motion.
    progress.value = withTiming(toValue, {
      duration,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={completeHold}
      onAccessibilityTap={completeHold}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={completeHold}
      onPressIn={() => animateProgress(1, HOLD_DURATION_MS)}
      onPressOut={() => animateProgress(0, DURATION_MS.short)}
      style={[styles.button, isLarge && styles.large]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.progress, progressStyle]} />
      <IconLabel icon={icon} label={label} variant={isLarge ? 'title' : 'label'} color="text" />
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: SIZE.primaryButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  large: { minHeight: LARGE_HEIGHT },
  progress: { backgroundColor: colors.accent, opacity: 0.35, transformOrigin: 'left' },
}));
