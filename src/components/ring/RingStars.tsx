import type { ReactElement } from 'react';
import Animated, { clamp, type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { useColors } from '~/theme/useColors';
import { STAR_PATHS } from './ringGeometry';
import { useFillAnimation } from './useFillAnimation';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface EarnedStarProps {
  index: number;
  animatedCount: SharedValue<number>;
}

function EarnedStar({ index, animatedCount }: EarnedStarProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => ({
    opacity: clamp(animatedCount.get() - index, 0, 1),
  }));
  return (
    <AnimatedPath
      testID="earned-star"
      d={STAR_PATHS[index]}
      fill={colors.star}
      stroke={colors.star}
      animatedProps={animatedProps}
    />
  );
}

/** Earned stars are solid and the others are outlines, so they differ by more than colour. */
export function RingStars({ starCount }: { starCount: number }): ReactElement {
  const colors = useColors();
  const animatedCount = useFillAnimation(starCount);

  return (
    <G strokeLinejoin="round">
      <Path
        d={STAR_PATHS.join('')}
        fill="none"
        stroke={colors.fieldBorder}
        strokeWidth={0.6}
        strokeOpacity={0.8}
      />
      {STAR_PATHS.slice(0, starCount).map((path, index) => (
        <EarnedStar key={path} index={index} animatedCount={animatedCount} />
      ))}
    </G>
  );
}
