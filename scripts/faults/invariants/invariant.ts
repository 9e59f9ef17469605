import type { AlarmSignal } from '@scripts/faults/alarmSignals';
import type { EventQueue } from '@scripts/faults/EventQueue';
import type { OperatingSystem } from '@scripts/faults/OperatingSystem';
import type { ExpectedRing } from '@scripts/faults/setUpNight';
import type { SimulatedUser } from '@scripts/faults/SimulatedUser';

/** The situations in which no app could satisfy an invariant. docs/reliability.md explains each. */
export type Exemption =
  | 'noNotificationsAndNoPlayback'
  | 'timeZoneChangedWhileNotRunning'
  | 'clockSetFarPastTarget'
  | 'dismissalLostOnFullDisk'
  | 'levelsLostOnFullDisk'
  | 'samplesLostOnFullDisk';

export interface InvariantContext {
  system: OperatingSystem;
  user: SimulatedUser;
  queue: EventQueue;
  expectedRings: ExpectedRing[];
  /** Records a violation, or `exemption` if there is one. */
  reportFailure(message: string, exemption: Exemption | null): void;
}

export interface Invariant {
  /** Called after every step of time and every action. */
  checkStep(signals: readonly AlarmSignal[]): void;
  /** Called once, after the user has opened the app and ended any session. */
  checkMorning?(): void;
}
