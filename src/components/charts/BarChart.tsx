import { Fragment, type ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import { clampValue } from '~/domain/statistics';
import type { ColorName } from '~/theme/colors';
import { OPACITY } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import { AXIS_WIDTH } from './axisWidth';
import { ChartLabel } from './ChartLabel';
import { ChartSurface } from './ChartSurface';
import { GridLine } from './GridLine';

const CHART_HEIGHT = 160;
const PLOT_TOP = 10;
const PLOT_BOTTOM = 136;
const LABEL_Y = 150;
const BAR_WIDTH_RATIO = 0.62;
const BAR_RADIUS = 3;
const MIN_BAR_HEIGHT = 3;

interface Bar {
  /** Null draws a grey stub for a date without a record. */
  value: number | null;
  axisLabel: string | null;
}

interface BarChartProps {
  bars: Bar[];
  /** Ascending; the last one is the top of the chart. */
  gridLines: { value: number; label: string }[];
  goalValue: number | null;
  color: ColorName;
  selectedIndex: number | null;
  spokenSummary: string;
  spokenReadout: string;
  onSelect: (index: number) => void;
}

export function BarChart({
  bars,
  gridLines,
  goalValue,
  color,
  selectedIndex,
  onSelect,
  ...spokenProps
}: BarChartProps): ReactNode {
  const colors = useColors();
  const maxValue = gridLines[gridLines.length - 1].value;
  const getY = (value: number): number =>
    PLOT_BOTTOM - (value / maxValue) * (PLOT_BOTTOM - PLOT_TOP);
  const getSlotWidth = (chartWidth: number): number => (chartWidth - AXIS_WIDTH) / bars.length;
  const selectBar = (index: number): void => onSelect(clampValue(index, 0, bars.length - 1));

  function renderBar({ value, axisLabel }: Bar, index: number, slotWidth: number): ReactNode {
    const centerX = AXIS_WIDTH + (index + 0.5) * slotWidth;
    const width = slotWidth * BAR_WIDTH_RATIO;
    const height = Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getY(value ?? 0));
    return (
      <Fragment key={index}>
        <Rect
          x={centerX - width / 2}
          y={PLOT_BOTTOM - height}
          width={width}
          height={height}
          rx={BAR_RADIUS}
          fill={colors[value === null ? 'border' : color]}
          opacity={selectedIndex === null || selectedIndex === index ? 1 : OPACITY.disabled}
        />
        {axisLabel !== null && (
          <ChartLabel x={centerX} y={LABEL_Y} anchor="middle" text={axisLabel} />
        )}
      </Fragment>
    );
  }

  return (
    <ChartSurface
      {...spokenProps}
      height={CHART_HEIGHT}
      onTouch={({ x, chartWidth }) =>
        selectBar(Math.floor((x - AXIS_WIDTH) / getSlotWidth(chartWidth)))
      }
      onStep={(direction) => selectBar((selectedIndex ?? -1) + direction)}
      renderChart={(chartWidth) => (
        <>
          {gridLines.map(({ value, label }) => (
            <GridLine key={value} y={getY(value)} chartWidth={chartWidth} label={label} />
          ))}
          {bars.map((bar, index) => renderBar(bar, index, getSlotWidth(chartWidth)))}
          {goalValue !== null && (
            <Line
              x1={AXIS_WIDTH}
              x2={chartWidth}
              y1={getY(goalValue)}
              y2={getY(goalValue)}
              stroke={colors.text}
              strokeDasharray="4 4"
            />
          )}
        </>
      )}
    />
  );
}
