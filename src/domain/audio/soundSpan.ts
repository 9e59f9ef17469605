import type { Frame } from './frames';
import { HOP_SEC } from './signal/spectrum';
import type { SoundKind } from './types';

export interface Span {
  startSec: number;
  endSec: number;
  peakDbfs: number;
}

export type SoundListener = (kind: SoundKind, span: Span) => void;

export function measureSpan(frames: readonly Frame[]): Span {
  return {
    startSec: frames[0].startSec,
    endSec: frames[frames.length - 1].startSec + HOP_SEC,
    peakDbfs: Math.max(...frames.map((frame) => frame.levelDbfs)),
  };
}

export function mergeSpans(earlier: Span, later: Span): Span {
  return {
    startSec: earlier.startSec,
    endSec: later.endSec,
    peakDbfs: Math.max(earlier.peakDbfs, later.peakDbfs),
  };
}
