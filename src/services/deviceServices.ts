import type { BackgroundAudio, SoundPlayer, SystemVolume } from './audio';
import type { CalendarReader } from './calendar';
import type { Clock } from './clock';
import type {
  Battery,
  Brightness,
  Geolocation,
  Haptics,
  KeepAwake,
  Lifecycle,
  Network,
} from './device';
import type { Dialog } from './dialog';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { ClipStore, KeyValueStorage, TokenStore } from './storage/types';

/** Every capability of the phone that the app uses. */
export interface DeviceServices {
  alarmPlayer: SoundPlayer;
  ambientPlayer: SoundPlayer;
  appVersion: string;
  backgroundAudio: BackgroundAudio;
  battery: Battery;
  brightness: Brightness;
  calendar: CalendarReader;
  clipStore: ClipStore;
  clock: Clock;
  createId: () => string;
  dialog: Dialog;
  geolocation: Geolocation;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  logError: (message: string, error: unknown) => void;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  previewPlayer: SoundPlayer;
  storage: KeyValueStorage;
  systemVolume: SystemVolume;
  tokenStore: TokenStore;
}
