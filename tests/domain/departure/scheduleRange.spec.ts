import { NEW_YORK } from '@tests/domain/support/time';
import { getScheduleRange, overlapsRange } from '~/domain/departure/scheduleRange';

describe('getScheduleRange', () => {
  it('covers two local dates when daylight saving starts', () => {
    expect(
      getScheduleRange({ now: Date.parse('2027-03-13T23:00-05:00'), timeZone: NEW_YORK }),
    ).toEqual({
      startAt: Date.parse('2027-03-13T00:00-05:00'),
      endAt: Date.parse('2027-03-15T00:00-04:00'),
    });
  });
});

describe('overlapsRange with the range from 10 to 20', () => {
  it.each([
    [5, 10, false],
    [5, 11, true],
    [10, 10, true],
    [5, 25, true],
    [20, 25, false],
  ])('for %d to %d is %s', (startAt, endAt, expected) => {
    expect(overlapsRange({ startAt, endAt }, { startAt: 10, endAt: 20 })).toBe(expected);
  });
});
