import type { AudioRecorder } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import type { MicrophoneInput } from '~/domain/audio/types';
import type { LogError } from '~/services/platform/types';
import { setCaptureMode } from './audioMode';
import { startLevelMeter } from './levelMeter';
import type { LevelMeter } from './levelMeter';
import { startPcmStream } from './pcmStream';
import type { PcmStream } from './pcmStream';
import { releaseRecorder, resetIosSessionMode, startRecorder } from './recorder';

/** The caller runs one asynchronous method at a time and calls `stopCapture` if one rejects. */
export interface Microphone {
  startCapture(): Promise<void>;
  /** True when the PCM stream delivers nothing and recorder metering can start now. */
  shouldSwitchToMetering(): boolean;
  switchToMetering(): Promise<void>;
  /** Does nothing while the PCM stream is the source. */
  pollLevel(): void;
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

  function stopCapture(): void {
    meter?.stopMeter();
    meter = null;
    stopStream();
    if (recorder) releaseRecorder(recorder);
    recorder = null;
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
    stopStream();
    if (recorder) recorder.record();
    else recorder = await startRecorder();
    meter = startLevelMeter(recorder, onInput);
  }

  async function startCapture(): Promise<void> {
    await setCaptureMode();
    if (Platform.OS === 'android') await startMicrophoneService();
    try {
      stream = await startPcmStream(onInput);
    } catch (error) {
      logError('Failed to start the PCM stream; switching to recorder metering', error);
      return switchToMetering();
    }
    if (Platform.OS === 'ios') {
      // Starting a stream sets the `record` category, which silences playback.
      await setCaptureMode();
      await resetIosSessionMode();
    }
  }

  /** iOS cannot start a recording in the background. */
  function canStartMetering(): boolean {
    return Platform.OS === 'ios' ? AppState.currentState === 'active' : recorder !== null;
  }

  return {
    startCapture,
    shouldSwitchToMetering: () => stream?.hasStartupTimedOut() === true && canStartMetering(),
    switchToMetering,
    pollLevel: () => meter?.pollLevel(),
    stopCapture,
  };
}
