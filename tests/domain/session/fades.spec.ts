import { buildAlarm, getNextOccurrence } from '@tests/domain/support/alarms';
import { parseTokyoTime } from '@tests/domain/support/time';
import {
  calculateAmbientEndAt,
  calculateAmbientGain,
  calculateRingGain,
} from '~/domain/session/fades';

describe('calculateRingGain', () => {
  it.each([
    [0, 0.25],
    [10_000, 0.625],
    [60_000, 1],
  ])('after %d ms is %d', (elapsedMs, expectedGain) => {
    expect(calculateRingGain(elapsedMs)).toBe(expectedGain);
  });
});

describe('calculateAmbientGain', () => {
  it.each([
    [Infinity, 1],
    [15_000, 0.5],
    [-1, 0],
  ])('%d ms before the end is %d', (remainingMs, expectedGain) => {
    expect(calculateAmbientGain(remainingMs)).toBe(expectedGain);
  });
});

describe('calculateAmbientEndAt', () => {
  const occurrence = getNextOccurrence(buildAlarm());

  it('follows the timer', () => {
    expect(calculateAmbientEndAt(parseTokyoTime('00:00'), 15, occurrence)).toBe(
      parseTokyoTime('00:15'),
    );
  });

  it('ends 10 minutes before the wake window without a timer', () => {
    expect(calculateAmbientEndAt(parseTokyoTime('00:00'), null, occurrence)).toBe(
      parseTokyoTime('06:20'),
    );
  });

  it('plays until the target when started inside the wake window', () => {
    expect(calculateAmbientEndAt(parseTokyoTime('06:35'), null, occurrence)).toBe(
      parseTokyoTime('07:00'),
    );
  });

  it('has no end without a timer or an alarm', () => {
    expect(calculateAmbientEndAt(parseTokyoTime('00:00'), null, null)).toBe(Infinity);
  });
});
