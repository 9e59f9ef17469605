// Features of how the spectrum changes over time.
import { convertPowerToDb } from '~/domain/audio/signal/decibels';
import { BAND_EDGES_HZ, type Spectrum } from '~/domain/audio/signal/spectrum';
import {
  computeCorrelation,
  computeMean,
  computeStandardDeviation,
  detrendSeries,
  mapPairs,
  smoothSeries,
  subtractSeries,
} from '~/domain/audio/signal/statistics';
import { calculateSum } from '~/domain/statistics';
import type { Segment } from './segment';

const { abs, log, log2, max, sqrt } = Math;

const BAND_OCTAVES = mapPairs(BAND_EDGES_HZ, 1, (lowHz, highHz) => log2((lowHz + highHz) / 2));

function listSliceSnrsDb({ frames, slicePowers }: Segment): Spectrum[] {
  const { floorPowers } = frames[0];
  return slicePowers.map((powers) =>
    powers.map((power, band) => convertPowerToDb(1 + power / floorPowers[band])),
  );
}

function computeHellingerDistance(left: Spectrum, right: Spectrum): number {
  const overlap = calculateSum(left.map((power, band) => sqrt(power * right[band])));
  return sqrt(max(0, 1 - overlap / sqrt(calculateSum(left) * calculateSum(right))));
}

/** Logarithm of the change of spectral shape from one 80 ms slice to the next. */
export function measureFlux(segment: Segment): number {
  const changesDb = mapPairs(listSliceSnrsDb(segment), 1, subtractSeries);
  return log(0.5 + computeMean(changesDb.map(computeStandardDeviation)));
}

/** Mean distance of the slices from their average. Speech has many shapes; a bark repeats one. */
export function measureDiversity({ meanPowers, slicePowers }: Segment): number {
  return computeMean(slicePowers.map((powers) => computeHellingerDistance(powers, meanPowers)));
}

/** Distance between slices 160 ms apart. Speech changes within one pulse; a cough does not. */
export function measureDrift({ slicePowers }: Segment): number {
  return computeMean(mapPairs(slicePowers, 2, computeHellingerDistance));
}

/** Near 1 when resonances stay in place, as those of a relaxed airway do. */
export function measureFormantStability(segment: Segment): number {
  const ripplesDb = listSliceSnrsDb(segment).map((snrsDb) => detrendSeries(snrsDb, 3));
  return computeMean(mapPairs(ripplesDb, 1, computeCorrelation));
}

/** Octaves that the spectral centroid moves in 60 ms. Articulation moves it, in a whisper too. */
export function measureCentroidMovement({ activeFrames }: Segment): number {
  const centroids = activeFrames.map(
    (frame) =>
      frame.bandPowers.reduce((sum, power, band) => sum + power * BAND_OCTAVES[band], 0) /
      frame.power,
  );
  return computeMean(
    mapPairs(smoothSeries(centroids, 1), 3, (earlier, later) => abs(later - earlier)),
  );
}
