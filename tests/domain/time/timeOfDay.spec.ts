import { getTimeOfDay } from '~/domain/time/timeOfDay';

describe('getTimeOfDay', () => {
  it.each([
    [0, 'night'],
    [7, 'morning'],
    [12, 'day'],
    [18, 'dusk'],
    [23, 'night'],
  ])('classifies hour %d as %s', (hour, expected) => {
    expect(getTimeOfDay(hour * 60)).toBe(expected);
  });
});
