import type { Night } from '~/domain/sleep/night';
import type { LocalDate } from '~/domain/time/localDate';

/** All sleeps that ended on one date. */
export interface SleepDay {
  durationMin: number;
  snoreMin: number;
  /** The longest sleep, which supplies the date's score, bedtime and wake time. */
  mainSleep: Night;
}

export function groupNightsByDate(nights: readonly Night[]): Map<LocalDate, SleepDay> {
  const daysByDate = new Map<LocalDate, SleepDay>();
  for (const night of nights) {
    const day = daysByDate.get(night.date) ?? { durationMin: 0, snoreMin: 0, mainSleep: night };
    daysByDate.set(night.date, {
      durationMin: day.durationMin + night.durationMin,
      snoreMin: day.snoreMin + night.snoreMin,
      mainSleep: night.durationMin > day.mainSleep.durationMin ? night : day.mainSleep,
    });
  }
  return daysByDate;
}
