import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { GradientPath } from '~/components/artwork/GradientPath';
import { buildEllipsePath, scatterPath } from '~/components/artwork/paths';
import { HORIZON_WIDTH, SHORE_Y } from './horizonPaths';
import { Landscape, type LandscapeProps } from './Landscape';

const RIPPLE_DEPTH = 110;

/** The sun and the moon are above this `x`. */
const GLINT_X = -49;

/** Ripples get longer and sparser towards the viewer. */
const RIPPLES = scatterPath(200, (random) => {
  const nearness = random(0.1, 1) ** 2;
  const radiusX = random(6, 16) * (1 + 2 * nearness);
  return buildEllipsePath(
    random(-HORIZON_WIDTH, 0),
    SHORE_Y + RIPPLE_DEPTH * nearness,
    radiusX,
    0.4,
  );
});
const GLINTS = scatterPath(26, (random, index) =>
  buildEllipsePath(
    GLINT_X + random(-13, 13),
    SHORE_Y + 19 + 2 * random(index, index + 1),
    random(3, 14) * (1 - index / 36),
    0.55,
  ),
);

interface LakeProps extends LandscapeProps {
  surfacePath: string;
  /** The opacity of the sunlight or moonlight on the water. */
  glintOpacity: number;
}

/** Mirrors the landscape about `SHORE_Y`, between an opaque and a translucent layer of water. */
export function Lake({ surfacePath, glintOpacity, ...landscapeProps }: LakeProps): ReactElement {
  const { colors } = landscapeProps;
  const waterColors = [...colors.gradient].reverse();

  return (
    <G testID="lake">
      <GradientPath d={surfacePath} colors={waterColors} />
      <G transform={`translate(0 ${2 * SHORE_Y}) scale(1 -1)`}>
        <Landscape {...landscapeProps} />
      </G>
      <GradientPath d={surfacePath} colors={waterColors.slice(1)} opacity={0.45} />
      <Path d={RIPPLES} fill={colors.cloud.highlight} fillOpacity={0.45} />
      <Path d={GLINTS} fill={colors.glow} fillOpacity={0.55 * glintOpacity} />
    </G>
  );
}
