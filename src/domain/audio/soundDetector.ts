import type { Burst } from './bursts';
import { createBurstStream, type BurstStream } from './burstStream';
import { classifyBurst, type ScoreModel } from './classifier';
import { createEventTracker } from './eventTracker';
import { measureFeatures } from './features/measureFeatures';
import { createPlaybackMask } from './playbackMask';
import FITTED_MODEL from './scoreModel.json';
import { measureLevelDbfs } from './signal/decibels';
import type {
  DetectedSound,
  DetectionResult,
  MeterReading,
  PcmBuffer,
  SoundDetector,
} from './types';

const MAX_CLIP_SEC = 10;
/** Room sound on each side of a clip, so that it neither starts nor ends abruptly. */
const CLIP_MARGIN_SEC = 0.25;

export interface SoundDetectorOptions {
  /** Added to dBFS to give every level that the detector reports. */
  levelOffsetDb: number;
  /** Cross-validation passes the weights of one fold. */
  model?: ScoreModel;
}

export function createSoundDetector(options: SoundDetectorOptions): SoundDetector {
  const { levelOffsetDb, model = FITTED_MODEL } = options;
  const pendingSounds: DetectedSound[] = [];
  const playbackMask = createPlaybackMask();
  const tracker = createEventTracker((kind, { startSec, endSec, peakDbfs }) => {
    const peakDb = peakDbfs + levelOffsetDb;
    pendingSounds.push({ kind, startSec, durationSec: endSec - startSec, peakDb });
  });
  let stream: BurstStream | null = null;
  let elapsedSec = 0;

  function addBurst(burst: Burst): void {
    const followsBreath = tracker.isBreathingAudible(burst.frames[0].startSec);
    const features = measureFeatures(burst);
    const burstClass = classifyBurst(features, model, followsBreath);
    if (!playbackMask.isMasked(burst, burstClass, features)) tracker.addBurst(burst, burstClass);
  }

  function closeStream(): void {
    stream?.flushBurst();
    stream = null;
  }

  function finishInput(levelDbfs: number, durationSec: number): DetectionResult {
    elapsedSec += durationSec;
    const levelDb = Number.isFinite(levelDbfs) ? levelDbfs + levelOffsetDb : null;
    return { levelDb, durationSec, sounds: pendingSounds.splice(0) };
  }

  function processBuffer(buffer: PcmBuffer): DetectionResult {
    const { samples, sampleRate } = buffer;
    if (stream?.sampleRate !== sampleRate) closeStream();
    stream ??= createBurstStream({
      sampleRate,
      originSec: elapsedSec,
      isPlaybackActive: playbackMask.isActive,
      onBurst: addBurst,
      onLevel: tracker.addLevel,
      onProgress: tracker.advanceTime,
    });
    stream.addSamples(samples);
    return finishInput(measureLevelDbfs(buffer), samples.length / sampleRate);
  }

  function processReading({ levelDbfs, durationSec }: MeterReading): DetectionResult {
    const endSec = elapsedSec + durationSec;
    closeStream();
    tracker.addLevel(elapsedSec, levelDbfs);
    // A level alone cannot separate a sound from the app's own playback.
    if (!playbackMask.isActive()) {
      tracker.addUnclassifiedSpan({ startSec: elapsedSec, endSec, peakDbfs: levelDbfs });
    }
    tracker.advanceTime(endSec);
    return finishInput(levelDbfs, durationSec);
  }

  return {
    processInput: (input) => ('samples' in input ? processBuffer(input) : processReading(input)),
    getElapsedSec: () => elapsedSec,
    setPlaybackSound: (soundId) => playbackMask.setSound(soundId, elapsedSec),
    readClip({ startSec, durationSec }) {
      const clipSec = Math.min(durationSec + 2 * CLIP_MARGIN_SEC, MAX_CLIP_SEC);
      return stream?.readAudio(startSec - CLIP_MARGIN_SEC, clipSec) ?? null;
    },
    flushSounds() {
      stream?.flushBurst();
      tracker.advanceTime(Infinity);
      return pendingSounds.splice(0);
    },
  };
}
