import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GlowingDisc } from '~/components/artwork/GlowingDisc';
import { GradientPath } from '~/components/artwork/GradientPath';
import { Mountain } from '~/components/artwork/Mountain';
import {
  buildCirclePath,
  buildCrescentPath,
  buildSpokesPath,
  getPointOnCircle,
  repeatPath,
} from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const WINDOW = buildCirclePath(200, 128, 96);
const BLOSSOMS = [
  [227, 67],
  [244, 52],
  [256, 90],
  [254, 68],
  [273, 78],
]
  .map(([x, y]) =>
    repeatPath(5, (index) => {
      const petal = getPointOnCircle({ x, y }, 3.4, index / 5);
      return buildCirclePath(petal.x, petal.y, 2.3);
    }),
  )
  .join('');
const CLOCK_CENTER = { x: 296, y: 222 };
const CLOCK_TICKS = buildSpokesPath(CLOCK_CENTER, [18, 20], 12);

function SleepingCat(): ReactElement {
  return (
    <G transform="translate(140 244)">
      <Ellipse cx={0} cy={15} rx={82} ry={7} fill={PALETTE.indigo900} fillOpacity={0.5} />
      <GradientPath
        d="M-76 -2Q0 -16 76 -2Q82 6 76 13Q0 21 -76 13Q-82 6 -76 -2Z"
        colors={[PALETTE.teal400, PALETTE.teal600]}
      />
      <GradientPath
        d="M-56 -10C-60 -52 -4 -62 26 -36L40 0H-42Q-55 0 -56 -10Z"
        colors={[PALETTE.paper, PALETTE.rose100]}
      />
      <Path d="M-42 -39Q-22 -54 4 -48Q2 -30 -16 -30Q-34 -24 -42 -39Z" fill={PALETTE.amber400} />
      <Stroke d="M-52 -10Q-48 4 -8 -1" color={PALETTE.amber600} width={11} />
      <Path
        d="M8 -18Q8 -28 13 -34L13 -51L27 -41Q35 -43 42 -40L57 -48L55 -31Q60 -24 59 -16Q56 1 33 0Q9 -1 8 -18Z"
        fill={PALETTE.paper}
        stroke={PALETTE.rose100}
        strokeLinejoin="round"
      />
      <Path d="M16 -45l7 5-7 5ZM53 -42l-7 4 6 5ZM31 -14h5l-2.5 3Z" fill={PALETTE.rose200} />
      <Stroke d="M18 -20q4 4 9 1M40 -18q5 4 9 0" color={PALETTE.brown800} width={1.5} />
    </G>
  );
}

function AlarmClock(): ReactElement {
  return (
    <>
      <Ellipse cx={296} cy={256} rx={32} ry={4} fill={PALETTE.indigo900} fillOpacity={0.5} />
      <Stroke
        d="M282 244l-5 10M310 244l5 10M296 196v-6m-4 0h8"
        color={PALETTE.amber400}
        width={3.5}
      />
      <Path d="M268 203a11 11 0 0 1 18-13ZM324 203a11 11 0 0 0-18-13Z" fill={PALETTE.amber400} />
      <Circle
        cx={CLOCK_CENTER.x}
        cy={CLOCK_CENTER.y}
        r={26}
        fill={PALETTE.paper}
        stroke={PALETTE.teal400}
        strokeWidth={4.5}
      />
      <Stroke d={CLOCK_TICKS} color={PALETTE.indigo400} width={1.2} />
      <Stroke d="M291 232l5-10-14-6" color={PALETTE.indigo800} width={2.2} />
      <Stroke
        d="M332 190q6 6 7 15M340 183q9 9 10 22"
        color={PALETTE.amber200}
        width={1.8}
        opacity={0.7}
      />
    </>
  );
}

/** Dawn in a round window, a sleeping cat and an alarm clock. */
export function WakeScene(): ReactElement {
  return (
    <ArtworkCanvas
      background={[
        PALETTE.indigo500,
        PALETTE.indigo200,
        PALETTE.rose100,
        PALETTE.amber200,
        PALETTE.amber400,
        PALETTE.amber400,
      ]}
    >
      <Path d={buildCrescentPath(166, 74, 13)} fill={PALETTE.paper} />
      <GlowingDisc x={238} y={146} radius={22} isRisingSun />
      <Mountain summitX={176} summitY={118} scale={1} />
      <Stroke
        d="M226 112h46M250 120h44M110 116h30"
        color={PALETTE.paper}
        width={5}
        opacity={0.55}
      />
      <GradientPath
        d="M100 176Q140 164 190 178T300 164V230H100Z"
        colors={[PALETTE.teal400, PALETTE.teal100]}
      />
      <GradientPath
        d="M100 190Q160 204 210 194T300 192V230H100Z"
        colors={[PALETTE.teal500, PALETTE.teal400]}
      />
      <Stroke
        d="M300 70L268 76L250 66L226 68M268 76L256 90M250 66L244 52"
        color={PALETTE.plum800}
        width={2.2}
      />
      <Path d={BLOSSOMS} fill={PALETTE.rose400} />
      {/* The wall winds clockwise and WINDOW anticlockwise, which cuts the opening. */}
      <GradientPath
        d={`M0 0H400V300H0Z${WINDOW}`}
        colors={[PALETTE.indigo800, PALETTE.indigo600]}
      />
      <Stroke d={WINDOW} color={PALETTE.indigo900} width={6} />
      <GradientPath d="M0 238H400V300H0Z" colors={[PALETTE.indigo700, PALETTE.indigo800]} />
      <Glow x={220} y={160} radius={230} color={PALETTE.rose200} opacity={0.3} />
      <SleepingCat />
      <AlarmClock />
    </ArtworkCanvas>
  );
}
