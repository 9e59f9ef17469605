import { formatWallTime, parseWallTime, wallTimeSchema } from '~/domain/time/wallTime';

describe('wall time', () => {
  it('parses to minutes since midnight', () => {
    expect(parseWallTime('22:30')).toBe(1350);
  });

  it.each([
    [425, '07:05'],
    [419.6, '07:00'],
    [1439.6, '00:00'],
  ])('formats minute %d as %s', (minuteOfDay, expectedTime) => {
    expect(formatWallTime(minuteOfDay)).toBe(expectedTime);
  });

  it.each(['24:00', '07:60', '7:00', '07:00:00'])('rejects %s', (text) => {
    expect(wallTimeSchema.safeParse(text).success).toBe(false);
  });
});
