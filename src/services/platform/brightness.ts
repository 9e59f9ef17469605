import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import type { Brightness } from '~/services/device';

/** Android's level for a window that follows the system brightness. */
const NO_OVERRIDE_LEVEL = -1;

export function createBrightness(): Brightness {
  return {
    // Android needs no reading, and rejects one when its adaptive brightness setting is missing.
    getLevel: async () => (Platform.OS === 'android' ? NO_OVERRIDE_LEVEL : getBrightnessAsync()),
    setLevel: setBrightnessAsync,
    // Android overrides the level of the app's window only; iOS changes the system level.
    restoreLevel: (previousLevel) =>
      Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(previousLevel),
  };
}
