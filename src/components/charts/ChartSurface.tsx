import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

const DRAG_THRESHOLD = 8;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartTouch {
  x: number;
  y: number;
  chartWidth: number;
  isTap: boolean;
}

interface ChartSurfaceProps {
  height: number;
  spokenSummary: string;
  spokenReadout: string;
  onTouch: (touch: ChartTouch) => void;
  /** Moves the selection for a screen reader. */
  onStep: (direction: 1 | -1) => void;
  renderChart: (chartWidth: number) => ReactNode;
}

/** An SVG of the available width. A tap or a horizontal drag selects; a vertical drag scrolls. */
export function ChartSurface({
  height,
  spokenSummary,
  spokenReadout,
  onTouch,
  onStep,
  renderChart,
}: ChartSurfaceProps): ReactNode {
  const [chartWidth, setChartWidth] = useState(0);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x, y }) => onTouch({ x, y, chartWidth, isTap: false }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }) => onTouch({ x, y, chartWidth, isTap: true }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // iOS derives its adjustable trait from this role only, not from `slider`.
        accessibilityRole="adjustable"
        aria-label={spokenSummary}
        aria-valuetext={spokenReadout}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {chartWidth > 0 && (
          <Svg width={chartWidth} height={height}>
            {renderChart(chartWidth)}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
