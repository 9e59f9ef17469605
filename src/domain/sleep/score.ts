import { calculateSum, clampValue } from '~/domain/statistics';

export const MIN_SCORED_DURATION_MIN = 60;
const MIN_SCORED_COVERAGE = 0.5;
const TARGET_DEEP_SHARE = 0.25;
const POINTS_PER_WAKEUP = 3;
const LATENCY_MIN_PER_POINT = 4;

export const MAX_POINTS = { duration: 50, deepSleep: 20, wakeups: 15, latency: 15 };
export type ScoreBreakdown = typeof MAX_POINTS;

export interface ScoreInput {
  durationMin: number;
  goalMin: number;
  deepMin: number;
  /** Minutes with microphone input. */
  recordedMin: number;
  wakeups: number;
  latencyMin: number;
}

export type UnscoredReason = 'tooShort' | 'lowCoverage';

export function findUnscoredReason({
  durationMin,
  recordedMin,
}: ScoreInput): UnscoredReason | null {
  if (durationMin < MIN_SCORED_DURATION_MIN) return 'tooShort';
  return recordedMin / durationMin < MIN_SCORED_COVERAGE ? 'lowCoverage' : null;
}

export function calculateScoreBreakdown(input: ScoreInput): ScoreBreakdown {
  const deepShare = input.deepMin / input.durationMin;
  return {
    duration: MAX_POINTS.duration * Math.min(input.durationMin / input.goalMin, 1),
    deepSleep: MAX_POINTS.deepSleep * Math.min(deepShare / TARGET_DEEP_SHARE, 1),
    wakeups: Math.max(0, MAX_POINTS.wakeups - POINTS_PER_WAKEUP * input.wakeups),
    latency: Math.max(0, MAX_POINTS.latency - input.latencyMin / LATENCY_MIN_PER_POINT),
  };
}

export function calculateScore(input: ScoreInput): number | null {
  if (findUnscoredReason(input)) return null;
  return clampValue(
    Math.round(calculateSum(Object.values(calculateScoreBreakdown(input)))),
    0,
    100,
  );
}
