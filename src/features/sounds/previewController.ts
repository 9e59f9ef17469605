import type { AlarmSettings } from '~/domain/alarm/alarm';
import type { SoundId } from '~/domain/sound/catalog';
import type { ControllerContext } from '~/features/controllerContext';
import type { Ringer } from '~/features/session/ringer';
import type { PlaybackSource } from '~/services/audio';

const TEST_RING_DURATION_MS = 6000;

/** Plays one sound, clip or test ring at a time. A session's ring stops it. */
export interface PreviewController {
  playSound(soundId: SoundId): void;
  playClip(fileName: string): void;
  /** Rings briefly through the same path as a real alarm, at its full volume. */
  playTestRing(settings: AlarmSettings): void;
  stopPreview(): void;
}

export function createPreviewController(
  { services, store, ticker }: ControllerContext,
  ringer: Ringer,
): PreviewController {
  const { previewPlayer, clipStore, clock } = services;
  let testRingEndAt = 0;

  function stopPreview(): void {
    if (store.getState().isTestRinging) ringer.stopRing();
    previewPlayer.stopPlayback();
    store.updateState({ previewId: null, isTestRinging: false });
  }

  function startPreview(previewId: string, source: PlaybackSource): void {
    stopPreview();
    previewPlayer.startPlayback(source, { volume: 1, isLooping: false, onFinish: stopPreview });
    store.updateState({ previewId });
  }

  ticker.subscribeToSeconds(() => {
    if (store.getState().isTestRinging && clock.getNow() >= testRingEndAt) stopPreview();
  });
  store.watchState((state) => state.isForeground, stopPreview);

  return {
    playSound: (soundId) => startPreview(soundId, { soundId }),
    playClip: (fileName) => startPreview(fileName, { uri: clipStore.getClipUri(fileName) }),
    playTestRing(settings) {
      // The end of the test would silence the real ring.
      if (store.getState().session?.state === 'ringing') return;
      stopPreview();
      testRingEndAt = clock.getNow() + TEST_RING_DURATION_MS;
      ringer.startRing({ ...settings, fadesIn: false });
      store.updateState({ isTestRinging: true });
    },
    stopPreview,
  };
}
