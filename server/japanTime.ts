import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** Japan has no daylight saving time. */
export const JAPAN_UTC_OFFSET_MS = 9 * millisecondsInHour;

/** Returns the start of the Japanese calendar day that contains `at`. */
export function getJapanMidnight(at: number): number {
  return at - ((at + JAPAN_UTC_OFFSET_MS) % millisecondsInDay);
}
