import { SECOND_MS } from '~/domain/time/units';
import type { PlaybackOptions, PlaybackSource, SoundPlayer } from '~/services/audio';
import type { Clock } from '~/services/clock';

export interface FakePlayback extends PlaybackOptions {
  source: PlaybackSource;
  startedAt: number;
}

export class FakeSoundPlayer implements SoundPlayer {
  /** Null while silent. */
  playback: FakePlayback | null = null;
  failsToStart = false;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  startPlayback(source: PlaybackSource, options: PlaybackOptions): void {
    this.stopPlayback();
    if (this.failsToStart) throw new Error('startPlayback failed because failsToStart is true');
    this.playback = { source, ...options, startedAt: this.clock.getNow() };
  }

  stopPlayback(): void {
    this.playback = null;
  }

  setVolume(volume: number): void {
    if (this.playback) this.playback.volume = volume;
  }

  getPositionSec(): number {
    return this.playback ? (this.clock.getNow() - this.playback.startedAt) / SECOND_MS : 0;
  }
}
