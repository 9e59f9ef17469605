import { drawJitteredTimesSec } from '@scripts/sounds/dsp/events';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise } from '@scripts/sounds/dsp/noise';
import { applyReverb, convolveLoop } from '@scripts/sounds/dsp/reverb';
import { addToLoop, createSilence, type Signal } from '@scripts/sounds/dsp/signal';
import { renderBubble, renderStrike, type Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

const JAR_FUNDAMENTAL_HZ = 820;

/** Air modes of the buried jar. They are fixed; each drop excites those near its own pitch. */
const JAR_CAVITY: Timbre = {
  attackSec: 0.001,
  modes: [
    { frequencyRatio: 0.46, gain: 0.8, decaySec: 1.6 },
    { frequencyRatio: 1, gain: 0.8, decaySec: 2.4 },
    { frequencyRatio: 1.33, gain: 0.9, decaySec: 2.4 },
    { frequencyRatio: 1.52, gain: 1, decaySec: 2.2 },
    { frequencyRatio: 1.79, gain: 1, decaySec: 2.1 },
    { frequencyRatio: 2.04, gain: 1, decaySec: 1.9 },
    { frequencyRatio: 2.41, gain: 1, decaySec: 1.7 },
    { frequencyRatio: 2.7, gain: 1, decaySec: 1.5 },
    { frequencyRatio: 3.09, gain: 0.9, decaySec: 1.2 },
    { frequencyRatio: 3.62, gain: 0.8, decaySec: 1 },
  ],
};

/** Three points on the jar's rim drip at their own rates. */
const DRIP_SOURCES = [
  { eventCount: 23, jitterSec: 1.3, gain: 1 },
  { eventCount: 31, jitterSec: 1.2, gain: 0.7 },
  { eventCount: 53, jitterSec: 0.9, gain: 0.35 },
];

function renderDrops(context: SynthesisContext): Signal {
  const loop = createSilence(context);
  for (const source of DRIP_SOURCES) {
    for (const startSec of drawJitteredTimesSec(context, source)) {
      const radiusMm = context.random.drawLogUniform([1.3, 3.6]);
      const bubble = renderBubble(context, { radiusMm, pitchRise: 0.3 });
      addToLoop(loop, bubble, { startSec, gain: source.gain });
    }
  }
  return loop;
}

/** 水琴窟: drops fall into a pool inside a buried jar, which rings like a small bell. */
export const waterHarp: SoundDefinition = {
  sampleRateHz: 16_000,
  durationSec: 48,
  renderLoop(context) {
    const drops = renderDrops(context);
    const ringing = convolveLoop(drops, renderStrike(context, JAR_FUNDAMENTAL_HZ, JAR_CAVITY));
    return mixLayers([
      { signal: ringing, levelDb: 0 },
      { signal: applyReverb(context, drops, { decaySec: 1.1, levelDb: -2 }), levelDb: -9 },
      { signal: renderPinkNoise(context, { lowHz: 120, highHz: 1000 }), levelDb: -17 },
    ]);
  },
};
