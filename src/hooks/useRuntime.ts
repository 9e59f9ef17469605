import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '~/runtime';
import type { AppState } from '~/state/appStore';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** `selector` must return a stable reference while the state is unchanged. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, selector);
}
