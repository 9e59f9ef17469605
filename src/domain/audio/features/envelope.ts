// Features of the level over time.
import { convertPowerToDb } from '~/domain/audio/signal/decibels';
import { findBandIndex, HOP_SEC } from '~/domain/audio/signal/spectrum';
import {
  computeCorrelation,
  computeMean,
  computeMedian,
  computeRms,
  detrendSeries,
  mapPairs,
  smoothSeries,
  subtractSeries,
} from '~/domain/audio/signal/statistics';
import { calculateSum } from '~/domain/statistics';
import type { Segment } from './segment';

const { abs, log, max } = Math;

const TYPICAL_BREATH_SEC = 1.1;
const SUSTAIN_RANGE_DB = 8;
const ATTACK_RANGE_DB = 18;

function listBandLevelsDb({ frames }: Segment, lowHz: number, highHz: number): number[] {
  const [start, end] = [lowHz, highHz].map(findBandIndex);
  return frames.map((frame) => convertPowerToDb(calculateSum(frame.bandPowers, start, end)));
}

/** Zero for a sound as long as one inhalation; high for a click or a machine. */
export function measureBreathLengthDeviation({ frames }: Segment): number {
  return abs(log((frames.length * HOP_SEC) / TYPICAL_BREATH_SEC));
}

/** Logarithm of the time near the peak level. Airflow sustains a sound; an impact decays. */
export function measureSustain({ levelsDb, peakDb }: Segment): number {
  return log(levelsDb.filter((levelDb) => levelDb > peakDb - SUSTAIN_RANGE_DB).length * HOP_SEC);
}

/** The steepest rise in 40 ms. Knocks, barks and coughs start at once; friction builds up. */
export function measureAttackDb({ frames, levelsDb, peakDb }: Segment): number {
  const restDb = convertPowerToDb(calculateSum(frames[0].floorPowers) / 2);
  const contourDb = [restDb, restDb, ...levelsDb].map((db) => max(db, peakDb - ATTACK_RANGE_DB));
  return max(...mapPairs(contourDb, 2, (earlierDb, laterDb) => laterDb - earlierDb));
}

/** Where the energy lies, from 0 at the start to 1 at the end. Low for a decay. */
export function measureTemporalCentroid({ frames }: Segment): number {
  const moment = calculateSum(frames.map((frame, index) => frame.power * (index + 0.5)));
  return moment / calculateSum(frames.map((frame) => frame.power)) / frames.length;
}

/** Logarithm of the level's swing at about 2 to 8 Hz, the rate of syllables and strokes. */
export function measureModulationDepth({ frames }: Segment): number {
  const snrsDb = frames.map((frame) => frame.snrDb);
  return log(0.1 + computeRms(subtractSeries(smoothSeries(snrsDb, 1), smoothSeries(snrsDb, 10))));
}

/** Logarithm of the level's typical wobble near 8 Hz. The median ignores the onset and the end. */
export function measureUnevenness({ activeFrames }: Segment): number {
  const snrsDb = smoothSeries(
    activeFrames.map((frame) => frame.snrDb),
    1,
  );
  return log(0.1 + computeMedian(detrendSeries(snrsDb, 3).map(abs)));
}

/** Logarithm of the treble's frame-to-frame jitter. Fabric and consonants crackle; breath is even. */
export function measureTrebleJitter(segment: Segment): number {
  return log(0.1 + computeMean(detrendSeries(listBandLevelsDb(segment, 2000, 6000), 2).map(abs)));
}

/** One airflow raises bass and treble together; vowels and consonants alternate them. */
export function measureBassTrebleCorrelation(segment: Segment): number {
  return computeCorrelation(
    listBandLevelsDb(segment, 0, 500),
    listBandLevelsDb(segment, 2000, 6000),
  );
}
