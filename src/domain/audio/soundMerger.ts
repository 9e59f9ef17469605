import { mergeSpans, type SoundListener, type Span } from './soundSpan';
import { THRESHOLDS } from './thresholds';
import type { SoundKind } from './types';

type MergedKind = Exclude<SoundKind, 'snore'>;

const PRIORITIES = { noise: 1, movement: 2, longNoise: 3, talk: 4 };

export interface SoundMerger {
  addSpan(kind: MergedKind, span: Span): void;
  /** Lengthens the open sound, if there is one. */
  extendSound(span: Span): void;
  /** Reports the open sound if a span that starts at `timeSec` could not join it. */
  advanceTime(timeSec: number): void;
}

/**
 * A sound takes the kind of its highest priority. The thump of a turn in bed is not noise, and the
 * first hiss of an appliance is not movement.
 */
function getPriority(kind: MergedKind, { startSec, endSec }: Span): number {
  const isLongNoise = kind === 'noise' && endSec - startSec > THRESHOLDS.maxMovementSec;
  return PRIORITIES[isLongNoise ? 'longNoise' : kind];
}

/** Joins bursts in quick succession, such as the barks of a dog, into one sound. */
export function createSoundMerger(onSound: SoundListener): SoundMerger {
  let openSound: { kind: MergedKind; priority: number; span: Span } | null = null;
  let reportedUntilSec = 0;

  function advanceTime(timeSec: number): void {
    if (!openSound) return;
    const { kind, span } = openSound;
    const hasEnded = timeSec - span.endSec > THRESHOLDS.maxSoundGapSec;
    if (!hasEnded && timeSec - span.startSec < THRESHOLDS.maxSoundSec) return;
    openSound = null;
    reportedUntilSec = span.endSec;
    onSound(kind, span);
  }

  function extendSound(span: Span): void {
    if (openSound) openSound.span = mergeSpans(openSound.span, span);
  }

  return {
    addSpan(kind, span) {
      advanceTime(span.startSec);
      const priority = getPriority(kind, span);
      // The start of a very long span has already been reported.
      const startSec = Math.max(span.startSec, reportedUntilSec);
      openSound ??= { kind, priority, span: { ...span, startSec } };
      if (priority > openSound.priority) openSound = { ...openSound, kind, priority };
      extendSound(span);
    },
    extendSound,
    advanceTime,
  };
}
