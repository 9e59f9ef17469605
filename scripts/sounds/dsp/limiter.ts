import { convertDbToGain, mapSamples, type Signal, wrapIndex } from './signal';

// The times in which the gain could cross its whole range, from 1 to 0 and back.
const ATTACK_SEC = 0.01;
const RELEASE_SEC = 0.15;

/** A look-ahead peak limiter for a periodic signal. */
export function limitPeaks(loop: Signal, ceilingDb: number): Signal {
  const ceiling = convertDbToGain(ceilingDb);
  const gains = loop.samples.map((sample) => Math.min(1, ceiling / Math.abs(sample)));
  limitRise(gains, 1 / (RELEASE_SEC * loop.sampleRateHz));
  // Limiting the rise in reversed time makes the gain fall ahead of each peak.
  gains.reverse();
  limitRise(gains, 1 / (ATTACK_SEC * loop.sampleRateHz));
  gains.reverse();
  return mapSamples(loop, (sample, index) => sample * gains[index]);
}

/** Runs over `gains` twice, so that a ramp continues across the seam. */
function limitRise(gains: Float64Array, maximumStep: number): void {
  let gain = 1;
  for (let position = 0; position < 2 * gains.length; position++) {
    const index = wrapIndex(position, gains.length);
    gain = Math.min(gains[index], gain + maximumStep);
    gains[index] = gain;
  }
}
