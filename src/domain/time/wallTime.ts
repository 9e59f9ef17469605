import { z } from 'zod';
import { MINUTES_PER_DAY } from './units';

export const wallTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

/** A 24-hour time as HH:MM. */
export type WallTime = string;

/** Returns the minutes since midnight. */
export function parseWallTime(wallTime: WallTime): number {
  const [hour, minute] = wallTime.split(':').map(Number);
  return hour * 60 + minute;
}

export function formatWallTime(minuteOfDay: number): WallTime {
  const minutes = Math.round(minuteOfDay) % MINUTES_PER_DAY;
  return [Math.floor(minutes / 60), minutes % 60]
    .map((field) => String(field).padStart(2, '0'))
    .join(':');
}
