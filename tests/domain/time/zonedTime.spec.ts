import fc from 'fast-check';
import { NEW_YORK, TOKYO } from '@tests/domain/support/time';
import {
  currentTimeArbitrary,
  formatReferenceTime,
  PROPERTY_OPTIONS,
  wallTimeArbitrary,
  zonedDateArbitrary,
} from '@tests/domain/support/timeArbitraries';
import { MINUTE_MS } from '~/domain/time/units';
import { getLocalDate, getTimestamp, getWallTime } from '~/domain/time/zonedTime';

describe('getLocalDate and getWallTime', () => {
  it('agree with the reference around offset changes', () => {
    const property = fc.property(currentTimeArbitrary, ({ now, timeZone }) => {
      expect(`${getLocalDate(now, timeZone)}T${getWallTime(now, timeZone)}`).toBe(
        formatReferenceTime(now, timeZone),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['2027-03-14T06:59:59.999Z', '01:59'],
    ['2027-03-14T07:00:00.000Z', '03:00'],
    ['2027-11-07T05:59:59.999Z', '01:59'],
    ['2027-11-07T06:00:00.000Z', '01:00'],
  ])('read %s as %s in New York', (instant, expectedTime) => {
    expect(getWallTime(Date.parse(instant), NEW_YORK)).toBe(expectedTime);
  });
});

describe('getTimestamp', () => {
  it.each([
    ['an ordinary time', TOKYO, '2027-01-13', '07:00', '07:00+09:00'],
    ['a skipped time to the next valid minute', NEW_YORK, '2027-03-14', '02:30', '03:00-04:00'],
    ['a skipped midnight', 'America/Havana', '2027-03-14', '00:00', '01:00-04:00'],
    ['a time in a 30-minute gap', 'Australia/Lord_Howe', '2027-10-03', '02:10', '02:30+11:00'],
    ['a repeated time to its first instance', NEW_YORK, '2027-11-07', '01:30', '01:30-04:00'],
    ['a time after the repeated hour', NEW_YORK, '2027-11-07', '02:00', '02:00-05:00'],
  ])('resolves %s', (_description, timeZone, date, wallTime, expectedTime) => {
    expect(getTimestamp(date, wallTime, timeZone)).toBe(Date.parse(`${date}T${expectedTime}`));
  });

  it('never returns an instant before the wall time', () => {
    const property = fc.property(
      zonedDateArbitrary,
      wallTimeArbitrary,
      ({ date, timeZone }, wallTime) => {
        const at = getTimestamp(date, wallTime, timeZone);
        return formatReferenceTime(at, timeZone) >= `${date}T${wallTime}`;
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([1, 30, 60])('has not yet reached the wall time %d min before its result', (leadMin) => {
    const property = fc.property(
      zonedDateArbitrary,
      wallTimeArbitrary,
      ({ date, timeZone }, wallTime) => {
        const at = getTimestamp(date, wallTime, timeZone) - leadMin * MINUTE_MS;
        return formatReferenceTime(at, timeZone) < `${date}T${wallTime}`;
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
