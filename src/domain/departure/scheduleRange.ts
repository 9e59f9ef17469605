import { addLocalDays, type LocalDate } from '~/domain/time/localDate';
import { type CurrentTime, getTimestamp, getToday } from '~/domain/time/zonedTime';

/** `endAt` is exclusive. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

export function listScheduleDates(time: CurrentTime): [today: LocalDate, tomorrow: LocalDate] {
  const today = getToday(time);
  return [today, addLocalDays(today, 1)];
}

export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return {
    startAt: getTimestamp(date, '00:00', timeZone),
    endAt: getTimestamp(addLocalDays(date, 1), '00:00', timeZone),
  };
}

export function getScheduleRange(time: CurrentTime): TimeRange {
  const [today, tomorrow] = listScheduleDates(time).map((date) => getDayRange(date, time.timeZone));
  return { startAt: today.startAt, endAt: tomorrow.endAt };
}

/** An event without a duration overlaps the range that contains its start. */
export function overlapsRange(event: TimeRange, range: TimeRange): boolean {
  return (
    event.startAt < range.endAt && (event.endAt > range.startAt || event.startAt >= range.startAt)
  );
}
