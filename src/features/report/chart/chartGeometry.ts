import { AXIS_WIDTH } from '~/components/charts/axisWidth';
import { SOUND_KINDS, type SoundKind } from '~/domain/audio/types';
import { SLEEP_STAGES, type SleepStage } from '~/domain/sleep/stages';
import { clampValue } from '~/domain/statistics';
import { MINUTE_MS } from '~/domain/time/units';
import { formatWallTime } from '~/domain/time/wallTime';
import { getMinuteOfDay } from '~/domain/time/zonedTime';
import type { NightTimeline } from './nightTimeline';

// From the top: the level plot, one lane per kind of sound, one lane per stage, the time axis.
export const LEVEL_PLOT_TOP = 10;
export const LEVEL_PLOT_BOTTOM = 100;
export const LANE_HEIGHT = 24;
const EVENT_LANES_TOP = LEVEL_PLOT_BOTTOM + 12;
const STAGE_LANES_TOP = EVENT_LANES_TOP + SOUND_KINDS.length * LANE_HEIGHT + 8;
export const TIME_AXIS_TOP = STAGE_LANES_TOP + SLEEP_STAGES.length * LANE_HEIGHT;
export const NIGHT_CHART_HEIGHT = TIME_AXIS_TOP + LANE_HEIGHT;

/** Events closer than this share one marker, which keeps a night with hundreds of them legible. */
export const MARKER_SPACING = 14;
const RIGHT_PADDING = 8;
const MIN_TICK_SPACING = 52;
const TICK_INTERVALS_MIN = [1, 5, 10, 15, 30, 60, 120, 180, 240];
const MAX_TICK_INTERVAL_MIN = 360;

interface TimeScale {
  plotWidth: number;
  minuteWidth: number;
  getX: (elapsedMin: number) => number;
  getMinuteIndex: (x: number) => number;
}

export interface ChartLayerProps {
  timeline: NightTimeline;
  scale: TimeScale;
}

export function createTimeScale(minuteCount: number, chartWidth: number): TimeScale {
  const plotWidth = chartWidth - AXIS_WIDTH - RIGHT_PADDING;
  const minuteWidth = plotWidth / minuteCount;
  return {
    plotWidth,
    minuteWidth,
    getX: (elapsedMin) => AXIS_WIDTH + elapsedMin * minuteWidth,
    getMinuteIndex: (x) =>
      clampValue(Math.floor((x - AXIS_WIDTH) / minuteWidth), 0, minuteCount - 1),
  };
}

export function getEventLaneY(kind: SoundKind): number {
  return EVENT_LANES_TOP + (SOUND_KINDS.indexOf(kind) + 0.5) * LANE_HEIGHT;
}

export function getStageLaneY(stage: SleepStage): number {
  return STAGE_LANES_TOP + (SLEEP_STAGES.indexOf(stage) + 0.5) * LANE_HEIGHT;
}

/** Returns round local times, as many as have room for their labels. */
export function listTimeTicks({
  timeline: { night, minuteCount },
  scale,
}: ChartLayerProps): { x: number; label: string }[] {
  const intervalMin =
    TICK_INTERVALS_MIN.find((minutes) => minutes * scale.minuteWidth >= MIN_TICK_SPACING) ??
    MAX_TICK_INTERVAL_MIN;
  const ticks = [];
  for (let elapsedMin = 0; elapsedMin < minuteCount; elapsedMin++) {
    const minuteOfDay = getMinuteOfDay(night.startedAt + elapsedMin * MINUTE_MS, night.timeZone);
    const hasRoom = (minuteCount - elapsedMin) * scale.minuteWidth >= MARKER_SPACING;
    if (minuteOfDay % intervalMin === 0 && hasRoom)
      ticks.push({ x: scale.getX(elapsedMin), label: formatWallTime(minuteOfDay) });
  }
  return ticks;
}
