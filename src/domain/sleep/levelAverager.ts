import type { LevelSample } from './recording';

/** A completed minute with less input than this is a gap. */
const MIN_SAMPLED_SEC = 20;

/** Averages sound power over each minute. */
export interface LevelAverager {
  addLevel(minuteIndex: number, levelDb: number, durationSec: number): void;
  /** Includes the running minute. */
  listSamples(): LevelSample[];
}

export function createLevelAverager(storedSamples: readonly LevelSample[]): LevelAverager {
  const completedSamples = [...storedSamples];
  const firstNewMinuteIndex = (storedSamples.at(-1)?.minuteIndex ?? -1) + 1;
  let minute = { index: firstNewMinuteIndex, energy: 0, durationSec: 0 };

  function buildRunningSample(): LevelSample {
    const avgDb = 10 * Math.log10(minute.energy / minute.durationSec);
    return { minuteIndex: minute.index, avgDb: Number(avgDb.toFixed(1)) };
  }

  return {
    addLevel(minuteIndex, levelDb, durationSec) {
      if (minuteIndex < firstNewMinuteIndex) return;
      if (minuteIndex > minute.index) {
        if (minute.durationSec >= MIN_SAMPLED_SEC) completedSamples.push(buildRunningSample());
        minute = { index: minuteIndex, energy: 0, durationSec: 0 };
      }
      minute.energy += 10 ** (levelDb / 10) * durationSec;
      minute.durationSec += durationSec;
    },
    listSamples: () =>
      minute.durationSec > 0 ? [...completedSamples, buildRunningSample()] : [...completedSamples],
  };
}
