import { createSoundDetector } from '~/domain/audio/soundDetector';
import type { DetectedSound, MicrophoneInput } from '~/domain/audio/types';
import { encodeWav } from '~/domain/audio/wav';
import { buildClipFileName, shouldKeepClip } from '~/domain/sleep/clips';
import { createLevelAverager } from '~/domain/sleep/levelAverager';
import {
  getLastSampleAt,
  getMinuteIndex,
  type Recording,
  type SoundEvent,
} from '~/domain/sleep/recording';
import type { SoundId } from '~/domain/sound/catalog';
import { MINUTE_MS, SECOND_MS } from '~/domain/time/units';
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
  const eventsBySound = new Map(storedRecording.events.map((event) => [event.id, event]));
  let { startedAt } = storedRecording;
  let lastSignalAt = clock.getNow();
  let lastInputAt = Math.max(startedAt, getLastSampleAt(storedRecording) - MINUTE_MS);

  function getRecording(): Recording {
    const events = [...eventsBySound.values()];
    return { ...storedRecording, startedAt, samples: levelAverager.listSamples(), events };
  }

  /** Moves the recording with a clock that was set back, so that no minute is recorded twice. */
  function shiftRecording(offsetMs: number): void {
    startedAt += offsetMs;
    for (const [key, event] of eventsBySound)
      eventsBySound.set(key, { ...event, at: event.at + offsetMs });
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
      const now = clock.getNow();
      const { levelDb, durationSec, sounds } = detector.processInput(input);
      const durationMs = Math.round(durationSec * SECOND_MS);
      if (now < lastInputAt) shiftRecording(now - durationMs - lastInputAt);
      lastInputAt = now;
      if (levelDb !== null) {
        lastSignalAt = now;
        const minuteIndex = getMinuteIndex({ startedAt }, now - durationMs / 2);
        levelAverager.addLevel(minuteIndex, levelDb, durationSec);
      }
      sounds.forEach(recordSound);
    },
    setPlaybackSound: (soundId) => detector.setPlaybackSound(soundId),
    getRecording,
    getLastSignalAt: () => lastSignalAt,
    flushSounds: () => detector.flushSounds().forEach(recordSound),
  };
}
