import { parseTokyoTime } from '@tests/domain/support/time';
import { calculateLeaveBy, selectTripWeather } from '~/domain/departure/leaveBy';

describe('calculateLeaveBy for 09:00 with 40 minutes of travel and a 10-minute buffer', () => {
  it.each([
    ['snow', '07:55'],
    ['storm', '08:00'],
    ['rain', '08:05'],
    ['cloud', '08:10'],
    ['clear', '08:10'],
    [null, '08:10'],
  ] as const)('in weather %s is %s', (weatherCode, expectedTime) => {
    expect(
      calculateLeaveBy({
        startAt: parseTokyoTime('09:00'),
        travelMin: 40,
        bufferMin: 10,
        weatherCode,
      }),
    ).toBe(parseTokyoTime(expectedTime));
  });
});

describe('selectTripWeather', () => {
  it.each([
    ['snow', 'storm', 'snow'],
    ['rain', 'storm', 'storm'],
    ['clear', null, 'clear'],
    [null, 'rain', 'rain'],
    [null, null, null],
  ] as const)('from %s to %s is %s', (origin, destination, expectedCode) => {
    expect(selectTripWeather(origin, destination)).toBe(expectedCode);
  });
});
