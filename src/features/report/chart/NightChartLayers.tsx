import { Fragment, memo, type ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { ChartLabel } from '~/components/charts/ChartLabel';
import { useColors } from '~/theme/useColors';
import {
  createTimeScale,
  LANE_HEIGHT,
  LEVEL_PLOT_TOP,
  listTimeTicks,
  TIME_AXIS_TOP,
} from './chartGeometry';
import { EventLayer } from './EventLayer';
import { LevelLayer } from './LevelLayer';
import type { NightTimeline } from './nightTimeline';
import { StageLayer } from './StageLayer';

interface NightChartLayersProps {
  timeline: NightTimeline;
  chartWidth: number;
}

/** Memoised, so that dragging the cursor does not render the night again. */
export const NightChartLayers = memo(function NightChartLayers({
  timeline,
  chartWidth,
}: NightChartLayersProps): ReactNode {
  const colors = useColors();
  const layerProps = { timeline, scale: createTimeScale(timeline.minuteCount, chartWidth) };
  return (
    <>
      {listTimeTicks(layerProps).map(({ x, label }) => (
        <Fragment key={x}>
          <Line x1={x} x2={x} y1={LEVEL_PLOT_TOP} y2={TIME_AXIS_TOP} stroke={colors.border} />
          <ChartLabel x={x} y={TIME_AXIS_TOP + LANE_HEIGHT / 2} anchor="middle" text={label} />
        </Fragment>
      ))}
      <LevelLayer {...layerProps} />
      <EventLayer {...layerProps} />
      <StageLayer {...layerProps} />
    </>
  );
});
