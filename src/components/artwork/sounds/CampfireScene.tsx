import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import {
  buildCedarPath,
  buildCirclePath,
  buildEllipsePath,
  buildStarFieldPath,
  scatterPath,
} from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const STARS = buildStarFieldPath(40, 400, 150);
const CEDARS = scatterPath(19, (random, index) =>
  buildCedarPath(22 * index, 236, random(40, 70) + 1.5 * (index - 9) ** 2),
);
const SPARKS = scatterPath(14, (random) =>
  buildCirclePath(random(146, 260), random(34, 140), random(0.9, 2.2)),
);
const STONES = scatterPath(7, (random, index) =>
  buildEllipsePath(116 + 28 * index, 270 - 1.6 * (index - 3) ** 2, random(12, 16), random(7, 10)),
);

export function CampfireScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.indigo900, PALETTE.indigo700, PALETTE.plum600]}>
      <Path d={STARS} fill={PALETTE.paper} fillOpacity={0.6} />
      <Path d={CEDARS} fill={PALETTE.indigo900} />
      <GradientPath
        d="M0 232Q200 216 400 232V300H0Z"
        colors={[PALETTE.brown900, PALETTE.indigo900]}
      />
      <Glow x={200} y={196} radius={200} color={PALETTE.amber600} opacity={0.85} />
      <GradientPath
        d="M200 234C140 234 128 190 150 150C152 164 158 170 164 172C156 124 204 108 198 58C232 82 240 116 232 146C242 142 248 132 248 122C278 170 272 234 200 234Z"
        colors={[PALETTE.amber400, PALETTE.amber600, PALETTE.rose600]}
      />
      <GradientPath
        d="M200 234C164 232 158 204 168 186C172 194 178 196 182 196C178 162 206 150 208 120C226 144 222 168 218 184C228 182 234 174 238 168C248 204 236 232 200 234Z"
        colors={[PALETTE.amber200, PALETTE.amber400]}
      />
      <GradientPath
        d="M200 234C174 226 194 200 202 180C210 200 228 226 200 234Z"
        colors={[PALETTE.paper, PALETTE.amber100]}
      />
      <Stroke d="M148 222L256 248" color={PALETTE.brown800} width={19} />
      <Stroke d="M252 222L144 248" color={PALETTE.brown600} width={19} />
      <Stroke d="M240 221l-44 11M214 235l-48 11" color={PALETTE.brown800} width={1.4} />
      <Circle cx={144} cy={248} r={8} fill={PALETTE.brown200} />
      <Circle cx={256} cy={248} r={8} fill={PALETTE.brown400} />
      <GradientPath d={STONES} colors={[PALETTE.plum600, PALETTE.indigo900]} />
      <Path d={SPARKS} fill={PALETTE.amber400} />
    </ArtworkCanvas>
  );
}
