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
  MAX_SESSION_MIN,
  type SessionEvent,
  type SleepSession,
} from './sleepSession';

/** How long after its target a tap on an alarm's notification still opens the ringing screen. */
export const LATE_TAP_LIMIT_MIN = 60;

/** A killed session without an alarm resumes only this soon after its last sample. */
const RESUME_WITHOUT_ALARM_LIMIT_MIN = 30;

/** Returns the occurrence that wakes a session which starts at `startedAt`. */
export function findFollowedOccurrence(
  alarms: readonly Alarm[],
  startedAt: number,
  timeZone: string,
): Occurrence | null {
  const occurrence = findNextOccurrence(alarms, startedAt, timeZone);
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

  const occurrence = listNextOccurrences(alarms, startedAt, timeZone).find(
    (next) =>
      next.targetAt <= now && !session.occurrences.some((rung) => isSameOccurrence(rung, next)),
  );
  if (occurrence) return { type: 'alarmDue', at: now, occurrence };
  if (state === 'ringing' && hasPassed(session.ringTimeoutAt, now))
    return { type: 'ringTimeout', at: now };
  if (state === 'snoozed' && hasPassed(session.snoozeEndAt, now))
    return { type: 'snoozeEnd', at: now };
  return null;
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
  const targetAt = findFollowedOccurrence(alarms, session.startedAt, timeZone)?.targetAt;
  const resumeLimitAt = Math.min(
    targetAt ?? lastSampleAt + RESUME_WITHOUT_ALARM_LIMIT_MIN * MINUTE_MS,
    session.startedAt + MAX_SESSION_MIN * MINUTE_MS,
  );
  return now < resumeLimitAt ? null : { type: 'abort', at: lastSampleAt };
}
