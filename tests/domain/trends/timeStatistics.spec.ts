import { calculateTimeStatistics } from '~/domain/trends/timeStatistics';

describe('calculateTimeStatistics', () => {
  it('averages 23:30 and 00:30 to midnight', () => {
    expect(calculateTimeStatistics([1410, 30])).toEqual({ meanMinuteOfDay: 0, deviationMin: 30 });
  });

  it('averages 11:00 and 13:00 to noon', () => {
    expect(calculateTimeStatistics([660, 780])).toEqual({ meanMinuteOfDay: 720, deviationMin: 60 });
  });

  it('is null without times', () => {
    expect(calculateTimeStatistics([])).toBeNull();
  });
});
