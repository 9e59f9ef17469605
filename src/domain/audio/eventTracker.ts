import type { BurstClass } from './classifier';
import type { Burst } from './bursts';
import { createLevelBaseline } from './levelBaseline';
import { createSnoreEpisodeTracker } from './snoreEpisodes';
import { createSoundMerger } from './soundMerger';
import { measureSpan, type SoundListener, type Span } from './soundSpan';
import { THRESHOLDS } from './thresholds';

export interface EventTracker {
  addLevel(timeSec: number, levelDbfs: number): void;
  addBurst(burst: Burst, burstClass: BurstClass): void;
  isBreathingAudible(timeSec: number): boolean;
  /** Takes a sound of which only the level is known. It can only be noise. */
  addUnclassifiedSpan(span: Span): void;
  /** Reports the sounds that are complete, given that no later burst starts before `timeSec`. */
  advanceTime(timeSec: number): void;
}

/** Turns classified bursts into sounds. */
export function createEventTracker(onSound: SoundListener): EventTracker {
  const baseline = createLevelBaseline();
  const merger = createSoundMerger(onSound);
  const addSnore = createSnoreEpisodeTracker(onSound);
  let lastBreathEndSec = -Infinity;

  function addUnclassifiedSpan(span: Span): void {
    if (baseline.isNoiseLevel(span.peakDbfs)) merger.addSpan('noise', span);
  }

  function addBurst(burst: Burst, burstClass: BurstClass): void {
    const { frames, pulseFrames, onsetSec, isTruncated } = burst;
    const span = { ...measureSpan(frames), startSec: onsetSec };
    if (burstClass === 'snore' || burstClass === 'breath') lastBreathEndSec = span.endSec;
    if (burstClass === 'snore') return addSnore(measureSpan(pulseFrames));
    if (burstClass === 'talk') return merger.addSpan('talk', span);
    // The start or end of a long hiss can resemble a rustle, but is not a short sound.
    const isShort = !isTruncated && span.endSec - onsetSec <= THRESHOLDS.maxMovementSec;
    if (burstClass === 'movement' && isShort) return merger.addSpan('movement', span);
    const isContinuation = onsetSec < frames[0].startSec;
    if (isContinuation) merger.extendSound(span);
    if (burstClass !== 'breath') addUnclassifiedSpan(span);
  }

  return {
    addLevel: baseline.addLevel,
    addBurst,
    isBreathingAudible: (timeSec) => timeSec - lastBreathEndSec <= THRESHOLDS.maxBreathPeriodSec,
    addUnclassifiedSpan,
    advanceTime: merger.advanceTime,
  };
}
