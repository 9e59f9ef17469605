import { type Alarm, isOneTimeAlarm } from '~/domain/alarm/alarm';
import { iterateOccurrences, type Occurrence } from '~/domain/alarm/occurrence';
import type { EventPlan } from '~/domain/departure/eventPlan';
import { findSkippedOccurrence, getLatestWakeAt } from '~/domain/session/deadlines';
import { hasRung, RING_TIMEOUT_MIN, type SleepSession } from '~/domain/session/sleepSession';
import { MINUTE_MS } from '~/domain/time/units';
import type { CurrentTime } from '~/domain/time/zonedTime';
import { NOTIFICATION_TEXT } from '~/locale/notifications';
import type { AppState } from '~/state/appStore';
import {
  buildBackup,
  buildBedtimeReminder,
  buildMissedAlarmNotification,
  buildRepeats,
  listSessionBackups,
} from './alarmNotifications';
import { listDepartureReminders, listTrafficAlerts } from './departureNotifications';
import { type PlannedNotification, sortByTime } from './plannedNotification';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_NOTIFICATION_COUNT = 60;

export interface NotificationInput extends Pick<
  AppState,
  'alarms' | 'session' | 'missedAlarm' | 'notificationTimeZone'
> {
  plans: readonly EventPlan[];
  departureReminder: boolean;
}

interface AlarmNotifications {
  /** The backup of the next ring, which no other notification may displace. */
  required: PlannedNotification[];
  optional: PlannedNotification[];
}

/** A snooze that ends before the target leaves the target's backup in place. */
function isReplacedBySnooze(occurrence: Occurrence, session: SleepSession | null): boolean {
  if (!session?.snoozeEndAt || occurrence.targetAt > session.snoozeEndAt) return false;
  return hasRung(session, occurrence);
}

function planAlarmNotifications(
  alarm: Alarm,
  { alarms, session }: NotificationInput,
  { now, timeZone }: CurrentTime,
): AlarmNotifications {
  // An unanswered occurrence stays planned after its target, so that its repeats are delivered.
  const occurrences = [
    ...iterateOccurrences(alarm, now - RING_TIMEOUT_MIN * MINUTE_MS, timeZone),
  ].filter((occurrence) => !isReplacedBySnooze(occurrence, session));
  const backups = occurrences.map((occurrence) => buildBackup(alarm, occurrence, timeZone));
  const overdueBackups = backups.filter(({ at }) => at <= now);
  const futureBackups = backups.filter(({ at }) => at > now);
  const required = futureBackups.slice(0, 1);
  const repeats = [...overdueBackups, ...required].flatMap(buildRepeats);

  // A reminder must not disturb a user who is already in bed.
  const wakeAt = session?.state === 'recording' ? getLatestWakeAt(session, alarms, timeZone) : 0;
  const remindersStartAt = Math.max(wakeAt, now - MINUTE_MS);
  const reminders = (alarm.bedtimeReminder ? occurrences : [])
    .map((occurrence) => buildBedtimeReminder(occurrence, timeZone))
    .filter(({ at }) => at > remindersStartAt);
  return {
    required,
    optional: [...overdueBackups, ...repeats, ...futureBackups.slice(1), ...reminders],
  };
}

/** Replaces a pending backup whose wall time a change of time zone has skipped. */
function listLateBackups(
  { alarms, notificationTimeZone }: NotificationInput,
  time: CurrentTime,
): PlannedNotification[] {
  const previousTime = { now: time.now, timeZone: notificationTimeZone ?? time.timeZone };
  return alarms.flatMap((alarm) => {
    const occurrence = findSkippedOccurrence(alarm, previousTime, time);
    return occurrence ? { ...buildBackup(alarm, occurrence, time.timeZone), purpose: 'late' } : [];
  });
}

/** Backups are replenished only while the app runs, so the last one asks the user to open it. */
function markLastBackup(
  notifications: PlannedNotification[],
  alarms: readonly Alarm[],
): PlannedNotification[] {
  const repeatingAlarmIds = alarms.filter((alarm) => !isOneTimeAlarm(alarm)).map(({ id }) => id);
  const lastBackup = notifications.findLast(
    ({ purpose, ownerId }) => purpose === 'backup' && repeatingAlarmIds.includes(ownerId),
  );
  return notifications.map((notification) =>
    notification === lastBackup
      ? { ...notification, body: NOTIFICATION_TEXT.lastAlarmBody }
      : notification,
  );
}

/** Returns every notification that should exist now. */
export function planNotifications(
  input: NotificationInput,
  time: CurrentTime,
): PlannedNotification[] {
  const { alarms, session, missedAlarm, plans } = input;
  const alarmNotifications = alarms.map((alarm) => planAlarmNotifications(alarm, input, time));
  const required = [
    ...listLateBackups(input, time),
    ...(session ? listSessionBackups(session, alarms, time.timeZone) : []),
    ...sortByTime(alarmNotifications.flatMap((notifications) => notifications.required)),
    ...(missedAlarm ? [buildMissedAlarmNotification(missedAlarm, time.timeZone)] : []),
    ...listTrafficAlerts(plans, time),
  ];
  const optional = sortByTime([
    ...alarmNotifications.flatMap((notifications) => notifications.optional),
    ...(input.departureReminder ? listDepartureReminders(plans, time) : []),
  ]);
  const due = optional.filter(({ at }) => at <= time.now);
  const upcoming = optional
    .filter(({ at }) => at > time.now)
    .slice(0, MAX_PENDING_NOTIFICATION_COUNT - required.length);
  return [...required, ...due, ...markLastBackup(upcoming, alarms)];
}
