import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import { buildCirclePath, repeatPath, scatterPath } from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const BLIND_SLATS = repeatPath(6, (index) => `M0 ${2 + 5 * index}H400`);
const CLOUDS = scatterPath(34, (random, index) =>
  buildCirclePath(12 * index, 306 - 0.36 * (index - 18) ** 2 * random(0.2, 1), random(22, 40)),
);
const GLASS = 'M-42 46A60 57 0 1 1 42 46Q0 56 -42 46Z';
const GOLDFISH = 'M16 0Q6 -11 -8 -2Q-16 -12 -24 -8Q-18 -2 -17 1Q-22 6 -21 11Q-12 9 -8 3Q6 10 16 0Z';

/** A glass wind chime (風鈴) with painted goldfish, under a bamboo blind. */
export function WindChimesScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.blue700, PALETTE.blue400, PALETTE.blue200]}>
      <GradientPath d={CLOUDS} colors={[PALETTE.rose100, PALETTE.blue200, PALETTE.blue200]} />
      <Glow x={192} y={112} radius={150} color={PALETTE.blue100} opacity={0.45} />
      <Path d="M0 0H400V29H0Z" fill={PALETTE.brown800} />
      <Stroke d={BLIND_SLATS} color={PALETTE.brown400} width={3} />
      <Stroke d="M70 0V29M186 0V29M330 0V29" color={PALETTE.brown900} width={2} />
      <G transform="translate(194 112) rotate(-6)">
        <Stroke d="M0 -82V44Q2 62 12 76" color={PALETTE.rose600} width={2} />
        <Path
          d={GLASS}
          fill={PALETTE.white}
          fillOpacity={0.62}
          stroke={PALETTE.white}
          strokeWidth={2}
        />
        <Ellipse
          cx={0}
          cy={46}
          rx={42}
          ry={6}
          fill={PALETTE.blue200}
          stroke={PALETTE.white}
          strokeWidth={1.5}
        />
        <Stroke
          d="M-48 24q14 9 30 4M8 32q18 4 36-7M36 12q-5-12 3-24"
          color={PALETTE.teal500}
          width={2.2}
          opacity={0.7}
        />
        <Path d={GOLDFISH} fill={PALETTE.rose600} transform="translate(-18 6) rotate(-18)" />
        <Path
          d={GOLDFISH}
          fill={PALETTE.rose400}
          transform="translate(20 16) rotate(200) scale(0.6)"
        />
        <Stroke d="M-46 -12Q-40 -34 -18 -42" color={PALETTE.white} width={4.5} />
        <Stroke d="M0 40L3 58" color={PALETTE.paper} width={5} />
        <GradientPath
          d="M-3 80L25 68Q44 118 88 142L62 166Q18 138 -3 80Z"
          colors={[PALETTE.paper, PALETTE.rose100, PALETTE.rose400]}
        />
      </G>
      <Stroke
        d="M276 92q10 20 2 42M294 82q15 30 3 62M112 104q-6 22 6 40M93 98q-9 32 9 58"
        color={PALETTE.paper}
        width={2}
        opacity={0.55}
      />
    </ArtworkCanvas>
  );
}
