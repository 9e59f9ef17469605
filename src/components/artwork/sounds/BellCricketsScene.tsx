import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { GlowingDisc } from '~/components/artwork/GlowingDisc';
import { buildGrassPath, buildStarFieldPath, scatterPath } from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const STARS = buildStarFieldPath(34, 400, 200);
const FAR_GRASS = scatterPath(46, (random, index) =>
  buildGrassPath(9 * index, 300, random(30, 70) + 0.22 * (index - 22) ** 2, random(-44, 44)),
);
const NEAR_GRASS = scatterPath(30, (random, index) =>
  buildGrassPath(14 * index, 304, random(20, 50) + 0.4 * (index - 14) ** 2, random(-50, 50)),
);

/** A bell cricket (鈴虫) sings with raised wings in front of the harvest moon. */
export function BellCricketsScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.indigo900, PALETTE.indigo700, PALETTE.indigo600]}>
      <Path d={STARS} fill={PALETTE.paper} fillOpacity={0.6} />
      <GlowingDisc x={200} y={140} radius={98} />
      <Path d={FAR_GRASS} fill={PALETTE.indigo700} />
      <Path d="M40 300C90 196 230 178 340 216C230 188 104 208 50 300Z" fill={PALETTE.indigo900} />
      <G transform="translate(200 178) rotate(-6)">
        <Path
          d="M14 -6C-30 -10 -52 -52 -30 -66C-8 -76 16 -44 14 -6Z"
          fill={PALETTE.indigo700}
          fillOpacity={0.75}
        />
        <Path
          d="M14 -6C-14 -26 -20 -72 4 -76C30 -76 30 -36 14 -6Z"
          fill={PALETTE.indigo800}
          fillOpacity={0.85}
        />
        <Stroke
          d="M12 -10Q-14 -34 -28 -58M13 -12Q10 -44 4 -68M11 -32l9-20M9 -40l-11-14M-8 -30l-22-10"
          color={PALETTE.amber200}
          width={0.8}
          opacity={0.6}
        />
        <Path
          d="M-46 2Q-24 -14 14 -9Q28 -11 32 -6Q44 -8 44 2Q42 10 30 8Q-14 18 -46 2Z"
          fill={PALETTE.indigo900}
        />
        <Stroke d="M-6 4L-38 -16" color={PALETTE.indigo900} width={6} />
        <Stroke
          d="M-39 -17L-60 26l-8 3M8 8L-4 15l-4 7M24 6l10 8 1 9h6M-44 1l-16-5M-44 3l-16 4"
          color={PALETTE.indigo900}
          width={2}
        />
        <Stroke
          d="M41 -3Q52 -56 84 -72M43 -1Q68 -32 92 -28"
          color={PALETTE.indigo900}
          width={1.1}
        />
      </G>
      <Path d={NEAR_GRASS} fill={PALETTE.indigo900} />
    </ArtworkCanvas>
  );
}
