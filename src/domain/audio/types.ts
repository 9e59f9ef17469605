import type { SoundId } from '~/domain/sound/catalog';

export const SOUND_KINDS = ['snore', 'talk', 'noise', 'movement'] as const;
export type SoundKind = (typeof SOUND_KINDS)[number];

/** Mono 16-bit PCM. */
export interface PcmBuffer {
  samples: Int16Array;
  sampleRate: number;
}

/** A recorder's level reading, from a device that delivers no PCM while it records. */
export interface MeterReading {
  levelDbfs: number;
  durationSec: number;
}

export type MicrophoneInput = PcmBuffer | MeterReading;

export interface DetectedSound {
  kind: SoundKind;
  /** Seconds of input between the detector's first sample and the start of the sound. */
  startSec: number;
  durationSec: number;
  peakDb: number;
}

export interface DetectionResult {
  /** RMS level of the input, or null when every sample is zero. */
  levelDb: number | null;
  /** Length of the input. */
  durationSec: number;
  /**
   * Sounds that this input completed. A snore episode is reported again while it grows, at least
   * every 30 s, with the same `startSec`.
   */
  sounds: readonly DetectedSound[];
}

export interface SoundDetector {
  processInput(input: MicrophoneInput): DetectionResult;
  /** Returns the seconds of input processed so far. */
  getElapsedSec(): number;
  /** Names the sound that the app itself plays, or null when playback stops. */
  setPlaybackSound(soundId: SoundId | null): void;
  /** Returns at most 10 s of a sound that the last call reported, or null without PCM. */
  readClip(sound: DetectedSound): PcmBuffer | null;
  /** Reports the sounds that are still open at the end of the input. */
  flushSounds(): readonly DetectedSound[];
}
