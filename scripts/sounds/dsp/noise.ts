import { createDecayEnvelope, type DecayShape } from './curves';
import {
  applyBandPass,
  applyFirstOrderLowPass,
  applyResonance,
  type FrequencyBand,
  type Resonance,
} from './filters';
import { addToLoop, applyEnvelope, createSilence, renderSignal, type Signal } from './signal';
import type { SynthesisContext } from './types';

/** First-order sections two octaves apart, weighted by 1/sqrt(f), sum to -3 dB per octave. */
const PINK_CUTOFFS_HZ = [25, 100, 400, 1600, 6400];
const PINK_UNITY_GAIN_HZ = 1000;

export function renderWhiteNoise(context: SynthesisContext): Signal {
  return renderSignal(context, () => context.random.drawUniform([-1, 1]));
}

export function renderPinkNoise(context: SynthesisContext, band: FrequencyBand): Signal {
  const whiteNoise = renderWhiteNoise(context);
  const pinkNoise = createSilence(context);
  for (const cutoffHz of PINK_CUTOFFS_HZ) {
    const gain = Math.sqrt(PINK_UNITY_GAIN_HZ / cutoffHz);
    addToLoop(pinkNoise, applyFirstOrderLowPass(whiteNoise, cutoffHz), { gain });
  }
  return applyBandPass(pinkNoise, band);
}

/** An unpitched impact, such as a drop on a leaf or a crack in wood. */
export function renderNoiseBurst(context: SynthesisContext, burst: DecayShape & Resonance): Signal {
  // The second half holds the resonance's ringing.
  const durationSec = 2 * (burst.attackSec + burst.decaySec);
  const noise = renderWhiteNoise({ ...context, durationSec });
  return applyResonance(applyEnvelope(noise, createDecayEnvelope(burst)), burst);
}
