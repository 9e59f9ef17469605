import { calculateQuantile } from '~/domain/statistics';
import type { Frame } from './frames';
import { convertDbToPower, convertPowerToDb } from './signal/decibels';
import { HOP_SEC } from './signal/spectrum';
import { smoothSeries } from './signal/statistics';
import { THRESHOLDS } from './thresholds';

/**
 * Returns the frames of a burst's pulse: the run around its peak. Near the microphone the breath
 * between two snores is audible too, and only the pulse is the snore.
 */
export function selectPulseFrames(frames: readonly Frame[]): readonly Frame[] {
  const snrPowers = frames.map((frame) => convertDbToPower(frame.snrDb));
  const levelsDb = smoothSeries(snrPowers, 4).map(convertPowerToDb);
  const peakDb = Math.max(...levelsDb);
  const isLong = frames.length * HOP_SEC > THRESHOLDS.longBurstSec;
  const halfHeightDb = isLong ? (peakDb - calculateQuantile(levelsDb, 0.15)) / 2 : Infinity;
  const rangeDb = Math.min(
    THRESHOLDS.maxPulseRangeDb,
    Math.max(THRESHOLDS.minPulseRangeDb, halfHeightDb),
  );
  let startIndex = levelsDb.indexOf(peakDb);
  let endIndex = startIndex;
  while (startIndex > 0 && levelsDb[startIndex - 1] > peakDb - rangeDb) startIndex--;
  while (endIndex < frames.length && levelsDb[endIndex] > peakDb - rangeDb) endIndex++;
  return frames.slice(startIndex, endIndex);
}
