import type { AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';
import type { MicrophoneInput, PcmBuffer } from '~/domain/audio/types';
import type { LogError } from '~/services/platform/types';
import { setCaptureMode } from './audioMode';
import { startLevelMeter } from './levelMeter';
import type { LevelMeter } from './levelMeter';
import { startPcmStream } from './pcmStream';
import type { PcmStream } from './pcmStream';
import { releaseRecorder, startRecorder } from './recorder';

/** The caller runs one asynchronous method at a time and calls `stopCapture` if one rejects. */
export interface Microphone {
  startCapture(): Promise<void>;
  /** True when the PCM stream delivers nothing and recorder metering can start now. */
  shouldSwitchToMetering(): boolean;
  switchToMetering(): Promise<void>;
  /** Polls the level meter, or releases the iOS recorder once the PCM stream has a signal. */
  handleHeartbeat(): void;
  stopCapture(): void;
}

export function createMicrophone(
  onInput: (input: MicrophoneInput) => void,
  logError: LogError,
): Microphone {
  let stream: PcmStream | null = null;
  let recorder: AudioRecorder | null = null;
  let meter: LevelMeter | null = null;

  function stopStream(): void {
    stream?.stopStream();
    stream = null;
  }

  function stopRecorder(): void {
    if (recorder) releaseRecorder(recorder);
    recorder = null;
  }

  function stopCapture(): void {
    meter?.stopMeter();
    meter = null;
    stopStream();
    stopRecorder();
  }

  /** Only a recorder starts Android's microphone service, and a paused one retains it. */
  async function startMicrophoneService(): Promise<void> {
    try {
      recorder = await startRecorder();
      recorder.pause();
      recorder.addListener('recordingStatusUpdate', () => {
        // The Stop button of the service's notification resets the recorder but not the stream.
        if (!recorder?.getStatus().canRecord) stopCapture();
      });
    } catch (error) {
      logError('Failed to start the microphone service; capture needs the foreground', error);
    }
  }

  async function switchToMetering(): Promise<void> {
    // Stopping the stream would deactivate the iOS session, and with it the running recorder.
    if (Platform.OS === 'android') {
      stopStream();
      recorder?.record();
    }
    recorder ??= await startRecorder();
    meter = startLevelMeter(recorder, onInput);
  }

  function forwardBuffer(buffer: PcmBuffer): void {
    if (!meter) onInput(buffer);
  }

  async function startCapture(): Promise<void> {
    await setCaptureMode();
    if (Platform.OS === 'android') await startMicrophoneService();
    try {
      stream = await startPcmStream(forwardBuffer);
    } catch (error) {
      logError('Failed to start the PCM stream; switching to recorder metering', error);
      return switchToMetering();
    }
    if (Platform.OS === 'ios') {
      // A stream sets the `record` category, which silences playback, and the quiet `measurement`
      // mode, which only a recorder resets. These changes can stop the stream, and a locked iPhone
      // cannot start a recording, so the recorder runs until the stream has a signal.
      await setCaptureMode();
      recorder = await startRecorder();
    }
  }

  function handleHeartbeat(): void {
    if (meter) meter.pollLevel();
    else if (Platform.OS === 'ios' && stream?.hasSignal()) stopRecorder();
  }

  return {
    startCapture,
    shouldSwitchToMetering: () =>
      !meter && recorder !== null && stream?.hasStartupTimedOut() === true,
    switchToMetering,
    handleHeartbeat,
    stopCapture,
  };
}
