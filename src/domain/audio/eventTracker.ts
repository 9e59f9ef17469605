import type { BurstClass } from './classifier';
import type { Burst } from './bursts';
import { createLevelBaseline } from './levelBaseline';
import { createSnoreEpisodeTracker } from './snoreEpisodes';
import { createSoundMerger } from './soundMerger';
import { measureSpan, type SoundListener, type Span } from './soundSpan';

export interface EventTracker {
  addLevel(timeSec: number, levelDbfs: number): void;
  addBurst(burst: Burst, burstClass: BurstClass): void;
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

  function addUnclassifiedSpan(span: Span): void {
    if (baseline.isNoiseLevel(span.peakDbfs)) merger.addSpan('noise', span);
  }

  function addBurst({ frames, pulseFrames, isContinuation }: Burst, burstClass: BurstClass): void {
    const span = measureSpan(frames);
    if (burstClass === 'snore') return addSnore(measureSpan(pulseFrames));
    if (burstClass === 'talk') return merger.addSpan('talk', span);
    // The last part of a long hiss can resemble a rustle, but is not a short sound.
    if (burstClass === 'movement' && !isContinuation) return merger.addSpan('movement', span);
    if (isContinuation) merger.extendSound(span);
    if (burstClass !== 'breath') addUnclassifiedSpan(span);
  }

  return {
    addLevel: baseline.addLevel,
    addBurst,
    addUnclassifiedSpan,
    advanceTime: merger.advanceTime,
  };
}
