import {
  BEDTIME_AT,
  buildEvents,
  buildRecording,
  type RecordingOptions,
} from '@tests/domain/support/sleep';
import { isEasyWakeMoment } from '~/domain/sleep/smartWake';
import { MINUTE_MS } from '~/domain/time/units';

/** Evaluates the rule halfway through the minute, while it is still running. */
function isEasyWakeMinute(minuteIndex: number, options: RecordingOptions): boolean {
  return isEasyWakeMoment(
    buildRecording(minuteIndex + 1, options),
    BEDTIME_AT + (minuteIndex + 0.5) * MINUTE_MS,
  );
}

describe('isEasyWakeMoment', () => {
  it('accepts a spike of movement in the running minute', () => {
    expect(isEasyWakeMinute(60, { events: buildEvents('movement', [60, 60, 60]) })).toBe(true);
  });

  it('counts events of the trailing five minutes as light sleep', () => {
    expect(isEasyWakeMinute(60, { events: buildEvents('movement', [56, 60, 60]) })).toBe(true);
  });

  it('rejects a spike with two events in the trailing five minutes', () => {
    expect(isEasyWakeMinute(60, { events: buildEvents('movement', [55, 60, 60]) })).toBe(false);
  });

  it('rejects one movement, because the baseline is at least 1', () => {
    expect(isEasyWakeMinute(60, { events: buildEvents('movement', [58, 59, 60]) })).toBe(false);
  });

  it.each([
    [34.5, false],
    [34.6, true],
  ])('for noise that raises the level from 30 to %d dB is %s', (levelDb, expected) => {
    expect(
      isEasyWakeMinute(60, {
        events: buildEvents('noise', [58, 59, 60]),
        levelDbByMinute: { 60: levelDb },
      }),
    ).toBe(expected);
  });

  it.each([
    [3, false],
    [4, true],
  ])('for %d movements after two a minute is %s', (movementCount, expected) => {
    const previousMinutes = [50, 51, 52, 53, 54, 55, 56, 57, 58, 59];
    const events = buildEvents('movement', [
      ...previousMinutes,
      ...previousMinutes,
      ...Array(movementCount).fill(60),
    ]);

    expect(isEasyWakeMinute(60, { events })).toBe(expected);
  });

  it('does not subtract a fall in level', () => {
    expect(
      isEasyWakeMinute(60, {
        events: buildEvents('movement', [60, 60, 60]),
        levelDbByMinute: { 60: 20 },
      }),
    ).toBe(true);
  });

  it('rejects loud snoring', () => {
    expect(
      isEasyWakeMinute(60, {
        events: buildEvents('snore', [58, 59, 60]),
        levelDbByMinute: { 60: 60 },
      }),
    ).toBe(false);
  });

  it.each([
    [19, false],
    [20, true],
  ])('for a spike in minute %d of the session is %s', (minuteIndex, expected) => {
    expect(
      isEasyWakeMinute(minuteIndex, {
        events: buildEvents('movement', Array(3).fill(minuteIndex)),
      }),
    ).toBe(expected);
  });
});
