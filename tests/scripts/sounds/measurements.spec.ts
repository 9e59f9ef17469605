import { applyEnvelope } from '@scripts/sounds/dsp/signal';
import {
  measurePeakDb,
  measureSeamLevelChangeDb,
  measureSeamStepRatio,
} from '@scripts/sounds/measurements';

import { createSignal, renderSine } from './signals';

it('measures a negative peak', () => {
  expect(measurePeakDb(createSignal([0.01, -0.1]))).toBeCloseTo(-20);
});

it('reports a large seam step for a tone cut at its crest', () => {
  expect(measureSeamStepRatio(renderSine({ frequencyHz: 100.25 }))).toBeGreaterThan(30);
});

it('reports 20 dB across the seam of a loop that ends at a tenth of its amplitude', () => {
  const loop = applyEnvelope(renderSine(), (timeSec) => (timeSec < 0.5 ? 1 : 0.1));

  expect(measureSeamLevelChangeDb(loop)).toBeCloseTo(20);
});
