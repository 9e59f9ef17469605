import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import type { Brightness } from '~/services/device';

export function createBrightness(): Brightness {
  return {
    getLevel: getBrightnessAsync,
    setLevel: setBrightnessAsync,
    // Android overrides the level of the app's window only; iOS changes the system level.
    restoreLevel: (previousLevel) =>
      Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(previousLevel),
  };
}
