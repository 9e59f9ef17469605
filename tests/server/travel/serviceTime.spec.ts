import { getServiceTime } from '@server/travel/serviceTime';

it.each([
  ['a Wednesday', '2027-06-16', 'weekday'],
  ['a Saturday', '2027-06-19', 'holiday'],
  ['a substitute holiday', '2027-03-22', 'holiday'],
  ["New Year's Eve", '2027-12-31', 'holiday'],
])('classifies %s (%s) as %s', (_description, date, expectedDayType) => {
  expect(getServiceTime(Date.parse(`${date}T08:00:00+09:00`)).dayType).toBe(expectedDayType);
});

it('counts 00:30 on Saturday as 24:30 on Friday', () => {
  expect(getServiceTime(Date.parse('2027-06-19T00:30:00+09:00'))).toEqual({
    dayType: 'weekday',
    minute: 1470,
  });
});

it('converts another offset to the time in Japan', () => {
  expect(getServiceTime(Date.parse('2027-06-18T19:00:00-04:00'))).toEqual({
    dayType: 'holiday',
    minute: 480,
  });
});
