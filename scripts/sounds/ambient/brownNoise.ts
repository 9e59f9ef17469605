import { applyFirstOrderLowPass } from '@scripts/sounds/dsp/filters';
import { renderWhiteNoise } from '@scripts/sounds/dsp/noise';
import type { SoundDefinition } from '@scripts/sounds/dsp/types';

/** A lower corner would move most of the loudness below the range of a phone speaker. */
const CORNER_HZ = 160;

/** Noise that falls by 6 dB per octave above the corner frequency. */
export const brownNoise: SoundDefinition = {
  sampleRateHz: 16_000,
  durationSec: 30,
  renderLoop: (context) => applyFirstOrderLowPass(renderWhiteNoise(context), CORNER_HZ),
};
