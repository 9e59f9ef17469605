import { addLocalDays, type LocalDate, matchesRecurrence } from '~/domain/time/localDate';
import type { WallTime } from '~/domain/time/wallTime';
import { type CurrentTime, getTimestamp, getToday } from '~/domain/time/zonedTime';
import { type Alarm, type AlarmSettings, alarmSettingsSchema, isOneTimeAlarm } from './alarm';
import { findNextOccurrence, getFirstUndismissedDate } from './occurrence';

function getNextDateOfTime(targetTime: WallTime, time: CurrentTime): LocalDate {
  const today = getToday(time);
  return getTimestamp(today, targetTime, time.timeZone) > time.now ? today : addLocalDays(today, 1);
}

export function createAlarm(id: string, settings: AlarmSettings, time: CurrentTime): Alarm {
  return {
    ...alarmSettingsSchema.parse(settings),
    id,
    earliestDate: getNextDateOfTime(settings.targetTime, time),
    skippedDate: null,
    adjustment: null,
    reminderNotifId: null,
    backupNotifId: null,
  };
}

/** A new target time starts afresh. Any other edit keeps dismissals, the skip and the adjustment. */
export function editAlarm(alarm: Alarm, changes: Partial<AlarmSettings>, time: CurrentTime): Alarm {
  const editedAlarm = createAlarm(alarm.id, { ...alarm, ...changes }, time);
  if (editedAlarm.targetTime !== alarm.targetTime) return editedAlarm;
  return {
    ...editedAlarm,
    earliestDate: getFirstUndismissedDate(alarm, editedAlarm.earliestDate),
    skippedDate: isOneTimeAlarm(editedAlarm) ? null : alarm.skippedDate,
    adjustment: alarm.adjustment,
  };
}

export function dismissOccurrence(alarm: Alarm, date: LocalDate): Alarm {
  return {
    ...alarm,
    enabled: alarm.enabled && !isOneTimeAlarm(alarm),
    earliestDate: addLocalDays(date, 1),
  };
}

export function skipNextOccurrence(alarm: Alarm, time: CurrentTime): Alarm {
  if (isOneTimeAlarm(alarm)) return { ...alarm, enabled: false };
  // The edit advances `earliestDate`, so that an earlier skipped ring does not become overdue.
  const unskippedAlarm = { ...editAlarm(alarm, {}, time), skippedDate: null };
  const occurrence = findNextOccurrence([unskippedAlarm], time.now, time.timeZone);
  return { ...unskippedAlarm, skippedDate: occurrence?.date ?? null };
}

/** Returns the skipped date while the skipped ring still lies ahead. */
export function getPendingSkipDate(alarm: Alarm, { now, timeZone }: CurrentTime): LocalDate | null {
  const { skippedDate, targetTime } = alarm;
  if (skippedDate === null || !matchesRecurrence(skippedDate, alarm)) return null;
  return getTimestamp(skippedDate, targetTime, timeZone) > now ? skippedDate : null;
}
