import { buildNight } from '@tests/domain/support/sleep';
import type { Night } from '~/domain/sleep/night';
import { groupNightsByDate } from '~/domain/trends/sleepDay';
import { calculateTrend, type Trend } from '~/domain/trends/trend';

function buildTrend(...nights: Partial<Night>[]): Trend {
  return calculateTrend([...groupNightsByDate(nights.map(buildNight)).values()], 480);
}

describe('calculateTrend', () => {
  it('has no figures without a record', () => {
    expect(buildTrend()).toEqual({
      dayCount: 0,
      scoredDayCount: 0,
      meanDurationMin: null,
      meanScore: null,
      meanSnoreMin: null,
      debtMin: null,
      bedtime: null,
      wakeTime: null,
    });
  });

  it('leaves untracked dates out of the average', () => {
    expect(
      buildTrend(
        { date: '2027-01-11', durationMin: 400 },
        { date: '2027-01-15', durationMin: 500 },
      ),
    ).toMatchObject({ dayCount: 2, meanDurationMin: 450 });
  });

  it('treats a date with only a few recorded minutes as untracked', () => {
    expect(
      buildTrend({ durationMin: 480 }, { date: '2027-01-12', durationMin: 3, score: null }),
    ).toMatchObject({ dayCount: 1, meanDurationMin: 480, debtMin: 0 });
  });

  it('adds up two sleeps on one date', () => {
    expect(
      buildTrend({ durationMin: 400, snoreMin: 20 }, { durationMin: 30, snoreMin: 5, score: null }),
    ).toMatchObject({ meanDurationMin: 430, meanSnoreMin: 25 });
  });

  it('represents a date by its longest sleep', () => {
    const trend = buildTrend(
      { durationMin: 90, score: 40, bedtimeMinuteOfDay: 840 },
      { durationMin: 400, score: 80, bedtimeMinuteOfDay: 1380 },
    );

    expect(trend).toMatchObject({ meanScore: 80, bedtime: { meanMinuteOfDay: 1380 } });
  });

  it('leaves an unscored night out of the mean score', () => {
    expect(buildTrend({ score: 80 }, { date: '2027-01-14', score: null })).toMatchObject({
      scoredDayCount: 1,
      meanScore: 80,
    });
  });

  it.each([
    [420, 120],
    [500, 40],
    [600, 0],
  ])('gives nights of 420 and %d minutes a debt of %d', (durationMin, expectedMin) => {
    expect(buildTrend({ durationMin: 420 }, { date: '2027-01-14', durationMin }).debtMin).toBe(
      expectedMin,
    );
  });
});
