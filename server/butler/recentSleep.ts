import type { ButlerNight, ButlerRequest } from '@contracts/butler';
import { calculateMean } from '@server/calculateMean';
import { shiftDate } from './localTime';

const LOOKBACK_DAYS = 7;
const AVERAGED_NIGHT_COUNT = 3;
/** A shorter total is a nap or an abandoned recording, not a night. */
const MIN_NIGHT_DURATION_MIN = 120;
const BEDTIME_ADVANCE_STEP_MIN = 15;
const MAX_BEDTIME_ADVANCE_MIN = 45;

export interface RecentSleep {
  nightCount: number;
  meanDurationMin: number;
  meanLatencyMin: number;
  /** Half of the mean deficit against the goal, rounded down to a step. */
  bedtimeAdvanceMin: number;
}

/** Returns null when no night was recorded in the `LOOKBACK_DAYS` before `request.date`. */
export function summarizeRecentSleep(request: ButlerRequest): RecentSleep | null {
  const firstDate = shiftDate(request.date, -LOOKBACK_DAYS);
  const nights = mergeNightsByDate(request.recentNights)
    .filter(({ date }) => date >= firstDate && date < request.date)
    .filter(({ durationMin }) => durationMin >= MIN_NIGHT_DURATION_MIN)
    .sort((left, right) => right.date.localeCompare(left.date))
    .slice(0, AVERAGED_NIGHT_COUNT);
  if (nights.length === 0) return null;

  const meanDurationMin = Math.round(calculateMean(nights.map((night) => night.durationMin)));
  const deficitMin = Math.max(0, request.sleepGoalMin - meanDurationMin);
  const stepCount = Math.floor(deficitMin / 2 / BEDTIME_ADVANCE_STEP_MIN);
  return {
    nightCount: nights.length,
    meanDurationMin,
    meanLatencyMin: Math.round(calculateMean(nights.map((night) => night.latencyMin))),
    bedtimeAdvanceMin: Math.min(stepCount * BEDTIME_ADVANCE_STEP_MIN, MAX_BEDTIME_ADVANCE_MIN),
  };
}

/** Sums the durations of each date and keeps the latency of its longest session. */
function mergeNightsByDate(sessions: ButlerNight[]): ButlerNight[] {
  const nightByDate = new Map<string, ButlerNight>();
  for (const session of sessions.toSorted((left, right) => left.durationMin - right.durationMin)) {
    const shorterSessionsMin = nightByDate.get(session.date)?.durationMin ?? 0;
    nightByDate.set(session.date, {
      ...session,
      durationMin: session.durationMin + shorterSessionsMin,
    });
  }
  return [...nightByDate.values()];
}
