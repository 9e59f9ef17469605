import { AudioModule } from 'expo-audio';
import { Platform } from 'react-native';
import type { PcmBuffer } from '~/domain/audio/types';

/** A stream can deliver a few buffers before a change of the audio session stops it. */
const WARM_UP_MS = 1500;
const STARTUP_TIMEOUT_MS = 3000;

export interface PcmStream {
  /** True once a sample other than zero has followed the warm-up. */
  hasSignal(): boolean;
  /** True when the start-up timeout has passed without a signal. */
  hasStartupTimedOut(): boolean;
  /** On iOS this also deactivates the audio session. */
  stopStream(): void;
}

/** iOS applies this rate to the hardware, where a lower one would also degrade playback. */
export function getCaptureSampleRate(): number {
  return Platform.OS === 'ios' ? 48_000 : 16_000;
}

export async function startPcmStream(onBuffer: (buffer: PcmBuffer) => void): Promise<PcmStream> {
  const stream = new AudioModule.AudioStream({
    sampleRate: getCaptureSampleRate(),
    channels: 1,
    encoding: 'int16',
  });
  try {
    await stream.start();
  } catch (error) {
    stream.release();
    throw error;
  }

  const startedAt = Date.now();
  let hasSignal = false;
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
    const samples = new Int16Array(data);
    hasSignal ||= Date.now() - startedAt >= WARM_UP_MS && samples.some((sample) => sample !== 0);
    onBuffer({ samples, sampleRate });
  });

  return {
    hasSignal: () => hasSignal,
    hasStartupTimedOut: () => !hasSignal && Date.now() - startedAt >= STARTUP_TIMEOUT_MS,
    stopStream() {
      subscription.remove();
      stream.stop();
      stream.release();
    },
  };
}
