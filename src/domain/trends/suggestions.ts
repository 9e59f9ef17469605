import type { Night } from '~/domain/sleep/night';
import { addLocalDays } from '~/domain/time/localDate';
import { type DateRange, isDateInRange } from './period';
import { groupNightsByDate } from './sleepDay';
import { calculateTimeStatistics } from './timeStatistics';

export const HEAVY_SNORING_MIN = 60;
const MAX_SUGGESTION_COUNT = 3;
const HISTORY_DAYS = 14;
const MIN_HEAVY_SNORING_NIGHT_COUNT = 5;
const MIN_RECURRING_NOISE_NIGHT_COUNT = 3;
const MIN_REGULARITY_NIGHT_COUNT = 5;
const IRREGULAR_BEDTIME_DEVIATION_MIN = 45;
const LOUD_ROOM_DB = 45;
const LONG_LATENCY_MIN = 30;

/** Each suggestion carries the figures that support it. */
export type Suggestion =
  | { kind: 'heavySnoring'; matchCount: number; nightCount: number }
  | { kind: 'wakeupsAfterNoise'; matchCount: number; wakeups: number }
  | { kind: 'recurringNoise'; hour: number; matchCount: number; nightCount: number }
  | { kind: 'loudRoom'; medianDb: number }
  | { kind: 'longLatency'; latencyMin: number }
  | { kind: 'irregularBedtime'; deviationMin: number; nightCount: number };

type SuggestionRule = (night: Night, history: readonly Night[]) => Suggestion | null;

const checkHeavySnoring: SuggestionRule = (_night, history) => {
  const matchCount = history.filter(({ snoreMin }) => snoreMin >= HEAVY_SNORING_MIN).length;
  if (matchCount < MIN_HEAVY_SNORING_NIGHT_COUNT) return null;
  return { kind: 'heavySnoring', matchCount, nightCount: history.length };
};

const checkWakeupsAfterNoise: SuggestionRule = ({ wakeupsAfterNoise, wakeups }) =>
  wakeupsAfterNoise > 0
    ? { kind: 'wakeupsAfterNoise', matchCount: wakeupsAfterNoise, wakeups }
    : null;

const checkRecurringNoise: SuggestionRule = (night, history) => {
  const minMatchCount = Math.max(MIN_RECURRING_NOISE_NIGHT_COUNT, history.length / 2);
  const mostFrequent = night.noiseHours
    .map((hour) => ({
      hour,
      matchCount: history.filter(({ noiseHours }) => noiseHours.includes(hour)).length,
    }))
    .sort((left, right) => right.matchCount - left.matchCount)
    .find(({ matchCount }) => matchCount >= minMatchCount);
  return mostFrequent
    ? { kind: 'recurringNoise', ...mostFrequent, nightCount: history.length }
    : null;
};

const checkLoudRoom: SuggestionRule = ({ medianDb }) =>
  medianDb !== null && medianDb >= LOUD_ROOM_DB ? { kind: 'loudRoom', medianDb } : null;

/** A night without a quiet stretch has no known sleep onset. */
const checkLongLatency: SuggestionRule = ({ latencyMin, durationMin }) =>
  latencyMin >= LONG_LATENCY_MIN && latencyMin < durationMin
    ? { kind: 'longLatency', latencyMin }
    : null;

const checkIrregularBedtime: SuggestionRule = (_night, history) => {
  const bedtime = calculateTimeStatistics(history.map((night) => night.bedtimeMinuteOfDay));
  if (!bedtime || history.length < MIN_REGULARITY_NIGHT_COUNT) return null;
  if (bedtime.deviationMin < IRREGULAR_BEDTIME_DEVIATION_MIN) return null;
  return {
    kind: 'irregularBedtime',
    deviationMin: bedtime.deviationMin,
    nightCount: history.length,
  };
};

/** Highest priority first. */
const RULES = [
  checkHeavySnoring,
  checkWakeupsAfterNoise,
  checkRecurringNoise,
  checkLoudRoom,
  checkLongLatency,
  checkIrregularBedtime,
];

export function getSuggestionRange(night: Night): DateRange {
  return { startDate: addLocalDays(night.date, 1 - HISTORY_DAYS), endDate: night.date };
}

/** Uses only scored nights of the two weeks up to `night`. */
export function listSuggestions(night: Night, nights: readonly Night[]): Suggestion[] {
  if (night.score === null) return [];
  const range = getSuggestionRange(night);
  const scoredNights = nights.filter(
    ({ date, score }) => score !== null && isDateInRange(date, range),
  );
  const history = [...groupNightsByDate(scoredNights).values()].map((day) => day.mainSleep);
  return RULES.flatMap((checkRule) => checkRule(night, history) ?? []).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
