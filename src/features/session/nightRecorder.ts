import { createSoundDetector } from '~/domain/audio/soundDetector';
import type { DetectedSound, MicrophoneInput } from '~/domain/audio/types';
import { encodeWav } from '~/domain/audio/wav';
import { buildClipFileName, shouldKeepClip } from '~/domain/sleep/clips';
import { createLevelAverager } from '~/domain/sleep/levelAverager';
import { getMinuteIndex, type Recording, type SoundEvent } from '~/domain/sleep/recording';
import type { SoundId } from '~/domain/sound/catalog';
import { SECOND_MS } from '~/domain/time/units';
import type { ControllerContext } from '~/features/controllerContext';

/** Turns microphone input into the samples, events and clips of one recording. */
export interface NightRecorder {
  processInput(input: MicrophoneInput): void;
  setPlaybackSound(soundId: SoundId | null): void;
  /** Includes the running minute. */
  getRecording(): Recording;
  /** Returns when the last input with a signal arrived, or when the recorder was created. */
  getLastSignalAt(): number;
  /** Adds the sounds that are still open. */
  flushSounds(): void;
}

export function createNightRecorder(
  { services, store }: ControllerContext,
  storedRecording: Recording,
): NightRecorder {
  const { clock, clipStore, logError } = services;
  const detector = createSoundDetector({ levelOffsetDb: services.backgroundAudio.levelOffsetDb });
  const levelAverager = createLevelAverager(storedRecording.samples);
  // A snore episode is reported again as it grows, and then replaces its earlier report.
  const eventsBySound = new Map<string, SoundEvent>();
  let lastSignalAt = clock.getNow();
  let lastInputAt = clock.getNow();

  function getRecording(): Recording {
    const events = [...storedRecording.events, ...eventsBySound.values()];
    return { ...storedRecording, samples: levelAverager.listSamples(), events };
  }

  function saveClip(sound: DetectedSound, event: SoundEvent): string | null {
    if (!store.getState().settings.keepClips || !shouldKeepClip(getRecording(), event)) return null;
    const clip = detector.readClip(sound);
    if (!clip) return null;
    const fileName = buildClipFileName(storedRecording.sessionId, event);
    try {
      clipStore.writeClip(fileName, encodeWav(clip));
      return fileName;
    } catch (error) {
      logError(`Failed to write the clip ${fileName}`, error);
      return null;
    }
  }

  function recordSound(sound: DetectedSound): void {
    const key = `${sound.kind}/${sound.startSec}`;
    const extent = { durationSec: Math.ceil(sound.durationSec), peakDb: Math.round(sound.peakDb) };
    const reportedEvent = eventsBySound.get(key);
    if (reportedEvent) {
      eventsBySound.set(key, { ...reportedEvent, ...extent });
      return;
    }
    const at = Math.round(lastInputAt - (detector.getElapsedSec() - sound.startSec) * SECOND_MS);
    const event = { id: `${sound.kind}-${at}`, at, kind: sound.kind, ...extent, clipPath: null };
    eventsBySound.set(key, { ...event, clipPath: saveClip(sound, event) });
  }

  return {
    processInput(input) {
      lastInputAt = clock.getNow();
      const { levelDb, durationSec, sounds } = detector.processInput(input);
      if (levelDb !== null) {
        lastSignalAt = lastInputAt;
        const inputMiddleAt = lastInputAt - (durationSec * SECOND_MS) / 2;
        levelAverager.addLevel(
          getMinuteIndex(storedRecording, inputMiddleAt),
          levelDb,
          durationSec,
        );
      }
      sounds.forEach(recordSound);
    },
    setPlaybackSound: (soundId) => detector.setPlaybackSound(soundId),
    getRecording,
    getLastSignalAt: () => lastSignalAt,
    flushSounds: () => detector.flushSounds().forEach(recordSound),
  };
}
