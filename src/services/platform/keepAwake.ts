import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '~/services/device';

const LOCK_TAG = 'sleep-session';

export function createKeepAwake(): KeepAwake {
  return {
    acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
    releaseLock: () => deactivateKeepAwake(LOCK_TAG),
  };
}
