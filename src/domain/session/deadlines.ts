import { lruMemoize } from 'reselect';
import type { Alarm } from '~/domain/alarm/alarm';
import {
  findNextOccurrence,
  isSameOccurrence,
  listNextOccurrences,
  type Occurrence,
} from '~/domain/alarm/occurrence';
import { DAY_MS, MINUTE_MS } from '~/domain/time/units';
import type { CurrentTime } from '~/domain/time/zonedTime';
import {
  calculateRingTimeoutAt,
  hasRung,
  MAX_SESSION_MIN,
  type SessionEvent,
  type SleepSession,
  SNOOZE_MIN,
} from './sleepSession';

/** How long after its target a tap on an alarm's notification still opens the ringing screen. */
export const LATE_TAP_LIMIT_MIN = 60;

/** A process that was suspended until this long after a deadline no longer rings for it. */
const LATE_RING_LIMIT_MIN = 60;

/** A target that a change of the clock or the time zone has skipped still rings until it is this old. */
const SKIPPED_TARGET_LIMIT_MIN = 180;

/** A killed session without an alarm resumes only this soon after its last sample. */
const RESUME_WITHOUT_ALARM_LIMIT_MIN = 30;

/** The session and its ambient sound ask every second, with arguments that rarely change. */
const listSessionOccurrences = lruMemoize(listNextOccurrences, { maxSize: 2 });

/** Returns the occurrence that wakes a session which starts at `startedAt`. */
export function findFollowedOccurrence(
  alarms: readonly Alarm[],
  startedAt: number,
  timeZone: string,
): Occurrence | null {
  const occurrence = listSessionOccurrences(alarms, startedAt, timeZone).at(0);
  return occurrence && occurrence.targetAt <= startedAt + DAY_MS ? occurrence : null;
}

/** Returns an undismissed occurrence whose target passed within the last `limitMin` minutes. */
export function findOverdueOccurrence(
  alarms: readonly Alarm[],
  { now, timeZone }: CurrentTime,
  limitMin: number,
): Occurrence | null {
  const occurrence = findNextOccurrence(alarms, now - limitMin * MINUTE_MS, timeZone);
  return occurrence && occurrence.targetAt <= now ? occurrence : null;
}

/** Returns the occurrence that lay ahead at `previousTime` and has passed at `time`. */
export function findSkippedOccurrence(
  alarm: Alarm,
  previousTime: CurrentTime,
  time: CurrentTime,
): Occurrence | null {
  const overdue = findOverdueOccurrence([alarm], time, SKIPPED_TARGET_LIMIT_MIN);
  if (!overdue) return null;
  const expected = findNextOccurrence([alarm], previousTime.now, previousTime.timeZone);
  return expected && isSameOccurrence(expected, overdue) ? overdue : null;
}

/** Returns when a session that has not rung ends at the latest. */
export function getLatestWakeAt(
  { startedAt }: SleepSession,
  alarms: readonly Alarm[],
  timeZone: string,
): number {
  const targetAt = findFollowedOccurrence(alarms, startedAt, timeZone)?.targetAt ?? Infinity;
  return Math.min(targetAt, startedAt + MAX_SESSION_MIN * MINUTE_MS);
}

/** Returns the rings of targets that travel has skipped, even to before the session's start. */
export function listTravelEvents(
  session: SleepSession,
  alarms: readonly Alarm[],
  previousTimeZone: string,
  time: CurrentTime,
): SessionEvent[] {
  if (previousTimeZone === time.timeZone) return [];
  const previousTime = { now: time.now, timeZone: previousTimeZone };
  return alarms
    .flatMap((alarm) => findSkippedOccurrence(alarm, previousTime, time) ?? [])
    .filter((occurrence) => !hasRung(session, occurrence))
    .map((occurrence) => ({ type: 'alarmDue', at: time.now, occurrence }));
}

/** Shortens a snooze that has become longer than `SNOOZE_MIN` because the clock was set back. */
export function limitSnooze(session: SleepSession, now: number): SleepSession {
  const latestEndAt = now + SNOOZE_MIN * MINUTE_MS;
  const isTooLong = session.state === 'snoozed' && !hasPassed(session.snoozeEndAt, latestEndAt);
  return isTooLong ? { ...session, snoozeEndAt: latestEndAt } : session;
}

function hasPassed(deadlineAt: number | null, now: number): boolean {
  return deadlineAt !== null && now >= deadlineAt;
}

/** Returns the event for a deadline of `session` that has passed. */
export function findDeadlineEvent(
  session: SleepSession,
  alarms: readonly Alarm[],
  { now, timeZone }: CurrentTime,
): SessionEvent | null {
  const { state, startedAt } = session;
  const sessionLimitAt = startedAt + MAX_SESSION_MIN * MINUTE_MS;
  if (state === 'recording' && now >= sessionLimitAt) return { type: 'finish', at: sessionLimitAt };

  const occurrence = listSessionOccurrences(alarms, startedAt, timeZone).find(
    (next) => next.targetAt <= now && !hasRung(session, next),
  );
  if (occurrence) return { type: 'alarmDue', at: now, occurrence };
  if (state === 'ringing' && hasPassed(session.ringTimeoutAt, now))
    return { type: 'ringTimeout', at: now };
  if (state === 'snoozed' && hasPassed(session.snoozeEndAt, now))
    return { type: 'snoozeEnd', at: now };
  return null;
}

/**
 * Returns true when the process has not run since `checkedAt`, a deadline is long past and no alarm
 * has become due more recently.
 */
export function hasExpiredWhileSuspended(
  session: SleepSession,
  alarms: readonly Alarm[],
  checkedAt: number,
  { now, timeZone }: CurrentTime,
): boolean {
  const limitAt = now - LATE_RING_LIMIT_MIN * MINUTE_MS;
  if (checkedAt >= limitAt) return false;
  const hasRecentTarget = listSessionOccurrences(alarms, session.startedAt, timeZone).some(
    ({ targetAt }) => targetAt > limitAt && targetAt <= now,
  );
  return (
    !hasRecentTarget && findDeadlineEvent(session, alarms, { now: limitAt, timeZone }) !== null
  );
}

/** Returns the event that closes a session found at launch, or null when the session resumes. */
export function findRecoveryEvent(
  session: SleepSession,
  alarms: readonly Alarm[],
  lastSampleAt: number,
  { now, timeZone }: CurrentTime,
): SessionEvent | null {
  if (session.wokeAt !== null) {
    const ringTimeoutAt = calculateRingTimeoutAt(
      session.occurrences,
      session.snoozeEndAt ?? session.wokeAt,
    );
    return now < ringTimeoutAt ? null : { type: 'finish', at: session.wokeAt };
  }
  const isAbandoned =
    !findFollowedOccurrence(alarms, session.startedAt, timeZone) &&
    now >= lastSampleAt + RESUME_WITHOUT_ALARM_LIMIT_MIN * MINUTE_MS;
  const canResume = !isAbandoned && now < getLatestWakeAt(session, alarms, timeZone);
  return canResume ? null : { type: 'abort', at: lastSampleAt };
}
