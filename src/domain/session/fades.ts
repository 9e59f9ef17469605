import type { Occurrence } from '~/domain/alarm/occurrence';
import { clampValue } from '~/domain/statistics';
import { MINUTE_MS, SECOND_MS } from '~/domain/time/units';

const RING_FADE_IN_MS = 20 * SECOND_MS;
const RING_INITIAL_GAIN = 0.25;
const AMBIENT_FADE_OUT_MS = 30 * SECOND_MS;

/** The detector needs this much undisturbed input for its baseline before the wake window. */
const SILENCE_BEFORE_WINDOW_MIN = 10;

export function calculateRingGain(elapsedMs: number): number {
  const progress = clampValue(elapsedMs / RING_FADE_IN_MS, 0, 1);
  return RING_INITIAL_GAIN + (1 - RING_INITIAL_GAIN) * progress;
}

/** Returns when an ambient sound ends, or Infinity when it plays until the session does. */
export function calculateAmbientEndAt(
  startedAt: number,
  timerMin: number | null,
  occurrence: Occurrence | null,
): number {
  if (timerMin !== null) return startedAt + timerMin * MINUTE_MS;
  if (!occurrence) return Infinity;
  const silenceAt = occurrence.windowStartAt - SILENCE_BEFORE_WINDOW_MIN * MINUTE_MS;
  return silenceAt > startedAt ? silenceAt : occurrence.targetAt;
}

export function calculateAmbientGain(remainingMs: number): number {
  return clampValue(remainingMs / AMBIENT_FADE_OUT_MS, 0, 1);
}
