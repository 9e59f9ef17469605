import { createRandomCurve } from '@scripts/sounds/dsp/curves';
import { renderRandomEvents } from '@scripts/sounds/dsp/events';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise } from '@scripts/sounds/dsp/noise';
import type { Range } from '@scripts/sounds/dsp/random';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import type { Signal } from '@scripts/sounds/dsp/signal';
import { renderBubble } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

interface BubblePopulation {
  ratePerSec: number;
  radiusMm: Range;
  /** Eddies trap air in bursts of about this length. */
  burstSec: number;
}

const SPRAY: BubblePopulation = { ratePerSec: 1800, radiusMm: [0.5, 1.6], burstSec: 0.05 };
const RIPPLES: BubblePopulation = { ratePerSec: 520, radiusMm: [1.4, 4.5], burstSec: 0.08 };
const GURGLES: BubblePopulation = { ratePerSec: 80, radiusMm: [4, 10], burstSec: 0.16 };

function renderBubbles(context: SynthesisContext, population: BubblePopulation): Signal {
  const { random } = context;
  const turbulence = createRandomCurve(context, {
    intervalSec: population.burstSec,
    range: [0.2, 1],
  });
  return renderRandomEvents(context, {
    ratePerSec: population.ratePerSec,
    density: (timeSec) => turbulence(timeSec) ** 2,
    gainRange: [0.06, 1],
    renderEvent: () =>
      renderBubble(context, {
        radiusMm: random.drawLogUniform(population.radiusMm),
        pitchRise: random.drawUniform([0.1, 0.7]),
      }),
  });
}

/** A brook. Nearly all the sound of running water comes from resonating air bubbles. */
export const stream: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 32,
  renderLoop(context) {
    const water = mixLayers([
      { signal: renderBubbles(context, SPRAY), levelDb: -7 },
      { signal: renderBubbles(context, RIPPLES), levelDb: 0 },
      { signal: renderBubbles(context, GURGLES), levelDb: -4 },
      { signal: renderPinkNoise(context, { lowHz: 250, highHz: 5000 }), levelDb: -8 },
    ]);
    return applyReverb(context, water, { decaySec: 0.4, levelDb: -11 });
  },
};
