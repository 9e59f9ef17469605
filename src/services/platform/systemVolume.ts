import { Platform } from 'react-native';
// On iOS, loading this module sets the audio session's category, so it must not be loaded lazily.
import { VolumeManager } from 'react-native-volume-manager';
import type { SystemVolume } from '~/services/audio';

export function createSystemVolume(): SystemVolume {
  return {
    getVolume: async () => (await VolumeManager.getVolume()).volume,
    // On iOS, `showUI: false` would also hide the indicator for later presses of the volume keys.
    setVolume: (volume) => VolumeManager.setVolume(volume, { showUI: Platform.OS === 'ios' }),
  };
}
