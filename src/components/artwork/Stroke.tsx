import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  opacity?: number;
  dashes?: number[];
}

export function Stroke({ d, color, width, opacity = 1, dashes }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
