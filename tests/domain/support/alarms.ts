import { type Alarm, type AlarmSettings, DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';
import { createAlarm } from '~/domain/alarm/alarmUpdates';
import { findNextOccurrence, type Occurrence } from '~/domain/alarm/occurrence';
import { buildTokyoTime, parseTokyoTime, TOKYO } from './time';

export const TUESDAY_EVENING = '01-12 20:00';

/** Defaults to 07:00 on weekdays with a 30-minute window. */
export function buildAlarm(
  settings: Partial<AlarmSettings> = {},
  savedTime = TUESDAY_EVENING,
): Alarm {
  return createAlarm(
    'alarm',
    { ...DEFAULT_ALARM_SETTINGS, ...settings },
    buildTokyoTime(savedTime),
  );
}

export function getNextOccurrence(alarm: Alarm, afterTime = TUESDAY_EVENING): Occurrence {
  const occurrence = findNextOccurrence([alarm], parseTokyoTime(afterTime), TOKYO);
  if (!occurrence) throw new Error(`The alarm has no occurrence after ${afterTime}`);
  return occurrence;
}
