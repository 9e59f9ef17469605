import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '~/domain/time/units';

export const PROPERTY_OPTIONS = { seed: 20_270_314, numRuns: 300 };

/** Dates with an offset change, including changes at midnight and by 30 minutes. */
const TRANSITIONS = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/Havana', '2027-03-14'],
  ['America/Havana', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-09-26'],
];
const FIXED_OFFSET_ZONES = [
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const zonedDateArbitrary = fc
  .constantFrom(...TRANSITIONS, ...FIXED_OFFSET_ZONES.map((timeZone) => [timeZone, '2028-01-01']))
  .map(([timeZone, date]) => ({ timeZone, date }));

/** Half of the times are before 04:00, where offsets change. */
export const wallTimeArbitrary = fc
  .oneof(fc.nat(4 * 60 - 1), fc.nat(24 * 60 - 1))
  .map((minuteOfDay) => new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16));

export const currentTimeArbitrary = fc
  .tuple(zonedDateArbitrary, fc.integer({ min: -2 * DAY_MS, max: DAY_MS }))
  .map(([{ timeZone, date }, offsetMs]) => ({ timeZone, now: Date.parse(date) + offsetMs }));

/** Returns YYYY-MM-DDTHH:MM from @date-fns/tz, which the app's time code does not use. */
export function formatReferenceTime(at: number, timeZone: string): string {
  return new Date(at + tzOffset(timeZone, new Date(at)) * MINUTE_MS).toISOString().slice(0, 16);
}
