import type { Frame } from '~/domain/audio/frames';
import { convertDbToPower, convertPowerToDb } from '~/domain/audio/signal/decibels';
import { averageSpectra, type Spectrum } from '~/domain/audio/signal/spectrum';
import { smoothSeries } from '~/domain/audio/signal/statistics';
import { THRESHOLDS } from '~/domain/audio/thresholds';

/** 80 ms, about one phoneme. */
const FRAMES_PER_SLICE = 4;

/** Consecutive frames, and the summaries of them that several features share. */
export interface Segment {
  frames: readonly Frame[];
  levelsDb: readonly number[];
  /** Level and frame index of the loudest 100 ms. */
  peakDb: number;
  peakIndex: number;
  /** The frames without the pauses. The spectra below describe these. */
  activeFrames: readonly Frame[];
  meanPowers: Spectrum;
  slicePowers: readonly Spectrum[];
}

export function buildSegment(frames: readonly Frame[]): Segment {
  const powers = frames.map((frame) => frame.power);
  const smoothedPowers = smoothSeries(powers, 2);
  const peakPower = Math.max(...smoothedPowers);
  const audibleFrames = frames.filter((frame) => frame.isAudible);
  const minPower = peakPower / convertDbToPower(THRESHOLDS.activeRangeDb);
  const strongFrames = audibleFrames.filter((frame) => frame.power > minPower);
  const activeFrames = strongFrames.length > 0 ? strongFrames : frames;
  const spectra = activeFrames.map((frame) => frame.bandPowers);
  return {
    frames,
    levelsDb: powers.map(convertPowerToDb),
    peakDb: convertPowerToDb(peakPower),
    peakIndex: smoothedPowers.indexOf(peakPower),
    activeFrames,
    meanPowers: averageSpectra(spectra),
    slicePowers: Array.from({ length: Math.floor(spectra.length / FRAMES_PER_SLICE) }, (_, index) =>
      averageSpectra(spectra.slice(index * FRAMES_PER_SLICE, (index + 1) * FRAMES_PER_SLICE)),
    ),
  };
}
