import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise } from '@scripts/sounds/dsp/noise';
import {
  addToLoop,
  applyEnvelope,
  computeSine,
  createSilence,
  type Signal,
} from '@scripts/sounds/dsp/signal';
import { renderSweep } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

// Every frequency here completes a whole number of cycles in the loop.
const ROTATION_HZ = 18;
const BLADE_COUNT = 5;
const BLADE_PASS_HZ = ROTATION_HZ * BLADE_COUNT;
const HEAD_SWING_HZ = 1 / 15;
const HARMONIC_GAINS = [1, 0.9, 0.7, 0.6, 0.55, 0.42, 0.32, 0.22, 0.15];

function applyTremolo(
  signal: Signal,
  { rateHz, depth }: { rateHz: number; depth: number },
): Signal {
  return applyEnvelope(signal, (timeSec) => 1 + depth * computeSine(rateHz * timeSec));
}

function renderBladeTone(context: SynthesisContext): Signal {
  const tone = createSilence(context);
  HARMONIC_GAINS.forEach((gain, index) => {
    const harmonic = renderSweep(context, () => (index + 1) * BLADE_PASS_HZ);
    // Random phases keep the harmonics from summing to a buzzing pulse train.
    addToLoop(tone, harmonic, { gain, startSec: context.random.drawUniform([0, 1]) });
  });
  return tone;
}

/** An oscillating fan: the blade-pass tone and its harmonics, in airflow that the blades chop. */
export const fan: SoundDefinition = {
  sampleRateHz: 16_000,
  durationSec: 30,
  renderLoop(context) {
    const airflow = renderPinkNoise(context, { lowHz: 170, highHz: 2400 });
    const rotor = mixLayers([
      { signal: applyTremolo(airflow, { rateHz: BLADE_PASS_HZ, depth: 0.3 }), levelDb: 0 },
      { signal: renderBladeTone(context), levelDb: -4 },
    ]);
    const unbalancedRotor = applyTremolo(rotor, { rateHz: ROTATION_HZ, depth: 0.1 });
    return applyTremolo(unbalancedRotor, { rateHz: HEAD_SWING_HZ, depth: 0.12 });
  },
};
