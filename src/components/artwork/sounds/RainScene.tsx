import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import {
  buildCirclePath,
  buildEllipsePath,
  buildRaindropPath,
  getPointOnCircle,
  repeatPath,
  scatterPath,
} from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const FAR_RAIN = scatterPath(110, (random) =>
  buildRaindropPath(random(0, 410), random(-10, 230), 18, 0.14),
);
const NEAR_RAIN = scatterPath(28, (random) =>
  buildRaindropPath(random(0, 410), random(-20, 220), 38, 0.14),
);
const RIPPLES = [
  [330, 244],
  [284, 278],
]
  .map(([x, y]) =>
    repeatPath(3, (index) => buildEllipsePath(x, y, 9 + 15 * index, 2 + 3.4 * index)),
  )
  .join('');
const RIBS = repeatPath(19, (index) => {
  const angle = (Math.PI * (index + 1)) / 20;
  return `M0 -58L${118 * Math.cos(angle)} ${24 * Math.sin(angle)}`;
});

const GOLDEN_ANGLE_TURNS = 0.382;
const FLORETS = repeatPath(24, (index) => {
  const center = getPointOnCircle(
    { x: 0, y: 0 },
    6.2 * Math.sqrt(index + 0.4),
    index * GOLDEN_ANGLE_TURNS,
  );
  return repeatPath(4, (petalIndex) => {
    const { x, y } = getPointOnCircle(center, 3, petalIndex / 4 + index / 10);
    return buildCirclePath(x, y, 2.4);
  });
});
const HYDRANGEAS = [
  { x: 62, y: 226, color: PALETTE.indigo500 },
  { x: 168, y: 256, color: PALETTE.indigo400 },
  { x: 110, y: 252, color: PALETTE.plum400 },
];

/** A paper umbrella (蛇の目傘) over hydrangeas. */
export function RainScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.blue800, PALETTE.blue600, PALETTE.blue400]}>
      <GradientPath
        d="M0 186Q50 160 110 184T240 186T400 168V230H0Z"
        colors={[PALETTE.blue600, PALETTE.blue400]}
      />
      <GradientPath d="M0 222H400V300H0Z" colors={[PALETTE.blue600, PALETTE.blue800]} />
      <Glow x={200} y={140} radius={190} color={PALETTE.blue100} opacity={0.35} />
      <Path d={FAR_RAIN} fill={PALETTE.blue100} fillOpacity={0.35} />
      <Path d={NEAR_RAIN} fill={PALETTE.blue100} fillOpacity={0.7} />
      <Stroke d={RIPPLES} color={PALETTE.blue200} width={1.2} opacity={0.55} />
      <G transform="translate(208 128) rotate(16)">
        <Stroke d="M0 0V126" color={PALETTE.brown200} width={4.5} />
        <GradientPath
          d="M-118 0Q-66 -42 0 -58Q66 -42 118 0A118 24 0 0 1 -118 0Z"
          colors={[PALETTE.rose400, PALETTE.rose600]}
        />
        <Path
          d="M-84 -24L-62 -36A62 17 0 0 0 62 -36L84 -24A84 23 0 0 1 -84 -24Z"
          fill={PALETTE.paper}
        />
        <Stroke d={RIBS} color={PALETTE.brown800} width={0.9} opacity={0.3} />
        <Path d="M-13 -53l7-7v-8h12v8l7 7q-13 5-26 0Z" fill={PALETTE.brown900} />
      </G>
      <GradientPath
        d="M0 300V230q-4-24 8-44q30 12 32 44H170l16 34q34-14 58 10q-16 16-36 14l10 12Z"
        colors={[PALETTE.teal600, PALETTE.teal900]}
      />
      <GradientPath
        d="M70 250q-42-6-56 30q42 8 56-30ZM92 268q-34 4-32 36q32-2 32-36ZM136 270q-4 32 30 36q4-30-30-36Z"
        colors={[PALETTE.teal400, PALETTE.teal700]}
      />
      {HYDRANGEAS.map(({ x, y, color }) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Circle r={31} fill={color} />
          <GradientPath d={FLORETS} colors={[PALETTE.indigo100, PALETTE.indigo200, color]} />
        </G>
      ))}
    </ArtworkCanvas>
  );
}
