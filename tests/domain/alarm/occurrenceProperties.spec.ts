import fc from 'fast-check';
import {
  currentTimeArbitrary,
  formatReferenceTime,
  PROPERTY_OPTIONS,
  wallTimeArbitrary,
} from '@tests/domain/support/timeArbitraries';
import { type Alarm, DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';
import {
  createAlarm,
  dismissOccurrence,
  editAlarm,
  skipNextOccurrence,
} from '~/domain/alarm/alarmUpdates';
import { iterateOccurrences, type Occurrence } from '~/domain/alarm/occurrence';
import { WEEKDAYS } from '~/domain/time/localDate';
import { DAY_MS, HOUR_MS } from '~/domain/time/units';
import type { CurrentTime } from '~/domain/time/zonedTime';

const repeatDaysArbitrary = fc.subarray(WEEKDAYS, { minLength: 1 });

/** Runs `checkAlarm` on alarms that are saved around an offset change. */
function assertForAlarms(
  daysArbitrary: fc.Arbitrary<number[]>,
  checkAlarm: (alarm: Alarm, time: CurrentTime) => void,
): void {
  const settingsArbitrary = fc.record({ targetTime: wallTimeArbitrary, repeatDays: daysArbitrary });
  const property = fc.property(settingsArbitrary, currentTimeArbitrary, (settings, time) =>
    checkAlarm(createAlarm('alarm', { ...DEFAULT_ALARM_SETTINGS, ...settings }, time), time),
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

function listFirstTwoOccurrences(alarm: Alarm, { now, timeZone }: CurrentTime): Occurrence[] {
  const [first, second] = iterateOccurrences(alarm, now, timeZone);
  return [first, second];
}

describe('in every time zone', () => {
  it('a daily alarm rings once on each date', () => {
    assertForAlarms(fc.constant(WEEKDAYS), (alarm, time) => {
      const [first] = listFirstTwoOccurrences(alarm, time);
      const [second] = listFirstTwoOccurrences(alarm, { ...time, now: first.targetAt });

      expect(Date.parse(second.date) - Date.parse(first.date)).toBe(DAY_MS);
    });
  });

  it('a daily or one-time alarm rings within 25 hours of being saved', () => {
    assertForAlarms(fc.constantFrom<number[]>(WEEKDAYS, []), (alarm, time) => {
      const [{ targetAt }] = listFirstTwoOccurrences(alarm, time);

      expect(targetAt - time.now).toBeLessThanOrEqual(25 * HOUR_MS);
    });
  });

  it('an alarm rings only on its repeat days', () => {
    assertForAlarms(repeatDaysArbitrary, (alarm, time) => {
      const [{ targetAt }] = listFirstTwoOccurrences(alarm, time);
      const weekday = new Date(`${formatReferenceTime(targetAt, time.timeZone)}Z`).getUTCDay();

      expect(alarm.repeatDays).toContain(weekday);
    });
  });

  it('a skip removes exactly one occurrence', () => {
    assertForAlarms(repeatDaysArbitrary, (alarm, time) => {
      const [, second] = listFirstTwoOccurrences(alarm, time);

      expect(listFirstTwoOccurrences(skipNextOccurrence(alarm, time), time)[0]).toEqual(second);
    });
  });

  it('a Stop at the start of the window removes exactly one occurrence', () => {
    assertForAlarms(repeatDaysArbitrary, (alarm, time) => {
      const [first, second] = listFirstTwoOccurrences(alarm, time);
      const stopTime = { ...time, now: first.windowStartAt };

      expect(listFirstTwoOccurrences(dismissOccurrence(alarm, first.date), stopTime)[0]).toEqual(
        second,
      );
    });
  });

  it('a new label changes no occurrence', () => {
    assertForAlarms(repeatDaysArbitrary, (alarm, time) => {
      const editedAlarm = editAlarm(alarm, { label: '早番' }, time);

      expect(listFirstTwoOccurrences(editedAlarm, time)).toEqual(
        listFirstTwoOccurrences(alarm, time),
      );
    });
  });
});
