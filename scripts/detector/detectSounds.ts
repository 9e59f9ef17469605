import type {
  DetectedSound,
  MicrophoneInput,
  PcmBuffer,
  SoundDetector,
} from '~/domain/audio/types';

/** The offset between dBFS and the app's uncalibrated dB scale. */
export const LEVEL_OFFSET_DB = 90;
const DEVICE_BUFFER_SEC = 0.1;

export function splitIntoBuffers(audio: PcmBuffer, bufferSec = DEVICE_BUFFER_SEC): PcmBuffer[] {
  const { samples, sampleRate } = audio;
  const bufferLength = Math.max(1, Math.round(bufferSec * sampleRate));
  return Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) => ({
    samples: samples.subarray(index * bufferLength, (index + 1) * bufferLength),
    sampleRate,
  }));
}

/** Returns the last report of each sound in `inputs`, in the order of their starts. */
export function detectSounds(
  detector: SoundDetector,
  inputs: readonly MicrophoneInput[],
): DetectedSound[] {
  const reports = inputs.flatMap((input) => detector.processInput(input).sounds);
  reports.push(...detector.flushSounds());
  const soundsByKey = new Map(reports.map((sound) => [`${sound.kind}/${sound.startSec}`, sound]));
  return [...soundsByKey.values()].sort((left, right) => left.startSec - right.startSec);
}
