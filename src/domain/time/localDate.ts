import holidayJp from '@holiday-jp/holiday_jp';
import { z } from 'zod';
import { DAY_MS } from './units';

export const localDateSchema = z.iso.date();

/** A calendar date as YYYY-MM-DD, which sorts and compares as text. */
export type LocalDate = string;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const weekdaysSchema = z.array(z.int().min(0).max(6));

export function getUtcDate(at: number): LocalDate {
  return new Date(at).toISOString().slice(0, 10);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -((getWeekday(date) + 6) % 7));
}

export function isPublicHoliday(date: LocalDate): boolean {
  return holidayJp.isHoliday(date);
}

export interface WeeklyRecurrence {
  repeatDays: number[];
  skipsHolidays: boolean;
}

export function matchesRecurrence(date: LocalDate, recurrence: WeeklyRecurrence): boolean {
  if (recurrence.skipsHolidays && isPublicHoliday(date)) return false;
  return recurrence.repeatDays.includes(getWeekday(date));
}
