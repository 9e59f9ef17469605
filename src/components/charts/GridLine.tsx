import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { useColors } from '~/theme/useColors';
import { AXIS_WIDTH } from './axisWidth';
import { ChartLabel } from './ChartLabel';

interface GridLineProps {
  y: number;
  chartWidth: number;
  label: string;
}

export function GridLine({ y, chartWidth, label }: GridLineProps): ReactNode {
  const colors = useColors();
  return (
    <>
      <ChartLabel x={0} y={y} text={label} />
      <Line x1={AXIS_WIDTH} x2={chartWidth} y1={y} y2={y} stroke={colors.border} />
    </>
  );
}
