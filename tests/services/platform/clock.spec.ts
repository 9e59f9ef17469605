import { getCalendars } from 'expo-localization';
import { createClock } from '~/services/platform/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setTimeZone(timeZone: string | null) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setTimeZone('Asia/Tokyo');
});

it.each([1000, -3_600_000])(
  'follows a time zone change after the clock moves %d ms',
  (offsetMs) => {
    const clock = createClock();

    setTimeZone('Asia/Bangkok');
    jest.setSystemTime(Date.now() + offsetMs);

    expect(clock.getTimeZone()).toBe('Asia/Bangkok');
  },
);

it.each(['Unknown/Zone', null])(
  "uses the engine's time zone when the system reports %s",
  (timeZone) => {
    setTimeZone(timeZone);

    expect(createClock().getTimeZone()).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone);
  },
);

it('reads the system time zone once within a second', () => {
  const clock = createClock();

  jest.advanceTimersByTime(999);
  clock.getTimeZone();

  expect(getCalendars).toHaveBeenCalledTimes(1);
});

it('ticks once a second until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createClock().subscribeToTicks(listener);

  jest.advanceTimersByTime(3000);
  unsubscribe();
  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});
