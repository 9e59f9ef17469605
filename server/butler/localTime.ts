import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays, formatISO, parseISO } from 'date-fns';
import { convertMinutesToMs } from './minutes';

/** Returns the timestamp at which clocks in `timeZone` show `hour`:00 on the ISO date `date`. */
export function getLocalHourAt(date: string, hour: number, timeZone: string): number {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, hour, timeZone).getTime();
}

export function getLocalDate(timestamp: number, timeZone: string): string {
  return convertToWallClock(timestamp, timeZone).toISOString().split('T')[0];
}

export function shiftDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function formatLocalTime(timestamp: number, timeZone: string): string {
  const wallClock = convertToWallClock(timestamp, timeZone);
  return `${wallClock.getUTCHours()}:${String(wallClock.getUTCMinutes()).padStart(2, '0')}`;
}

/** Returns a Date whose UTC fields show the local time. `TZDate` makes several slow Intl calls. */
function convertToWallClock(timestamp: number, timeZone: string): Date {
  return new Date(timestamp + convertMinutesToMs(tzOffset(timeZone, new Date(timestamp))));
}
