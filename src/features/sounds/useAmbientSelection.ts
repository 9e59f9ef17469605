import { isSoundLocked } from '~/domain/entitlement/entitlement';
import { AMBIENT_SOUND_IDS, type AmbientSoundId } from '~/domain/sound/catalog';
import { useIsPremium } from '~/features/premium/useIsPremium';
import { useSettings } from '~/features/settings/useSettings';
import { useRuntime } from '~/hooks/useRuntime';

interface AmbientSelection {
  /** Null when no sound is chosen, or when the chosen one has become locked. */
  selectedId: AmbientSoundId | null;
  unlockedIds: AmbientSoundId[];
  /** During a session, the new sound starts at once. */
  selectSound: (soundId: AmbientSoundId | null) => Promise<void>;
}

export function useAmbientSelection(): AmbientSelection {
  const { ambientController } = useRuntime();
  const [settings, updateSettings] = useSettings();
  const isPremium = useIsPremium();
  const unlockedIds = AMBIENT_SOUND_IDS.filter((soundId) => !isSoundLocked(soundId, isPremium));
  return {
    selectedId: unlockedIds.find((soundId) => soundId === settings.ambientSoundId) ?? null,
    unlockedIds,
    selectSound: (ambientSoundId) =>
      updateSettings({ ambientSoundId }).then(ambientController.restartAmbientSound),
  };
}
