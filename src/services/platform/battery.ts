import { BatteryState, getPowerStateAsync } from 'expo-battery';
import type { Battery } from '~/services/device';

const UNKNOWN_LEVEL = -1;

export function createBattery(): Battery {
  return {
    async getStatus() {
      const { batteryLevel, batteryState } = await getPowerStateAsync();
      return {
        level: batteryLevel === UNKNOWN_LEVEL ? null : batteryLevel,
        // NOT_CHARGING means plugged in with charging paused.
        isUnplugged: batteryState === BatteryState.UNPLUGGED,
      };
    },
  };
}
