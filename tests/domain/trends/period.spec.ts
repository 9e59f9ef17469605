import { getPeriod, listDates } from '~/domain/trends/period';

describe('getPeriod', () => {
  it.each([
    ['week', 0, '2027-01-17', '2027-01-11', '2027-01-17'],
    ['week', -1, '2027-01-04', '2026-12-28', '2027-01-03'],
    ['month', 0, '2027-01-01', '2027-01-01', '2027-01-31'],
    ['month', -1, '2028-03-31', '2028-02-01', '2028-02-29'],
  ] as const)('returns the %s at offset %d from %s', (unit, offset, today, startDate, endDate) => {
    expect(getPeriod(unit, today, offset)).toEqual({ startDate, endDate });
  });
});

describe('listDates', () => {
  it('includes both ends', () => {
    expect(listDates({ startDate: '2027-02-27', endDate: '2027-03-01' })).toEqual([
      '2027-02-27',
      '2027-02-28',
      '2027-03-01',
    ]);
  });
});
