import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GlowingDisc } from '~/components/artwork/GlowingDisc';
import { GradientPath } from '~/components/artwork/GradientPath';
import {
  buildCrescentPath,
  buildSparklePath,
  buildStarFieldPath,
  scatterPath,
} from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const STARS = buildStarFieldPath(70, 400, 200);
const SLEEP_CURVE =
  'M86 128C100 128 100 190 118 190S136 146 152 146S166 184 184 184S200 138 218 138S232 172 250 172S268 140 282 136S302 122 314 120';
const SOUND_BARS = scatterPath(39, (random, index) => {
  const halfHeight = random(0.5, 2) + random(5, 8) * Math.sin(index / 3.5 - 1.6) ** 8;
  return `M${86 + 6 * index} ${214 - halfHeight}v${2 * halfHeight}`;
});
const MARKERS = [
  { x: 152, y: 146, color: PALETTE.amber600, glyph: 'M-4 -4h8l-8 8h8' },
  { x: 218, y: 138, color: PALETTE.plum400, glyph: 'M-5 -4h10v7h-5l-3 3v-3h-2Z' },
  { x: 282, y: 136, color: PALETTE.teal500, glyph: 'M-5 -2v4M0 -5v10M5 -3v6' },
];

/** One night's sleep curve with its sound markers, between the moon and the sunrise. */
export function ReportScene(): ReactElement {
  return (
    <ArtworkCanvas
      background={[PALETTE.indigo900, PALETTE.indigo700, PALETTE.plum400, PALETTE.rose200]}
    >
      <Path d={STARS} fill={PALETTE.paper} fillOpacity={0.7} />
      <Glow x={96} y={50} radius={70} color={PALETTE.indigo200} opacity={0.4} />
      <Path
        d={
          buildCrescentPath(96, 50, 15) +
          buildSparklePath(300, 52, 7) +
          buildSparklePath(356, 96, 5)
        }
        fill={PALETTE.amber100}
      />
      <GlowingDisc x={356} y={226} radius={22} />
      <GradientPath
        d="M0 218Q60 196 150 230T400 232V300H0Z"
        colors={[PALETTE.indigo500, PALETTE.plum400]}
      />
      <GradientPath
        d="M0 268Q100 244 220 266T400 256V300H0Z"
        colors={[PALETTE.indigo700, PALETTE.indigo800]}
      />
      <Rect
        x={72}
        y={84}
        width={256}
        height={160}
        rx={18}
        fill={PALETTE.indigo900}
        fillOpacity={0.25}
      />
      <Rect x={68} y={74} width={264} height={162} rx={18} fill={PALETTE.paper} />
      <Stroke d="M86 128H314M86 160H314" color={PALETTE.indigo100} width={1} />
      <GradientPath d={`${SLEEP_CURVE}V204H86Z`} colors={[PALETTE.indigo200, PALETTE.paper]} />
      <Stroke d={SLEEP_CURVE} color={PALETTE.indigo600} width={3} />
      <Stroke d={SOUND_BARS} color={PALETTE.teal400} width={2.6} />
      {MARKERS.map(({ x, y, color, glyph }) => (
        <G key={x} transform={`translate(${x} ${y - 34})`}>
          <Stroke d="M0 12V32" color={color} width={1.4} dashes={[1, 4]} />
          <Circle r={13} fill={color} />
          <Circle cy={34} r={4.5} fill={color} stroke={PALETTE.paper} strokeWidth={2} />
          <Stroke d={glyph} color={PALETTE.paper} width={1.8} />
        </G>
      ))}
    </ArtworkCanvas>
  );
}
