import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '~/services/deviceServices';
import { createBackgroundAudio } from './backgroundAudio';
import { createBattery } from './battery';
import { createBrightness } from './brightness';
import { createCalendarReader } from './calendarReader';
import { createClipStore } from './clipStore';
import { createClock } from './clock';
import { createDialog } from './dialog';
import { createGeolocation } from './geolocation';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createKeyValueStorage } from './keyValueStorage';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createSoundPlayer } from './soundPlayer';
import { createSystemVolume } from './systemVolume';
import { createTokenStore } from './tokenStore';

function logError(message: string, error: unknown): void {
  console.error(message, error);
}

/** Also runs in a headless launch, so no factory may need a screen or show a prompt. */
export function createDeviceServices(): DeviceServices {
  return {
    alarmPlayer: createSoundPlayer(),
    ambientPlayer: createSoundPlayer(),
    appVersion: Constants.expoConfig?.version ?? '',
    backgroundAudio: createBackgroundAudio(logError),
    battery: createBattery(),
    brightness: createBrightness(),
    calendar: createCalendarReader(),
    clipStore: createClipStore(),
    clock: createClock(),
    createId: randomUUID,
    dialog: createDialog(),
    geolocation: createGeolocation(),
    haptics: createHaptics(logError),
    keepAwake: createKeepAwake(),
    lifecycle: createLifecycle(),
    logError,
    network: createNetwork(),
    notifier: createNotifier(),
    permissions: createPermissions(),
    previewPlayer: createSoundPlayer(),
    storage: createKeyValueStorage(),
    systemVolume: createSystemVolume(),
    tokenStore: createTokenStore(),
  };
}
