import { MIN_SCORED_DURATION_MIN } from '~/domain/sleep/score';
import { calculateMean, calculateSum } from '~/domain/statistics';
import type { SleepDay } from './sleepDay';
import { calculateTimeStatistics, type TimeStatistics } from './timeStatistics';

/** Every figure covers tracked dates only, and is null without any. */
export interface Trend {
  dayCount: number;
  scoredDayCount: number;
  meanDurationMin: number | null;
  meanScore: number | null;
  meanSnoreMin: number | null;
  /** The net shortfall against the goal: a long night repays a short one. */
  debtMin: number | null;
  bedtime: TimeStatistics | null;
  wakeTime: TimeStatistics | null;
}

export function calculateTrend(recordedDays: readonly SleepDay[], goalMin: number): Trend {
  // A date with only a short nap or a test session is an untracked night, not a sleepless one.
  const days = recordedDays.filter((day) => day.durationMin >= MIN_SCORED_DURATION_MIN);
  const durationsMin = days.map((day) => day.durationMin);
  // A night with little input says nothing about snoring or habitual times.
  const scoredDays = days.filter((day) => day.mainSleep.score !== null);
  return {
    dayCount: days.length,
    scoredDayCount: scoredDays.length,
    meanDurationMin: calculateMean(durationsMin),
    meanScore: calculateMean(scoredDays.flatMap((day) => day.mainSleep.score ?? [])),
    meanSnoreMin: calculateMean(scoredDays.map((day) => day.snoreMin)),
    debtMin:
      days.length === 0 ? null : Math.max(0, goalMin * days.length - calculateSum(durationsMin)),
    bedtime: calculateTimeStatistics(scoredDays.map((day) => day.mainSleep.bedtimeMinuteOfDay)),
    wakeTime: calculateTimeStatistics(scoredDays.map((day) => day.mainSleep.wakeMinuteOfDay)),
  };
}
