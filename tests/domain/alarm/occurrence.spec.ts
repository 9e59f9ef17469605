import { buildAlarm, getNextOccurrence } from '@tests/domain/support/alarms';
import { NEW_YORK, parseTokyoTime, TOKYO } from '@tests/domain/support/time';
import { findNextOccurrence, isSameOccurrence } from '~/domain/alarm/occurrence';

describe('findNextOccurrence', () => {
  it('opens the default window 30 minutes before the target', () => {
    expect(getNextOccurrence(buildAlarm())).toMatchObject({
      windowStartAt: parseTokyoTime('06:30'),
      targetAt: parseTokyoTime('07:00'),
    });
  });

  it('excludes an occurrence at the given instant', () => {
    expect(getNextOccurrence(buildAlarm(), '07:00').date).toBe('2027-01-14');
  });

  it('passes over the weekend for a weekday alarm', () => {
    expect(getNextOccurrence(buildAlarm(), '01-15 12:00').date).toBe('2027-01-18');
  });

  it('matches repeat day 0 to a Sunday ring whose window opens on Saturday', () => {
    expect(
      getNextOccurrence(buildAlarm({ repeatDays: [0], targetTime: '00:10' })).windowStartAt,
    ).toBe(parseTokyoTime('01-16 23:40'));
  });

  it('rings on a public holiday by default', () => {
    expect(getNextOccurrence(buildAlarm(), '05-01 12:00').date).toBe('2027-05-03');
  });

  it('passes over Golden Week when holidays are skipped', () => {
    expect(getNextOccurrence(buildAlarm({ skipsHolidays: true }), '05-01 12:00').date).toBe(
      '2027-05-06',
    );
  });

  it('returns null for a disabled alarm', () => {
    expect(
      findNextOccurrence([buildAlarm({ enabled: false })], parseTokyoTime('00:00'), TOKYO),
    ).toBeNull();
  });

  it('does not repeat a one-time alarm', () => {
    expect(
      findNextOccurrence([buildAlarm({ repeatDays: [] })], parseTokyoTime('07:01'), TOKYO),
    ).toBeNull();
  });

  it('returns the earliest of several alarms', () => {
    const alarms = [buildAlarm(), { ...buildAlarm({ targetTime: '06:30' }), id: 'earlier' }];

    expect(findNextOccurrence(alarms, parseTokyoTime('00:00'), TOKYO)?.alarmId).toBe('earlier');
  });

  it('keeps the wall time in another time zone', () => {
    const occurrence = findNextOccurrence([buildAlarm()], parseTokyoTime('00:00'), 'Asia/Bangkok');

    expect(occurrence?.targetAt).toBe(Date.parse('2027-01-13T07:00+07:00'));
  });

  it('measures the window in elapsed time when daylight saving starts', () => {
    const alarm = buildAlarm({ targetTime: '03:15', repeatDays: [0] });

    const occurrence = findNextOccurrence([alarm], Date.parse('2027-03-13T23:00-05:00'), NEW_YORK);

    expect(occurrence?.windowStartAt).toBe(Date.parse('2027-03-14T01:45-05:00'));
  });

  it('rings a repeating alarm that was saved while the clock was months ahead', () => {
    expect(getNextOccurrence(buildAlarm({}, '06-01 12:00')).date).toBe('2027-01-13');
  });
});

describe('isSameOccurrence', () => {
  const occurrence = getNextOccurrence(buildAlarm());

  it.each([
    [{ targetAt: 0 }, true],
    [{ date: '2027-01-14' }, false],
    [{ alarmId: 'other' }, false],
  ])('after the change %j is %s', (changes, expected) => {
    expect(isSameOccurrence(occurrence, { ...occurrence, ...changes })).toBe(expected);
  });
});
