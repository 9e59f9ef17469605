import { z } from 'zod';
import {
  addLocalDays,
  type LocalDate,
  localDateSchema,
  matchesRecurrence,
} from '~/domain/time/localDate';
import { MINUTE_MS } from '~/domain/time/units';
import { getLocalDate, getTimestamp } from '~/domain/time/zonedTime';
import { type Adjustment, type Alarm, delayReasonSchema, isOneTimeAlarm } from './alarm';

/** Covers a weekly alarm whose next dates are skipped or are public holidays. */
const SEARCH_HORIZON_DAYS = 60;

/** Dismissing tomorrow's occurrence sets `earliestDate` two days ahead; travel can add a day. */
const MAX_EARLIEST_DATE_LEAD_DAYS = 3;

/** One ring of an alarm. */
export const occurrenceSchema = z.object({
  alarmId: z.string(),
  date: localDateSchema,
  /** The latest time of the ring, after any adjustment. */
  targetAt: z.number(),
  windowStartAt: z.number(),
  movedEarlierMin: z.int(),
  delayReason: delayReasonSchema.nullable(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

export function getAdjustment(alarm: Alarm, date: LocalDate): Adjustment {
  if (alarm.adjustment?.date === date) return alarm.adjustment;
  return { date, manualMin: 0, automaticMin: 0, reason: null };
}

function buildOccurrence(alarm: Alarm, date: LocalDate, timeZone: string): Occurrence {
  const { manualMin, automaticMin, reason } = getAdjustment(alarm, date);
  const movedEarlierMin = manualMin + automaticMin;
  const targetAt = getTimestamp(date, alarm.targetTime, timeZone) - movedEarlierMin * MINUTE_MS;
  return {
    alarmId: alarm.id,
    date,
    targetAt,
    windowStartAt: targetAt - alarm.windowMin * MINUTE_MS,
    movedEarlierMin,
    delayReason: reason,
  };
}

/** Returns the later of `startDate` and `earliestDate`. */
export function getFirstUndismissedDate({ earliestDate }: Alarm, startDate: LocalDate): LocalDate {
  // A more distant `earliestDate` was stored under a wrong clock and must not silence the alarm.
  const isValid = earliestDate <= addLocalDays(startDate, MAX_EARLIEST_DATE_LEAD_DAYS);
  return isValid && earliestDate > startDate ? earliestDate : startDate;
}

function* iterateRingDates(alarm: Alarm, startDate: LocalDate): Generator<LocalDate> {
  if (isOneTimeAlarm(alarm)) {
    yield alarm.earliestDate;
    return;
  }
  const firstDate = getFirstUndismissedDate(alarm, startDate);
  for (let dayOffset = 0; dayOffset <= SEARCH_HORIZON_DAYS; dayOffset++) {
    const date = addLocalDays(firstDate, dayOffset);
    if (date !== alarm.skippedDate && matchesRecurrence(date, alarm)) yield date;
  }
}

/** Yields, in order, the occurrences of `alarm` whose target is later than `afterAt`. */
export function* iterateOccurrences(
  alarm: Alarm,
  afterAt: number,
  timeZone: string,
): Generator<Occurrence, undefined> {
  if (!alarm.enabled) return;
  for (const date of iterateRingDates(alarm, getLocalDate(afterAt, timeZone))) {
    const occurrence = buildOccurrence(alarm, date, timeZone);
    if (occurrence.targetAt > afterAt) yield occurrence;
  }
}

/** Returns each alarm's first occurrence after `afterAt`, earliest first. */
export function listNextOccurrences(
  alarms: readonly Alarm[],
  afterAt: number,
  timeZone: string,
): Occurrence[] {
  return alarms
    .flatMap((alarm) => iterateOccurrences(alarm, afterAt, timeZone).next().value ?? [])
    .sort((left, right) => left.targetAt - right.targetAt);
}

export function findNextOccurrence(
  alarms: readonly Alarm[],
  afterAt: number,
  timeZone: string,
): Occurrence | null {
  return listNextOccurrences(alarms, afterAt, timeZone).at(0) ?? null;
}

export function isSameOccurrence(left: Occurrence, right: Occurrence): boolean {
  return left.alarmId === right.alarmId && left.date === right.date;
}
