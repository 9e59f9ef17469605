import type { Range } from './random';
import { addToLoop, createSilence, type Curve, type Signal } from './signal';
import type { SynthesisContext } from './types';

interface EventProcess {
  /** Mean event rate where `density` is 1. */
  ratePerSec: number;
  /** Scales the rate over time, from 0 to 1. */
  density?: Curve;
  gainRange: Range;
  renderEvent(): Signal;
}

/** Starts events at independent random times, as drops and crackles occur. */
export function renderRandomEvents(
  context: SynthesisContext,
  { ratePerSec, density = () => 1, gainRange, renderEvent }: EventProcess,
): Signal {
  const { durationSec, random } = context;
  const loop = createSilence(context);
  for (let index = 0; index < ratePerSec * durationSec; index++) {
    const startSec = random.drawUniform([0, durationSec]);
    if (random.drawUniform([0, 1]) < density(startSec)) {
      addToLoop(loop, renderEvent(), { startSec, gain: random.drawLogUniform(gainRange) });
    }
  }
  return loop;
}

/** Evenly spaced times, each delayed by up to `jitterSec`, so no gap is long, even at the seam. */
export function drawJitteredTimesSec(
  { durationSec, random }: SynthesisContext,
  { eventCount, jitterSec }: { eventCount: number; jitterSec: number },
): number[] {
  return Array.from(
    { length: eventCount },
    (_, index) => (index * durationSec) / eventCount + random.drawUniform([0, jitterSec]),
  );
}
