import { getCalendars } from 'expo-localization';
import { lruMemoize } from 'reselect';
import type { Clock } from '~/services/clock';

const TICK_INTERVAL_MS = 1000;
const TIME_ZONE_CACHE_MS = 1000;

/** Hermes rejects some names that a system reports, which would fail every date calculation. */
const resolveTimeZone = lruMemoize((timeZone?: string): string => {
  try {
    return Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
});

/** The system is asked first because Hermes keeps the time zone that it started in. */
function readTimeZone(): string {
  return resolveTimeZone(getCalendars()[0].timeZone ?? undefined);
}

export function createClock(): Clock {
  let timeZone = readTimeZone();
  let timeZoneReadAt = Date.now();

  return {
    getNow: () => Date.now(),
    getTimeZone() {
      // The difference is negative after the system clock is set back.
      if (Math.abs(Date.now() - timeZoneReadAt) >= TIME_ZONE_CACHE_MS) {
        timeZone = readTimeZone();
        timeZoneReadAt = Date.now();
      }
      return timeZone;
    },
    subscribeToTicks(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
