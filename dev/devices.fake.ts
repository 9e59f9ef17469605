import type { DeviceServices } from '~/services/deviceServices';
import type { PermissionStatus } from '~/services/permissions';
import { FakeBackgroundAudio } from './backgroundAudio.fake';
import { FakeCalendar } from './calendar.fake';
import type { FakeClock } from './clock.fake';
import { FakeDialog } from './dialog.fake';
import {
  FakeBattery,
  FakeBrightness,
  FakeGeolocation,
  FakeHaptics,
  FakeKeepAwake,
  FakeSystemVolume,
} from './hardware.fake';
import { FakeLifecycle } from './lifecycle.fake';
import { FakeNetwork } from './network.fake';
import { FakeNotifier } from './notifier.fake';
import { FakePermissions } from './permissions.fake';
import { FakeSoundPlayer } from './soundPlayer.fake';
import { FakeClipStore, FakeKeyValueStorage, FakeTokenStore } from './storage.fake';

/** A fake for every capability of the phone. It needs neither React Native nor a browser. */
export class FakeDevices implements DeviceServices {
  alarmPlayer: FakeSoundPlayer;
  ambientPlayer: FakeSoundPlayer;
  appVersion = '1.0.0';
  backgroundAudio = new FakeBackgroundAudio();
  battery = new FakeBattery();
  brightness = new FakeBrightness();
  calendar = new FakeCalendar();
  clipStore = new FakeClipStore();
  clock: FakeClock;
  createId = createIdSequence();
  dialog = new FakeDialog();
  geolocation = new FakeGeolocation();
  haptics = new FakeHaptics();
  keepAwake = new FakeKeepAwake();
  lifecycle = new FakeLifecycle();
  loggedErrors: { message: string; error: unknown }[] = [];
  network = new FakeNetwork();
  notifier: FakeNotifier;
  permissions: FakePermissions;
  previewPlayer: FakeSoundPlayer;
  storage = new FakeKeyValueStorage();
  systemVolume = new FakeSystemVolume();
  tokenStore = new FakeTokenStore();

  constructor(clock: FakeClock, permissionStatus: PermissionStatus) {
    this.clock = clock;
    this.alarmPlayer = new FakeSoundPlayer(clock);
    this.ambientPlayer = new FakeSoundPlayer(clock);
    this.previewPlayer = new FakeSoundPlayer(clock);
    this.permissions = new FakePermissions(permissionStatus);
    this.notifier = new FakeNotifier(clock, this.permissions);
    clock.subscribeToChanges(() => this.backgroundAudio.emitHeartbeat());
    this.backgroundAudio.subscribeToCaptureChanges(() => this.stopPlayers());
  }

  stopPlayers(): void {
    for (const player of [this.alarmPlayer, this.ambientPlayer, this.previewPlayer])
      player.stopPlayback();
  }

  logError = (message: string, error: unknown): void => {
    this.loggedErrors.push({ message, error });
  };
}

function createIdSequence(): () => string {
  let idCount = 0;
  return () => `id-${++idCount}`;
}
