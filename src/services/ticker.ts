import { MINUTE_MS, SECOND_MS } from '~/domain/time/units';
import type { DeviceServices } from './deviceServices';
import { createEmitter, type Unsubscribe } from './subscription';

/**
 * Merges every sign that time has passed into one tick a second. JS timers stop on a locked Android
 * phone, so microphone buffers and playback events signal the ticker too.
 */
export interface Ticker {
  signalTick(): void;
  subscribeToSeconds(listener: () => void): Unsubscribe;
  subscribeToMinutes(listener: () => void): Unsubscribe;
}

export function createTicker({
  clock,
  logError,
}: Pick<DeviceServices, 'clock' | 'logError'>): Ticker {
  const signals = createEmitter();
  clock.subscribeToTicks(signals.emit);

  function subscribeToInterval(intervalMs: number, listener: () => void): Unsubscribe {
    const getIntervalIndex = (): number => Math.floor(clock.getNow() / intervalMs);
    let lastIntervalIndex = getIntervalIndex();
    return signals.subscribe(() => {
      if (getIntervalIndex() === lastIntervalIndex) return;
      lastIntervalIndex = getIntervalIndex();
      // An uncaught error ends a release build, and with it the alarm.
      try {
        listener();
      } catch (error) {
        logError(`A tick listener with intervalMs ${intervalMs} failed`, error);
      }
    });
  }

  return {
    signalTick: signals.emit,
    subscribeToSeconds: (listener) => subscribeToInterval(SECOND_MS, listener),
    subscribeToMinutes: (listener) => subscribeToInterval(MINUTE_MS, listener),
  };
}
