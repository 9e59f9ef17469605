import { measureLoudnessLufs, normalizeLoudness } from '@scripts/sounds/dsp/loudness';
import { applyEnvelope, createSilence } from '@scripts/sounds/dsp/signal';
import { renderSine } from '@tests/scripts/sounds/signals';

it.each([16_000, 24_000, 48_000])(
  'measures the BS.1770 reference tone within 0.1 LU of -3.01 LUFS at %d Hz',
  (sampleRateHz) => {
    const tone = renderSine({ frequencyHz: 997, sampleRateHz });

    expect(Math.abs(measureLoudnessLufs(tone) + 3.01)).toBeLessThan(0.1);
  },
);

it('excludes a quiet passage from the loudness', () => {
  const tone = applyEnvelope(renderSine({ durationSec: 6 }), (timeSec) => (timeSec < 3 ? 1 : 0.01));

  expect(measureLoudnessLufs(tone)).toBeCloseTo(-3, 0);
});

it('refuses to normalise silence', () => {
  const silence = createSilence({ sampleRateHz: 8000, durationSec: 1 });

  expect(() => normalizeLoudness(silence, -23)).toThrow('no 0.4 s block above -70 LUFS');
});
