import type { Settings } from '~/domain/settings';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';

/** Returns the settings and a function that saves a change, or explains why it could not. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => Promise<void>] {
  const { settingsController } = useRuntime();
  const runAction = useActionRunner();
  const settings = useAppState((state) => state.settings);
  return [settings, (changes) => runAction(() => settingsController.updateSettings(changes))];
}
