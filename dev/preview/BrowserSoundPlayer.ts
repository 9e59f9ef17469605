import { Asset } from 'expo-asset';
import { FakeSoundPlayer } from '@dev/soundPlayer.fake';
import type { PlaybackOptions, PlaybackSource } from '~/services/audio';
import { SOUND_ASSETS } from '~/services/soundAssets';

/** Plays through an audio element. The position follows the fake clock, so a jump is no stall. */
export class BrowserSoundPlayer extends FakeSoundPlayer {
  private readonly audio = new Audio();

  override startPlayback(source: PlaybackSource, options: PlaybackOptions): void {
    super.startPlayback(source, options);
    this.audio.autoplay = true;
    this.audio.loop = options.isLooping;
    this.audio.volume = options.volume;
    this.audio.onended = options.onFinish ?? null;
    this.audio.src =
      'uri' in source ? source.uri : Asset.fromModule(SOUND_ASSETS[source.soundId]).uri;
  }

  override stopPlayback(): void {
    super.stopPlayback();
    this.audio.pause();
  }

  override setVolume(volume: number): void {
    super.setVolume(volume);
    this.audio.volume = volume;
  }
}
