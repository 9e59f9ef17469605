import { createPitchEstimator } from '~/domain/audio/signal/pitch';
import { createResampler } from '~/domain/audio/signal/resampler';
import {
  ANALYSIS_RATE,
  BAND_COUNT,
  createSpectrumAnalyzer,
  FRAME_LENGTH,
} from '~/domain/audio/signal/spectrum';

function resampleTones(frequenciesHz: number[], sampleRate: number): Float64Array {
  const input = Int16Array.from({ length: sampleRate / 10 }, (_, index) =>
    frequenciesHz.reduce(
      (sum, frequencyHz) => sum + 1000 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
      0,
    ),
  );
  return createResampler(sampleRate, ANALYSIS_RATE).resampleBlock(input, FRAME_LENGTH);
}

it.each([8000, 16_000, 44_100, 48_000])('keeps a 1 kHz tone from %i Hz in bin 40', (sampleRate) => {
  const binPowers = createSpectrumAnalyzer()(resampleTones([1000], sampleRate));

  expect(binPowers.indexOf(Math.max(...binPowers))).toBe(40);
});

it('attenuates a 12 kHz tone by more than 30 dB before it can alias', () => {
  expect(Math.max(...resampleTones([12_000], 48_000))).toBeLessThan(31);
});

it.each([110, 220, 440])('estimates a pitch of %i Hz without its fundamental', (pitchHz) => {
  const harmonicsHz = [2, 3, 4, 5].map((harmonic) => harmonic * pitchHz);
  const binPowers = createSpectrumAnalyzer()(resampleTones(harmonicsHz, 48_000));

  const pitch = createPitchEstimator()(binPowers, new Array(BAND_COUNT).fill(0));

  expect(pitch.pitchHz).toBeCloseTo(pitchHz, -1);
});
