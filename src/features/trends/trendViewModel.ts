import type { IconName } from '~/components/iconNames';
import type { Night } from '~/domain/sleep/night';
import { getWeekday, type LocalDate } from '~/domain/time/localDate';
import { type DateRange, isDateInRange, listDates, type PeriodUnit } from '~/domain/trends/period';
import { groupNightsByDate, type SleepDay } from '~/domain/trends/sleepDay';
import {
  formatDuration,
  formatMonthDay,
  formatTimeRange,
  formatYearMonth,
  WEEKDAY_NAMES,
} from '~/locale/format';
import { REPORT_TEXT, SOUND_KIND_NAMES } from '~/locale/report';
import { TREND_TEXT } from '~/locale/trends';
import type { ColorName } from '~/theme/colors';

const MONTH_LABEL_INTERVAL_DAYS = 7;

export interface TrendMetric {
  title: string;
  icon: IconName;
  color: ColorName;
  /** The chart's top is a multiple of this, and its middle grid line half of that. */
  scaleStep: number;
  getValue: (day: SleepDay) => number | null;
  formatValue: (value: number) => string;
}

export const TREND_METRICS = {
  duration: {
    title: TREND_TEXT.duration,
    icon: 'bedtime',
    color: 'sleep',
    scaleStep: 120,
    getValue: (day) => day.durationMin,
    formatValue: formatDuration,
  },
  score: {
    title: REPORT_TEXT.estimatedScore,
    icon: 'report',
    color: 'accent',
    scaleStep: 100,
    getValue: (day) => day.mainSleep.score,
    formatValue: REPORT_TEXT.points,
  },
  snoring: {
    title: SOUND_KIND_NAMES.snore,
    icon: 'waveform',
    color: 'snore',
    scaleStep: 120,
    getValue: (day) => (day.mainSleep.score === null ? null : day.snoreMin),
    formatValue: formatDuration,
  },
} satisfies Record<string, TrendMetric>;

/** `day` is undefined for a date without a record. */
export interface TrendDate {
  date: LocalDate;
  axisLabel: string | null;
  day: SleepDay | undefined;
}

function formatAxisLabel(unit: PeriodUnit, date: LocalDate, index: number): string | null {
  if (unit === 'week') return WEEKDAY_NAMES[getWeekday(date)];
  return index % MONTH_LABEL_INTERVAL_DAYS === 0 ? String(index + 1) : null;
}

export function listTrendDates(
  nights: readonly Night[],
  unit: PeriodUnit,
  period: DateRange,
): TrendDate[] {
  const daysByDate = groupNightsByDate(nights.filter(({ date }) => isDateInRange(date, period)));
  return listDates(period).map((date, index) => ({
    date,
    axisLabel: formatAxisLabel(unit, date, index),
    day: daysByDate.get(date),
  }));
}

export function formatPeriod(unit: PeriodUnit, { startDate, endDate }: DateRange): string {
  return unit === 'month'
    ? formatYearMonth(startDate)
    : formatTimeRange(formatMonthDay(startDate), formatMonthDay(endDate));
}

export function listGridLines(
  { scaleStep, formatValue }: TrendMetric,
  values: (number | null)[],
): { value: number; label: string }[] {
  const maxValue =
    Math.ceil(Math.max(1, ...values.map((value) => value ?? 0)) / scaleStep) * scaleStep;
  return [0, maxValue / 2, maxValue].map((value) => ({ value, label: formatValue(value) }));
}
