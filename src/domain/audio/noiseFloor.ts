import { calculateQuantile, calculateSum } from '~/domain/statistics';
import { convertDbToPower, convertPowerToDb } from './signal/decibels';
import { averageSpectra, type Spectrum } from './signal/spectrum';
import { computeMean } from './signal/statistics';
import { THRESHOLDS } from './thresholds';

const PROBES_PER_UPDATE = 10;

interface Probe {
  bandPowers: Spectrum;
  /** Mean of the band levels, which fluctuates far less than the total power of a rumble. */
  meanLevelDb: number;
}

function estimateRoomFloor(probes: readonly Probe[]): Spectrum {
  const levelsDb = probes.map((probe) => probe.meanLevelDb);
  const maxDb = calculateQuantile(levelsDb, THRESHOLDS.floorQuantile) + THRESHOLDS.floorToleranceDb;
  return averageSpectra(
    probes.filter((probe) => probe.meanLevelDb <= maxDb).map((probe) => probe.bandPowers),
  );
}

/**
 * Returns a floor above the drops and crackles of an ambient sound, so that they do not enter the
 * features of a snore. The loudest probes are left out, because they may be the snore itself.
 */
function estimatePlaybackFloor(probes: readonly Probe[]): Spectrum {
  const powers = probes.map((probe) => calculateSum(probe.bandPowers));
  const maxPower = calculateQuantile(powers, THRESHOLDS.playbackProbeShare);
  const quietProbes = probes.filter((_, index) => powers[index] <= maxPower);
  const gain = convertDbToPower(THRESHOLDS.playbackFloorMarginDb);
  return probes[0].bandPowers.map(
    (_, band) => gain * Math.max(...quietProbes.map((probe) => probe.bandPowers[band])),
  );
}

/**
 * Returns a function that takes each probe and returns the floor of each band, or null until there
 * are enough probes.
 */
export function createNoiseFloorEstimator(
  isPlaybackActive: () => boolean,
): (bandPowers: Spectrum) => Spectrum | null {
  const probes: Probe[] = [];
  let probeCount = 0;
  let floorPowers: Spectrum | null = null;
  return (bandPowers) => {
    probes.push({ bandPowers, meanLevelDb: computeMean(bandPowers.map(convertPowerToDb)) });
    if (probes.length > THRESHOLDS.floorProbeCount) probes.shift();
    if (++probeCount % PROBES_PER_UPDATE === 0) {
      floorPowers = isPlaybackActive() ? estimatePlaybackFloor(probes) : estimateRoomFloor(probes);
    }
    return floorPowers;
  };
}
