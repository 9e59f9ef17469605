import { type Settings, settingsSchema } from '~/domain/settings';
import type { ControllerContext } from '~/features/controllerContext';

export interface SettingsController {
  /** Throws a `StorageError`, and changes nothing, when the settings cannot be stored. */
  updateSettings(changes: Partial<Settings>): void;
  acceptDisclaimer(): void;
  acknowledgeQuarantinedRecords(): void;
}

export function createSettingsController({
  services,
  store,
}: ControllerContext): SettingsController {
  function updateSettings(changes: Partial<Settings>): void {
    const settings = { ...store.getState().settings, ...changes };
    settingsSchema.parse(settings);
    store.commitState({ settings });
  }

  return {
    updateSettings,
    acceptDisclaimer: () => updateSettings({ disclaimerAcceptedAt: services.clock.getNow() }),
    acknowledgeQuarantinedRecords() {
      store.updateState({
        acknowledgedQuarantineCount: store.getState().storageStatus.quarantinedCount,
      });
    },
  };
}
