import { applyHighPass } from './dsp/filters';
import { computeMeanSquare, measureLoudnessLufs } from './dsp/loudness';
import type { Signal } from './dsp/signal';

const PHONE_SPEAKER_CUTOFF_HZ = 400;
const CLICK_WINDOW_SEC = 0.02;
const LEVEL_WINDOW_SEC = 0.05;

export function measurePeakDb({ samples }: Signal): number {
  const peakPower = samples.reduce(
    (peak, sample) => (sample * sample > peak ? sample * sample : peak),
    0,
  );
  return 10 * Math.log10(peakPower);
}

/** Loudness without the bass that a phone speaker cannot reproduce. */
export function measureSpeakerLoudnessLufs(signal: Signal): number {
  return measureLoudnessLufs(applyHighPass(signal, PHONE_SPEAKER_CUTOFF_HZ));
}

function getSeamWindows(
  { samples, sampleRateHz }: Signal,
  windowSec: number,
): { before: Float64Array; after: Float64Array } {
  const windowLength = Math.round(windowSec * sampleRateHz);
  return { before: samples.subarray(-windowLength), after: samples.subarray(0, windowLength) };
}

function computeMeanSquareStep(samples: Float64Array): number {
  return computeMeanSquare(samples.subarray(1).map((sample, index) => sample - samples[index]));
}

/** The step from the last sample to the first, divided by the RMS step near the seam. */
export function measureSeamStepRatio(loop: Signal): number {
  const { before, after } = getSeamWindows(loop, CLICK_WINDOW_SEC);
  const rmsStep = Math.sqrt((computeMeanSquareStep(before) + computeMeanSquareStep(after)) / 2);
  return Math.abs(after[0] - before[before.length - 1]) / rmsStep;
}

/** The absolute change in RMS level across the seam. */
export function measureSeamLevelChangeDb(loop: Signal): number {
  const { before, after } = getSeamWindows(loop, LEVEL_WINDOW_SEC);
  return Math.abs(10 * Math.log10(computeMeanSquare(after) / computeMeanSquare(before)));
}
