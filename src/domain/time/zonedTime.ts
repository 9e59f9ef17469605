import { getUtcDate, type LocalDate } from './localDate';
import { DAY_MS, MINUTE_MS } from './units';
import { getUtcOffsetMs } from './utcOffset';
import { formatWallTime, parseWallTime, type WallTime } from './wallTime';

export interface CurrentTime {
  now: number;
  timeZone: string;
}

function getWallClockMs(at: number, timeZone: string): number {
  return at + getUtcOffsetMs(at, timeZone);
}

export function getLocalDate(at: number, timeZone: string): LocalDate {
  return getUtcDate(getWallClockMs(at, timeZone));
}

export function getToday({ now, timeZone }: CurrentTime): LocalDate {
  return getLocalDate(now, timeZone);
}

export function getMinuteOfDay(at: number, timeZone: string): number {
  return Math.floor((getWallClockMs(at, timeZone) % DAY_MS) / MINUTE_MS);
}

export function getWallTime(at: number, timeZone: string): WallTime {
  return formatWallTime(getMinuteOfDay(at, timeZone));
}

/**
 * Returns the first instant at which the local clock reaches `wallTime` on `date`. A time that
 * daylight saving skips gives the next valid minute, and a repeated time gives its first instance.
 */
export function getTimestamp(date: LocalDate, wallTime: WallTime, timeZone: string): number {
  const wallClockMs = Date.parse(date) + parseWallTime(wallTime) * MINUTE_MS;
  const largestOffsetMs = Math.max(
    getUtcOffsetMs(wallClockMs - DAY_MS, timeZone),
    getUtcOffsetMs(wallClockMs + DAY_MS, timeZone),
  );
  let at = wallClockMs - largestOffsetMs;
  while (getWallClockMs(at, timeZone) < wallClockMs) at += MINUTE_MS;
  return at;
}
