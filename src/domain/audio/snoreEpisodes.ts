import { mapPairs } from './signal/statistics';
import { mergeSpans, type SoundListener, type Span } from './soundSpan';
import { THRESHOLDS } from './thresholds';

function isPeriodic(snores: readonly Span[]): boolean {
  const periodsSec = mapPairs(snores, 1, (earlier, later) => later.startSec - earlier.startSec);
  const breathPeriodSec = Math.min(...periodsSec);
  return (
    breathPeriodSec <= THRESHOLDS.maxBreathPeriodSec &&
    Math.max(...periodsSec) <= THRESHOLDS.maxSnorePeriodRatio * breathPeriodSec
  );
}

/** Returns a function that takes each snore, and reports the episode that it starts or extends. */
export function createSnoreEpisodeTracker(onSound: SoundListener): (snore: Span) => void {
  let candidates: Span[] = [];
  let episode: Span | null = null;

  function addCandidate(snore: Span): Span | null {
    const previousStartSec = candidates[candidates.length - 1]?.startSec ?? -Infinity;
    if (snore.startSec - previousStartSec < THRESHOLDS.minBreathPeriodSec) return null;
    candidates = [...candidates, snore]
      .filter(({ startSec }) => snore.endSec - startSec <= THRESHOLDS.snoreWindowSec)
      .slice(-THRESHOLDS.minSnoreCount);
    const isEpisode = candidates.length === THRESHOLDS.minSnoreCount && isPeriodic(candidates);
    return isEpisode ? candidates.reduce(mergeSpans) : null;
  }

  return (snore) => {
    episode =
      episode && snore.startSec - episode.endSec <= THRESHOLDS.snoreWindowSec
        ? mergeSpans(episode, snore)
        : addCandidate(snore);
    if (episode) onSound('snore', episode);
  };
}
