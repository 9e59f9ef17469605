import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from '~/theme/artworkColors';
import { ArtworkCanvas } from './ArtworkCanvas';
import { Glow } from './Glow';
import { GlowingDisc } from './GlowingDisc';
import { GradientPath } from './GradientPath';
import { Mountain } from './Mountain';
import {
  buildCedarPath,
  buildCrescentPath,
  buildSparklePath,
  buildStarFieldPath,
  scatterPath,
} from './paths';
import { Stroke } from './Stroke';

const BANNER_WIDTH = 1100;
const STARS = buildStarFieldPath(150, BANNER_WIDTH, 190);
const SPARKLES =
  buildSparklePath(430, 70, 11) +
  buildSparklePath(672, 112, 8) +
  buildSparklePath(396, 108, 6) +
  buildSparklePath(300, 64, 6);
const CEDARS = scatterPath(16, (random, index) =>
  buildCedarPath((index < 8 ? 200 : 740) + 12 * index, 284, random(30, 58)),
);
const TASK_ROWS = [
  { y: 0, length: 76 },
  { y: 38, length: 56 },
  { y: 76, length: 68 },
];

/** The butler's list for tomorrow, with a bow tie, between night and dawn. */
export function PremiumIllustration(): ReactElement {
  return (
    <ArtworkCanvas
      width={BANNER_WIDTH}
      background={[
        PALETTE.indigo900,
        PALETTE.indigo700,
        PALETTE.plum400,
        PALETTE.rose200,
        PALETTE.amber400,
      ]}
    >
      <Path d={STARS} fill={PALETTE.paper} fillOpacity={0.75} />
      <Path d={SPARKLES + buildCrescentPath(750, 72, 26)} fill={PALETTE.amber200} />
      <GlowingDisc x={730} y={228} radius={34} />
      <Mountain summitX={346} summitY={160} scale={1.4} />
      <GradientPath
        d="M0 226Q120 196 260 232T560 232T820 236T1100 214V300H0Z"
        colors={[PALETTE.indigo500, PALETTE.plum400]}
      />
      <Path d={CEDARS} fill={PALETTE.indigo800} />
      <Path d="M0 262Q200 280 420 268T800 274T1100 258V300H0Z" fill={PALETTE.indigo800} />
      <Glow x={550} y={150} radius={230} color={PALETTE.amber200} opacity={0.6} />
      <G transform="translate(550 152) rotate(-4)">
        <Rect
          x={-82}
          y={-98}
          width={164}
          height={196}
          rx={18}
          fill={PALETTE.amber200}
          fillOpacity={0.55}
          transform="rotate(10)"
        />
        <Rect x={-82} y={-98} width={164} height={196} rx={18} fill={PALETTE.paper} />
        <GradientPath
          d="M0 -60L26 -75Q33 -60 26 -45L-26 -75Q-33 -60 -26 -45Z"
          colors={[PALETTE.indigo500, PALETTE.indigo700]}
        />
        <Rect x={-6} y={-67} width={12} height={14} rx={4} fill={PALETTE.amber400} />
        {TASK_ROWS.map(({ y, length }) => (
          <G key={y} transform={`translate(-48 ${y - 12})`}>
            <Circle r={12} fill={PALETTE.teal600} />
            <Stroke d="M-5 0l4 4 6-8" color={PALETTE.paper} width={2.6} />
            <Stroke d={`M28 0h${length}`} color={PALETTE.indigo200} width={7} />
          </G>
        ))}
      </G>
    </ArtworkCanvas>
  );
}
