import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { ChartSurface, type ChartTouch } from '~/components/charts/ChartSurface';
import { IconLabel } from '~/components/IconLabel';
import type { Night } from '~/domain/sleep/night';
import type { Recording } from '~/domain/sleep/recording';
import { clampValue } from '~/domain/statistics';
import { usePreview } from '~/features/sounds/usePreview';
import { joinSpoken } from '~/locale/format';
import { REPORT_TEXT } from '~/locale/report';
import { useColors } from '~/theme/useColors';
import {
  createTimeScale,
  MARKER_SPACING,
  NIGHT_CHART_HEIGHT,
  TIME_AXIS_TOP,
} from './chartGeometry';
import { ChartLegend } from './ChartLegend';
import { buildEventMarkers, findTappedClipEvent } from './eventMarkers';
import { NightChartLayers } from './NightChartLayers';
import { buildNightTimeline, describeMinute, listTimelineTotals } from './nightTimeline';

const SCREEN_READER_STEP_MIN = 15;
/** Two lines, so that a longer readout does not move the chart under the finger. */
const READOUT_MIN_HEIGHT = 38;

interface Cursor {
  minuteIndex: number;
  toleranceMin: number;
}

export function NightChartCard({
  night,
  recording,
}: {
  night: Night;
  recording: Recording;
}): ReactNode {
  const colors = useColors();
  const { toggleClip } = usePreview();
  const [cursor, setCursor] = useState<Cursor | null>(null);
  const timeline = useMemo(() => buildNightTimeline(night, recording), [night, recording]);
  const totals = useMemo(() => listTimelineTotals(timeline), [timeline]);
  const readout = cursor
    ? describeMinute(timeline, cursor.minuteIndex, cursor.toleranceMin)
    : REPORT_TEXT.chartHint;

  function handleTouch(touch: ChartTouch): void {
    const scale = createTimeScale(timeline.minuteCount, touch.chartWidth);
    const clipEvent = touch.isTap
      ? findTappedClipEvent(buildEventMarkers({ timeline, scale }), touch)
      : null;
    const x = clipEvent ? scale.getX(clipEvent.startMin) : touch.x;
    setCursor({
      minuteIndex: scale.getMinuteIndex(x),
      toleranceMin: MARKER_SPACING / 2 / scale.minuteWidth,
    });
    if (clipEvent?.clipPath) toggleClip(clipEvent.clipPath);
  }

  function stepCursor(direction: 1 | -1): void {
    const minuteIndex = cursor ? cursor.minuteIndex + direction * SCREEN_READER_STEP_MIN : 0;
    setCursor({
      minuteIndex: clampValue(minuteIndex, 0, timeline.minuteCount - 1),
      toleranceMin: SCREEN_READER_STEP_MIN / 2,
    });
  }

  function renderChart(chartWidth: number): ReactNode {
    const cursorX =
      cursor && createTimeScale(timeline.minuteCount, chartWidth).getX(cursor.minuteIndex + 0.5);
    return (
      <>
        <NightChartLayers timeline={timeline} chartWidth={chartWidth} />
        {cursorX !== null && (
          <Line x1={cursorX} x2={cursorX} y1={0} y2={TIME_AXIS_TOP} stroke={colors.text} />
        )}
      </>
    );
  }

  return (
    <Card isLead>
      <IconLabel icon="waveform" label={REPORT_TEXT.chartTitle} variant="label" color="sleep" />
      <AppText variant="note" color={cursor ? 'text' : 'secondaryText'} style={styles.readout}>
        {readout}
      </AppText>
      <ChartSurface
        height={NIGHT_CHART_HEIGHT}
        spokenSummary={REPORT_TEXT.chartSummary(joinSpoken(...totals.map(({ label }) => label)))}
        spokenReadout={readout}
        onTouch={handleTouch}
        onStep={stepCursor}
        renderChart={renderChart}
      />
      <ChartLegend totals={totals} />
      {recording.events.some(({ clipPath }) => clipPath) && (
        <AppText variant="note" color="secondaryText">
          {REPORT_TEXT.clipMarkerHint}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ readout: { minHeight: READOUT_MIN_HEIGHT } });
