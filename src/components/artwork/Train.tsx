import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PALETTE } from '~/theme/artworkColors';
import { buildCirclePath, repeatPath } from './paths';
import { Stroke } from './Stroke';

const CAR_PITCH = 92;
const CARS = `${repeatPath(3, (index) => `M${-CAR_PITCH * (index + 2)} -3v-26q0-6 6-6h77q6 0 6 6v26Z`)}M-92 -3v-26q0-6 6-6h58q22 0 28 24q1 8-6 8Z`;
const WINDOWS = repeatPath(4, (carIndex) =>
  repeatPath(
    carIndex === 0 ? 3 : 4,
    (index) => `M${9 + 19 * index - CAR_PITCH * (carIndex + 1)} -27h14v11h-14Z`,
  ),
);
const WHEELS = repeatPath(
  8,
  (index) =>
    buildCirclePath(-20 - 46 * index, -3, 3.5) + buildCirclePath(-29 - 46 * index, -3, 3.5),
);

interface TrainProps {
  frontX: number;
  railY: number;
  scale: number;
  bodyColor: string;
  windowColor: string;
}

export function Train({ frontX, railY, scale, bodyColor, windowColor }: TrainProps): ReactElement {
  return (
    <G transform={`translate(${frontX} ${railY}) scale(${scale})`}>
      <Path d={WHEELS} fill={PALETTE.indigo900} />
      <Stroke d="M-66 -35l-8-6 9-6m-5 0h11" color={PALETTE.indigo800} width={1.4} />
      <Path d={CARS} fill={bodyColor} />
      <Path d={`${WINDOWS}M-25 -27h11q6 4 9 11h-20Z`} fill={windowColor} />
      <Stroke d="M-366 -10H-2" color={PALETTE.teal400} width={2.5} />
    </G>
  );
}
