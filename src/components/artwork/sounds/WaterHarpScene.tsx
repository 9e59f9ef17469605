import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import {
  buildCirclePath,
  buildEllipsePath,
  repeatPath,
  scatterPath,
} from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const BAMBOO_GROVE = scatterPath(
  9,
  (random, index) => `M${10 + 48 * index + random(-12, 12)} ${random(-50, 0)}l${random(-8, 8)} 290`,
);
const PEBBLE_ROWS = [9, 10].map((count, rowIndex) =>
  scatterPath(count, (random, index) => {
    const offset = index - (count - 1) / 2;
    return buildEllipsePath(
      204 + 25 * offset,
      264 + 14 * rowIndex - 1.2 * offset ** 2,
      random(10, 14),
      random(6, 9),
    );
  }),
);
const RIPPLES = repeatPath(3, (index) =>
  buildEllipsePath(204, 172, 12 + 19 * index, 3 + 4.6 * index),
);
const RESONANCE = repeatPath(3, (index) =>
  buildEllipsePath(204, 258, 128 + 30 * index, 26 + 9 * index),
);

/** A bamboo spout drips into the stone basin above a buried water harp (水琴窟). */
export function WaterHarpScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.teal900, PALETTE.teal700, PALETTE.teal600]}>
      <Path
        d={BAMBOO_GROVE}
        fill="none"
        stroke={PALETTE.teal500}
        strokeOpacity={0.25}
        strokeWidth={11}
        strokeDasharray={[58, 2.5]}
      />
      <Glow x={204} y={140} radius={190} color={PALETTE.teal200} opacity={0.45} />
      <GradientPath d="M0 216Q200 196 400 216V300H0Z" colors={[PALETTE.teal800, PALETTE.teal900]} />
      <Stroke d={RESONANCE} color={PALETTE.teal400} width={1.2} opacity={0.35} />
      <GradientPath
        d="M116 172C102 222 128 264 204 264S306 222 292 172Z"
        colors={[PALETTE.blue600, PALETTE.blue800, PALETTE.indigo900]}
      />
      <GradientPath
        d={buildEllipsePath(204, 172, 88, 27)}
        colors={[PALETTE.blue600, PALETTE.blue400]}
      />
      <GradientPath
        d={buildEllipsePath(204, 172, 67, 18)}
        colors={[PALETTE.teal600, PALETTE.teal200]}
      />
      {PEBBLE_ROWS.map((row) => (
        <GradientPath key={row} d={row} colors={[PALETTE.teal500, PALETTE.blue800]} />
      ))}
      <Stroke d={RIPPLES} color={PALETTE.paper} width={1.5} opacity={0.8} />
      <GradientPath
        d="M66 42h24V232q-12 6-24 0Z"
        colors={[PALETTE.brown400, PALETTE.brown400, PALETTE.brown800]}
      />
      <Ellipse cx={78} cy={42} rx={12} ry={3.5} fill={PALETTE.brown200} />
      <Stroke d="M66 112q12 4 24 0M66 176q12 4 24 0" color={PALETTE.brown600} width={2.5} />
      <GradientPath d="M56 58L188 72L206 92L54 77Z" colors={[PALETTE.amber200, PALETTE.brown400]} />
      <Stroke d="M110 64l-2 18M160 70l-2 17" color={PALETTE.brown600} width={2} />
      <Path d="M188 72Q202 78 206 92Q190 88 188 72Z" fill={PALETTE.brown800} />
      <Glow x={204} y={134} radius={36} color={PALETTE.paper} opacity={0.5} />
      <Path
        d={`M204 116q9 15 9 21a9 9 0 0 1-18 0q0-6 9-21Z${buildCirclePath(204, 102, 3)}`}
        fill={PALETTE.paper}
      />
    </ArtworkCanvas>
  );
}
