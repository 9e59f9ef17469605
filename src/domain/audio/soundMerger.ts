import { mergeSpans, type SoundListener, type Span } from './soundSpan';
import { THRESHOLDS } from './thresholds';
import type { SoundKind } from './types';

type MergedKind = Exclude<SoundKind, 'snore'>;

/** A sound has one kind: the short words of a sentence and the thump of a turn are not noise. */
const KIND_PRIORITY: Record<MergedKind, number> = { talk: 3, movement: 2, noise: 1 };

export interface SoundMerger {
  addSpan(kind: MergedKind, span: Span): void;
  /** Lengthens the open sound, if there is one. */
  extendSound(span: Span): void;
  /** Reports the open sound if a span that starts at `timeSec` could not join it. */
  advanceTime(timeSec: number): void;
}

/** Joins bursts in quick succession, such as the barks of a dog, into one sound. */
export function createSoundMerger(onSound: SoundListener): SoundMerger {
  let openSound: { kind: MergedKind; span: Span } | null = null;

  function advanceTime(timeSec: number): void {
    if (!openSound) return;
    const { kind, span } = openSound;
    const hasEnded = timeSec - span.endSec > THRESHOLDS.maxSoundGapSec;
    if (!hasEnded && timeSec - span.startSec < THRESHOLDS.maxSoundSec) return;
    openSound = null;
    onSound(kind, span);
  }

  function extendSound(span: Span): void {
    if (openSound) openSound.span = mergeSpans(openSound.span, span);
  }

  return {
    addSpan(kind, span) {
      advanceTime(span.startSec);
      openSound ??= { kind, span };
      if (KIND_PRIORITY[kind] > KIND_PRIORITY[openSound.kind]) openSound.kind = kind;
      extendSound(span);
    },
    extendSound,
    advanceTime,
  };
}
