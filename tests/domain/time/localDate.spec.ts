import { addLocalDays, getWeekday, getWeekStart, isPublicHoliday } from '~/domain/time/localDate';

describe('addLocalDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-11-07', 1, '2027-11-08'],
  ])('moves %s by %d to %s', (date, dayCount, expectedDate) => {
    expect(addLocalDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('getWeekday', () => {
  it('returns 0 for a Sunday', () => {
    expect(getWeekday('2027-01-17')).toBe(0);
  });
});

describe('getWeekStart', () => {
  it.each(['2027-01-11', '2027-01-17'])('returns the Monday on or before %s', (date) => {
    expect(getWeekStart(date)).toBe('2027-01-11');
  });
});

describe('isPublicHoliday', () => {
  it.each([
    ['Coming of Age Day', '2027-01-11'],
    ['a substitute holiday', '2027-03-22'],
    ['a day between two holidays', '2026-09-22'],
  ])('includes %s', (_description, date) => {
    expect(isPublicHoliday(date)).toBe(true);
  });

  it.each(['2027-01-10', '2027-01-12'])('excludes %s, next to a holiday', (date) => {
    expect(isPublicHoliday(date)).toBe(false);
  });
});
