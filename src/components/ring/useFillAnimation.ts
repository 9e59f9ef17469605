import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATION_MS } from '~/theme/tokens';

/**
 * Eases from 0 to `target`, and then to each new `target`. Reanimated's Reduce Motion setting is
 * known on the first render, so a full ring never shows for a frame before it starts to fill.
 */
export function useFillAnimation(target: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const animatedValue = useSharedValue(isMotionReduced ? target : 0);

  useEffect(() => {
    animatedValue.set(
      withTiming(target, { duration: DURATION_MS.fill, easing: Easing.out(Easing.quad) }),
    );
  }, [animatedValue, target]);

  return animatedValue;
}
