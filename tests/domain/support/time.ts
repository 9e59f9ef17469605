import type { CurrentTime } from '~/domain/time/zonedTime';

export const TOKYO = 'Asia/Tokyo';
export const NEW_YORK = 'America/New_York';

/** Parses "MM-DD HH:MM" in 2027, or "HH:MM" on Wednesday 2027-01-13. */
export function parseTokyoTime(text: string): number {
  const [time, date = '01-13'] = text.split(' ').reverse();
  return Date.parse(`2027-${date}T${time}+09:00`);
}

export function buildTokyoTime(text: string): CurrentTime {
  return { now: parseTokyoTime(text), timeZone: TOKYO };
}
