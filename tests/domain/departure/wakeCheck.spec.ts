import { buildAlarm, TUESDAY_EVENING } from '@tests/domain/support/alarms';
import { buildEstimatedPlan, buildRecord } from '@tests/domain/support/plans';
import { buildTokyoTime } from '@tests/domain/support/time';
import { buildWakeCheck } from '~/domain/departure/wakeCheck';

/** The user needs 60 minutes of preparation and leaves 50 minutes before the event. */
function checkWakeTime(eventTime: string, alarm = buildAlarm(), time = TUESDAY_EVENING) {
  return buildWakeCheck(
    [alarm],
    [buildEstimatedPlan(buildRecord(eventTime))],
    60,
    buildTokyoTime(time),
  );
}

describe('buildWakeCheck', () => {
  it.each([
    ['08:50', 0],
    ['08:30', 20],
    ['06:00', 170],
  ])('moves a ring at 07:00 for an event at %s by %d minutes', (eventTime, expectedMin) => {
    expect(checkWakeTime(eventTime)?.moveMin).toBe(expectedMin);
  });

  it('finds an early event that a late morning alarm misses by hours', () => {
    expect(checkWakeTime('06:30', buildAlarm({ targetTime: '10:00' }))?.moveMin).toBe(320);
  });

  it('never moves the ring into the past', () => {
    expect(checkWakeTime('08:00', buildAlarm(), '06:40')?.moveMin).toBe(19);
  });

  it.each(['01-12 22:00', '01-14 09:00'])('ignores an event on another day, at %s', (eventTime) => {
    expect(checkWakeTime(eventTime)).toBeNull();
  });

  it('ignores a morning event before an afternoon alarm', () => {
    expect(checkWakeTime('09:00', buildAlarm({ targetTime: '15:00' }))).toBeNull();
  });

  it('is null without an enabled alarm', () => {
    expect(checkWakeTime('08:00', buildAlarm({ enabled: false }))).toBeNull();
  });
});
