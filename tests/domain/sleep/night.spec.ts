import { buildAlarm, getNextOccurrence } from '@tests/domain/support/alarms';
import { buildEvents, buildRecording } from '@tests/domain/support/sleep';
import { NEW_YORK, parseTokyoTime, TOKYO } from '@tests/domain/support/time';
import {
  createSleepSession,
  reduceSleepSession,
  type SessionEvent,
} from '~/domain/session/sleepSession';
import { type Night, nightSchema, summarizeNight } from '~/domain/sleep/night';
import { getLastSampleAt, type Recording } from '~/domain/sleep/recording';

const occurrence = getNextOccurrence(buildAlarm());
const buildFinish = (time: string): SessionEvent => ({ type: 'finish', at: parseTokyoTime(time) });
const buildRing = (time: string): SessionEvent => ({
  type: 'alarmDue',
  at: parseTokyoTime(time),
  occurrence,
});

function summarizeRecording(
  recording: Recording,
  events = [buildFinish('07:00')],
  timeZone = TOKYO,
): Night {
  const session = events.reduce(
    reduceSleepSession,
    createSleepSession('session', recording.startedAt, true),
  );
  return nightSchema.parse(summarizeNight({ session, recording, goalMin: 480, timeZone }));
}

describe('summarizeNight', () => {
  it('scores a night from its events and levels', () => {
    const recording = buildRecording(480, {
      events: buildEvents('movement', [7, 200]),
      levelDbByMinute: { 200: 60 },
    });

    expect(summarizeRecording(recording)).toMatchObject({ latencyMin: 8, wakeups: 1, score: 95 });
  });

  it('dates a night by its end', () => {
    expect(summarizeRecording(buildRecording(480)).date).toBe('2027-01-13');
  });

  it('ends the duration at the first ring', () => {
    expect(
      summarizeRecording(buildRecording(461), [buildRing('06:41'), buildFinish('07:05')])
        .durationMin,
    ).toBe(461);
  });

  it('ends the duration at the target when a suspended app rings late', () => {
    expect(summarizeRecording(buildRecording(300), [buildRing('09:00')]).durationMin).toBe(480);
  });

  it('measures elapsed time when daylight saving starts', () => {
    const recording = { ...buildRecording(420), startedAt: Date.parse('2027-03-13T23:00-05:00') };
    const finish: SessionEvent = { type: 'finish', at: Date.parse('2027-03-14T07:00-04:00') };

    expect(summarizeRecording(recording, [finish], NEW_YORK).durationMin).toBe(420);
  });

  it('reports a session that was aborted at its last sample', () => {
    const recording = buildRecording(240);

    expect(
      summarizeRecording(recording, [{ type: 'abort', at: getLastSampleAt(recording) }]),
    ).toMatchObject({ state: 'aborted', durationMin: 240 });
  });

  it('estimates nothing from a night without input', () => {
    expect(summarizeRecording(buildRecording(0))).toMatchObject({
      score: null,
      deepMin: 0,
      medianDb: null,
    });
  });

  it('has no negative duration after the clock is set back', () => {
    expect(summarizeRecording(buildRecording(5), [buildFinish('01-12 22:00')]).durationMin).toBe(0);
  });

  it('sums snore episodes into minutes', () => {
    const events = buildEvents('snore', [100, 200], { durationSec: 450 });

    expect(summarizeRecording(buildRecording(480, { events })).snoreMin).toBe(15);
  });

  it('counts the wakeups that follow noise', () => {
    const recording = buildRecording(480, {
      events: [...buildEvents('noise', [99]), ...buildEvents('movement', [100, 200])],
      levelDbByMinute: { 100: 60, 200: 60 },
    });

    expect(summarizeRecording(recording)).toMatchObject({ wakeups: 2, wakeupsAfterNoise: 1 });
  });

  it('lists the local hours with noise after sleep onset', () => {
    const events = [...buildEvents('movement', [7]), ...buildEvents('noise', [3, 370, 380])];

    expect(summarizeRecording(buildRecording(480, { events })).noiseHours).toEqual([5]);
  });
});
