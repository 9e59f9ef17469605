import {
  calculateScore,
  calculateScoreBreakdown,
  findUnscoredReason,
  type ScoreInput,
} from '~/domain/sleep/score';

const INPUT: ScoreInput = {
  durationMin: 480,
  goalMin: 480,
  deepMin: 120,
  recordedMin: 480,
  wakeups: 1,
  latencyMin: 8,
};

describe('calculateScoreBreakdown', () => {
  it('scores the goal met with 25% deep sleep, one wakeup and 8 minutes of latency', () => {
    expect(calculateScoreBreakdown(INPUT)).toEqual({
      duration: 50,
      deepSleep: 20,
      wakeups: 12,
      latency: 13,
    });
  });

  it.each([
    [{ durationMin: 360 }, { duration: 37.5 }],
    [{ durationMin: 600 }, { duration: 50 }],
    [{ deepMin: 60 }, { deepSleep: 10 }],
    [{ deepMin: 300 }, { deepSleep: 20 }],
    [{ wakeups: 6 }, { wakeups: 0 }],
    [{ latencyMin: 90 }, { latency: 0 }],
  ])('scores %j as %j', (fields, expectedPoints) => {
    expect(calculateScoreBreakdown({ ...INPUT, ...fields })).toMatchObject(expectedPoints);
  });
});

describe('calculateScore', () => {
  it('sums the breakdown', () => {
    expect(calculateScore(INPUT)).toBe(95);
  });

  it('rounds 50 + 10.5 + 12 + 12.5 only once', () => {
    expect(calculateScore({ ...INPUT, deepMin: 63, latencyMin: 10 })).toBe(85);
  });

  it('is null for a 45-minute session', () => {
    expect(calculateScore({ ...INPUT, durationMin: 45, recordedMin: 45, deepMin: 0 })).toBeNull();
  });
});

describe('findUnscoredReason', () => {
  it.each([
    [0, 0, 'tooShort'],
    [59, 59, 'tooShort'],
    [60, 60, null],
    [239, 480, 'lowCoverage'],
    [240, 480, null],
  ])('for %d recorded minutes of %d is %s', (recordedMin, durationMin, expectedReason) => {
    expect(findUnscoredReason({ ...INPUT, durationMin, recordedMin })).toBe(expectedReason);
  });
});
