import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { GlowingDisc } from '~/components/artwork/GlowingDisc';
import { buildCirclePath, buildStarFieldPath, repeatPath } from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const STARS = buildStarFieldPath(36, 400, 130);
const CREST_RADIUS = 52;
const ROW_COLORS = [
  PALETTE.blue400,
  PALETTE.blue600,
  PALETTE.blue600,
  PALETTE.blue700,
  PALETTE.blue700,
  PALETTE.blue800,
];

const ROWS = ROW_COLORS.map((color, rowIndex) => {
  const buildCrestsPath = (radius: number): string =>
    repeatPath(5, (index) =>
      buildCirclePath(100 * index + 50 * (rowIndex % 2), 196 + 26 * rowIndex, radius),
    );
  return {
    color,
    outline: buildCrestsPath(CREST_RADIUS),
    rings: repeatPath(4, (index) => buildCrestsPath(CREST_RADIUS - 11 * index)),
  };
});

/** The traditional wave pattern (青海波) under a full moon. */
export function WavesScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.indigo800, PALETTE.blue600, PALETTE.blue400]}>
      <Path d={STARS} fill={PALETTE.paper} fillOpacity={0.7} />
      <GlowingDisc x={250} y={112} radius={56} />
      {ROWS.map(({ color, outline, rings }, index) => (
        <G key={index}>
          <Path d={outline} fill={color} />
          <Stroke d={rings} color={PALETTE.blue100} width={2} opacity={0.9 - 0.12 * index} />
        </G>
      ))}
    </ArtworkCanvas>
  );
}
