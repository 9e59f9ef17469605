import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayer, AudioSource } from 'expo-audio';

const STATUS_INTERVAL_MS = 1000;

export function createNativePlayer(source: AudioSource): AudioPlayer {
  // Without `keepAudioSessionActive`, a pause on iOS can deactivate the session and stop capture.
  return createAudioPlayer(source, {
    keepAudioSessionActive: true,
    updateInterval: STATUS_INTERVAL_MS,
  });
}

/** `remove` only unregisters the player; `pause` stops the sound and `release` frees it. */
export function releaseNativePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  player.pause();
  player.remove();
  player.release();
}
