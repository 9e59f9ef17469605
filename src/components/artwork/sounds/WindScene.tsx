import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import { buildGrassPath, repeatPath, scatterPath } from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const FAR_GRASS = scatterPath(70, (random) =>
  buildGrassPath(random(-40, 400), 300, random(40, 84), random(24, 56)),
);
const NEAR_GRASS = scatterPath(44, (random) =>
  buildGrassPath(random(-40, 400), 304, random(24, 64), random(24, 60)),
);
const PLUME = repeatPath(
  8,
  (index) =>
    `M${26 - index} ${-112 + 2 * index}q${20 + 2.5 * index} ${-46 + 4 * index} ${58 + 5 * index - 0.7 * index ** 2} ${-50 + 8 * index}`,
);
const STALKS = [
  [14, 300, 0.95],
  [66, 330, 1],
  [176, 312, 0.66],
  [280, 322, 0.74],
];
const LEAVES = [
  [306, 112, 20],
  [168, 58, -20],
  [338, 168, 50],
];

/** Gusts over silver grass (すすき). */
export function WindScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.blue700, PALETTE.teal500, PALETTE.teal200]}>
      <Glow x={290} y={220} radius={220} color={PALETTE.amber100} opacity={0.6} />
      <GradientPath
        d="M0 214Q80 184 180 216T400 204V300H0Z"
        colors={[PALETTE.teal500, PALETTE.teal400]}
      />
      <Stroke
        d="M62 104C120 78 170 116 232 98C274 84 262 44 236 50C218 55 222 78 238 75M128 132C190 122 220 140 274 132C318 126 322 172 294 172C280 171 278 156 288 152"
        color={PALETTE.paper}
        width={4}
        opacity={0.92}
      />
      <Stroke
        d="M22 84C70 58 110 76 146 80M176 152q34 6 66 2M290 88q44-4 84-26"
        color={PALETTE.paper}
        width={1.8}
        opacity={0.5}
      />
      <Path d={FAR_GRASS} fill={PALETTE.teal600} />
      {STALKS.map(([x, y, scale]) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Stroke d="M0 0Q0 -60 26 -112" color={PALETTE.teal800} width={2} />
          <Stroke d={PLUME} color={PALETTE.amber100} width={2.2} opacity={0.85} />
        </G>
      ))}
      <Path d="M0 280Q140 264 400 288V300H0Z" fill={PALETTE.teal800} />
      <Path d={NEAR_GRASS} fill={PALETTE.teal800} />
      {LEAVES.map(([x, y, angle]) => (
        <Path
          key={x}
          d="M-11 0Q0 -9 11 0Q0 7 -11 0Z"
          fill={PALETTE.amber200}
          transform={`translate(${x} ${y}) rotate(${angle})`}
        />
      ))}
    </ArtworkCanvas>
  );
}
