import type { MicrophoneInput } from '~/domain/audio/types';
import type { SoundId } from '~/domain/sound/catalog';

export interface BackgroundAudioOptions {
  /** Receives microphone input. Null runs playback without capture. */
  onInput: ((input: MicrophoneInput) => void) | null;
  /** Called about once a second by a native playback event, also while JS timers are stopped. */
  onHeartbeat: () => void;
}

/**
 * The audio session, the silent keep-alive loop and the microphone. They share one interface
 * because each platform requires its own order of calls across the three.
 */
export interface BackgroundAudio {
  /** Added to RMS dBFS to estimate the sound level in dB. Uncalibrated. */
  readonly levelOffsetDb: number;
  /** Call in the foreground. If only capture fails, the promise rejects and playback continues. */
  startSession(options: BackgroundAudioOptions): Promise<void>;
  /** Restarts a stalled microphone. Call in the foreground; players must be restarted afterwards. */
  restartCapture(): Promise<void>;
  /** Stops the microphone and keeps the session. Players must be restarted afterwards. */
  stopCapture(): Promise<void>;
  /** Stops capture and the keep-alive loop. Does nothing without a session. */
  stopSession(): Promise<void>;
}

export type PlaybackSource = { soundId: SoundId } | { uri: string };

export interface PlaybackOptions {
  /** 0 to 1, relative to the system media volume. */
  volume: number;
  isLooping: boolean;
  onFinish?: () => void;
}

/** Plays one sound at a time. No method waits for a JS timer. */
export interface SoundPlayer {
  /** Replaces the current sound. Throws when the platform refuses to start playback. */
  startPlayback(source: PlaybackSource, options: PlaybackOptions): void;
  stopPlayback(): void;
  setVolume(volume: number): void;
  /** Returns the position in the current sound; a value that stops changing indicates a stall. */
  getPositionSec(): number;
}

/** The system media volume, 0 to 1. */
export interface SystemVolume {
  getVolume(): Promise<number>;
  setVolume(volume: number): Promise<void>;
}
