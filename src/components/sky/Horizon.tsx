import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GradientPath } from '~/components/artwork/GradientPath';
import { SKY_DETAIL_COLORS, type SkyColors } from '~/theme/skyColors';
import { HORIZON_PATHS, HORIZON_SIZE } from './horizonPaths';
import type { SkyLayout } from './skyLayout';

interface HorizonProps {
  colors: SkyColors;
  layout: SkyLayout;
}

/** Each ridge fades into the colour behind it, which reads as mist in the valley. */
export function Horizon({ colors, layout }: HorizonProps): ReactElement {
  const { width, height } = HORIZON_SIZE;
  const [far, middle, near] = colors.ridges;
  const [, , , haze] = colors.gradient;
  const townColor = colors.town ?? near;

  return (
    <Svg
      width={layout.width}
      height={Math.ceil(height * layout.scale)}
      viewBox={`${-width} 0 ${width} ${height}`}
      preserveAspectRatio="xMaxYMin slice"
      style={styles.horizon}
    >
      <GradientPath d={HORIZON_PATHS.mountain} colors={[colors.cloud.shade, far, haze]} />
      <Path d={HORIZON_PATHS.snowCap} fill={colors.cloud.highlight} fillOpacity={0.85} />
      <GradientPath d={HORIZON_PATHS.farRidge} colors={[far, haze]} />
      <GradientPath d={HORIZON_PATHS.middleRidge} colors={[middle, far, far]} />
      <Path d={HORIZON_PATHS.cedars} fill={townColor} />
      <Path d={HORIZON_PATHS.buildings} fill={townColor} />
      <Path d={HORIZON_PATHS.nearRidge} fill={near} />
      <Path d={HORIZON_PATHS.windows} fill={colors.isDark ? SKY_DETAIL_COLORS.window : middle} />
    </Svg>
  );
}

const styles = StyleSheet.create({ horizon: { position: 'absolute', bottom: 0 } });
