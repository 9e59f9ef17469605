import type { SoundKind } from '~/domain/audio/types';
import { type MinuteSummary, summarizeMinutes } from '~/domain/sleep/minutes';
import type { Night } from '~/domain/sleep/night';
import type { Recording, SoundEvent } from '~/domain/sleep/recording';
import { MINUTE_MS } from '~/domain/time/units';
import { parseTokyoTime, TOKYO } from './time';

export const BEDTIME_AT = parseTokyoTime('01-12 23:00');

export interface RecordingOptions {
  events?: SoundEvent[];
  roomDb?: number;
  /** Replaces `roomDb` in single minutes; null is a gap. */
  levelDbByMinute?: Record<number, number | null>;
}

/** Returns one event for each entry of `minuteIndexes`, counted from `BEDTIME_AT`. */
export function buildEvents(
  kind: SoundKind,
  minuteIndexes: number[],
  overrides: Partial<SoundEvent> = {},
): SoundEvent[] {
  return minuteIndexes.map((minuteIndex, index) => ({
    id: `${kind}-${index}`,
    at: BEDTIME_AT + minuteIndex * MINUTE_MS,
    kind,
    durationSec: 2,
    peakDb: 50,
    clipPath: null,
    ...overrides,
  }));
}

export function buildRecording(
  durationMin: number,
  { events = [], roomDb = 30, levelDbByMinute = {} }: RecordingOptions = {},
): Recording {
  const samples = [...Array(durationMin).keys()].flatMap((minuteIndex) => {
    const avgDb = minuteIndex in levelDbByMinute ? levelDbByMinute[minuteIndex] : roomDb;
    return avgDb === null ? [] : { minuteIndex, avgDb };
  });
  return { sessionId: 'session', startedAt: BEDTIME_AT, samples, events };
}

export function buildMinutes(durationMin: number, options?: RecordingOptions): MinuteSummary[] {
  return summarizeMinutes(buildRecording(durationMin, options), durationMin);
}

/** Defaults to a quiet night from 23:00 to 07:00. */
export function buildNight(overrides: Partial<Night> = {}): Night {
  return {
    id: 'session',
    state: 'finished',
    date: '2027-01-13',
    timeZone: TOKYO,
    startedAt: BEDTIME_AT,
    endedAt: parseTokyoTime('07:00'),
    bedtimeMinuteOfDay: 23 * 60,
    wakeMinuteOfDay: 7 * 60,
    alarmId: null,
    wokeAt: null,
    score: 98,
    durationMin: 480,
    goalMin: 480,
    deepMin: 120,
    recordedMin: 480,
    latencyMin: 8,
    wakeups: 0,
    wakeupsAfterNoise: 0,
    snoreMin: 0,
    medianDb: 30,
    noiseHours: [],
    ...overrides,
  };
}
