import { buildAlarm, getNextOccurrence } from '@tests/domain/support/alarms';
import { parseTokyoTime } from '@tests/domain/support/time';
import {
  createSleepSession,
  getRingSettings,
  isAlarmMissed,
  reduceSleepSession,
  type SessionEvent,
  type SleepSession,
} from '~/domain/session/sleepSession';

function buildEvent(type: Exclude<SessionEvent['type'], 'alarmDue'>, time: string): SessionEvent {
  return { type, at: parseTokyoTime(time) };
}

function buildRing(time: string, targetTime = time): SessionEvent {
  return {
    type: 'alarmDue',
    at: parseTokyoTime(time),
    occurrence: getNextOccurrence(buildAlarm({ targetTime })),
  };
}

function reduceEvents(...events: SessionEvent[]): SleepSession {
  return events.reduce(
    reduceSleepSession,
    createSleepSession('session', parseTokyoTime('00:00'), true),
  );
}

describe('reduceSleepSession', () => {
  const thirdRingEvents = [
    buildRing('07:00'),
    buildEvent('ringTimeout', '07:10'),
    buildEvent('snoozeEnd', '07:19'),
    buildEvent('ringTimeout', '07:29'),
    buildEvent('snoozeEnd', '07:38'),
  ];

  it('lets an early ring continue until 10 minutes past the target', () => {
    expect(reduceEvents(buildRing('06:41', '07:00'))).toMatchObject({
      state: 'ringing',
      ringTimeoutAt: parseTokyoTime('07:10'),
    });
  });

  it('snoozes for 9 minutes', () => {
    expect(reduceEvents(buildRing('07:00'), buildEvent('snooze', '07:00'))).toMatchObject({
      state: 'snoozed',
      snoozeEndAt: parseTokyoTime('07:09'),
    });
  });

  it('rings for 10 minutes after a snooze', () => {
    expect(reduceEvents(...thirdRingEvents)).toMatchObject({
      state: 'ringing',
      ringTimeoutAt: parseTokyoTime('07:48'),
    });
  });

  it('keeps the first ring as the wake time', () => {
    expect(reduceEvents(...thirdRingEvents).wokeAt).toBe(parseTokyoTime('07:00'));
  });

  it('snoozes an unanswered ring', () => {
    expect(reduceEvents(buildRing('07:00'), buildEvent('ringTimeout', '07:10'))).toMatchObject({
      state: 'snoozed',
      snoozeEndAt: parseTokyoTime('07:19'),
    });
  });

  it('ends as missed after the third unanswered ring', () => {
    const session = reduceEvents(...thirdRingEvents, buildEvent('ringTimeout', '07:48'));

    expect(session.state).toBe('finished');
    expect(isAlarmMissed(session)).toBe(true);
  });

  it('counts unanswered rings anew after a snooze by the user', () => {
    const session = reduceEvents(
      ...thirdRingEvents,
      buildEvent('snooze', '07:40'),
      buildEvent('snoozeEnd', '07:49'),
      buildEvent('ringTimeout', '07:59'),
    );

    expect(session.state).toBe('snoozed');
  });

  it('joins the snoozes of two alarms', () => {
    const session = reduceEvents(
      buildRing('06:30'),
      buildEvent('snooze', '06:30'),
      buildRing('06:32'),
      buildEvent('snooze', '06:32'),
    );

    expect(session.snoozeEndAt).toBe(parseTokyoTime('06:39'));
  });

  it('keeps every occurrence that has rung', () => {
    expect(reduceEvents(buildRing('06:30'), buildRing('06:32')).occurrences).toHaveLength(2);
  });

  it('keeps the time of the first playback stall', () => {
    const session = reduceEvents(
      buildRing('07:00'),
      buildEvent('playbackStall', '07:01'),
      buildEvent('playbackStall', '07:02'),
    );

    expect(session.playbackStalledAt).toBe(parseTokyoTime('07:01'));
  });

  it.each([
    ['finish', 'finished'],
    ['abort', 'aborted'],
  ] as const)('ends on %s as %s', (type, state) => {
    expect(reduceEvents(buildEvent(type, '03:00'))).toMatchObject({
      state,
      endedAt: parseTokyoTime('03:00'),
    });
  });

  it.each(['snooze', 'snoozeEnd', 'ringTimeout', 'playbackStall'] as const)(
    'ignores %s while recording',
    (type) => {
      expect(reduceEvents(buildEvent(type, '03:00'))).toEqual(reduceEvents());
    },
  );

  it('does not ring after the end', () => {
    expect(reduceEvents(buildEvent('finish', '03:00'), buildRing('07:00')).state).toBe('finished');
  });
});

describe('getRingSettings', () => {
  const session = reduceEvents(buildRing('07:00'));

  it('returns the settings of the ringing alarm', () => {
    expect(getRingSettings(session, [buildAlarm({ soundId: 'marimba' })]).soundId).toBe('marimba');
  });

  it('falls back to the defaults for a deleted alarm', () => {
    expect(getRingSettings(session, [])).toMatchObject({
      soundId: 'morning_light',
      vibrates: true,
    });
  });
});
