import { z } from 'zod';
import type { SleepSession } from '~/domain/session/sleepSession';
import { calculateMedian, calculateSum } from '~/domain/statistics';
import { localDateSchema } from '~/domain/time/localDate';
import { MINUTE_MS } from '~/domain/time/units';
import { getLocalDate, getMinuteOfDay } from '~/domain/time/zonedTime';
import { type MinuteSummary, summarizeMinutes } from './minutes';
import { getLastSampleAt, type Recording, type SoundEvent } from './recording';
import { calculateScore } from './score';
import {
  buildStageSlices,
  calculateLatencyMin,
  listWakeups,
  type StageSlice,
  sumStageMin,
} from './stages';

const NOISE_BEFORE_WAKEUP_MIN = 2;

/** The summary of an ended session: all that lists, trends and advice need, without samples. */
export const nightSchema = z.object({
  id: z.string(),
  state: z.enum(['finished', 'aborted']),
  /** The local date on which the sleep ended. */
  date: localDateSchema,
  timeZone: z.string(),
  startedAt: z.number(),
  /** The first ring, or the end of a session that did not ring. */
  endedAt: z.number(),
  bedtimeMinuteOfDay: z.int(),
  wakeMinuteOfDay: z.int(),
  alarmId: z.string().nullable(),
  wokeAt: z.number().nullable(),
  score: z.int().min(0).max(100).nullable(),
  durationMin: z.int().nonnegative(),
  goalMin: z.int().positive(),
  deepMin: z.int(),
  recordedMin: z.int(),
  latencyMin: z.int(),
  wakeups: z.int(),
  wakeupsAfterNoise: z.int(),
  snoreMin: z.int(),
  medianDb: z.number().nullable(),
  /** The local hours, 0 to 23, with a noise event after sleep onset. */
  noiseHours: z.array(z.int()),
});
export type Night = z.infer<typeof nightSchema>;

interface NightInput {
  session: SleepSession;
  recording: Recording;
  goalMin: number;
  timeZone: string;
}

/** A suspended process rings late; by then the backup notification has ended the sleep. */
function getSleepEndAt(
  { startedAt, endedAt, wokeAt, occurrences }: SleepSession,
  recording: Recording,
): number {
  if (wokeAt === null) return endedAt ?? startedAt;
  return Math.min(wokeAt, Math.max(occurrences[0].targetAt, getLastSampleAt(recording)));
}

function followsNoise(minutes: readonly MinuteSummary[], { startMin }: StageSlice): boolean {
  return minutes
    .slice(Math.max(0, startMin - NOISE_BEFORE_WAKEUP_MIN), startMin + 1)
    .some((minute) => minute.noiseCount > 0);
}

function calculateSnoreMin(events: readonly SoundEvent[]): number {
  const snoreEvents = events.filter((event) => event.kind === 'snore');
  return Math.ceil(calculateSum(snoreEvents.map((event) => event.durationSec)) / 60);
}

function listNoiseHours(
  events: readonly SoundEvent[],
  onsetAt: number,
  timeZone: string,
): number[] {
  const noiseEvents = events.filter((event) => event.kind === 'noise' && event.at >= onsetAt);
  return [
    ...new Set(noiseEvents.map((event) => Math.floor(getMinuteOfDay(event.at, timeZone) / 60))),
  ];
}

export function summarizeNight({ session, recording, goalMin, timeZone }: NightInput): Night {
  const { id, startedAt, wokeAt } = session;
  const endedAt = Math.max(startedAt, getSleepEndAt(session, recording));
  const durationMin = Math.floor((endedAt - startedAt) / MINUTE_MS);
  const minutes = summarizeMinutes(recording, durationMin);
  const levelsDb = minutes.flatMap((minute) => minute.avgDb ?? []);
  const slices = buildStageSlices(minutes);
  const latencyMin = calculateLatencyMin(minutes);
  const wakeups = listWakeups(slices, latencyMin);
  const scoreInput = {
    durationMin,
    goalMin,
    deepMin: sumStageMin(slices, 'deep'),
    recordedMin: levelsDb.length,
    latencyMin,
    wakeups: wakeups.length,
  };
  return {
    ...scoreInput,
    id,
    state: session.state === 'aborted' ? 'aborted' : 'finished',
    date: getLocalDate(endedAt, timeZone),
    timeZone,
    startedAt,
    endedAt,
    bedtimeMinuteOfDay: getMinuteOfDay(startedAt, timeZone),
    wakeMinuteOfDay: getMinuteOfDay(endedAt, timeZone),
    alarmId: session.occurrences.at(0)?.alarmId ?? null,
    wokeAt,
    score: calculateScore(scoreInput),
    wakeupsAfterNoise: wakeups.filter((wakeup) => followsNoise(minutes, wakeup)).length,
    snoreMin: calculateSnoreMin(recording.events),
    medianDb: calculateMedian(levelsDb),
    noiseHours: listNoiseHours(recording.events, startedAt + latencyMin * MINUTE_MS, timeZone),
  };
}
