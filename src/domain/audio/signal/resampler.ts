import { calculateSum } from '~/domain/statistics';

const { PI, abs, ceil, cos, floor, max, sin } = Math;

/** Zero crossings of the sinc kernel on each side of its centre. */
const LOBE_COUNT = 2;
const PHASE_COUNT = 64;
/** From this rate ratio on, halving the rate first halves the kernel and aliases only above 15 kHz. */
const MIN_HALVING_RATIO = 3.4;

export interface Resampler {
  /** Returns the number of input samples that `outputLength` output samples require. */
  getInputLength(outputLength: number): number;
  /** Resamples the start of `input`. Keeps no state between calls. */
  resampleBlock(input: Int16Array, outputLength: number): Float64Array;
}

function createKernel(tapCount: number, phase: number, lobeLength: number): Float64Array {
  const taps = Array.from({ length: tapCount }, (_, index) => {
    const angle = (PI * (index + 1 - tapCount / 2 - phase)) / lobeLength;
    if (angle === 0) return 1;
    if (abs(angle) >= PI * LOBE_COUNT) return 0;
    return (sin(angle) / angle) * cos(angle / (2 * LOBE_COUNT)) ** 2;
  });
  const gain = calculateSum(taps);
  return Float64Array.from(taps, (tap) => tap / gain);
}

function averagePairs(input: Int16Array): Float32Array {
  const output = new Float32Array(floor(input.length / 2));
  for (let index = 0, length = output.length; index < length; index++) {
    output[index] = 0.5 * (input[2 * index] + input[2 * index + 1]);
  }
  return output;
}

function convolveBlock(
  input: Float32Array,
  kernels: readonly Float64Array[],
  rateRatio: number,
  outputLength: number,
): Float64Array {
  const output = new Float64Array(outputLength);
  const tapCount = kernels[0].length;
  for (let index = 0; index < outputLength; index++) {
    const position = index * rateRatio;
    // `| 0` truncates without a function call, which Hermes does not inline.
    const start = position | 0;
    const kernel = kernels[((position - start) * PHASE_COUNT) | 0];
    let sum = 0;
    // Two taps per iteration halve the overhead of the detector's hottest loop.
    for (let tap = 0; tap < tapCount; tap += 2) {
      sum += kernel[tap] * input[start + tap] + kernel[tap + 1] * input[start + tap + 1];
    }
    output[index] = sum;
  }
  return output;
}

/** Returns a polyphase resampler with a Hann-windowed sinc kernel. */
export function createResampler(inputRate: number, outputRate: number): Resampler {
  const decimation = inputRate >= MIN_HALVING_RATIO * outputRate ? 2 : 1;
  const rateRatio = inputRate / decimation / outputRate;
  const lobeLength = max(rateRatio, 1);
  const tapCount = 2 * ceil(LOBE_COUNT * lobeLength);
  const kernels = Array.from({ length: PHASE_COUNT }, (_, index) =>
    createKernel(tapCount, index / PHASE_COUNT, lobeLength),
  );
  const getInputLength = (outputLength: number): number =>
    decimation * (floor((outputLength - 1) * rateRatio) + tapCount);
  return {
    getInputLength,
    resampleBlock(input, outputLength) {
      const block = input.subarray(0, getInputLength(outputLength));
      const samples = decimation === 2 ? averagePairs(block) : new Float32Array(block);
      return convolveBlock(samples, kernels, rateRatio, outputLength);
    },
  };
}
