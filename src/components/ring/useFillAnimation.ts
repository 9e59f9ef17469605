import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '~/theme/tokens';

/** Eases from 0 to `target`, then to each new `target`. Under Reduce Motion `withTiming` jumps. */
export function useFillAnimation(target: number): SharedValue<number> {
  const animatedValue = useSharedValue(0);

  useEffect(() => {
    animatedValue.set(
      withTiming(target, { duration: DURATION_MS.fill, easing: Easing.out(Easing.quad) }),
    );
  }, [animatedValue, target]);

  return animatedValue;
}
