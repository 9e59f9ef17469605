import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import { buildCrescentPath, buildStarFieldPath, repeatPath } from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { Train } from '~/components/artwork/Train';
import { PALETTE } from '~/theme/artworkColors';

const STARS = buildStarFieldPath(60, 400, 150);
const VIADUCT = `M-20 300V186H430V300${repeatPath(5, () => 'h-9V240a36 36 0 0 0-72 0V300h-9')}Z`;

export function NightTrainScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.indigo900, PALETTE.indigo600, PALETTE.plum400]}>
      <Path d={STARS} fill={PALETTE.paper} fillOpacity={0.7} />
      <Glow x={280} y={70} radius={90} color={PALETTE.indigo200} opacity={0.4} />
      <Path d={buildCrescentPath(284, 68, 26)} fill={PALETTE.amber100} />
      <GradientPath
        d="M0 140Q50 96 110 124T230 136T400 134V300H0Z"
        colors={[PALETTE.indigo600, PALETTE.indigo400, PALETTE.plum200]}
      />
      <GradientPath
        d="M0 250Q80 226 180 258T400 244V300H0Z"
        colors={[PALETTE.indigo600, PALETTE.indigo500]}
      />
      <Glow x={316} y={174} radius={70} color={PALETTE.amber200} opacity={0.9} />
      <Train
        frontX={312}
        railY={186}
        scale={1.25}
        bodyColor={PALETTE.indigo800}
        windowColor={PALETTE.amber200}
      />
      <Circle cx={310} cy={174} r={3.5} fill={PALETTE.paper} />
      <GradientPath d={VIADUCT} colors={[PALETTE.indigo900, PALETTE.indigo800]} />
      <Stroke d="M0 193H400" color={PALETTE.indigo600} width={1.2} />
    </ArtworkCanvas>
  );
}
