import { createRandomCurve } from '@scripts/sounds/dsp/curves';
import { applyLowPass, applyResonance } from '@scripts/sounds/dsp/filters';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderNoiseBurst, renderPinkNoise, renderWhiteNoise } from '@scripts/sounds/dsp/noise';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import { addToLoop, applyEnvelope, createSilence, type Signal } from '@scripts/sounds/dsp/signal';
import { renderStrike, type Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

const RAIL_LENGTH_M = 25;
const RAIL_COUNT = 22;
const SPEED_M_PER_SEC = 13.75;

/** The two bogies at a coupling, each with axles 2.1 m apart (ガタン、ゴトン). */
const AXLES = [
  { positionM: 0, resonanceHz: 150, gain: 0.7 },
  { positionM: 2.1, resonanceHz: 165, gain: 1 },
  { positionM: 6.2, resonanceHz: 118, gain: 0.6 },
  { positionM: 8.3, resonanceHz: 128, gain: 0.85 },
];

const BOGIE_FRAME: Timbre = {
  attackSec: 0.006,
  modes: [
    { frequencyRatio: 0.55, gain: 0.6, decaySec: 0.5 },
    { frequencyRatio: 1, gain: 1, decaySec: 0.35 },
    { frequencyRatio: 2.3, gain: 0.8, decaySec: 0.2 },
    { frequencyRatio: 3.7, gain: 0.8, decaySec: 0.22 },
    { frequencyRatio: 5.9, gain: 0.5, decaySec: 0.16 },
  ],
};
const CLACK_FREQUENCY_RATIO = 5;
const CABIN_CUTOFF_HZ = 2200;

function renderJointImpacts(
  context: SynthesisContext,
  renderImpact: (resonanceHz: number) => Signal,
): Signal {
  const { random } = context;
  const loop = createSilence(context);
  for (let railIndex = 0; railIndex < RAIL_COUNT; railIndex++) {
    // The loop starts in the middle of a rail, between two groups of impacts.
    const jointPositionM = (railIndex + 0.5) * RAIL_LENGTH_M;
    const jointGain = random.drawUniform([0.7, 1]);
    for (const { positionM, resonanceHz, gain } of AXLES) {
      addToLoop(loop, renderImpact(resonanceHz * random.drawUniform([0.96, 1.04])), {
        startSec: (jointPositionM + positionM) / SPEED_M_PER_SEC,
        gain: gain * jointGain,
      });
    }
  }
  return applyReverb(context, applyLowPass(loop, CABIN_CUTOFF_HZ), { decaySec: 0.5, levelDb: -9 });
}

function renderRollingNoise(context: SynthesisContext): Signal {
  const noise = renderPinkNoise(context, { lowHz: 60, highHz: 1100 });
  return applyEnvelope(noise, createRandomCurve(context, { intervalSec: 0.9, range: [0.75, 1] }));
}

/** Inside a sleeping car at about 50 km/h on jointed track. */
export const nightTrain: SoundDefinition = {
  sampleRateHz: 16_000,
  durationSec: (RAIL_COUNT * RAIL_LENGTH_M) / SPEED_M_PER_SEC,
  renderLoop(context) {
    const thuds = renderJointImpacts(context, (resonanceHz) =>
      renderStrike(context, resonanceHz, BOGIE_FRAME),
    );
    const clacks = renderJointImpacts(context, (resonanceHz) =>
      renderNoiseBurst(context, {
        attackSec: 0.005,
        decaySec: 0.26,
        centerHz: CLACK_FREQUENCY_RATIO * resonanceHz,
        qualityFactor: 1.5,
      }),
    );
    const wheelResonance = applyResonance(renderWhiteNoise(context), {
      centerHz: 560,
      qualityFactor: 5,
    });
    return mixLayers([
      { signal: thuds, levelDb: -1 },
      { signal: clacks, levelDb: -1 },
      { signal: renderRollingNoise(context), levelDb: 0 },
      { signal: wheelResonance, levelDb: -9 },
    ]);
  },
};
