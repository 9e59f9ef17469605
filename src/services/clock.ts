import type { CurrentTime } from '~/domain/time/zonedTime';
import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNow(): number;
  /** Returns the device's current IANA time zone. Cheap enough to call on every tick. */
  getTimeZone(): string;
  /** Calls `listener` once a second while JS timers run. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}

export function getCurrentTime(clock: Clock): CurrentTime {
  return { now: clock.getNow(), timeZone: clock.getTimeZone() };
}
