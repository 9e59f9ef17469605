import { randomUUID } from 'expo-crypto';
import { FakeClock } from '@dev/clock.fake';
import { FakeDevices } from '@dev/devices.fake';
import { FakeClipStore } from '@dev/storage.fake';
import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import { SECOND_MS } from '~/domain/time/units';
import type { PermissionKind, PermissionStatus } from '~/services/permissions';
import { createClock } from '~/services/platform/clock';
import { BrowserSoundPlayer } from './BrowserSoundPlayer';

const SNAPSHOT_KEY = 'asayomi-preview';

class BrowserClipStore extends FakeClipStore {
  override getClipUri(fileName: string): string {
    const bytes = new Uint8Array(this.bytesByFileName.get(fileName) ?? []);
    return URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
  }
}

/** The part of the fakes that survives a reload of the page. */
interface DeviceSnapshot {
  clockOffsetMs: number;
  permissions: Record<PermissionKind, PermissionStatus>;
  token: string | null;
  events: CalendarEvent[];
}

/** The fakes, with audible players. */
export class PreviewDevices extends FakeDevices {
  /** Without a `startAt`, the clock keeps the offset that it had before a reload. */
  constructor(startAt: number | undefined) {
    const snapshot: Partial<DeviceSnapshot> = JSON.parse(
      localStorage.getItem(SNAPSHOT_KEY) ?? '{}',
    );
    const now = startAt ?? Date.now() + (snapshot.clockOffsetMs ?? 0);
    super(new FakeClock(now - (now % SECOND_MS), createClock().getTimeZone()), 'requestable');

    this.alarmPlayer = new BrowserSoundPlayer(this.clock);
    this.ambientPlayer = new BrowserSoundPlayer(this.clock);
    this.previewPlayer = new BrowserSoundPlayer(this.clock);
    this.clipStore = new BrowserClipStore();
    this.createId = randomUUID;
    this.logError = console.error;

    Object.assign(this.permissions.statuses, snapshot.permissions);
    this.tokenStore.token = snapshot.token ?? null;
    this.calendar.events = snapshot.events ?? [];
    addEventListener('pagehide', () => this.saveSnapshot());
  }

  private saveSnapshot(): void {
    const snapshot: DeviceSnapshot = {
      clockOffsetMs: this.clock.getNow() - Date.now(),
      permissions: this.permissions.statuses,
      token: this.tokenStore.token,
      events: this.calendar.events,
    };
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  }
}
