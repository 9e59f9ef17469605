import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '~/hooks/useRuntime';
import type { DeviceReadings } from './sleepCheckViewModel';

/** A warning disappears this soon after the user plugs in or raises the volume. */
const POLL_INTERVAL_MS = 1500;

export function useDeviceReadings(): DeviceReadings | undefined {
  const { battery, systemVolume } = useRuntime().services;
  return useQuery({
    queryKey: ['deviceReadings'],
    queryFn: async () => ({
      battery: await battery.getStatus(),
      systemVolume: await systemVolume.getVolume(),
    }),
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
