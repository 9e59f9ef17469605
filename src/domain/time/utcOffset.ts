// Hermes keeps its first time zone after travel, so local Date fields are unreliable, and it lacks
// the `longOffset` format that @date-fns/tz requires. Offsets come from a formatted local time instead.
import { DAY_MS, MINUTE_MS } from './units';

/** Each Intl call crosses into the platform, so formatters and daily offsets are memoised. */
const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const offsetsByZoneAndDay = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

function readOffsetMs(at: number, timeZone: string): number {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(at)
    .split(/\D+/)
    .map(Number);
  // With `hour12: false`, some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(at / MINUTE_MS) * MINUTE_MS;
}

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const key = `${timeZone}/${dayIndex}`;
  const offsetMs = offsetsByZoneAndDay.get(key) ?? readOffsetMs(dayIndex * DAY_MS, timeZone);
  offsetsByZoneAndDay.set(key, offsetMs);
  return offsetMs;
}

/** Returns local time minus UTC at the instant `at`. */
export function getUtcOffsetMs(at: number, timeZone: string): number {
  const dayIndex = Math.floor(at / DAY_MS);
  const offsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  const isTransitionDay = offsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
  return isTransitionDay ? readOffsetMs(at, timeZone) : offsetMs;
}
