// Features of the mean spectrum.
import { convertPowerToDb } from '~/domain/audio/signal/decibels';
import {
  averageSpectra,
  BAND_EDGES_HZ,
  BIN_HZ,
  findBandIndex,
} from '~/domain/audio/signal/spectrum';
import {
  computeMean,
  computeRms,
  computeSum,
  detrendSeries,
} from '~/domain/audio/signal/statistics';
import type { Segment } from './segment';

const { log, max } = Math;

/** Smaller shares depend more on the room's noise than on the sound. */
const MIN_SHARE = 0.003;
/** The harmonics of a snore lie below this frequency. */
const MIN_TONE_HZ = 350;

export function measureBandShare({ meanPowers }: Segment, lowHz: number, highHz: number): number {
  return (
    computeSum(meanPowers, findBandIndex(lowHz), findBandIndex(highHz)) / computeSum(meanPowers)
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

/** Logarithm of the spectrum's ripple. An airway has resonances; fabric and rain have none. */
export function measureResonance({ meanPowers }: Segment, lowHz: number, highHz: number): number {
  const densitiesDb = meanPowers.map((power, band) =>
    convertPowerToDb(power / (BAND_EDGES_HZ[band + 1] - BAND_EDGES_HZ[band])),
  );
  const ripplesDb = detrendSeries(densitiesDb, 3);
  return log(0.2 + computeRms(ripplesDb.slice(findBandIndex(lowHz), findBandIndex(highHz))));
}

/** Logarithm of the height of the sharpest spectral line: a beep, a horn or a motor. */
export function measureTonality({ activeFrames }: Segment): number {
  const binPowers = averageSpectra(activeFrames.map((frame) => frame.binPowers));
  const prominencesDb = detrendSeries(binPowers.map(convertPowerToDb), 4);
  return log(0.5 + max(0, ...prominencesDb.slice(MIN_TONE_HZ / BIN_HZ)));
}
