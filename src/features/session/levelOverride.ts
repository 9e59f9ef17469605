import type { ControllerContext } from '~/features/controllerContext';
import type { Brightness } from '~/services/device';
import { createTaskQueue } from '~/services/taskQueue';

/** Sets a system level, or restores the user's own level when given null. */
export type SetLevelOverride = (level: number | null) => void;

export function createLevelOverride(
  { services, store }: ControllerContext,
  fieldName: 'previousBrightness' | 'previousVolume',
  control: Brightness,
): SetLevelOverride {
  const enqueueTask = createTaskQueue();

  async function overrideLevel(level: number): Promise<void> {
    if (store.getState()[fieldName] === null)
      store.updateState({ [fieldName]: await control.getLevel() });
    await control.setLevel(level);
  }

  async function restoreLevel(): Promise<void> {
    const { [fieldName]: previousLevel, isForeground } = store.getState();
    if (previousLevel === null) return;
    await control.restoreLevel(previousLevel);
    // iOS may ignore a write from the background, so it is repeated until one in the foreground.
    if (isForeground) store.updateState({ [fieldName]: null });
  }

  return (level) => {
    enqueueTask(() => (level === null ? restoreLevel() : overrideLevel(level))).catch((error) =>
      services.logError(`Failed to apply level ${level} over ${fieldName}`, error),
    );
  };
}
