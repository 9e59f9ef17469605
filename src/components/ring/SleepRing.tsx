import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '~/theme/useColors';
import {
  buildStarPath,
  RING_CENTER,
  RING_CIRCUMFERENCE,
  RING_RADIUS,
  RING_STAR_COUNT,
  RING_STROKE_WIDTH,
} from './ringGeometry';

interface SleepRingProps {
  progress: number | null;
  starCount: number;
  size: number;
  children?: ReactNode;
}

const CIRCLE_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

export function SleepRing({ progress, starCount, size, children }: SleepRingProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Circle {...CIRCLE_PROPS} stroke={colors.sleepFill} />
        {progress !== null && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.sleep}
            strokeDasharray={[progress * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
        {Array.from({ length: RING_STAR_COUNT }, (_, index) => (
          <Path
            key={index}
            d={buildStarPath(index)}
            fill={index < starCount ? colors.star : colors.border}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
