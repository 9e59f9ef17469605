import { buildAlarm, getNextOccurrence } from '@tests/domain/support/alarms';
import { parseTokyoTime } from '@tests/domain/support/time';
import {
  applyAutomaticAdjustment,
  applyManualAdjustment,
  calculateShortfallMin,
} from '~/domain/alarm/adjustment';
import type { Alarm } from '~/domain/alarm/alarm';

const alarm = buildAlarm();
const occurrence = getNextOccurrence(alarm);

function moveForSnow(movedAlarm: Alarm, moveMin: number, delayMin: number): Alarm {
  return applyAutomaticAdjustment(movedAlarm, occurrence, moveMin, { delayMin, reason: 'snow' });
}

describe('calculateShortfallMin', () => {
  it.each([
    ['08:30', 0],
    ['08:00', 0],
    ['07:55', 5],
    ['06:30', 90],
  ])('for a ring at 07:00 and a departure at %s is %d', (leaveTime, expectedMin) => {
    expect(calculateShortfallMin(occurrence, parseTokyoTime(leaveTime), 60)).toBe(expectedMin);
  });
});

describe('applyManualAdjustment', () => {
  const movedAlarm = applyManualAdjustment(alarm, occurrence, 90);

  it('moves the ring with its window', () => {
    expect(getNextOccurrence(movedAlarm)).toMatchObject({
      windowStartAt: parseTokyoTime('05:00'),
      targetAt: parseTokyoTime('05:30'),
    });
  });

  it('leaves the following occurrence unchanged', () => {
    expect(getNextOccurrence(movedAlarm, '05:30').targetAt).toBe(parseTokyoTime('01-14 07:00'));
  });
});

describe('applyAutomaticAdjustment', () => {
  it('records the reason with the move', () => {
    expect(getNextOccurrence(moveForSnow(alarm, 15, 15))).toMatchObject({
      targetAt: parseTokyoTime('06:45'),
      delayReason: 'snow',
    });
  });

  it('moves no further than the delay', () => {
    expect(getNextOccurrence(moveForSnow(alarm, 40, 15)).movedEarlierMin).toBe(15);
  });

  it('moves at most 60 minutes in total', () => {
    expect(getNextOccurrence(moveForSnow(moveForSnow(alarm, 40, 40), 50, 90)).movedEarlierMin).toBe(
      60,
    );
  });

  it('never moves back when the delay ends', () => {
    expect(getNextOccurrence(moveForSnow(moveForSnow(alarm, 15, 15), 0, 0)).movedEarlierMin).toBe(
      15,
    );
  });

  it('adds to a manual move', () => {
    const movedAlarm = moveForSnow(applyManualAdjustment(alarm, occurrence, 60), 15, 15);

    expect(getNextOccurrence(movedAlarm).movedEarlierMin).toBe(75);
  });
});
