import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GlowingDisc } from '~/components/artwork/GlowingDisc';
import { GradientPath } from '~/components/artwork/GradientPath';
import { buildCedarPath, scatterPath } from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const FAR_CEDARS = scatterPath(30, (random, index) =>
  buildCedarPath(14 * index, 116, random(18, 34) + 2.6 * Math.abs(index - 16)),
);
const NEAR_CEDARS = [
  [14, 170, 150],
  [58, 166, 114],
  [352, 168, 116],
  [392, 180, 160],
]
  .map(([x, y, height]) => buildCedarPath(x, y, height))
  .join('');
const ROCKS = [
  [98, 246, 1.2],
  [132, 256, 0.6],
  [300, 222, 0.9],
  [218, 270, 0.65],
  [146, 162, 0.5],
];
const FIREFLIES = [
  [92, 186],
  [312, 150],
  [274, 112],
  [128, 108],
  [346, 244],
  [48, 222],
];

/** A forest stream with mossy rocks and fireflies. */
export function StreamScene(): ReactElement {
  return (
    <ArtworkCanvas
      background={[PALETTE.teal500, PALETTE.teal100, PALETTE.teal200, PALETTE.teal200]}
    >
      <Glow x={224} y={90} radius={150} color={PALETTE.amber100} opacity={0.8} />
      <GradientPath d={FAR_CEDARS} colors={[PALETTE.teal600, PALETTE.teal400]} />
      <GradientPath
        d="M0 104Q110 100 220 112Q310 102 400 106V300H0Z"
        colors={[PALETTE.teal500, PALETTE.teal700, PALETTE.teal900]}
      />
      <GradientPath
        d="M218 111C150 124 122 146 170 170C214 192 110 214 56 300H300C270 256 346 206 256 168C192 142 196 128 238 111Z"
        colors={[PALETTE.paper, PALETTE.blue200, PALETTE.blue400]}
      />
      <Stroke
        d="M176 138q-6 12 22 24M222 170q34 16 24 36M206 192q-2 16-36 34M274 200q6 14-8 32M222 218q-14 14-34 24M160 262q-16 14-22 28M258 252q-6 16 0 34M192 274q26 9 52 0M112 260q22 7 44-2"
        color={PALETTE.white}
        width={2}
        opacity={0.75}
      />
      <GradientPath d={NEAR_CEDARS} colors={[PALETTE.teal800, PALETTE.teal800, PALETTE.teal700]} />
      <GradientPath
        d="M0 150Q80 142 140 182Q70 230 20 300H0ZM400 156Q330 152 290 178Q350 230 330 300H400Z"
        colors={[PALETTE.teal600, PALETTE.teal800, PALETTE.teal900]}
      />
      {ROCKS.map(([x, y, scale]) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Path d="M-32 0Q-32 -28 -6 -32Q24 -32 32 -2Q4 8 -32 0Z" fill={PALETTE.teal900} />
          <GradientPath
            d="M-28 -16Q-22 -30 -6 -32Q16 -32 26 -15Q12 -20 0 -15T-28 -16Z"
            colors={[PALETTE.teal400, PALETTE.teal600]}
          />
        </G>
      ))}
      {FIREFLIES.map(([x, y]) => (
        <GlowingDisc key={x} x={x} y={y} radius={2.6} />
      ))}
    </ArtworkCanvas>
  );
}
