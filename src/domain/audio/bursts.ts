import type { Frame } from './frames';
import { selectPulseFrames } from './pulse';
import { THRESHOLDS } from './thresholds';

/** A run of audible frames with the short pauses between them: one snore, phrase or rustle. */
export interface Burst {
  /** Precedes the first frame if this burst continues a truncated one. */
  onsetSec: number;
  /** True when the burst reached `maxBurstSec` before the sound ended. */
  isTruncated: boolean;
  frames: readonly Frame[];
  pulseFrames: readonly Frame[];
}

export interface BurstSegmenter {
  addFrame(frame: Frame): void;
  /** Closes the open burst if it has ended by `timeSec`. */
  advanceTime(timeSec: number): void;
  /** Returns the start of the open burst, or null without one. */
  getOpenStartSec(): number | null;
}

export function createBurstSegmenter(onBurst: (burst: Burst) => void): BurstSegmenter {
  let openFrames: Frame[] = [];
  let lastActiveSec = 0;
  let peakSnrDb = 0;
  let onsetSec = 0;
  let truncatedAtSec = -Infinity;

  function isActive(frame: Frame): boolean {
    return frame.isAudible && frame.snrDb >= peakSnrDb - THRESHOLDS.burstRangeDb;
  }

  function buildBurst(isTruncated: boolean): Burst {
    // A later peak can have made the first frames inactive.
    const frames = openFrames
      .slice(openFrames.findIndex(isActive))
      .filter((frame) => frame.startSec <= lastActiveSec);
    if (frames[0].startSec - truncatedAtSec > THRESHOLDS.maxPauseSec) onsetSec = frames[0].startSec;
    return { onsetSec, isTruncated, frames, pulseFrames: selectPulseFrames(frames) };
  }

  function advanceTime(timeSec: number): void {
    if (openFrames.length === 0) return;
    const hasEnded = timeSec - lastActiveSec > THRESHOLDS.maxPauseSec;
    if (!hasEnded && timeSec - openFrames[0].startSec < THRESHOLDS.maxBurstSec) return;
    if (peakSnrDb >= THRESHOLDS.minBurstSnrDb) onBurst(buildBurst(!hasEnded));
    if (!hasEnded) truncatedAtSec = timeSec;
    openFrames = [];
    peakSnrDb = 0;
  }

  return {
    addFrame(frame) {
      advanceTime(frame.startSec);
      if (isActive(frame)) {
        lastActiveSec = frame.startSec;
        peakSnrDb = Math.max(peakSnrDb, frame.snrDb);
      }
      if (isActive(frame) || openFrames.length > 0) openFrames.push(frame);
    },
    advanceTime,
    getOpenStartSec: () => openFrames[0]?.startSec ?? null,
  };
}
