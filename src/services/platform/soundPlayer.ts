import type { AudioPlayer } from 'expo-audio';
import type { SoundPlayer } from '~/services/audio';
import { SOUND_ASSETS } from '~/services/soundAssets';
import { createNativePlayer, releaseNativePlayer } from './audio/nativePlayer';

/** Each sound gets a new native player, so a retry also recovers from a player that has failed. */
export function createSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | null = null;

  function stopPlayback(): void {
    if (player) releaseNativePlayer(player);
    player = null;
  }

  return {
    startPlayback(source, { volume, isLooping, onFinish }) {
      stopPlayback();
      player = createNativePlayer('soundId' in source ? SOUND_ASSETS[source.soundId] : source);
      player.loop = isLooping;
      player.volume = volume;
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        // An unreadable file reports an error and never finishes.
        if (!didJustFinish && !error) return;
        stopPlayback();
        onFinish?.();
      });
      player.play();
    },
    stopPlayback,
    setVolume(volume) {
      if (player) player.volume = volume;
    },
    getPositionSec: () => player?.currentTime ?? 0,
  };
}
