import type { Coordinate } from '@contracts/common';
import type { Unsubscribe } from './subscription';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
}

/** Levels run from 0 to 1. */
export interface Brightness {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<void>;
  /** Returns control to the system; `previousLevel` is the level before the first `setLevel`. */
  restoreLevel(previousLevel: number): Promise<void>;
}

export interface KeepAwake {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}

export interface BatteryStatus {
  /** 0 to 1, or null when unknown. */
  level: number | null;
  isUnplugged: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
}

export interface Haptics {
  playSelection(): void;
  playConfirmation(): void;
  /** Plays one strong vibration of up to a second. */
  playAlarmPulse(): void;
}

export interface Network {
  checkIsOnline(): Promise<boolean>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Geolocation {
  /** Rejects when no position arrives before the adapter's timeout. */
  getCurrentPosition(): Promise<Coordinate>;
}
