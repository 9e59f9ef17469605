import { calculateSum } from '~/domain/statistics';
import {
  calculateLevelRiseDb,
  countActivity,
  type MinuteSummary,
  summarizeMinutes,
} from './minutes';
import { getMinuteIndex, type Recording } from './recording';

const MIN_SESSION_AGE_MIN = 20;
const LEVEL_RISE_DB_PER_POINT = 3;
const RESTLESSNESS_BASELINE_MIN = 10;
const MIN_RESTLESSNESS_BASELINE = 1;
const RESTLESSNESS_RATIO = 1.5;
const LIGHT_SLEEP_WINDOW_MIN = 5;
const LIGHT_SLEEP_MIN_EVENT_COUNT = 3;

function calculateRestlessness(minutes: readonly MinuteSummary[], minuteIndex: number): number {
  const levelRiseDb = Math.max(0, calculateLevelRiseDb(minutes, minuteIndex));
  return minutes[minuteIndex].movementCount + levelRiseDb / LEVEL_RISE_DB_PER_POINT;
}

function calculateRestlessnessBaseline(
  minutes: readonly MinuteSummary[],
  minuteIndex: number,
): number {
  const previousValues = Array.from({ length: RESTLESSNESS_BASELINE_MIN }, (_, offset) =>
    calculateRestlessness(minutes, minuteIndex - 1 - offset),
  );
  return Math.max(MIN_RESTLESSNESS_BASELINE, calculateSum(previousValues) / previousValues.length);
}

/** Returns true when the minute that contains `now`, complete or not, is restless light sleep. */
export function isEasyWakeMoment(recording: Recording, now: number): boolean {
  const minuteIndex = getMinuteIndex(recording, now);
  if (minuteIndex < MIN_SESSION_AGE_MIN) return false;
  const minutes = summarizeMinutes(recording, minuteIndex + 1);
  const isLightSleep =
    countActivity(minutes.slice(-LIGHT_SLEEP_WINDOW_MIN)) >= LIGHT_SLEEP_MIN_EVENT_COUNT;
  return (
    isLightSleep &&
    calculateRestlessness(minutes, minuteIndex) >
      RESTLESSNESS_RATIO * calculateRestlessnessBaseline(minutes, minuteIndex)
  );
}
