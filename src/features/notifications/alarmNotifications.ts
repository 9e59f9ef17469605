import { type Alarm, BEDTIME_REMINDER_LEAD_MIN } from '~/domain/alarm/alarm';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { getRingSettings, type SleepSession } from '~/domain/session/sleepSession';
import { resolveAlarmSoundId } from '~/domain/sound/catalog';
import { MINUTE_MS } from '~/domain/time/units';
import { getWallTime } from '~/domain/time/zonedTime';
import { NOTIFICATION_TEXT } from '~/locale/notifications';
import type { AppState } from '~/state/appStore';
import type { PlannedNotification } from './plannedNotification';

const REPEAT_OFFSETS_MIN = [1, 2, 3];

type RingContent = Pick<PlannedNotification, 'at' | 'title' | 'body' | 'options'>;

function buildRingContent(
  { label, soundId }: Pick<Alarm, 'label' | 'soundId'>,
  at: number,
  timeZone: string,
): RingContent {
  return {
    at,
    title: NOTIFICATION_TEXT.alarmTitle(getWallTime(at, timeZone), label),
    body: NOTIFICATION_TEXT.alarmBody,
    options: { kind: 'alarm', soundId: resolveAlarmSoundId(soundId) },
  };
}

export function buildBackup(
  alarm: Alarm,
  { targetAt }: Occurrence,
  timeZone: string,
): PlannedNotification {
  return { purpose: 'backup', ownerId: alarm.id, ...buildRingContent(alarm, targetAt, timeZone) };
}

/** A notification sounds for at most 30 s, so the next ring is repeated. */
export function buildRepeats(notification: PlannedNotification): PlannedNotification[] {
  return REPEAT_OFFSETS_MIN.map((offsetMin) => ({
    ...notification,
    at: notification.at + offsetMin * MINUTE_MS,
  }));
}

export function buildBedtimeReminder(
  { alarmId, targetAt }: Occurrence,
  timeZone: string,
): PlannedNotification {
  return {
    purpose: 'bedtime',
    ownerId: alarmId,
    at: targetAt - BEDTIME_REMINDER_LEAD_MIN * MINUTE_MS,
    title: NOTIFICATION_TEXT.bedtimeTitle,
    body: NOTIFICATION_TEXT.bedtimeBody(getWallTime(targetAt, timeZone)),
    options: { kind: 'reminder' },
  };
}

/** Returns the backups of a snooze and of a ring whose playback has stalled. */
export function listSessionBackups(
  session: SleepSession,
  alarms: readonly Alarm[],
  timeZone: string,
): PlannedNotification[] {
  const { id: ownerId, snoozeEndAt, playbackStalledAt } = session;
  const settings = getRingSettings(session, alarms);
  const backups: PlannedNotification[] = [];
  if (session.state === 'ringing' && playbackStalledAt !== null) {
    backups.push({
      purpose: 'stall',
      ownerId,
      ...buildRingContent(settings, playbackStalledAt, timeZone),
    });
  }
  if (snoozeEndAt !== null) {
    const content = {
      ...buildRingContent(settings, snoozeEndAt, timeZone),
      body: NOTIFICATION_TEXT.snoozeBody,
    };
    const backup: PlannedNotification = { purpose: 'snooze', ownerId, ...content };
    backups.push(backup, ...buildRepeats(backup));
  }
  return backups;
}

export function buildMissedAlarmNotification(
  { targetAt, endedAt }: NonNullable<AppState['missedAlarm']>,
  timeZone: string,
): PlannedNotification {
  return {
    purpose: 'missed',
    ownerId: 'app',
    at: endedAt,
    title: NOTIFICATION_TEXT.missedTitle,
    body: NOTIFICATION_TEXT.missedBody(getWallTime(targetAt, timeZone)),
    options: { kind: 'reminder' },
  };
}
