import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PALETTE } from '~/theme/artworkColors';
import { GradientPath } from './GradientPath';

interface MountainProps {
  summitX: number;
  summitY: number;
  scale: number;
}

/** Mount Fuji at dawn. */
export function Mountain({ summitX, summitY, scale }: MountainProps): ReactElement {
  return (
    <G transform={`translate(${summitX} ${summitY}) scale(${scale})`}>
      <GradientPath
        d="M-100 62Q-40 42 -10 1l5-1 5 2 5-2 5 1Q40 42 100 62Z"
        colors={[PALETTE.indigo400, PALETTE.plum200]}
      />
      <Path
        d="M-27 20Q-17 11 -10 1l5-1 5 2 5-2 5 1Q17 11 27 20l-9-4 1 8-8-8-2 9-5-8-4 10-4-10-7 8 1-9-9 7 2-7Z"
        fill={PALETTE.paper}
        fillOpacity={0.9}
      />
    </G>
  );
}
