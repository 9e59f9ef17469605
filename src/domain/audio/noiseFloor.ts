import { convertPowerToDb } from './signal/decibels';
import { averageSpectra, type Spectrum } from './signal/spectrum';
import { computeMean, computeQuantile } from './signal/statistics';
import { THRESHOLDS } from './thresholds';

const UPDATE_INTERVAL_SEC = 2;

interface Probe {
  timeSec: number;
  bandPowers: Spectrum;
  /** Mean of the band levels, which fluctuates far less than the total power of a rumble. */
  levelDb: number;
}

function averageQuietProbes(probes: readonly Probe[]): Spectrum {
  const levelsDb = probes.map((probe) => probe.levelDb);
  const maxDb = computeQuantile(levelsDb, THRESHOLDS.floorQuantile) + THRESHOLDS.floorToleranceDb;
  return averageSpectra(
    probes.filter((probe) => probe.levelDb <= maxDb).map((probe) => probe.bandPowers),
  );
}

/** Returns a function that takes a spectrum at regular intervals and returns the band floors. */
export function createNoiseFloorEstimator(): (timeSec: number, bandPowers: Spectrum) => Spectrum {
  let probes: Probe[] = [];
  let floorPowers: Spectrum;
  let updatedAtSec = -Infinity;
  return (timeSec, bandPowers) => {
    probes.push({ timeSec, bandPowers, levelDb: computeMean(bandPowers.map(convertPowerToDb)) });
    const isWarmingUp = timeSec - probes[0].timeSec < UPDATE_INTERVAL_SEC;
    if (isWarmingUp || timeSec - updatedAtSec >= UPDATE_INTERVAL_SEC) {
      probes = probes.filter((probe) => timeSec - probe.timeSec < THRESHOLDS.floorWindowSec);
      floorPowers = averageQuietProbes(probes);
      updatedAtSec = timeSec;
    }
    return floorPowers;
  };
}
