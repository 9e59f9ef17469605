import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { GradientPath } from '~/components/artwork/GradientPath';
import { SKY_DETAIL_COLORS, type SkyColors } from '~/theme/skyColors';
import { HORIZON_PATHS } from './horizonPaths';

export interface LandscapeProps {
  colors: SkyColors;
  isMountainVisible: boolean;
}

/** Each ridge fades into the colour behind it, which reads as mist in the valley. */
export function Landscape({ colors, isMountainVisible }: LandscapeProps): ReactElement {
  const [far, middle, near] = colors.ridges;
  const [, , , haze] = colors.gradient;
  const townColor = colors.town ?? near;

  return (
    <>
      {isMountainVisible && (
        <>
          <GradientPath d={HORIZON_PATHS.mountain} colors={[townColor, far, haze]} />
          <Path d={HORIZON_PATHS.snowCap} fill={colors.cloud.highlight} />
          <Path d={HORIZON_PATHS.snowCap} fill={colors.glow} fillOpacity={0.25} />
          <Path d={HORIZON_PATHS.mountainShadow} fill={townColor} fillOpacity={0.18} />
        </>
      )}
      <GradientPath d={HORIZON_PATHS.farRidge} colors={[far, haze]} />
      <GradientPath d={HORIZON_PATHS.middleRidge} colors={[middle, far, far]} />
      <Path d={HORIZON_PATHS.cedars} fill={townColor} />
      <Path d={HORIZON_PATHS.buildings} fill={townColor} />
      <Path d={HORIZON_PATHS.windows} fill={colors.isDark ? SKY_DETAIL_COLORS.window : far} />
      <Path d={HORIZON_PATHS.nearRidge} fill={near} />
    </>
  );
}
