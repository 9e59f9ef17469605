import { computeSine, renderSignal } from '@scripts/sounds/dsp/signal';

export function renderSine({ frequencyHz = 1000, sampleRateHz = 16_000, durationSec = 1 } = {}) {
  return renderSignal({ sampleRateHz, durationSec }, (timeSec) =>
    computeSine(frequencyHz * timeSec),
  );
}

export function createSignal(samples: number[], sampleRateHz = 1) {
  return {
    sampleRateHz,
    durationSec: samples.length / sampleRateHz,
    samples: Float64Array.from(samples),
  };
}
