import FFT from 'fft.js';
import { BAND_EDGE_BINS, BIN_HZ, findBandIndex, type Spectrum } from './spectrum';

const { floor, sqrt } = Math;

const TRANSFORM_LENGTH = 256;
const LAGS_PER_SEC = TRANSFORM_LENGTH * BIN_HZ;
const HARMONIC_EDGE_BINS = BAND_EDGE_BINS.slice(0, findBandIndex(3000) + 1);
const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 1000;
const MIN_LAG = floor(LAGS_PER_SEC / MAX_PITCH_HZ);
const MAX_LAG = floor(LAGS_PER_SEC / MIN_PITCH_HZ);
/** Subtracting twice the mean noise power removes most noise-only bins. */
const OVERSUBTRACTION = 2;
/** Multiples of a period correlate almost as well as the period, so a longer lag must win clearly. */
const LONGER_PERIOD_MARGIN = 1.1;

export interface Pitch {
  /** Normalised autocorrelation at the pitch period: about 0.2 for noise, 0.5 or more for a vowel. */
  harmonicity: number;
  pitchHz: number;
}

export const NO_PITCH: Pitch = { harmonicity: 0, pitchHz: MIN_PITCH_HZ };

/** `transform` holds interleaved complex values, whose real parts are the autocorrelation. */
function findHighestPeak(transform: Float64Array): Pitch {
  let pitch = NO_PITCH;
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    const peak = transform[2 * lag];
    const before = transform[2 * lag - 2];
    const after = transform[2 * lag + 2];
    if (peak <= before || peak < after) continue;
    // The vertex of the parabola through the three points.
    const offset = (before - after) / (2 * (before - 2 * peak + after));
    const harmonicity = (peak - (offset * (before - after)) / 4) / transform[0];
    if (harmonicity > LONGER_PERIOD_MARGIN * pitch.harmonicity) {
      pitch = { harmonicity, pitchHz: LAGS_PER_SEC / (lag + offset) };
    }
  }
  return pitch;
}

/**
 * Returns a pitch estimator that uses generalised autocorrelation: it transforms the magnitude
 * spectrum instead of the power spectrum, so that one strong formant does not hide the period.
 */
export function createPitchEstimator(): (binPowers: Spectrum, floorPowers: Spectrum) => Pitch {
  const fft = new FFT(TRANSFORM_LENGTH);
  const magnitudes = new Float64Array(TRANSFORM_LENGTH);
  const transform = new Float64Array(2 * TRANSFORM_LENGTH);
  return (binPowers, floorPowers) => {
    for (let band = 0; band < HARMONIC_EDGE_BINS.length - 1; band++) {
      const startBin = HARMONIC_EDGE_BINS[band];
      const endBin = HARMONIC_EDGE_BINS[band + 1];
      const noisePower = (OVERSUBTRACTION * floorPowers[band]) / (endBin - startBin);
      for (let bin = startBin; bin < endBin; bin++) {
        const power = binPowers[bin] - noisePower;
        magnitudes[bin] = power > 0 ? sqrt(power) : 0;
      }
    }
    fft.realTransform(transform, magnitudes);
    return findHighestPeak(transform);
  };
}
