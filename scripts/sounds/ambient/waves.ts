import {
  createDecayEnvelope,
  createRandomCurve,
  type DecayShape,
} from '@scripts/sounds/dsp/curves';
import { drawJitteredTimesSec } from '@scripts/sounds/dsp/events';
import type { FrequencyBand } from '@scripts/sounds/dsp/filters';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise } from '@scripts/sounds/dsp/noise';
import { addToLoop, applyEnvelope, createSilence, type Signal } from '@scripts/sounds/dsp/signal';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

interface WavePhase extends DecayShape {
  /** Time from the start of the wave. */
  delaySec: number;
  band: FrequencyBand;
  levelDb: number;
}

const WAVE_COUNT = 6;

const SWELL: WavePhase = {
  delaySec: 0,
  attackSec: 2.6,
  decaySec: 12,
  band: { lowHz: 70, highHz: 450 },
  levelDb: -4,
};
const BREAK: WavePhase = {
  delaySec: 1.7,
  attackSec: 1.4,
  decaySec: 14,
  band: { lowHz: 250, highHz: 1800 },
  levelDb: 0,
};
const WASH: WavePhase = {
  delaySec: 2.2,
  attackSec: 1.8,
  decaySec: 16,
  band: { lowHz: 900, highHz: 4500 },
  levelDb: -2,
};
const BACKWASH: WavePhase = {
  delaySec: 4,
  attackSec: 2.2,
  decaySec: 11,
  band: { lowHz: 2400, highHz: 7500 },
  levelDb: -9,
};

interface Wave {
  startSec: number;
  gain: number;
}

function renderPhase(context: SynthesisContext, waves: readonly Wave[], phase: WavePhase): Signal {
  const loop = createSilence(context);
  for (const { startSec, gain } of waves) {
    const attackSec = phase.attackSec * context.random.drawUniform([0.8, 1.2]);
    const noise = renderPinkNoise(
      { ...context, durationSec: attackSec + phase.decaySec },
      phase.band,
    );
    const surge = applyEnvelope(noise, createDecayEnvelope({ ...phase, attackSec }));
    addToLoop(loop, surge, { startSec: startSec + phase.delaySec, gain });
  }
  const turbulence = createRandomCurve(context, { intervalSec: 0.12, range: [0.75, 1] });
  return applyEnvelope(loop, turbulence);
}

/** Each wave swells, breaks, washes up the beach and drains, moving up in frequency as it goes. */
export const waves: SoundDefinition = {
  sampleRateHz: 22_050,
  durationSec: 50,
  renderLoop(context) {
    const waveSet = drawJitteredTimesSec(context, { eventCount: WAVE_COUNT, jitterSec: 2 }).map(
      (startSec) => ({ startSec, gain: context.random.drawUniform([0.75, 1]) }),
    );
    return mixLayers([
      { signal: renderPinkNoise(context, { lowHz: 100, highHz: 1100 }), levelDb: -7 },
      ...[SWELL, BREAK, WASH, BACKWASH].map((phase) => ({
        signal: renderPhase(context, waveSet, phase),
        levelDb: phase.levelDb,
      })),
    ]);
  },
};
