import { createRandomCurve } from '@scripts/sounds/dsp/curves';
import { renderRandomEvents } from '@scripts/sounds/dsp/events';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderNoiseBurst, renderPinkNoise } from '@scripts/sounds/dsp/noise';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import { applyEnvelope, type Signal } from '@scripts/sounds/dsp/signal';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

const REFLECTIONS = { decaySec: 0.25, levelDb: -10 };

function renderFlames(context: SynthesisContext): Signal {
  const noise = renderPinkNoise(context, {
    lowHz: 100,
    highHz: createRandomCurve(context, { intervalSec: 0.3, range: [450, 1100] }),
  });
  return applyEnvelope(noise, createRandomCurve(context, { intervalSec: 0.11, range: [0.55, 1] }));
}

function renderSteam(context: SynthesisContext): Signal {
  const noise = renderPinkNoise(context, { lowHz: 2000, highHz: 8000 });
  return applyEnvelope(noise, createRandomCurve(context, { intervalSec: 0.6, range: [0.3, 1] }));
}

function renderCrackles(context: SynthesisContext): Signal {
  const { random } = context;
  const activity = createRandomCurve(context, { intervalSec: 0.13, range: [0.35, 1] });
  return renderRandomEvents(context, {
    ratePerSec: 90,
    density: (timeSec) => activity(timeSec) ** 4,
    gainRange: [0.05, 1],
    renderEvent: () =>
      renderNoiseBurst(context, {
        attackSec: 0.0001,
        decaySec: random.drawLogUniform([0.003, 0.018]),
        centerHz: random.drawLogUniform([1400, 6500]),
        qualityFactor: 1.2,
      }),
  });
}

function renderPops(context: SynthesisContext): Signal {
  return renderRandomEvents(context, {
    ratePerSec: 1.6,
    gainRange: [0.35, 1],
    renderEvent: () =>
      renderNoiseBurst(context, {
        attackSec: 0.0002,
        decaySec: 0.04,
        centerHz: context.random.drawLogUniform([600, 2200]),
        qualityFactor: 3,
      }),
  });
}

/** Flickering flames, hissing steam, clusters of crackles and the pops of splitting wood. */
export const campfire: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 38,
  renderLoop: (context) =>
    mixLayers([
      { signal: renderFlames(context), levelDb: 0 },
      { signal: renderSteam(context), levelDb: -13 },
      { signal: applyReverb(context, renderCrackles(context), REFLECTIONS), levelDb: -4 },
      { signal: applyReverb(context, renderPops(context), REFLECTIONS), levelDb: -8 },
    ]),
};
