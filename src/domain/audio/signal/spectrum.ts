import FFT from 'fft.js';
import { calculateSum } from '~/domain/statistics';

/** Every input is resampled to this rate, so that no feature depends on the device's rate. */
export const ANALYSIS_RATE = 12_800;
/** 40 ms: three periods of a low male voice. */
export const FRAME_LENGTH = 512;
export const HOP_LENGTH = FRAME_LENGTH / 2;
export const HOP_SEC = HOP_LENGTH / ANALYSIS_RATE;
export const BIN_HZ = ANALYSIS_RATE / FRAME_LENGTH;
/** The power of 16-bit rounding noise in one bin. Adding it keeps every logarithm finite. */
const QUANTIZATION_POWER = 16;

/** Roughly mel-spaced. */
export const BAND_EDGES_HZ = [
  50, 125, 200, 275, 350, 425, 500, 600, 700, 800, 900, 1000, 1125, 1250, 1375, 1525, 1675, 1850,
  2025, 2200, 2400, 2600, 2825, 3050, 3300, 3550, 3825, 4125, 4450, 4800, 5175, 5575, 6000,
];
export const BAND_EDGE_BINS = BAND_EDGES_HZ.map((edgeHz) => edgeHz / BIN_HZ);
export const BAND_COUNT = BAND_EDGES_HZ.length - 1;
const BIN_COUNT = BAND_EDGE_BINS[BAND_COUNT];

/** One value for each FFT bin or for each band. */
export type Spectrum = readonly number[];

/** Returns the index of the first band that starts at or above `frequencyHz`. */
export function findBandIndex(frequencyHz: number): number {
  return BAND_EDGES_HZ.findIndex((edgeHz) => edgeHz >= frequencyHz);
}

/** Returns a function that computes the power in each of a frame's first BIN_COUNT bins. */
export function createSpectrumAnalyzer(): (samples: Float64Array) => Spectrum {
  const fft = new FFT(FRAME_LENGTH);
  const hannWindow = Float64Array.from(
    { length: FRAME_LENGTH },
    (_, index) => Math.sin((Math.PI * index) / FRAME_LENGTH) ** 2,
  );
  const input = new Float64Array(FRAME_LENGTH);
  const output = new Float64Array(2 * FRAME_LENGTH);
  return (samples) => {
    for (let index = 0; index < FRAME_LENGTH; index++) {
      input[index] = samples[index] * hannWindow[index];
    }
    fft.realTransform(output, input);
    const binPowers = new Array<number>(BIN_COUNT);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      binPowers[bin] = real * real + imaginary * imaginary + QUANTIZATION_POWER;
    }
    return binPowers;
  };
}

export function sumBandPowers(binPowers: Spectrum): Spectrum {
  const bandPowers = new Array<number>(BAND_COUNT);
  for (let band = 0; band < BAND_COUNT; band++) {
    bandPowers[band] = calculateSum(binPowers, BAND_EDGE_BINS[band], BAND_EDGE_BINS[band + 1]);
  }
  return bandPowers;
}

/** Returns the element-wise mean of at least one spectrum. */
export function averageSpectra(spectra: readonly Spectrum[]): Spectrum {
  const sums = spectra[0].map(() => 0);
  for (const spectrum of spectra) {
    for (let index = 0, length = sums.length; index < length; index++) {
      sums[index] += spectrum[index];
    }
  }
  return sums.map((sum) => sum / spectra.length);
}
