import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { GradientPath } from '~/components/artwork/GradientPath';
import { LightningBolt } from '~/components/artwork/LightningBolt';
import { buildCirclePath, buildRaindropPath, scatterPath } from '~/components/artwork/paths';
import { PALETTE } from '~/theme/artworkColors';

const RAIN = scatterPath(90, (random) =>
  buildRaindropPath(random(90, 330), random(140, 220), 22, 0.2),
);
const VILLAGE_LIGHTS = scatterPath(12, (random) =>
  buildCirclePath(random(70, 190), random(272, 284), 1.2),
);

export function DistantThunderScene(): ReactElement {
  return (
    <ArtworkCanvas
      background={[PALETTE.indigo900, PALETTE.plum800, PALETTE.plum600, PALETTE.plum400]}
    >
      <GradientPath
        d="M-10 260V92a30 30 0 0 1 44-14a34 34 0 0 1 62 4L300 96a30 30 0 0 1 50-22a34 34 0 0 1 60 10V260Z"
        colors={[PALETTE.plum600, PALETTE.plum800, PALETTE.plum600, PALETTE.plum400]}
      />
      <Path d={RAIN} fill={PALETTE.plum200} fillOpacity={0.25} />
      <LightningBolt x={210} groundY={386} scale={2.2} />
      <GradientPath
        d="M84 146a22 22 0 0 1 16-38a30 30 0 0 1 36-30a36 36 0 0 1 42-32a42 42 0 0 1 74 22a30 30 0 0 1 40 30a25 25 0 0 1 26 48Z"
        colors={[PALETTE.plum200, PALETTE.plum400, PALETTE.plum600]}
      />
      <GradientPath
        d="M52 156q-12-8 8-12a24 24 0 0 1 40-12a30 30 0 0 1 54-10a24 24 0 0 1 40 8a32 32 0 0 1 58-10a24 24 0 0 1 40 12a20 20 0 0 1 36 12q34 4 14 12Z"
        colors={[PALETTE.indigo400, PALETTE.indigo700]}
      />
      <GradientPath
        d="M0 236Q60 208 130 238T270 240T400 224V300H0Z"
        colors={[PALETTE.plum800, PALETTE.plum600]}
      />
      <Path d="M0 268Q100 252 220 272T400 262V300H0Z" fill={PALETTE.indigo900} />
      <Path d={VILLAGE_LIGHTS} fill={PALETTE.amber200} />
    </ArtworkCanvas>
  );
}
