import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, getWeekStart, type LocalDate } from '~/domain/time/localDate';

export type PeriodUnit = 'week' | 'month';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the Monday-based week or the month that lies `offset` periods from `today`. */
export function getPeriod(unit: PeriodUnit, today: LocalDate, offset: number): DateRange {
  if (unit === 'week') {
    const startDate = addLocalDays(getWeekStart(today), offset * 7);
    return { startDate, endDate: addLocalDays(startDate, 6) };
  }
  const month = addMonths(parseISO(today), offset);
  return {
    startDate: lightFormat(month, 'yyyy-MM-01'),
    endDate: lightFormat(endOfMonth(month), 'yyyy-MM-dd'),
  };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = startDate; date <= endDate; date = addLocalDays(date, 1)) dates.push(date);
  return dates;
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}
