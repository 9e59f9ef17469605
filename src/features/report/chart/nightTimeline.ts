import { SOUND_KINDS, type SoundKind } from '~/domain/audio/types';
import { summarizeMinutes } from '~/domain/sleep/minutes';
import type { Night } from '~/domain/sleep/night';
import type { Recording, SoundEvent } from '~/domain/sleep/recording';
import {
  buildStageSlices,
  SLEEP_STAGES,
  type SleepStage,
  type StageSlice,
  sumStageMin,
} from '~/domain/sleep/stages';
import { clampValue } from '~/domain/statistics';
import { MINUTE_MS, SECOND_MS } from '~/domain/time/units';
import { getWallTime } from '~/domain/time/zonedTime';
import { COMMON_TEXT } from '~/locale/common';
import { formatDuration, formatLevel, joinDetails } from '~/locale/format';
import { REPORT_TEXT, SOUND_KIND_NAMES, STAGE_NAMES } from '~/locale/report';

export interface TimelineEvent extends SoundEvent {
  startMin: number;
  endMin: number;
}

/** A night's levels, events and stages on one axis: minutes since the start. */
export interface NightTimeline {
  night: Night;
  /** At least 1. */
  minuteCount: number;
  /** One per minute; null for a gap. */
  levelsDb: (number | null)[];
  slices: StageSlice[];
  events: TimelineEvent[];
}

export function buildNightTimeline(night: Night, recording: Recording): NightTimeline {
  const minuteCount = Math.max(1, night.durationMin);
  const minutes = summarizeMinutes(recording, minuteCount);
  const getElapsedMin = (at: number): number =>
    clampValue((at - night.startedAt) / MINUTE_MS, 0, minuteCount);
  return {
    night,
    minuteCount,
    levelsDb: minutes.map((minute) => minute.avgDb),
    slices: buildStageSlices(minutes),
    events: recording.events.map((event) => ({
      ...event,
      startMin: getElapsedMin(event.at),
      endMin: getElapsedMin(event.at + event.durationSec * SECOND_MS),
    })),
  };
}

/** Describes one minute, with the kinds of sound heard within `toleranceMin` of it. */
export function describeMinute(
  { night, levelsDb, slices, events }: NightTimeline,
  minuteIndex: number,
  toleranceMin: number,
): string {
  const wallTime = getWallTime(night.startedAt + minuteIndex * MINUTE_MS, night.timeZone);
  const levelDb = levelsDb[minuteIndex];
  if (levelDb === null) return joinDetails(wallTime, COMMON_TEXT.noRecord);

  const slice = slices.find(
    ({ startMin, endMin }) => startMin <= minuteIndex && minuteIndex < endMin,
  );
  const nearbyEvents = events.filter(
    ({ startMin, endMin }) =>
      startMin < minuteIndex + 1 + toleranceMin && endMin >= minuteIndex - toleranceMin,
  );
  return joinDetails(
    wallTime,
    formatLevel(levelDb),
    slice && REPORT_TEXT.stageReadout(STAGE_NAMES[slice.stage]),
    ...new Set(nearbyEvents.map(({ kind }) => SOUND_KIND_NAMES[kind])),
  );
}

export interface TimelineTotal {
  series: SoundKind | SleepStage;
  label: string;
}

export function listTimelineTotals({ night, events, slices }: NightTimeline): TimelineTotal[] {
  const formatAmount = (kind: SoundKind): string =>
    kind === 'snore'
      ? formatDuration(night.snoreMin)
      : REPORT_TEXT.count(events.filter((event) => event.kind === kind).length);
  return [
    ...SOUND_KINDS.map((kind) => ({
      series: kind,
      label: `${SOUND_KIND_NAMES[kind]} ${formatAmount(kind)}`,
    })),
    ...SLEEP_STAGES.map((stage) => ({
      series: stage,
      label: `${STAGE_NAMES[stage]} ${formatDuration(sumStageMin(slices, stage))}`,
    })),
  ];
}
