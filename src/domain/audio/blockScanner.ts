import { createFrameAnalyzer, measureSnrDb, type Frame } from './frames';
import { createNoiseFloorEstimator } from './noiseFloor';
import { measureLevelDbfs } from './signal/decibels';
import { createResampler } from './signal/resampler';
import {
  ANALYSIS_RATE,
  createSpectrumAnalyzer,
  FRAME_LENGTH,
  HOP_LENGTH,
  HOP_SEC,
  sumBandPowers,
  type Spectrum,
} from './signal/spectrum';
import { computeMedian } from './signal/statistics';
import { THRESHOLDS } from './thresholds';

const FRAMES_PER_BLOCK = 10;
export const BLOCK_SEC = FRAMES_PER_BLOCK * HOP_SEC;
const RESAMPLED_BLOCK_LENGTH = (FRAMES_PER_BLOCK - 1) * HOP_LENGTH + FRAME_LENGTH;

interface Block {
  startSec: number;
  samples: Int16Array;
  /** One level for each frame. */
  levelsDbfs: number[];
}

export interface BlockScan {
  levelDbfs: number;
  /** Empty for a quiet block. At an onset it starts with the frames of the previous block. */
  frames: Frame[];
}

export interface BlockScanner {
  /** Input samples that one block requires; the last frame extends into the next block. */
  blockLength: number;
  scanBlock(startSec: number, samples: Int16Array): BlockScan;
}

function measureFrameLevels(samples: Int16Array, sampleRate: number): number[] {
  const hopLength = Math.floor(HOP_SEC * sampleRate);
  return Array.from({ length: FRAMES_PER_BLOCK }, (_, index) => {
    const hopSamples = samples.subarray(index * hopLength, (index + 1) * hopLength);
    return measureLevelDbfs({ samples: hopSamples, sampleRate });
  });
}

/**
 * Most of a night is quiet, so the scanner computes one spectrum per block, the probe, and
 * analyses every frame only around a sound.
 */
export function createBlockScanner(
  sampleRate: number,
  isPlaybackActive: () => boolean,
): BlockScanner {
  const resampler = createResampler(sampleRate, ANALYSIS_RATE);
  const computeBinPowers = createSpectrumAnalyzer();
  const analyzeFrame = createFrameAnalyzer();
  const estimateFloor = createNoiseFloorEstimator(isPlaybackActive);
  let skippedBlock: Block | null = null;
  let isSoundOngoing = false;

  function analyzeBlock(block: Block, floorPowers: Spectrum): Frame[] {
    const resampled = resampler.resampleBlock(block.samples, RESAMPLED_BLOCK_LENGTH);
    return block.levelsDbfs.map((levelDbfs, index) =>
      analyzeFrame({
        startSec: block.startSec + index * HOP_SEC,
        levelDbfs,
        samples: resampled.subarray(index * HOP_LENGTH, index * HOP_LENGTH + FRAME_LENGTH),
        floorPowers,
      }),
    );
  }

  function listFrames(block: Block, hasImpulse: boolean): Frame[] {
    const probeSamples = resampler.resampleBlock(block.samples, FRAME_LENGTH);
    const probePowers = sumBandPowers(computeBinPowers(probeSamples));
    const floorPowers = estimateFloor(probePowers);
    if (!floorPowers) return [];
    const isProbeAudible = measureSnrDb(probePowers, floorPowers) >= THRESHOLDS.audibleSnrDb;
    if (!isSoundOngoing && !isProbeAudible && !hasImpulse) return [];
    const blocks = skippedBlock ? [skippedBlock, block] : [block];
    return blocks.flatMap((item) => analyzeBlock(item, floorPowers));
  }

  return {
    blockLength: resampler.getInputLength(RESAMPLED_BLOCK_LENGTH),
    scanBlock(startSec, samples) {
      const block = { startSec, samples, levelsDbfs: measureFrameLevels(samples, sampleRate) };
      const levelDbfs = computeMedian(block.levelsDbfs);
      const hasImpulse = Math.max(...block.levelsDbfs) - levelDbfs >= THRESHOLDS.impulseRiseDb;
      // Digital silence is missing input, which must not lower the noise floor.
      const frames = Number.isFinite(levelDbfs) ? listFrames(block, hasImpulse) : [];
      skippedBlock = frames.length === 0 ? block : null;
      isSoundOngoing = frames.slice(-FRAMES_PER_BLOCK / 2).some((frame) => frame.isAudible);
      return { levelDbfs, frames };
    },
  };
}
