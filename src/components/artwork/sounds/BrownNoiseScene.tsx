import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import {
  buildCirclePath,
  buildPolylinePath,
  buildStarFieldPath,
  repeatPath,
} from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const GRAIN = buildStarFieldPath(240, 400, 300);

function buildWaveformPath(lineIndex: number): string {
  const points = Array.from({ length: 101 }, (_, index) => {
    const x = 4 * index;
    const amplitude = (8 + 78 * Math.exp(-(((x - 200) / 120) ** 2))) * (1 - lineIndex / 22);
    return { x, y: 150 + amplitude * Math.sin((x - 200) / 27 - 0.17 * lineIndex) };
  });
  return buildPolylinePath(points);
}

const WAVEFORM = buildWaveformPath(0);
const ECHOES = repeatPath(16, (index) => buildWaveformPath(index + 1));

/** A slow, low waveform with its echoes. */
export function BrownNoiseScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.brown900, PALETTE.brown800, PALETTE.brown900]}>
      <Glow x={200} y={150} radius={280} color={PALETTE.amber600} opacity={0.55} />
      <GradientPath
        d={buildCirclePath(200, 150, 108)}
        colors={[PALETTE.brown400, PALETTE.brown600, PALETTE.brown800]}
      />
      <Path d={GRAIN} fill={PALETTE.brown200} fillOpacity={0.2} />
      <Stroke d={ECHOES} color={PALETTE.amber200} width={1} opacity={0.5} />
      <Stroke d={WAVEFORM} color={PALETTE.amber100} width={3.5} />
    </ArtworkCanvas>
  );
}
