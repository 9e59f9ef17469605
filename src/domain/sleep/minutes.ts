import { calculateMedian } from '~/domain/statistics';
import { getMinuteIndex, type Recording } from './recording';

const BASELINE_WINDOW_MIN = 10;

export interface MinuteSummary {
  /** Null for a gap in the input. */
  avgDb: number | null;
  movementCount: number;
  noiseCount: number;
  talkCount: number;
}

/** Returns one summary for each of the recording's first `minuteCount` minutes. */
export function summarizeMinutes(recording: Recording, minuteCount: number): MinuteSummary[] {
  const minutes = Array.from({ length: minuteCount }, (): MinuteSummary => ({
    avgDb: null,
    movementCount: 0,
    noiseCount: 0,
    talkCount: 0,
  }));
  for (const { minuteIndex, avgDb } of recording.samples) {
    if (minuteIndex < minuteCount) minutes[minuteIndex].avgDb = avgDb;
  }
  for (const { at, kind } of recording.events) {
    const minuteIndex = getMinuteIndex(recording, at);
    if (kind !== 'snore' && minuteIndex in minutes) minutes[minuteIndex][`${kind}Count`] += 1;
  }
  return minutes;
}

/** Counts movement and noise events. Snoring is never activity. */
export function countActivity(minutes: readonly MinuteSummary[]): number {
  return minutes.reduce((count, minute) => count + minute.movementCount + minute.noiseCount, 0);
}

/** Returns a minute's level above the median of the 10 minutes before it; 0 if either is unknown. */
export function calculateLevelRiseDb(
  minutes: readonly MinuteSummary[],
  minuteIndex: number,
): number {
  const { avgDb } = minutes[minuteIndex];
  const previousMinutes = minutes.slice(
    Math.max(0, minuteIndex - BASELINE_WINDOW_MIN),
    minuteIndex,
  );
  const baselineDb = calculateMedian(previousMinutes.flatMap((minute) => minute.avgDb ?? []));
  return avgDb === null || baselineDb === null ? 0 : avgDb - baselineDb;
}
