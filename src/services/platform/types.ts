import type { DeviceServices } from '~/services/deviceServices';

export type LogError = DeviceServices['logError'];
