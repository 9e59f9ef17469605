import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const { PI, cos, exp, sin, sqrt } = Math;

export type RandomSource = (min: number, max: number) => number;
export type Filter = (sample: number) => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // Without the jump, the first outputs of neighbouring seeds are almost equal.
  generator.jump();
  return (min, max) => min + (max - min) * uniformFloat32(generator);
}

/** Returns a one-pole low-pass filter with unit gain at 0 Hz. */
export function createLowPassFilter(cutoffHz: number, sampleRate: number): Filter {
  const coefficient = 1 - exp((-2 * PI * cutoffHz) / sampleRate);
  let output = 0;
  return (sample) => (output += coefficient * (sample - output));
}

/** Returns a two-pole resonator with unit gain at 0 Hz, the model of one vocal tract formant. */
export function createResonator(centerHz: number, bandwidthHz: number, sampleRate: number): Filter {
  const radius = exp((-PI * bandwidthHz) / sampleRate);
  const firstFeedback = 2 * radius * cos((2 * PI * centerHz) / sampleRate);
  const secondFeedback = -radius * radius;
  const gain = 1 - firstFeedback - secondFeedback;
  let previous = 0;
  let beforePrevious = 0;
  return (sample) => {
    const output = gain * sample + firstFeedback * previous + secondFeedback * beforePrevious;
    beforePrevious = previous;
    previous = output;
    return output;
  };
}

/** Returns a generator that outputs 1 once per period of `pitchHz` and 0 otherwise. */
export function createPulseTrain(sampleRate: number): (pitchHz: number) => number {
  let phase = 0;
  return (pitchHz) => {
    phase += pitchHz / sampleRate;
    if (phase < 1) return 0;
    phase -= 1;
    return 1;
  };
}

/** Returns a gain that rises from 0 and returns to 0 while `progress` goes from 0 to 1. */
export function computeSineEnvelope(progress: number): number {
  return sin(PI * progress);
}

/** Scales `signal` in place so that the RMS level of its non-zero samples is `levelDbfs`. */
export function normalizeLevel(signal: Float32Array, levelDbfs: number): Float32Array {
  let energy = 0;
  let activeCount = 0;
  for (let index = 0; index < signal.length; index++) {
    energy += signal[index] * signal[index];
    if (signal[index] !== 0) activeCount++;
  }
  if (activeCount === 0) return signal;
  const gain = 10 ** (levelDbfs / 20) / sqrt(energy / activeCount);
  for (let index = 0; index < signal.length; index++) signal[index] *= gain;
  return signal;
}
