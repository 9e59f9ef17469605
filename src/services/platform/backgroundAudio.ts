import { Platform } from 'react-native';
import type { BackgroundAudio, BackgroundAudioOptions } from '~/services/audio';
import { createTaskQueue } from '~/services/taskQueue';
import { setPlaybackMode } from './audio/audioMode';
import { startKeepAliveLoop } from './audio/keepAliveLoop';
import type { KeepAliveLoop } from './audio/keepAliveLoop';
import { createMicrophone } from './audio/microphone';
import type { Microphone } from './audio/microphone';
import type { LogError } from './types';

const LEVEL_OFFSET_DB = 90;

export function createBackgroundAudio(logError: LogError): BackgroundAudio {
  let keepAliveLoop: KeepAliveLoop | null = null;
  let microphone: Microphone | null = null;
  const enqueueOperation = createTaskQueue();

  async function releaseMicrophone(): Promise<void> {
    microphone?.stopCapture();
    await setPlaybackMode();
  }

  /** Restores playback afterwards; a failed `change` can leave iOS in a record-only category. */
  async function changeCapture(change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } catch (error) {
      await releaseMicrophone();
      throw error;
    } finally {
      keepAliveLoop?.restartLoop();
    }
  }

  async function applyMeteringFallback(): Promise<void> {
    // An operation earlier in the queue may have replaced the stream.
    if (microphone?.shouldSwitchToMetering()) await changeCapture(microphone.switchToMetering);
  }

  function checkMicrophone(): void {
    microphone?.handleHeartbeat();
    if (!microphone?.shouldSwitchToMetering()) return;
    enqueueOperation(applyMeteringFallback).catch((error: unknown) =>
      logError('Failed to switch to recorder metering', error),
    );
  }

  async function stopSession(): Promise<void> {
    if (!keepAliveLoop) return;
    keepAliveLoop.stopLoop();
    keepAliveLoop = null;
    microphone?.stopCapture();
    microphone = null;
    // `setIsAudioActiveAsync(false)` is not called: Android would ignore every later `play`.
    await setPlaybackMode();
  }

  async function startSession({ onInput, onHeartbeat }: BackgroundAudioOptions): Promise<void> {
    await stopSession();
    microphone = onInput ? createMicrophone(onInput, logError) : null;
    try {
      await (microphone ? changeCapture(microphone.startCapture) : setPlaybackMode());
    } finally {
      keepAliveLoop = startKeepAliveLoop(() => {
        onHeartbeat();
        checkMicrophone();
      }, logError);
    }
  }

  async function restartCapture(): Promise<void> {
    if (!microphone) return;
    microphone.stopCapture();
    await changeCapture(microphone.startCapture);
  }

  async function stopCapture(): Promise<void> {
    if (keepAliveLoop) await changeCapture(releaseMicrophone);
  }

  // Makes previews audible with the silent switch on. Android needs no such call, and there it
  // could switch on the speakerphone if a background launch happened during a phone call.
  if (Platform.OS === 'ios') {
    enqueueOperation(setPlaybackMode).catch((error: unknown) =>
      logError('Failed to set the initial audio mode', error),
    );
  }

  return {
    levelOffsetDb: LEVEL_OFFSET_DB,
    startSession: (options) => enqueueOperation(() => startSession(options)),
    restartCapture: () => enqueueOperation(restartCapture),
    stopCapture: () => enqueueOperation(stopCapture),
    stopSession: () => enqueueOperation(stopSession),
  };
}
