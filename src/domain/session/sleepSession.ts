import { z } from 'zod';
import { type Alarm, type AlarmSettings, DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';
import { isSameOccurrence, type Occurrence, occurrenceSchema } from '~/domain/alarm/occurrence';
import { MINUTE_MS } from '~/domain/time/units';

export const SNOOZE_MIN = 9;
export const RING_TIMEOUT_MIN = 10;
export const MAX_SESSION_MIN = 16 * 60;
const MAX_UNANSWERED_RING_COUNT = 3;

export const sleepSessionSchema = z.object({
  id: z.string(),
  state: z.enum(['recording', 'ringing', 'snoozed', 'finished', 'aborted']),
  /** False for an alarm-only session, which leaves no report. */
  usesMicrophone: z.boolean(),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  /** The start of the first ring. */
  wokeAt: z.number().nullable(),
  /** The occurrences that have rung in this session, oldest first. */
  occurrences: z.array(occurrenceSchema),
  ringTimeoutAt: z.number().nullable(),
  /** The end of the latest snooze. It stays set during the next ring, which keeps its backups. */
  snoozeEndAt: z.number().nullable(),
  unansweredRingCount: z.int(),
  playbackStalledAt: z.number().nullable(),
});
export type SleepSession = z.infer<typeof sleepSessionSchema>;

export type SessionEvent =
  | { type: 'alarmDue'; at: number; occurrence: Occurrence }
  | {
      type: 'snooze' | 'snoozeEnd' | 'ringTimeout' | 'playbackStall' | 'finish' | 'abort';
      at: number;
    };

export function createSleepSession(
  id: string,
  startedAt: number,
  usesMicrophone: boolean,
): SleepSession {
  return {
    id,
    state: 'recording',
    usesMicrophone,
    startedAt,
    endedAt: null,
    wokeAt: null,
    occurrences: [],
    ringTimeoutAt: null,
    snoozeEndAt: null,
    unansweredRingCount: 0,
    playbackStalledAt: null,
  };
}

export function hasRung(session: SleepSession, occurrence: Occurrence): boolean {
  return session.occurrences.some((rung) => isSameOccurrence(rung, occurrence));
}

export function isAlarmMissed(session: SleepSession): boolean {
  return session.unansweredRingCount >= MAX_UNANSWERED_RING_COUNT;
}

/** Returns when a ring that starts at `ringAt` times out; an early ring lasts past its target. */
export function calculateRingTimeoutAt(occurrences: readonly Occurrence[], ringAt: number): number {
  return (
    Math.max(ringAt, ...occurrences.map(({ targetAt }) => targetAt)) + RING_TIMEOUT_MIN * MINUTE_MS
  );
}

function startRing(session: SleepSession, at: number): SleepSession {
  return {
    ...session,
    state: 'ringing',
    wokeAt: session.wokeAt ?? at,
    ringTimeoutAt: calculateRingTimeoutAt(session.occurrences, at),
    playbackStalledAt: null,
  };
}

/** A second alarm that is snoozed during a snooze joins it, so that both ring together. */
function startSnooze(session: SleepSession, at: number): SleepSession {
  const isSnoozePending = session.snoozeEndAt !== null && session.snoozeEndAt > at;
  const snoozeEndAt = isSnoozePending ? session.snoozeEndAt : at + SNOOZE_MIN * MINUTE_MS;
  return { ...session, state: 'snoozed', snoozeEndAt };
}

function handleRingTimeout(session: SleepSession, at: number): SleepSession {
  const unanswered = { ...session, unansweredRingCount: session.unansweredRingCount + 1 };
  return isAlarmMissed(unanswered)
    ? { ...unanswered, state: 'finished', endedAt: at }
    : startSnooze(unanswered, at);
}

/** Returns `session` itself for an event that does not apply in its state. */
export function reduceSleepSession(session: SleepSession, event: SessionEvent): SleepSession {
  if (session.endedAt !== null) return session;
  const isRinging = session.state === 'ringing';
  switch (event.type) {
    case 'alarmDue':
      return startRing(
        { ...session, occurrences: [...session.occurrences, event.occurrence] },
        event.at,
      );
    case 'snooze':
      return isRinging ? startSnooze({ ...session, unansweredRingCount: 0 }, event.at) : session;
    case 'snoozeEnd':
      return session.state === 'snoozed' ? startRing(session, event.at) : session;
    case 'ringTimeout':
      return isRinging ? handleRingTimeout(session, event.at) : session;
    case 'playbackStall':
      return isRinging && session.playbackStalledAt === null
        ? { ...session, playbackStalledAt: event.at }
        : session;
    case 'finish':
      return { ...session, state: 'finished', endedAt: event.at };
    case 'abort':
      return { ...session, state: 'aborted', endedAt: event.at };
  }
}

/** Returns the settings of the alarm that rang last, or the defaults if its record is lost. */
export function getRingSettings(session: SleepSession, alarms: readonly Alarm[]): AlarmSettings {
  const alarmId = session.occurrences.at(-1)?.alarmId;
  return alarms.find(({ id }) => id === alarmId) ?? DEFAULT_ALARM_SETTINGS;
}
