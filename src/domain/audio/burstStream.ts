import { BLOCK_SEC, createBlockScanner } from './blockScanner';
import { createBurstSegmenter, type Burst } from './bursts';
import { createRingBuffer } from './signal/ringBuffer';
import type { PcmBuffer } from './types';

/** Covers the longest wait for a first report: three snores in 30 s, and their last burst. */
const HISTORY_SEC = 40;
const MIN_SAMPLE_RATE = 4000;
const MAX_SAMPLE_RATE = 384_000;

export interface BurstStreamOptions {
  sampleRate: number;
  /** Time of the first sample. */
  originSec: number;
  isPlaybackActive(): boolean;
  onBurst(burst: Burst): void;
  onLevel?(timeSec: number, levelDbfs: number): void;
  /** Called after each block. No later burst starts before `timeSec`. */
  onProgress?(timeSec: number): void;
}

export interface BurstStream {
  sampleRate: number;
  addSamples(samples: Int16Array): void;
  /** Returns the part of the range that is still in memory, or null if none is. */
  readAudio(startSec: number, durationSec: number): PcmBuffer | null;
  flushBurst(): void;
}

/** Finds bursts in PCM of one sample rate. Its fixed blocks make the buffer size irrelevant. */
export function createBurstStream(options: BurstStreamOptions): BurstStream {
  const { sampleRate, originSec, isPlaybackActive, onBurst, onLevel, onProgress } = options;
  if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    throw new RangeError(
      `sampleRate must be ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz, received ${sampleRate}`,
    );
  }
  const countSamples = (durationSec: number): number => Math.round(durationSec * sampleRate);
  const history = createRingBuffer(countSamples(HISTORY_SEC));
  const scanner = createBlockScanner(sampleRate, isPlaybackActive);
  const segmenter = createBurstSegmenter(onBurst);
  let blockIndex = 0;

  function scanCompleteBlocks(): void {
    while (countSamples(blockIndex * BLOCK_SEC) + scanner.blockLength <= history.getEndIndex()) {
      const offsetSec = blockIndex++ * BLOCK_SEC;
      const startSec = originSec + offsetSec;
      const samples = history.readSamples(countSamples(offsetSec), scanner.blockLength);
      const { levelDbfs, frames } = scanner.scanBlock(startSec, samples);
      onLevel?.(startSec, levelDbfs);
      frames.forEach(segmenter.addFrame);
      segmenter.advanceTime(startSec);
      onProgress?.(segmenter.getOpenStartSec() ?? startSec);
    }
  }

  return {
    sampleRate,
    addSamples(samples) {
      for (let index = 0; index < samples.length; index += scanner.blockLength) {
        history.writeSamples(samples.subarray(index, index + scanner.blockLength));
        scanCompleteBlocks();
      }
    },
    readAudio(startSec, durationSec) {
      const requestedIndex = countSamples(startSec - originSec);
      const startIndex = Math.max(history.getStartIndex(), requestedIndex);
      const length = requestedIndex + countSamples(durationSec) - startIndex;
      return length > 0 ? { samples: history.readSamples(startIndex, length), sampleRate } : null;
    },
    flushBurst: () => segmenter.advanceTime(Infinity),
  };
}
