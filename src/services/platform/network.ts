import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkState } from 'expo-network';
import type { Network } from '~/services/device';

/** An unknown state counts as online, so that the request itself decides. */
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export function createNetwork(): Network {
  return {
    checkIsOnline: async () => isOnline(await getNetworkStateAsync()),
    subscribeToConnectivity(listener) {
      const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
      return () => subscription.remove();
    },
  };
}
