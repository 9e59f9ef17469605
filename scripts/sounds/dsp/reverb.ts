import FFT from 'fft.js';

import { createDecayEnvelope } from './curves';
import { applyFirstOrderLowPass } from './filters';
import { mixLayers } from './mixing';
import { renderWhiteNoise } from './noise';
import { applyEnvelope, createSilence, type Signal } from './signal';
import type { SynthesisContext } from './types';

const BUILD_UP_SEC = 0.02;
const DAMPING_CUTOFF_HZ = 3500;

function computeSpectrum(fft: FFT, signal: Signal): number[] {
  const paddedSamples = new Float64Array(fft.size);
  paddedSamples.set(signal.samples);
  const spectrum = fft.createComplexArray();
  fft.realTransform(spectrum, paddedSamples);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

/** Circular convolution: the response to the loop's last samples continues at its start. */
export function convolveLoop(loop: Signal, impulseResponse: Signal): Signal {
  const outputLength = loop.samples.length + impulseResponse.samples.length;
  const fft = new FFT(2 ** Math.ceil(Math.log2(outputLength)));
  const input = computeSpectrum(fft, loop);
  const response = computeSpectrum(fft, impulseResponse);
  const product = fft.createComplexArray();
  // fft.js interleaves real and imaginary parts.
  for (let index = 0; index < product.length; index += 2) {
    product[index] = input[index] * response[index] - input[index + 1] * response[index + 1];
    product[index + 1] = input[index] * response[index + 1] + input[index + 1] * response[index];
  }
  const complexOutput = fft.createComplexArray();
  fft.inverseTransform(complexOutput, product);

  const output = createSilence(loop);
  for (let index = 0; index < outputLength; index++) {
    output.samples[index % loop.samples.length] += complexOutput[2 * index];
  }
  return output;
}

/** Adds diffuse reflections at `levelDb` relative to the direct sound. */
export function applyReverb(
  context: SynthesisContext,
  loop: Signal,
  { decaySec, levelDb }: { decaySec: number; levelDb: number },
): Signal {
  const noise = renderWhiteNoise({ ...context, durationSec: decaySec });
  const impulseResponse = applyEnvelope(
    applyFirstOrderLowPass(noise, DAMPING_CUTOFF_HZ),
    createDecayEnvelope({ attackSec: BUILD_UP_SEC, decaySec }),
  );
  return mixLayers([
    { signal: loop, levelDb: 0 },
    { signal: convolveLoop(loop, impulseResponse), levelDb },
  ]);
}
