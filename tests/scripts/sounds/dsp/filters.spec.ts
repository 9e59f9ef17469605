import { applyFirstOrderLowPass, applyHighPass, applyLowPass } from '@scripts/sounds/dsp/filters';
import { measurePeakDb } from '@scripts/sounds/measurements';
import { renderSine } from '@tests/scripts/sounds/signals';

it.each([
  { name: 'low-pass', applyFilter: applyLowPass, cutoffHz: 20, expectedDb: -40 },
  {
    name: 'first-order low-pass',
    applyFilter: applyFirstOrderLowPass,
    cutoffHz: 20,
    expectedDb: -20,
  },
  { name: 'high-pass', applyFilter: applyHighPass, cutoffHz: 800, expectedDb: -24 },
])(
  'passes 200 Hz at $expectedDb dB through a $name at $cutoffHz Hz',
  ({ applyFilter, cutoffHz, expectedDb }) => {
    const output = applyFilter(renderSine({ frequencyHz: 200 }), cutoffHz);

    expect(measurePeakDb(output)).toBeCloseTo(expectedDb, 0);
  },
);

it('filters the first cycle of a loop like every later cycle', () => {
  const { samples } = applyLowPass(renderSine({ frequencyHz: 100, sampleRateHz: 1000 }), 50);

  expect(samples[0]).toBeCloseTo(samples[500], 9);
});
