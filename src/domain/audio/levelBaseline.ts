import { computeMedian } from './signal/statistics';
import { THRESHOLDS } from './thresholds';

export interface LevelBaseline {
  /** Keeps one level a second and ignores digital silence. */
  addLevel(timeSec: number, levelDbfs: number): void;
  isNoiseLevel(levelDbfs: number): boolean;
}

export function createLevelBaseline(): LevelBaseline {
  const levelsDbfs: number[] = [];
  let nextLevelSec = 0;

  function measureRiseDb(levelDbfs: number, windowSec: number): number {
    return levelDbfs - computeMedian(levelsDbfs.slice(-windowSec));
  }

  return {
    addLevel(timeSec, levelDbfs) {
      if (timeSec < nextLevelSec || !Number.isFinite(levelDbfs)) return;
      nextLevelSec = Math.floor(timeSec) + 1;
      levelsDbfs.push(levelDbfs);
      if (levelsDbfs.length > THRESHOLDS.baselineWindowSec) levelsDbfs.shift();
    },
    isNoiseLevel: (levelDbfs) =>
      measureRiseDb(levelDbfs, THRESHOLDS.recentWindowSec) >= THRESHOLDS.noiseOverRecentDb &&
      measureRiseDb(levelDbfs, THRESHOLDS.baselineWindowSec) >= THRESHOLDS.noiseOverBaselineDb,
  };
}
