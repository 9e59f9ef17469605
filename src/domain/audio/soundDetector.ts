import type { DetectedSound, MicrophoneInput, PcmBuffer, SoundDetector, SoundKind } from './types';

const FRAME_SEC = 0.05;
const FULL_SCALE = 32768;
const ONSET_DB = 8;
const NOISE_DB = 15;
const MAX_PAUSE_SEC = 0.4;
const MAX_CLIP_SEC = 10;
const SNORE_WINDOW_SEC = 30;
const MIN_SNORE_BURST_COUNT = 3;

export interface SoundDetectorOptions {
  /** Added to dBFS to give every level that the detector reports. */
  levelOffsetDb: number;
}

interface Burst {
  startSec: number;
  endSec: number;
  peakDb: number;
  peakFrequencyHz: number;
}

function measureSamples({ samples, sampleRate }: PcmBuffer): [number, number] {
  let energy = 0;
  let slopeEnergy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] ** 2;
    if (index > 0) slopeEnergy += (samples[index] - samples[index - 1]) ** 2;
  }
  const levelDbfs = 10 * Math.log10(energy / samples.length / FULL_SCALE ** 2);
  return [levelDbfs, (Math.sqrt(slopeEnergy / energy) * sampleRate) / (2 * Math.PI)];
}

function classifyBurst({ startSec, endSec, peakFrequencyHz }: Burst): SoundKind {
  if (peakFrequencyHz > 1600) return 'movement';
  if (peakFrequencyHz === 0 || endSec - startSec < 0.7) return 'noise';
  return endSec - startSec > 1.5 ? 'talk' : 'snore';
}

export function createSoundDetector({ levelOffsetDb }: SoundDetectorOptions): SoundDetector {
  let elapsedSec = 0;
  let floorDb = Infinity;
  let burst: Burst | null = null;
  let snoreBursts: Burst[] = [];
  let isPlaying = false;
  let recentFrames: PcmBuffer[] = [];

  function closeBurst(): DetectedSound[] {
    if (!burst) return [];
    const closedBurst = burst;
    const { endSec, peakDb } = closedBurst;
    const kind = classifyBurst(closedBurst);
    let { startSec } = closedBurst;
    burst = null;
    if (isPlaying || (kind === 'noise' && peakDb < floorDb + NOISE_DB)) return [];
    if (kind === 'snore') {
      const lastEndSec = snoreBursts[snoreBursts.length - 1]?.endSec ?? 0;
      if (startSec - lastEndSec > SNORE_WINDOW_SEC) snoreBursts = [];
      if (snoreBursts.push(closedBurst) < MIN_SNORE_BURST_COUNT) return [];
      startSec = snoreBursts[0].startSec;
    }
    return [{ kind, startSec, durationSec: endSec - startSec, peakDb }];
  }

  function addLevel(levelDbfs: number, frequencyHz: number, durationSec: number): DetectedSound[] {
    const levelDb = levelDbfs + levelOffsetDb;
    const startSec = elapsedSec;
    elapsedSec += durationSec;
    if (!Number.isFinite(levelDb)) return closeBurst();
    floorDb = Math.min(floorDb + 0.2 * durationSec, levelDb + 1);
    if (levelDb < floorDb + ONSET_DB) {
      return burst && elapsedSec - burst.endSec > MAX_PAUSE_SEC ? closeBurst() : [];
    }
    burst ??= { startSec, endSec: elapsedSec, peakDb: -Infinity, peakFrequencyHz: 0 };
    burst.endSec = elapsedSec;
    if (levelDb > burst.peakDb) burst = { ...burst, peakDb: levelDb, peakFrequencyHz: frequencyHz };
    return [];
  }

  function addSamples({ samples, sampleRate }: PcmBuffer): DetectedSound[] {
    const sounds: DetectedSound[] = [];
    const frameLength = Math.round(FRAME_SEC * sampleRate);
    for (let index = 0; index < samples.length; index += frameLength) {
      const frame = { samples: samples.slice(index, index + frameLength), sampleRate };
      recentFrames.push(frame);
      sounds.push(...addLevel(...measureSamples(frame), frame.samples.length / sampleRate));
    }
    recentFrames = recentFrames.slice(-MAX_CLIP_SEC / FRAME_SEC);
    return sounds;
  }

  return {
    processInput(input: MicrophoneInput) {
      if ('levelDbfs' in input) {
        const { levelDbfs, durationSec } = input;
        recentFrames = [];
        const sounds = addLevel(levelDbfs, 0, durationSec);
        return { levelDb: levelDbfs + levelOffsetDb, durationSec, sounds };
      }
      const [levelDbfs] = measureSamples(input);
      return {
        levelDb: Number.isFinite(levelDbfs) ? levelDbfs + levelOffsetDb : null,
        durationSec: input.samples.length / input.sampleRate,
        sounds: addSamples(input),
      };
    },
    getElapsedSec: () => elapsedSec,
    setPlaybackSound(soundId) {
      isPlaying = soundId !== null;
    },
    readClip(sound) {
      const frames = recentFrames.slice(-Math.ceil((elapsedSec - sound.startSec) / FRAME_SEC));
      if (frames.length === 0) return null;
      const samples = Int16Array.from(frames.flatMap((frame) => [...frame.samples]));
      return { samples, sampleRate: frames[0].sampleRate };
    },
    flushSounds: closeBurst,
  };
}
