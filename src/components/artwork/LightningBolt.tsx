import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { SKY_DETAIL_COLORS } from '~/theme/skyColors';
import { Glow } from './Glow';

const TRUNK_PATH = 'M8 -130l-5 13 3 7-9 12 1 9-8 10 7 9-2 10 6 7-7 14 2 9-5 10 4 8-3 12';
const BRANCHES_PATH = 'M-10 -79l-9 6-2 10-8 7 1 9M1 -53l9 7 1 9 7 6M6 -110l8 8-1 8 6 7';

interface LightningBoltProps {
  x: number;
  groundY: number;
  scale: number;
}

export function LightningBolt({ x, groundY, scale }: LightningBoltProps): ReactElement {
  const color = SKY_DETAIL_COLORS.lightning;
  return (
    <G transform={`translate(${x} ${groundY}) scale(${scale})`}>
      <Glow x={10} y={-120} radius={72} color={color} opacity={0.34} />
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d={TRUNK_PATH} strokeWidth={9} strokeOpacity={0.06} />
        <Path d={TRUNK_PATH} strokeWidth={4.5} strokeOpacity={0.14} />
        <Path d={TRUNK_PATH} strokeWidth={1.5} />
        <Path d={BRANCHES_PATH} strokeWidth={0.8} strokeOpacity={0.7} />
      </G>
    </G>
  );
}
