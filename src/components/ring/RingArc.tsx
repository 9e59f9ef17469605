import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useColors } from '~/theme/useColors';
import { RING_CIRCUMFERENCE, RING_PATH, RING_STROKE_WIDTH } from './ringGeometry';
import { useFillAnimation } from './useFillAnimation';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function RingArc({ progress }: { progress: number }): ReactElement {
  const colors = useColors();
  const animatedProgress = useFillAnimation(Math.min(1, progress));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_CIRCUMFERENCE * (1 - animatedProgress.get()),
  }));

  return (
    <AnimatedPath
      testID="ring-arc"
      d={RING_PATH}
      fill="none"
      stroke={colors.sleep}
      strokeWidth={RING_STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}
