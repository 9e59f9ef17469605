import { interpolateRange, type Range } from './random';
import type { Curve } from './signal';
import type { SynthesisContext } from './types';

/** Cosine interpolation through `values`, evenly spaced from 0 to `durationSec`. */
export function createSmoothCurve(values: readonly number[], durationSec: number): Curve {
  const segmentCount = values.length - 1;
  return (timeSec) => {
    const position = (timeSec / durationSec) * segmentCount;
    const index = Math.min(Math.floor(position), segmentCount - 1);
    const fraction = (1 - Math.cos(Math.PI * (position - index))) / 2;
    return interpolateRange([values[index], values[index + 1]], fraction);
  };
}

/** A smooth random curve that ends the loop at its starting value. */
export function createRandomCurve(
  { durationSec, random }: SynthesisContext,
  { intervalSec, range }: { intervalSec: number; range: Range },
): Curve {
  const valueCount = Math.ceil(durationSec / intervalSec);
  const values = Array.from({ length: valueCount }, () => random.drawUniform(range));
  return createSmoothCurve([...values, values[0]], durationSec);
}

/** A raised-cosine ramp from 0 that stays at 1 after `rampSec`. */
function computeRampGain(timeSec: number, rampSec: number): number {
  return timeSec >= rampSec ? 1 : (1 - Math.cos((Math.PI * timeSec) / rampSec)) / 2;
}

export interface DecayShape {
  attackSec: number;
  /** Time from the end of the attack until the level has fallen by 60 dB. */
  decaySec: number;
}

export function createDecayEnvelope({ attackSec, decaySec }: DecayShape): Curve {
  const decayRatePerSec = Math.log(1000) / decaySec;
  return (timeSec) =>
    timeSec < attackSec
      ? computeRampGain(timeSec, attackSec)
      : Math.exp(-decayRatePerSec * (timeSec - attackSec));
}

export function createFadeEnvelope(
  durationSec: number,
  { fadeInSec, fadeOutSec }: { fadeInSec: number; fadeOutSec: number },
): Curve {
  return (timeSec) =>
    computeRampGain(timeSec, fadeInSec) * computeRampGain(durationSec - timeSec, fadeOutSec);
}
