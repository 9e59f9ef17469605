import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HORIZON_WIDTH, SHORE_Y, SKYLINE_Y } from './horizonPaths';
import { Lake } from './Lake';
import { Landscape, type LandscapeProps } from './Landscape';
import type { SkyLayout } from './skyLayout';

/** Anti-aliasing leaves a line between shapes that only touch. */
const SEAM_OVERLAP = 2;

interface HorizonProps extends LandscapeProps {
  /** The opacity of the sunlight or moonlight on the lake. */
  glintOpacity: number;
  layout: SkyLayout;
}

function buildBandPath(topY: number, bottomY: number): string {
  return `M0 ${topY}V${bottomY}H${-HORIZON_WIDTH}V${topY}Z`;
}

/** Draws everything below the sky, in the coordinates of `HORIZON_PATHS`. */
export function Horizon({ glintOpacity, layout, ...landscapeProps }: HorizonProps): ReactElement {
  const { width, scale } = layout;
  const height = Math.floor(layout.height - layout.horizonY + SKYLINE_Y * scale);
  const bottomY = height / scale;
  const [, , groundColor] = landscapeProps.colors.ridges;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / scale} 0 ${width / scale} ${bottomY}`}
      style={styles.horizon}
    >
      <Landscape {...landscapeProps} />
      <Path d={buildBandPath(SHORE_Y - SEAM_OVERLAP, bottomY)} fill={groundColor} />
      {layout.hasLake && (
        <Lake
          {...landscapeProps}
          surfacePath={buildBandPath(SHORE_Y, bottomY)}
          glintOpacity={glintOpacity}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ horizon: { position: 'absolute', bottom: 0 } });
