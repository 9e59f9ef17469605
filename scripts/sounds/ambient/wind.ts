import { createRandomCurve, createSmoothCurve } from '@scripts/sounds/dsp/curves';
import { applyResonance, type Resonance } from '@scripts/sounds/dsp/filters';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise, renderWhiteNoise } from '@scripts/sounds/dsp/noise';
import { applyEnvelope, type Curve, type Signal } from '@scripts/sounds/dsp/signal';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

/** Evenly spaced over the loop; the last value repeats the first. */
const GUST_SPEEDS_M_PER_SEC = [6, 8.5, 6.5, 5, 7.5, 10, 6, 7, 5, 9, 8, 5.5, 6];
const REFERENCE_SPEED_M_PER_SEC = 10;
/** A cylinder sheds vortices at the frequency: Strouhal number * speed / diameter. */
const STROUHAL_NUMBER = 0.2;

function createWindSpeed(context: SynthesisContext): Curve {
  const gusts = createSmoothCurve(GUST_SPEEDS_M_PER_SEC, context.durationSec);
  const turbulence = createRandomCurve(context, { intervalSec: 0.7, range: [0.93, 1.07] });
  return (timeSec) => gusts(timeSec) * turbulence(timeSec);
}

function applySpeedGain(signal: Signal, windSpeed: Curve, exponent: number): Signal {
  return applyEnvelope(
    signal,
    (timeSec) => (windSpeed(timeSec) / REFERENCE_SPEED_M_PER_SEC) ** exponent,
  );
}

function renderAirflow(context: SynthesisContext): Signal {
  const windSpeed = createWindSpeed(context);
  const noise = renderPinkNoise(context, {
    lowHz: 110,
    highHz: (timeSec) => (1300 * windSpeed(timeSec)) / REFERENCE_SPEED_M_PER_SEC,
  });
  return applySpeedGain(noise, windSpeed, 1.2);
}

function renderAeolianTone(
  context: SynthesisContext,
  { diameterM }: { diameterM: number },
): Signal {
  const windSpeed = createWindSpeed(context);
  const resonance: Resonance = {
    centerHz: (timeSec) => (STROUHAL_NUMBER * windSpeed(timeSec)) / diameterM,
    qualityFactor: 22,
  };
  return applySpeedGain(applyResonance(renderWhiteNoise(context), resonance), windSpeed, 1.5);
}

function renderLeaves(context: SynthesisContext): Signal {
  const noise = renderPinkNoise(context, { lowHz: 1800, highHz: 5500 });
  const flutter = createRandomCurve(context, { intervalSec: 0.03, range: [0.4, 1] });
  return applySpeedGain(applyEnvelope(noise, flutter), createWindSpeed(context), 3);
}

/** Wind in trees: level, brightness and the pitch of the tones from twigs follow the gusts. */
export const wind: SoundDefinition = {
  sampleRateHz: 16_000,
  durationSec: 48,
  renderLoop: (context) =>
    mixLayers([
      { signal: renderAirflow(context), levelDb: 0 },
      { signal: renderAeolianTone(context, { diameterM: 0.0032 }), levelDb: -1 },
      { signal: renderAeolianTone(context, { diameterM: 0.0019 }), levelDb: -7 },
      { signal: renderLeaves(context), levelDb: -10 },
    ]),
};
