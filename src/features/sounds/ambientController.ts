import { isSoundLocked } from '~/domain/entitlement/entitlement';
import { findFollowedOccurrence } from '~/domain/session/deadlines';
import { calculateAmbientEndAt, calculateAmbientGain } from '~/domain/session/fades';
import type { ControllerContext } from '~/features/controllerContext';
import type { EntitlementController } from '~/features/premium/entitlementController';

/** Plays the ambient sound of the settings while a session records. */
export interface AmbientController {
  /** Starts the selected sound and its timer. A sound that has become locked stays silent. */
  restartAmbientSound(): void;
  /** Restarts the player after a change of audio session, without resetting the timer. */
  resumePlayback(): void;
  stopAmbientSound(): void;
}

export function createAmbientController(
  { services, store, ticker }: ControllerContext,
  entitlementController: EntitlementController,
): AmbientController {
  const { ambientPlayer, clock, logError } = services;
  let startedAt = 0;

  function getRemainingMs(): number {
    const { settings, alarms } = store.getState();
    const occurrence = findFollowedOccurrence(alarms, startedAt, clock.getTimeZone());
    return calculateAmbientEndAt(startedAt, settings.ambientTimerMin, occurrence) - clock.getNow();
  }

  function getVolume(): number {
    return store.getState().settings.ambientVolume * calculateAmbientGain(getRemainingMs());
  }

  function stopAmbientSound(): void {
    ambientPlayer.stopPlayback();
    store.updateState({ playingAmbientId: null });
  }

  function resumePlayback(): void {
    const soundId = store.getState().playingAmbientId;
    if (!soundId) return;
    try {
      ambientPlayer.startPlayback({ soundId }, { volume: getVolume(), isLooping: true });
    } catch (error) {
      logError(`Failed to play the ambient sound ${soundId}`, error);
      stopAmbientSound();
    }
  }

  function restartAmbientSound(): void {
    const { settings, session } = store.getState();
    const soundId = settings.ambientSoundId;
    if (session?.state !== 'recording') return;
    if (!soundId || isSoundLocked(soundId, entitlementController.checkIsPremium()))
      return stopAmbientSound();
    startedAt = clock.getNow();
    store.updateState({ playingAmbientId: soundId });
    resumePlayback();
  }

  function updateVolume(): void {
    if (!store.getState().playingAmbientId) return;
    if (getRemainingMs() > 0) ambientPlayer.setVolume(getVolume());
    else stopAmbientSound();
  }

  ticker.subscribeToSeconds(updateVolume);
  store.watchState((state) => state.settings.ambientVolume, updateVolume);

  return { restartAmbientSound, resumePlayback, stopAmbientSound };
}
