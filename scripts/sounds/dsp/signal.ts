export interface SignalFormat {
  sampleRateHz: number;
  durationSec: number;
}

/** Mono audio with a full scale of 1. */
export interface Signal extends SignalFormat {
  samples: Float64Array;
}

/** A parameter as a function of time. */
export type Curve = (timeSec: number) => number;

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function computeSine(phaseCycles: number): number {
  return Math.sin(2 * Math.PI * phaseCycles);
}

/** Maps any integer, negative ones included, into the range 0 to `length` - 1. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

export function createSilence({ sampleRateHz, durationSec }: SignalFormat): Signal {
  const samples = new Float64Array(Math.round(sampleRateHz * durationSec));
  return { sampleRateHz, durationSec, samples };
}

/** Calls `transform` once per sample, in order, so it may carry state between samples. */
export function mapSamples(
  signal: Signal,
  transform: (sample: number, index: number) => number,
): Signal {
  const samples = signal.samples.slice();
  for (let index = 0; index < samples.length; index++) {
    samples[index] = transform(samples[index], index);
  }
  return { ...signal, samples };
}

export function renderSignal(format: SignalFormat, waveform: Curve): Signal {
  return mapSamples(createSilence(format), (_, index) => waveform(index / format.sampleRateHz));
}

export function applyEnvelope(signal: Signal, envelope: Curve): Signal {
  return mapSamples(signal, (sample, index) => sample * envelope(index / signal.sampleRateHz));
}

/** Adds `source` to `loop` in place. Samples past the loop's end wrap around to its start. */
export function addToLoop(loop: Signal, source: Signal, { startSec = 0, gain = 1 } = {}): void {
  const startIndex = Math.round(startSec * loop.sampleRateHz);
  source.samples.forEach((sample, index) => {
    loop.samples[wrapIndex(startIndex + index, loop.samples.length)] += gain * sample;
  });
}
