import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Stroke } from '~/components/artwork/Stroke';
import { useColors } from '~/theme/useColors';
import { RingArc } from './RingArc';
import {
  RING_CIRCUMFERENCE,
  RING_PATH,
  RING_STROKE_WIDTH,
  RING_VIEW_BOX_SIZE,
} from './ringGeometry';
import { RingStars } from './RingStars';

const DOT_COUNT = 40;
const DOT_LENGTH = 0.1;
const DOT_DASHES = [DOT_LENGTH, RING_CIRCUMFERENCE / DOT_COUNT - DOT_LENGTH];

interface SleepRingProps {
  /** From 0 to 1, or null when there is no record. */
  progress: number | null;
  /** From 0 to 10. */
  starCount: number;
  size: number;
  /** Centred in the opening, whose diameter is 69% of `size`. */
  children?: ReactNode;
}

export function SleepRing({ progress, starCount, size, children }: SleepRingProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${RING_VIEW_BOX_SIZE} ${RING_VIEW_BOX_SIZE}`}>
          {progress === null ? (
            <Stroke
              d={RING_PATH}
              color={colors.fieldBorder}
              width={2}
              opacity={0.6}
              dashes={DOT_DASHES}
            />
          ) : (
            <Stroke d={RING_PATH} color={colors.sleepFill} width={RING_STROKE_WIDTH} />
          )}
          {progress !== null && progress > 0 && <RingArc progress={progress} />}
          <RingStars starCount={starCount} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
