import { createRandomCurve } from '@scripts/sounds/dsp/curves';
import { drawJitteredTimesSec } from '@scripts/sounds/dsp/events';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise } from '@scripts/sounds/dsp/noise';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import { addToLoop, applyEnvelope, createSilence, type Signal } from '@scripts/sounds/dsp/signal';
import { renderStrike, type Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

// A bell's modes are inharmonic. Its uneven wall splits each one into a pair that beats.
const IRON_BELL: Timbre = {
  attackSec: 0.001,
  modes: [
    { frequencyRatio: 1, gain: 1, decaySec: 6 },
    { frequencyRatio: 1.0016, gain: 0.4, decaySec: 6 },
    { frequencyRatio: 2.61, gain: 0.3, decaySec: 2.4 },
    { frequencyRatio: 2.615, gain: 0.15, decaySec: 2.4 },
    { frequencyRatio: 4.73, gain: 0.1, decaySec: 0.7 },
  ],
};

const GLASS_BELL: Timbre = {
  attackSec: 0.0005,
  modes: [
    { frequencyRatio: 1, gain: 1, decaySec: 1.5 },
    { frequencyRatio: 1.004, gain: 0.5, decaySec: 1.3 },
    { frequencyRatio: 2.32, gain: 0.45, decaySec: 0.6 },
    { frequencyRatio: 3.87, gain: 0.2, decaySec: 0.25 },
  ],
};

interface Chime {
  fundamentalHz: number;
  timbre: Timbre;
  gustCount: number;
}

const IRON_CHIME: Chime = { fundamentalHz: 2090, timbre: IRON_BELL, gustCount: 10 };
const GLASS_CHIME: Chime = { fundamentalHz: 2790, timbre: GLASS_BELL, gustCount: 8 };
const MINIMUM_STRIKE_GAIN = 0.3;

/** After each gust the clapper rebounds, striking more softly until it no longer reaches. */
function renderChime(context: SynthesisContext, chime: Chime): Signal {
  const { random } = context;
  const strike = renderStrike(context, chime.fundamentalHz, chime.timbre);
  const loop = createSilence(context);
  const gustTimesSec = drawJitteredTimesSec(context, {
    eventCount: chime.gustCount,
    jitterSec: 2.5,
  });
  for (const gustTimeSec of gustTimesSec) {
    let startSec = gustTimeSec;
    let gain = random.drawUniform([0.7, 1]);
    while (gain > MINIMUM_STRIKE_GAIN) {
      addToLoop(loop, strike, { startSec, gain });
      startSec += random.drawLogUniform([0.16, 0.9]);
      gain *= random.drawUniform([0.6, 0.9]);
    }
  }
  return applyReverb(context, loop, { decaySec: 0.8, levelDb: -14 });
}

function renderBreeze(context: SynthesisContext): Signal {
  const noise = renderPinkNoise(context, { lowHz: 140, highHz: 1200 });
  return applyEnvelope(noise, createRandomCurve(context, { intervalSec: 2, range: [0.5, 1] }));
}

/** 風鈴: an iron bell and a glass bell in a light breeze. */
export const windChimes: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 42,
  renderLoop: (context) =>
    mixLayers([
      { signal: renderChime(context, IRON_CHIME), levelDb: 0 },
      { signal: renderChime(context, GLASS_CHIME), levelDb: -4 },
      { signal: renderBreeze(context), levelDb: -11 },
    ]),
};
