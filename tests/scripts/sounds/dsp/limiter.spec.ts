import { limitPeaks } from '@scripts/sounds/dsp/limiter';
import { measurePeakDb } from '@scripts/sounds/measurements';
import { createSignal } from '@tests/scripts/sounds/signals';

const LOOP_WITH_INITIAL_PEAK = createSignal([2, ...Array(999).fill(0.5)], 1000);

it('lowers a peak to the ceiling', () => {
  expect(measurePeakDb(limitPeaks(LOOP_WITH_INITIAL_PEAK, -2))).toBeCloseTo(-2);
});

it('leaves samples far from a peak unchanged', () => {
  expect(limitPeaks(LOOP_WITH_INITIAL_PEAK, 0).samples[500]).toBe(0.5);
});

it('lowers the gain at the end of the loop ahead of a peak at its start', () => {
  expect(limitPeaks(LOOP_WITH_INITIAL_PEAK, 0).samples[999]).toBeCloseTo(0.3);
});
