import { calculateSum } from '~/domain/statistics';
import type { Frame } from './frames';
import { convertDbToPower, convertPowerToDb } from './signal/decibels';
import { HOP_SEC } from './signal/spectrum';
import type { SoundKind } from './types';

/** 120 ms, close to the "fast" time constant of a sound level meter. */
const PEAK_FRAME_COUNT = 6;

export interface Span {
  startSec: number;
  endSec: number;
  peakDbfs: number;
}

export type SoundListener = (kind: SoundKind, span: Span) => void;

function measurePeakDbfs(frames: readonly Frame[]): number {
  const powers = frames.map((frame) => convertDbToPower(frame.levelDbfs));
  const sums = powers.map((_, index) =>
    calculateSum(powers.slice(index, index + PEAK_FRAME_COUNT)),
  );
  return convertPowerToDb(Math.max(...sums) / PEAK_FRAME_COUNT);
}

export function measureSpan(frames: readonly Frame[]): Span {
  return {
    startSec: frames[0].startSec,
    endSec: frames[frames.length - 1].startSec + HOP_SEC,
    peakDbfs: measurePeakDbfs(frames),
  };
}

export function mergeSpans(earlier: Span, later: Span): Span {
  return {
    startSec: earlier.startSec,
    endSec: later.endSec,
    peakDbfs: Math.max(earlier.peakDbfs, later.peakDbfs),
  };
}
