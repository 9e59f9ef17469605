import { type Alarm, BEDTIME_REMINDER_LEAD_MIN, isOneTimeAlarm } from '~/domain/alarm/alarm';
import { getPendingSkipDate } from '~/domain/alarm/alarmUpdates';
import { findNextOccurrence, type Occurrence } from '~/domain/alarm/occurrence';
import type { WeeklyRecurrence } from '~/domain/time/localDate';
import { DAY_MS, MINUTES_PER_DAY } from '~/domain/time/units';
import { formatWallTime, parseWallTime, type WallTime } from '~/domain/time/wallTime';
import { type CurrentTime, getToday, getWallTime } from '~/domain/time/zonedTime';
import { ALARM_TEXT } from '~/locale/alarm';
import {
  formatDayAndTime,
  formatDuration,
  formatRelativeDate,
  formatRepeatDays,
  formatTimeUntil,
  joinDetails,
} from '~/locale/format';

function describeRepeat({ repeatDays, skipsHolidays }: WeeklyRecurrence): string {
  return joinDetails(
    formatRepeatDays(repeatDays),
    repeatDays.length > 0 && skipsHolidays && ALARM_TEXT.exceptHolidays,
  );
}

/** Without a microphone the alarm rings at its target, whatever its window. */
export function describeWakeWindow(
  { windowStartAt, targetAt }: Occurrence,
  usesMicrophone: boolean,
  timeZone: string,
): string {
  const targetTime = getWallTime(targetAt, timeZone);
  return usesMicrophone && windowStartAt < targetAt
    ? ALARM_TEXT.ringsBetween(getWallTime(windowStartAt, timeZone), targetTime)
    : ALARM_TEXT.ringsAt(targetTime);
}

/** Returns null for an occurrence that rings at the alarm's own time. */
export function describeMove({ movedEarlierMin, delayReason }: Occurrence): string | null {
  return movedEarlierMin > 0
    ? ALARM_TEXT.moved(formatDuration(movedEarlierMin), delayReason)
    : null;
}

export function describeTimeUntilRing({ targetAt }: Occurrence, now: number): string | null {
  return targetAt - now > DAY_MS ? null : ALARM_TEXT.timeUntilRing(formatTimeUntil(targetAt, now));
}

export function getBedtimeReminderTime(targetTime: WallTime): WallTime {
  return formatWallTime(parseWallTime(targetTime) - BEDTIME_REMINDER_LEAD_MIN + MINUTES_PER_DAY);
}

interface AlarmCardViewModel {
  summary: string;
  nextRing: string;
  /** Describes a skip or a move that the user can undo. */
  exception: string | null;
  canSkip: boolean;
}

export function buildAlarmCardViewModel(alarm: Alarm, time: CurrentTime): AlarmCardViewModel {
  const summary = joinDetails(alarm.label, describeRepeat(alarm));
  const occurrence = findNextOccurrence([alarm], time.now, time.timeZone);
  if (!occurrence) return { summary, nextRing: ALARM_TEXT.off, exception: null, canSkip: false };

  const skipDate = getPendingSkipDate(alarm, time);
  return {
    summary,
    nextRing: ALARM_TEXT.nextRing(formatDayAndTime(occurrence.targetAt, time)),
    exception: skipDate
      ? ALARM_TEXT.skipped(formatRelativeDate(skipDate, getToday(time)))
      : describeMove(occurrence),
    canSkip: !skipDate && !isOneTimeAlarm(alarm),
  };
}
