import { type Curve, mapSamples, type Signal } from './signal';

const SETTLING_SEC = 1;

/** Transfer function (b0 + b1 z^-1 + b2 z^-2) / (a0 + a1 z^-1 + a2 z^-2). */
interface Biquad {
  numerator: readonly [b0: number, b1: number, b2: number];
  denominator: readonly [a0: number, a1: number, a2: number];
}

/** The gains of a second-order section below, at and above its corner frequency. */
interface FilterResponse {
  lowGain?: number;
  bandGain?: number;
  highGain?: number;
  qualityFactor?: number;
}

/** Bilinear transform of (highGain s^2 + bandGain s / Q + lowGain) / (s^2 + s / Q + 1). */
function designBiquad(
  cyclesPerSample: number,
  { lowGain = 0, bandGain = 0, highGain = 0, qualityFactor = Math.SQRT1_2 }: FilterResponse,
): Biquad {
  const warpedFrequency = Math.tan(Math.PI * cyclesPerSample);
  const lowTerm = warpedFrequency ** 2;
  const bandTerm = warpedFrequency / qualityFactor;
  return {
    numerator: [
      highGain + bandGain * bandTerm + lowGain * lowTerm,
      2 * (lowGain * lowTerm - highGain),
      highGain - bandGain * bandTerm + lowGain * lowTerm,
    ],
    denominator: [1 + bandTerm + lowTerm, 2 * (lowTerm - 1), 1 - bandTerm + lowTerm],
  };
}

/** Applies a second-order filter to a periodic signal; the result is periodic too. */
export function applyFilter(
  signal: Signal,
  frequencyHz: number | Curve,
  response: FilterResponse,
): Signal {
  const getBiquad = createBiquadLookup(signal.sampleRateHz, frequencyHz, response);
  const state = { first: 0, second: 0 };
  const filterSample = (input: number, index: number): number => {
    const { numerator, denominator } = getBiquad(index);
    const output = (numerator[0] * input + state.first) / denominator[0];
    state.first = numerator[1] * input - denominator[1] * output + state.second;
    state.second = numerator[2] * input - denominator[2] * output;
    return output;
  };
  // Filtering the loop's end first leaves the state that the filter has when the loop repeats.
  const { samples, sampleRateHz } = signal;
  const settlingIndex = Math.max(0, samples.length - SETTLING_SEC * sampleRateHz);
  for (let index = settlingIndex; index < samples.length; index++) {
    filterSample(samples[index], index);
  }
  return mapSamples(signal, filterSample);
}

function createBiquadLookup(
  sampleRateHz: number,
  frequencyHz: number | Curve,
  response: FilterResponse,
): (sampleIndex: number) => Biquad {
  if (typeof frequencyHz === 'number') {
    const biquad = designBiquad(frequencyHz / sampleRateHz, response);
    return () => biquad;
  }
  return (index) => designBiquad(frequencyHz(index / sampleRateHz) / sampleRateHz, response);
}

export function applyLowPass(signal: Signal, cutoffHz: number | Curve): Signal {
  return applyFilter(signal, cutoffHz, { lowGain: 1 });
}

export function applyHighPass(signal: Signal, cutoffHz: number | Curve): Signal {
  return applyFilter(signal, cutoffHz, { highGain: 1 });
}

/** Falls by 6 dB per octave: (s + 1) / (s + 1)^2 cancels one of the section's two poles. */
export function applyFirstOrderLowPass(signal: Signal, cutoffHz: number): Signal {
  return applyFilter(signal, cutoffHz, { lowGain: 1, bandGain: 0.5, qualityFactor: 0.5 });
}

export interface Resonance {
  centerHz: number | Curve;
  qualityFactor: number;
}

export function applyResonance(signal: Signal, { centerHz, qualityFactor }: Resonance): Signal {
  return applyFilter(signal, centerHz, { bandGain: 1, qualityFactor });
}

export interface FrequencyBand {
  lowHz: number | Curve;
  highHz: number | Curve;
}

export function applyBandPass(signal: Signal, { lowHz, highHz }: FrequencyBand): Signal {
  return applyLowPass(applyHighPass(signal, lowHz), highHz);
}
