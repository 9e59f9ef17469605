import {
  createDecayEnvelope,
  createRandomCurve,
  createSmoothCurve,
} from '@scripts/sounds/dsp/curves';
import { drawJitteredTimesSec } from '@scripts/sounds/dsp/events';
import { applyLowPass } from '@scripts/sounds/dsp/filters';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise } from '@scripts/sounds/dsp/noise';
import { interpolateRange, type Range } from '@scripts/sounds/dsp/random';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import {
  addToLoop,
  applyEnvelope,
  convertDbToGain,
  createSilence,
  type Signal,
} from '@scripts/sounds/dsp/signal';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

import { rain } from './rain';

const RAIN_CUTOFF_HZ = 2800;
const ROLL_COUNT = 5;
/** Sound from each section of the lightning channel arrives separately. */
const ARRIVALS_PER_ROLL = 18;
const ARRIVAL_SPREAD_SEC = 9;
// Later arrivals have travelled farther, so the air has absorbed more of their treble.
const FIRST_TO_LAST_CUTOFF_HZ: Range = [750, 260];
/** Evenly spaced over a roll. It builds up first, because a sudden onset would wake a sleeper. */
const ROLL_LEVELS_DB = [-14, 0, -3, -2, -7, -10, -16];

function renderArrival(context: SynthesisContext, cutoffHz: number): Signal {
  const attackSec = context.random.drawUniform([0.06, 0.3]);
  const decaySec = context.random.drawUniform([1.5, 4]);
  const noise = renderPinkNoise(
    { ...context, durationSec: attackSec + decaySec },
    { lowHz: 55, highHz: cutoffHz },
  );
  return applyEnvelope(noise, createDecayEnvelope({ attackSec, decaySec }));
}

function renderThunder(context: SynthesisContext): Signal {
  const { random } = context;
  const loop = createSilence(context);
  const rollLevelDb = createSmoothCurve(ROLL_LEVELS_DB, ARRIVAL_SPREAD_SEC);
  for (const rollTimeSec of drawJitteredTimesSec(context, {
    eventCount: ROLL_COUNT,
    jitterSec: 5,
  })) {
    for (let index = 0; index < ARRIVALS_PER_ROLL; index++) {
      const fraction = (index + random.drawUniform([0, 1])) / ARRIVALS_PER_ROLL;
      const delaySec = fraction * ARRIVAL_SPREAD_SEC;
      addToLoop(loop, renderArrival(context, interpolateRange(FIRST_TO_LAST_CUTOFF_HZ, fraction)), {
        startSec: rollTimeSec + delaySec,
        gain: convertDbToGain(rollLevelDb(delaySec)) * random.drawUniform([0.55, 1]),
      });
    }
  }
  const roughness = createRandomCurve(context, { intervalSec: 0.045, range: [0.2, 1] });
  return applyReverb(context, applyEnvelope(loop, roughness), { decaySec: 3.5, levelDb: -7 });
}

/** Rolls of thunder several kilometres away, without the initial crack, over light rain. */
export const distantThunder: SoundDefinition = {
  sampleRateHz: 16_000,
  durationSec: 70,
  renderLoop: (context) =>
    mixLayers([
      { signal: renderThunder(context), levelDb: 0 },
      { signal: applyLowPass(rain.renderLoop(context), RAIN_CUTOFF_HZ), levelDb: -7 },
    ]),
};
