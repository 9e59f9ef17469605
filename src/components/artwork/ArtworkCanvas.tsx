import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { GradientPath } from './GradientPath';

const DEFAULT_WIDTH = 400;
const HEIGHT = 300;

interface ArtworkCanvasProps {
  background: readonly string[];
  width?: number;
  children: ReactNode;
}

/** Fills its parent and crops around the centre, so a square shows `x` from 50 to 350. */
export function ArtworkCanvas({
  background,
  width = DEFAULT_WIDTH,
  children,
}: ArtworkCanvasProps): ReactElement {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <GradientPath d={`M0 0H${width}V${HEIGHT}H0Z`} colors={background} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
