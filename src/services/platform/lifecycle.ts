import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { Lifecycle, LifecycleState } from '~/services/device';

function convertAppState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'inactive' ? status : 'background';
}

export function createLifecycle(): Lifecycle {
  return {
    getState: () => convertAppState(AppState.currentState),
    subscribeToState(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(convertAppState(status)),
      );
      return () => subscription.remove();
    },
  };
}
