import { parseTime } from '@tests/support/testRuntime';
import {
  formatDuration,
  formatRelativeDate,
  formatRepeatDays,
  formatTimeUntil,
  quoteTitle,
} from '~/locale/format';

it.each([
  [0, '0分'],
  [59.6, '1時間'],
  [461, '7時間41分'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it('counts a started minute in the time until a deadline', () => {
  expect(formatTimeUntil(parseTime('2027-01-13T07:00'), parseTime('2027-01-12T23:00:40'))).toBe(
    '8時間',
  );
});

it.each([
  ['2026-12-31', '昨日'],
  ['2027-01-01', '今日'],
  ['2027-01-02', '明日'],
  ['2027-01-03', '1月3日(日)'],
])('names %s as %s on 1 January', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-01')).toBe(expected);
});

it.each([
  [[], '1回のみ'],
  [[5, 4, 3, 2, 1], '平日'],
  [[6, 0], '土日'],
  [[1, 3], '月 水'],
])('names the repeat days %j as %s', (repeatDays, expected) => {
  expect(formatRepeatDays(repeatDays)).toBe(expected);
});

it('quotes a short title in full', () => {
  expect(quoteTitle('朝会')).toBe('「朝会」');
});

it('shortens a long title without splitting a surrogate pair', () => {
  expect(quoteTitle(`a${'𠮷'.repeat(30)}`)).toBe(`「a${'𠮷'.repeat(23)}…」`);
});
