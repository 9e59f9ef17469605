import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

interface LoopingLayerProps {
  /** Only `transform` and `opacity`, so that a frame never redraws the children. */
  keyframes: CSSAnimationKeyframes;
  durationMs: number;
  easing?: 'linear' | 'ease-in-out';
  isPlaying: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Repeats `keyframes` on the UI thread. A paused layer keeps its position and requests no frames. */
export function LoopingLayer({
  keyframes,
  durationMs,
  easing = 'linear',
  isPlaying,
  style,
  children,
}: LoopingLayerProps): ReactElement {
  return (
    <Animated.View
      testID="sky-layer"
      style={[
        styles.layer,
        style,
        {
          animationName: keyframes,
          animationDuration: durationMs,
          animationTimingFunction: easing,
          animationIterationCount: 'infinite',
          animationPlayState: isPlaying ? 'running' : 'paused',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0 } });
