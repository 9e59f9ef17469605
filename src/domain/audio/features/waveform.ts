// Features of detail that a 40 ms spectrum cannot resolve, from one second around the peak.
import { ANALYSIS_RATE, HOP_LENGTH } from '~/domain/audio/signal/spectrum';
import {
  computeMean,
  computeRms,
  detrendSeries,
  smoothSeries,
} from '~/domain/audio/signal/statistics';
import { calculateQuantile } from '~/domain/statistics';
import type { Segment } from './segment';

const { log, max, sqrt } = Math;

const PEAK_RADIUS_FRAMES = 25;
/** The middle halves of consecutive frames join without overlap. */
const HOP_START = HOP_LENGTH / 2;
const HOP_END = HOP_START + HOP_LENGTH;
/** 2.5 ms. */
const ENVELOPE_STEP = 32;
const DECIMATION = 8;
const BASS_RATE = ANALYSIS_RATE / DECIMATION;
const FLUTTER_WINDOW_LENGTH = 0.08 * BASS_RATE;
/** The soft palate and the pharynx vibrate at 25 to 200 Hz. */
const MIN_FLUTTER_LAG = BASS_RATE / 200;
const MAX_FLUTTER_LAG = BASS_RATE / 25;
/** The autocorrelation that noise reaches by chance in one window. */
const CHANCE_CORRELATION = 0.3;

function collectAroundPeak(
  { frames, peakIndex }: Segment,
  step: number,
  measureStep: (samples: Float64Array, start: number) => number,
): number[] {
  const values: number[] = [];
  const startIndex = max(0, peakIndex - PEAK_RADIUS_FRAMES);
  for (const { samples } of frames.slice(startIndex, peakIndex + PEAK_RADIUS_FRAMES)) {
    for (let start = HOP_START; start < HOP_END; start += step) {
      values.push(measureStep(samples, start));
    }
  }
  return values;
}

/** Sums the second and fourth powers of the first difference, which emphasises the treble. */
function sumSlopeMoments(samples: Float64Array, start: number, length: number): [number, number] {
  // Starting at one quantisation step keeps ratios finite in digital silence.
  let secondMoment = 1;
  let fourthMoment = 1;
  for (let index = start; index < start + length; index++) {
    const slope = samples[index] - samples[index - 1];
    secondMoment += slope * slope;
    fourthMoment += slope * slope * slope * slope;
  }
  return [secondMoment, fourthMoment];
}

function filterBass(samples: Float64Array, center: number): number {
  let sum = DECIMATION * samples[center];
  for (let offset = 1; offset < DECIMATION; offset++) {
    sum += (DECIMATION - offset) * (samples[center - offset] + samples[center + offset]);
  }
  return sum;
}

function sumLagProducts(
  signal: readonly number[],
  start: number,
  length: number,
  lag: number,
): number {
  let sum = 0;
  for (let index = start, end = start + length; index < end; index++) {
    sum += signal[index] * signal[index + lag];
  }
  return sum;
}

/** Removes the strongest resonance by linear prediction, so that a rumble does not look periodic. */
function whitenSignal(signal: readonly number[]): number[] {
  const [energy, lag1, lag2] = [0, 1, 2].map((lag) =>
    sumLagProducts(signal, 0, signal.length - lag, lag),
  );
  const lag0 = 1.01 * energy + Number.EPSILON;
  const determinant = lag0 * lag0 - lag1 * lag1;
  const firstWeight = (lag1 * (lag0 - lag2)) / determinant;
  const secondWeight = (lag0 * lag2 - lag1 * lag1) / determinant;
  return signal
    .slice(2)
    .map(
      (sample, index) => sample - firstWeight * signal[index + 1] - secondWeight * signal[index],
    );
}

function measureWindowFlutter(signal: readonly number[], start: number): number {
  const energy = sumLagProducts(signal, start, FLUTTER_WINDOW_LENGTH, 0);
  let laggedEnergy = energy;
  let hasCrossedZero = false;
  let peak = { lag: 0, correlation: CHANCE_CORRELATION };
  for (let lag = 1; lag < MAX_FLUTTER_LAG; lag++) {
    const leavingIndex = start + lag - 1;
    laggedEnergy += signal[leavingIndex + FLUTTER_WINDOW_LENGTH] ** 2 - signal[leavingIndex] ** 2;
    const product = sumLagProducts(signal, start, FLUTTER_WINDOW_LENGTH, lag);
    const correlation = product / sqrt(energy * laggedEnergy);
    hasCrossedZero ||= correlation < 0;
    if (hasCrossedZero && correlation > peak.correlation) peak = { lag, correlation };
  }
  return peak.lag > MIN_FLUTTER_LAG ? peak.correlation - CHANCE_CORRELATION : 0;
}

/** Periodicity at the rate of vibrating tissue, which is mostly below the pitch of a voice. */
export function measureFlutter(segment: Segment): number {
  const signal = whitenSignal(
    detrendSeries(collectAroundPeak(segment, DECIMATION, filterBass), 20),
  );
  const lastStart = signal.length - FLUTTER_WINDOW_LENGTH - MAX_FLUTTER_LAG;
  const flutters: number[] = [];
  for (let start = 0; start <= lastStart; start += FLUTTER_WINDOW_LENGTH) {
    flutters.push(measureWindowFlutter(signal, start));
  }
  return sqrt(computeMean(flutters));
}

/** Logarithm of the modulation depth above 20 Hz. A flapping palate chops the airflow's hiss. */
export function measureRoughness(segment: Segment): number {
  const envelope = collectAroundPeak(segment, ENVELOPE_STEP, (samples, start) =>
    sqrt(sumSlopeMoments(samples, start, ENVELOPE_STEP)[0]),
  );
  const trend = smoothSeries(envelope, 10);
  return log(0.02 + computeRms(envelope.map((value, index) => value / trend[index] - 1)));
}

/** Logarithm of the kurtosis of the spikiest frames: creaks, ticks and drops. */
export function measureImpulsiveness(segment: Segment): number {
  const kurtoses = collectAroundPeak(segment, HOP_LENGTH, (samples, start) => {
    const [secondMoment, fourthMoment] = sumSlopeMoments(samples, start, HOP_LENGTH);
    return (HOP_LENGTH * fourthMoment) / secondMoment ** 2;
  });
  return log(calculateQuantile(kurtoses, 0.9));
}
