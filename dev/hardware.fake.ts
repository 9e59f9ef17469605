import type { Coordinate } from '@contracts/common';
import type { SystemVolume } from '~/services/audio';
import type {
  Battery,
  BatteryStatus,
  Brightness,
  Geolocation,
  Haptics,
  KeepAwake,
} from '~/services/device';

export class FakeBrightness implements Brightness {
  level = 0.4;
  /** True simulates iOS while the app is in the background. */
  ignoresWrites = false;

  async getLevel(): Promise<number> {
    return this.level;
  }

  async setLevel(level: number): Promise<void> {
    if (!this.ignoresWrites) this.level = level;
  }

  restoreLevel(previousLevel: number): Promise<void> {
    return this.setLevel(previousLevel);
  }
}

export class FakeSystemVolume implements SystemVolume {
  volume = 0.5;
  /** True simulates iOS while the app is in the background. */
  ignoresWrites = false;

  async getVolume(): Promise<number> {
    return this.volume;
  }

  async setVolume(volume: number): Promise<void> {
    if (!this.ignoresWrites) this.volume = volume;
  }
}

export class FakeKeepAwake implements KeepAwake {
  isLockHeld = false;

  async acquireLock(): Promise<void> {
    this.isLockHeld = true;
  }

  async releaseLock(): Promise<void> {
    this.isLockHeld = false;
  }
}

export class FakeBattery implements Battery {
  status: BatteryStatus = { level: 0.8, isUnplugged: false };

  async getStatus(): Promise<BatteryStatus> {
    return this.status;
  }
}

export class FakeHaptics implements Haptics {
  readonly playCounts = { selection: 0, confirmation: 0, alarmPulse: 0 };

  playSelection(): void {
    this.playCounts.selection += 1;
  }

  playConfirmation(): void {
    this.playCounts.confirmation += 1;
  }

  playAlarmPulse(): void {
    this.playCounts.alarmPulse += 1;
  }
}

export class FakeGeolocation implements Geolocation {
  /** A residential block in Musashino, Tokyo. Null makes the request time out. */
  position: Coordinate | null = { lat: 35.7075, lon: 139.5775 };

  async getCurrentPosition(): Promise<Coordinate> {
    if (!this.position) throw new Error('getCurrentPosition timed out because position is null');
    return this.position;
  }
}
