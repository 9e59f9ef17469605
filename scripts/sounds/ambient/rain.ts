import { createRandomCurve } from '@scripts/sounds/dsp/curves';
import { renderRandomEvents } from '@scripts/sounds/dsp/events';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderNoiseBurst, renderPinkNoise } from '@scripts/sounds/dsp/noise';
import type { Range } from '@scripts/sounds/dsp/random';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import type { Signal } from '@scripts/sounds/dsp/signal';
import { renderBubble } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

interface Surface {
  ratePerSec: number;
  resonanceHz: Range;
  decaySec: number;
}

const GROUND: Surface = { ratePerSec: 1400, resonanceHz: [900, 6000], decaySec: 0.006 };
const LEAVES: Surface = { ratePerSec: 45, resonanceHz: [500, 2800], decaySec: 0.022 };

function renderImpacts(context: SynthesisContext, surface: Surface): Signal {
  return renderRandomEvents(context, {
    ratePerSec: surface.ratePerSec,
    density: createRandomCurve(context, { intervalSec: 3, range: [0.65, 1] }),
    gainRange: [0.1, 1],
    renderEvent: () =>
      renderNoiseBurst(context, {
        attackSec: 0.0003,
        decaySec: surface.decaySec,
        centerHz: context.random.drawLogUniform(surface.resonanceHz),
        qualityFactor: 2,
      }),
  });
}

function renderPuddleBubbles(context: SynthesisContext): Signal {
  return renderRandomEvents(context, {
    ratePerSec: 14,
    gainRange: [0.15, 1],
    renderEvent: () =>
      renderBubble(context, {
        radiusMm: context.random.drawLogUniform([0.7, 2.6]),
        pitchRise: 0.4,
      }),
  });
}

/** Steady rain: distant drops merge into a hiss; near ones hit the ground, leaves and puddles. */
export const rain: SoundDefinition = {
  sampleRateHz: 32_000,
  durationSec: 34,
  renderLoop(context) {
    const rainfall = mixLayers([
      { signal: renderPinkNoise(context, { lowHz: 180, highHz: 6000 }), levelDb: -2 },
      { signal: renderImpacts(context, GROUND), levelDb: 0 },
      { signal: renderImpacts(context, LEAVES), levelDb: -5 },
      { signal: renderPuddleBubbles(context), levelDb: -12 },
    ]);
    return applyReverb(context, rainfall, { decaySec: 0.5, levelDb: -5 });
  },
};
