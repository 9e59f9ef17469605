import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import type { Geolocation } from '~/services/device';

/** expo-location has no timeout of its own. */
const POSITION_TIMEOUT_MS = 15_000;

export function createGeolocation(): Geolocation {
  return {
    getCurrentPosition: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`Position request timed out after ${POSITION_TIMEOUT_MS} ms`)),
          POSITION_TIMEOUT_MS,
        );
        getCurrentPositionAsync({ accuracy: Accuracy.High })
          .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}
