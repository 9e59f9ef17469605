// Features of the mean spectrum.
import { convertPowerToDb } from '~/domain/audio/signal/decibels';
import {
  averageSpectra,
  BAND_EDGE_BINS,
  BAND_EDGES_HZ,
  findBandIndex,
  type Spectrum,
} from '~/domain/audio/signal/spectrum';
import { computeMean, computeRms, detrendSeries, mapPairs } from '~/domain/audio/signal/statistics';
import { calculateSum } from '~/domain/statistics';
import type { Segment } from './segment';

const { abs, log, max, min } = Math;

/** Smaller shares depend more on the room's noise than on the sound. */
const MIN_SHARE = 0.003;
/** The harmonics of a snore lie below this frequency. */
const MIN_TONE_HZ = 350;
/** The uncertainty of one band of the noise floor. */
const FLOOR_ERROR_DB = 1;
const BAND_WIDTHS_HZ = mapPairs(BAND_EDGES_HZ, 1, (lowHz, highHz) => highHz - lowHz);

export function measureBandShare({ meanPowers }: Segment, lowHz: number, highHz: number): number {
  return (
    calculateSum(meanPowers, findBandIndex(lowHz), findBandIndex(highHz)) / calculateSum(meanPowers)
  );
}

export function measureBandShareDb(segment: Segment, lowHz: number, highHz: number): number {
  return convertPowerToDb(MIN_SHARE + measureBandShare(segment, lowHz, highHz));
}

/** 0 dB when the sound is equally far above the noise floor in every band, else negative. */
export function measureFlatnessDb({ frames, meanPowers }: Segment): number {
  const ratios = meanPowers.map((power, band) => power / frames[0].floorPowers[band]);
  return computeMean(ratios.map(convertPowerToDb)) - convertPowerToDb(computeMean(ratios));
}

/**
 * Logarithm of the spectrum's ripple. An airway has resonances; fabric and rain have none. A peak
 * counts only as far as it also shows against the noise floor, which has the microphone's peaks.
 */
export function measureResonance(
  { frames, meanPowers }: Segment,
  lowHz: number,
  highHz: number,
): number {
  const measureRipplesDb = (references: Spectrum): number[] =>
    detrendSeries(
      meanPowers.map((power, band) => convertPowerToDb(power / references[band])),
      3,
    ).map(abs);
  const relativeRipplesDb = measureRipplesDb(frames[0].floorPowers);
  const ripplesDb = measureRipplesDb(BAND_WIDTHS_HZ).map((rippleDb, band) =>
    min(rippleDb, relativeRipplesDb[band] + FLOOR_ERROR_DB),
  );
  return log(0.2 + computeRms(ripplesDb.slice(findBandIndex(lowHz), findBandIndex(highHz))));
}

/**
 * Logarithm of the height of the sharpest spectral line: a beep, a horn or a motor. Bands below
 * the noise floor are skipped, because a line there belongs to the room.
 */
export function measureTonality({ frames, activeFrames, meanPowers }: Segment): number {
  const binPowers = averageSpectra(activeFrames.map((frame) => frame.binPowers));
  const prominencesDb = detrendSeries(binPowers.map(convertPowerToDb), 4);
  const linesDb = meanPowers.flatMap((power, band) =>
    BAND_EDGES_HZ[band] >= MIN_TONE_HZ && power > frames[0].floorPowers[band]
      ? prominencesDb.slice(BAND_EDGE_BINS[band], BAND_EDGE_BINS[band + 1])
      : [],
  );
  return log(0.5 + max(0, ...linesDb));
}
