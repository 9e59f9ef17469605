import { buildAlarm, getNextOccurrence, TUESDAY_EVENING } from '@tests/domain/support/alarms';
import { buildTokyoTime, parseTokyoTime } from '@tests/domain/support/time';
import { applyManualAdjustment } from '~/domain/alarm/adjustment';
import {
  dismissOccurrence,
  editAlarm,
  getPendingSkipDate,
  skipNextOccurrence,
} from '~/domain/alarm/alarmUpdates';

const evening = buildTokyoTime(TUESDAY_EVENING);

describe('createAlarm', () => {
  it.each([
    ['06:59', '2027-01-13'],
    ['07:00', '2027-01-14'],
  ])('dates a one-time alarm for 07:00 that is saved at %s on %s', (savedTime, expectedDate) => {
    expect(getNextOccurrence(buildAlarm({ repeatDays: [] }, savedTime), savedTime).date).toBe(
      expectedDate,
    );
  });

  it('has no overdue occurrence from before it was saved', () => {
    expect(getNextOccurrence(buildAlarm({}, '07:05'), '06:55').date).toBe('2027-01-14');
  });

  it.each([
    ['targetTime', '25:00'],
    ['windowMin', 20],
    ['repeatDays', [7]],
    ['volume', 0],
  ])('rejects %s %j', (field, value) => {
    expect(() => buildAlarm({ [field]: value })).toThrow(field);
  });
});

describe('editAlarm', () => {
  const stoppedAlarm = dismissOccurrence(buildAlarm(), '2027-01-13');
  const movedAlarm = applyManualAdjustment(buildAlarm(), getNextOccurrence(buildAlarm()), 20);

  it('keeps a dismissal when the target time stays', () => {
    const alarm = editAlarm(stoppedAlarm, { soundId: 'marimba' }, buildTokyoTime('06:50'));

    expect(getNextOccurrence(alarm, '06:50').date).toBe('2027-01-14');
  });

  it('rings again on the date of a dismissal at a new target time', () => {
    const alarm = editAlarm(stoppedAlarm, { targetTime: '08:00' }, buildTokyoTime('06:50'));

    expect(getNextOccurrence(alarm, '06:50').targetAt).toBe(parseTokyoTime('08:00'));
  });

  it('keeps a move when the target time stays', () => {
    expect(getNextOccurrence(editAlarm(movedAlarm, { volume: 1 }, evening)).targetAt).toBe(
      parseTokyoTime('06:40'),
    );
  });

  it('discards a move at a new target time', () => {
    expect(
      getNextOccurrence(editAlarm(movedAlarm, { targetTime: '06:30' }, evening)).targetAt,
    ).toBe(parseTokyoTime('06:30'));
  });

  it('dates a one-time alarm anew when it is switched on again', () => {
    const alarm = editAlarm(
      buildAlarm({ repeatDays: [], enabled: false }),
      { enabled: true },
      buildTokyoTime('01-20 22:00'),
    );

    expect(getNextOccurrence(alarm, '01-20 22:00').date).toBe('2027-01-21');
  });

  it('dates a one-time alarm anew that was saved while the clock was months ahead', () => {
    const alarm = editAlarm(
      buildAlarm({ repeatDays: [] }, '06-01 12:00'),
      { enabled: true },
      evening,
    );

    expect(getNextOccurrence(alarm).date).toBe('2027-01-13');
  });
});

describe('dismissOccurrence', () => {
  it('disables a one-time alarm', () => {
    expect(dismissOccurrence(buildAlarm({ repeatDays: [] }), '2027-01-13').enabled).toBe(false);
  });
});

describe('skipNextOccurrence', () => {
  it('disables a one-time alarm', () => {
    expect(skipNextOccurrence(buildAlarm({ repeatDays: [] }), evening).enabled).toBe(false);
  });

  it('does not make the previous skipped ring overdue', () => {
    const alarm = skipNextOccurrence(
      skipNextOccurrence(buildAlarm(), evening),
      buildTokyoTime('07:05'),
    );

    expect(getNextOccurrence(alarm, '06:55').date).toBe('2027-01-15');
  });
});

describe('getPendingSkipDate', () => {
  const skippedAlarm = skipNextOccurrence(buildAlarm(), evening);

  it.each([
    ['06:59', '2027-01-13'],
    ['07:00', null],
  ])('at %s is %s', (time, expectedDate) => {
    expect(getPendingSkipDate(skippedAlarm, buildTokyoTime(time))).toBe(expectedDate);
  });

  it('is null once the skipped date is no repeat day', () => {
    const alarm = editAlarm(skippedAlarm, { repeatDays: [0, 6] }, evening);

    expect(getPendingSkipDate(alarm, evening)).toBeNull();
  });
});
