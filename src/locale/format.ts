import { addLocalDays, getWeekday, type LocalDate } from '~/domain/time/localDate';
import { MINUTE_MS } from '~/domain/time/units';
import { type CurrentTime, getLocalDate, getToday, getWallTime } from '~/domain/time/zonedTime';

export const WEEKDAY_NAMES = ['日', '月', '火', '水', '木', '金', '土'];

const MAX_QUOTED_TITLE_LENGTH = 24;

const REPEAT_NAMES: Record<string, string> = {
  '': '1回のみ',
  '0123456': '毎日',
  '12345': '平日',
  '06': '土日',
};

export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) return `${minutes}分`;
  return minutes === 0 ? `${hours}時間` : `${hours}時間${minutes}分`;
}

/** Rounds up, so that the result agrees with two clock times that show no seconds. */
export function formatTimeUntil(at: number, now: number): string {
  return formatDuration(Math.ceil((at - now) / MINUTE_MS));
}

export function formatTimeRange(start: string, end: string): string {
  return `${start}〜${end}`;
}

export function formatMonthDay(date: LocalDate): string {
  const [, month, day] = date.split('-').map(Number);
  return `${month}月${day}日`;
}

export function formatDate(date: LocalDate): string {
  return `${formatMonthDay(date)}(${WEEKDAY_NAMES[getWeekday(date)]})`;
}

export function formatYearMonth(date: LocalDate): string {
  const [year, month] = date.split('-').map(Number);
  return `${year}年${month}月`;
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return '今日';
  if (date === addLocalDays(today, 1)) return '明日';
  return date === addLocalDays(today, -1) ? '昨日' : formatDate(date);
}

export function formatRelativeDay(at: number, time: CurrentTime): string {
  return formatRelativeDate(getLocalDate(at, time.timeZone), getToday(time));
}

export function formatDayAndTime(at: number, time: CurrentTime): string {
  return `${formatRelativeDay(at, time)} ${getWallTime(at, time.timeZone)}`;
}

export function formatMonthDayAndTime(at: number, timeZone: string): string {
  return `${formatMonthDay(getLocalDate(at, timeZone))} ${getWallTime(at, timeZone)}`;
}

export function formatFullDateTime(at: number, timeZone: string): string {
  const [year] = getLocalDate(at, timeZone).split('-');
  return `${year}年${formatMonthDayAndTime(at, timeZone)}`;
}

export function formatRepeatDays(repeatDays: readonly number[]): string {
  const sortedDays = [...repeatDays].sort();
  return REPEAT_NAMES[sortedDays.join('')] ?? sortedDays.map((day) => WEEKDAY_NAMES[day]).join(' ');
}

export function formatPrice(priceJpy: number): string {
  return `${priceJpy.toLocaleString('ja-JP')}円`;
}

export function formatLevel(levelDb: number): string {
  return `${Math.round(levelDb)} dB`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Shortens a long title, so that the sentence around it stays readable. */
export function quoteTitle(title: string): string {
  const characters = [...title];
  const ellipsis = characters.length > MAX_QUOTED_TITLE_LENGTH ? '…' : '';
  return `「${characters.slice(0, MAX_QUOTED_TITLE_LENGTH).join('')}${ellipsis}」`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('・');
}

/** Joins the parts that are present with a pause, for a screen reader. */
export function joinSpoken(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('、');
}
