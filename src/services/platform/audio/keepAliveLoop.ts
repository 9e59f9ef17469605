import type { AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { PLATFORM_TEXT } from '~/locale/platform';
import type { LogError } from '~/services/platform/types';
import { SILENCE_ASSET } from '~/services/soundAssets';
import { createNativePlayer, releaseNativePlayer } from './nativePlayer';

const RETRY_INTERVAL_MS = 2000;

export interface KeepAliveLoop {
  /** Call after a change of the audio session, which stops every player on iOS. */
  restartLoop(): void;
  stopLoop(): void;
}

/** Lock-screen controls start Android's foreground service, which fails in the background. */
function startPlaybackService(player: AudioPlayer, logError: LogError): void {
  try {
    player.setActiveForLockScreen(
      true,
      { title: PLATFORM_TEXT.lockScreenTitle, artist: PLATFORM_TEXT.lockScreenSubtitle },
      { isLiveStream: true, showSeekBackward: false, showSeekForward: false },
    );
  } catch (error) {
    logError('Failed to start the playback service', error);
  }
}

/** Loops silence, which keeps the process running and produces native events on a locked phone. */
export function startKeepAliveLoop(onHeartbeat: () => void, logError: LogError): KeepAliveLoop {
  const player = createNativePlayer(SILENCE_ASSET);
  let wasPlaying = false;

  /** iOS refuses to activate the audio session during a phone call. */
  function resumeLoop(): void {
    try {
      // An error or a media Stop command leaves Android's player idle, where `play` has no effect.
      if (player.currentStatus.playbackState === 'idle') player.replace(SILENCE_ASSET);
      player.play();
    } catch (error) {
      logError('Failed to play the keep-alive loop', error);
    }
  }

  player.loop = true;
  player.addListener('playbackStatusUpdate', ({ playing }) => {
    // Headphone removal and the lock screen's pause button stop the loop. Only the transition is
    // handled, because `play` can itself emit a status that is not yet playing.
    if (wasPlaying && !playing) resumeLoop();
    wasPlaying = playing;
    onHeartbeat();
  });
  resumeLoop();

  // The end of an interruption produces no event, but iOS runs timers until it suspends the app.
  const retryTimer = setInterval(() => {
    if (!player.playing) resumeLoop();
  }, RETRY_INTERVAL_MS);

  if (Platform.OS === 'android') startPlaybackService(player, logError);

  return {
    restartLoop() {
      player.pause();
      resumeLoop();
    },
    stopLoop() {
      clearInterval(retryTimer);
      releaseNativePlayer(player);
    },
  };
}
