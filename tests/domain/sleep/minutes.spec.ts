import { buildEvents, buildMinutes, buildRecording } from '@tests/domain/support/sleep';
import { calculateLevelRiseDb, summarizeMinutes } from '~/domain/sleep/minutes';

describe('summarizeMinutes', () => {
  it('counts each event in the minute in which it starts', () => {
    const recording = buildRecording(2, { events: buildEvents('movement', [0, 0.9, 1]) });

    expect(summarizeMinutes(recording, 2).map((minute) => minute.movementCount)).toEqual([2, 1]);
  });

  it('ignores input outside the requested minutes', () => {
    const recording = buildRecording(5, { events: buildEvents('noise', [-1, 1]) });

    expect(summarizeMinutes(recording, 1)).toEqual([
      { avgDb: 30, movementCount: 0, noiseCount: 0, talkCount: 0 },
    ]);
  });
});

describe('calculateLevelRiseDb', () => {
  it('uses the median, which a loud minute does not move', () => {
    expect(calculateLevelRiseDb(buildMinutes(11, { levelDbByMinute: { 9: 80, 10: 42 } }), 10)).toBe(
      12,
    );
  });

  it('adapts to a level that has filled six of the last 10 minutes', () => {
    const levelDbByMinute = { 24: 50, 25: 50, 26: 50, 27: 50, 28: 50, 29: 50, 30: 50 };

    expect(calculateLevelRiseDb(buildMinutes(31, { levelDbByMinute }), 30)).toBe(0);
  });

  it('is 0 without a baseline', () => {
    expect(calculateLevelRiseDb(buildMinutes(2, { levelDbByMinute: { 0: null } }), 1)).toBe(0);
  });
});
