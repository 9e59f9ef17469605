import { calculateLevelRiseDb, countActivity, type MinuteSummary } from './minutes';

const BUCKET_MIN = 5;
const DEEP_MIN_QUIET_BUCKET_COUNT = 4;
const AWAKE_LEVEL_DB = 55;
const AWAKE_MIN_RISE_DB = 6;
const SLEEP_ONSET_QUIET_MIN = 10;

export const SLEEP_STAGES = ['awake', 'light', 'deep'] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

/** `endMin` is exclusive. A gap in the input belongs to no slice. */
export interface StageSlice {
  startMin: number;
  endMin: number;
  stage: SleepStage;
}

/** The required rise over the baseline keeps a loud fan from counting as wakefulness. */
function isAwakeMinute(minutes: readonly MinuteSummary[], minuteIndex: number): boolean {
  const minute = minutes[minuteIndex];
  return (
    countActivity([minute]) + minute.talkCount > 0 &&
    minute.avgDb !== null &&
    minute.avgDb > AWAKE_LEVEL_DB &&
    calculateLevelRiseDb(minutes, minuteIndex) >= AWAKE_MIN_RISE_DB
  );
}

/** Returns the stage of each minute, or null for a gap. */
export function classifyMinutes(minutes: readonly MinuteSummary[]): (SleepStage | null)[] {
  const stages: (SleepStage | null)[] = [];
  let quietBucketCount = 0;
  for (let startIndex = 0; startIndex < minutes.length; startIndex += BUCKET_MIN) {
    const bucket = minutes.slice(startIndex, startIndex + BUCKET_MIN);
    const bucketStages = bucket.map((minute, offset) => {
      if (minute.avgDb === null) return null;
      return isAwakeMinute(minutes, startIndex + offset) ? 'awake' : 'light';
    });
    const isQuiet = countActivity(bucket) === 0 && bucketStages.every((stage) => stage === 'light');
    quietBucketCount = isQuiet ? quietBucketCount + 1 : 0;
    const isDeep = quietBucketCount >= DEEP_MIN_QUIET_BUCKET_COUNT;
    stages.push(...bucketStages.map((stage) => (isDeep ? 'deep' : stage)));
  }
  return stages;
}

export function buildStageSlices(minutes: readonly MinuteSummary[]): StageSlice[] {
  const slices: StageSlice[] = [];
  classifyMinutes(minutes).forEach((stage, minuteIndex) => {
    if (stage === null) return;
    const lastSlice = slices.at(-1);
    if (lastSlice?.stage === stage && lastSlice.endMin === minuteIndex) lastSlice.endMin += 1;
    else slices.push({ startMin: minuteIndex, endMin: minuteIndex + 1, stage });
  });
  return slices;
}

export function sumStageMin(slices: readonly StageSlice[], stage: SleepStage): number {
  return slices
    .filter((slice) => slice.stage === stage)
    .reduce((totalMin, slice) => totalMin + slice.endMin - slice.startMin, 0);
}

/** Returns the minutes until the first 10 recorded minutes without movement or talk. */
export function calculateLatencyMin(minutes: readonly MinuteSummary[]): number {
  let quietMin = 0;
  for (const [minuteIndex, minute] of minutes.entries()) {
    const isQuiet = minute.avgDb !== null && minute.movementCount + minute.talkCount === 0;
    quietMin = isQuiet ? quietMin + 1 : 0;
    if (quietMin === SLEEP_ONSET_QUIET_MIN) return minuteIndex + 1 - quietMin;
  }
  return minutes.length;
}

/** Returns the awake runs after sleep onset that have sleep on both sides. */
export function listWakeups(slices: readonly StageSlice[], latencyMin: number): StageSlice[] {
  const lastSleepIndex = slices.findLastIndex((slice) => slice.stage !== 'awake');
  return slices.filter(
    (slice, index) =>
      slice.stage === 'awake' &&
      slice.startMin > latencyMin &&
      index < lastSleepIndex &&
      slices[index - 1].stage !== 'awake',
  );
}
