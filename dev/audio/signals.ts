import {
  computeSineEnvelope,
  createLowPassFilter,
  createPulseTrain,
  createRandomSource,
  createResonator,
  normalizeLevel,
} from './synthesis';

const { exp, floor, max, min, round, sqrt } = Math;

export interface SignalOptions {
  sampleRate: number;
  durationSec: number;
  /** RMS level of the sound, pauses excluded. */
  levelDbfs: number;
  seed: number;
}

const PCM_MAX = 32767;
const BREATH_PERIOD_SEC = 4;
const SNORE_BURST_SEC = 1.2;
/** F1, F2 and F3 of the Japanese vowels a, i, o, e and u. */
const VOWEL_FORMANTS_HZ = [
  [780, 1250, 2600],
  [300, 2250, 3000],
  [480, 850, 2600],
  [480, 1950, 2600],
  [340, 1350, 2350],
];

/** Steady noise whose spectrum falls with frequency, like ventilation. */
export function synthesizeRoomNoise(options: SignalOptions): Float32Array {
  const { sampleRate, levelDbfs, seed } = options;
  const getRandom = createRandomSource(seed);
  const filterLow = createLowPassFilter(60, sampleRate);
  const filterMiddle = createLowPassFilter(400, sampleRate);
  const filterHigh = createLowPassFilter(2500, sampleRate);
  const signal = allocateSignal(options);
  for (let index = 0; index < signal.length; index++) {
    const white = getRandom(-1, 1);
    signal[index] = 6 * filterLow(white) + 2 * filterMiddle(white) + filterHigh(white);
  }
  return normalizeLevel(signal, levelDbfs);
}

/** One burst of soft-palate flutter every 4 s, starting at 0 s. */
export function synthesizeSnoring(options: SignalOptions): Float32Array {
  const { sampleRate, durationSec, levelDbfs, seed } = options;
  const getRandom = createRandomSource(seed);
  const getPulse = createPulseTrain(sampleRate);
  const filterPharynx = createResonator(getRandom(140, 200), 120, sampleRate);
  const filterMouth = createResonator(getRandom(600, 900), 400, sampleRate);
  const airflowGain = 4 / sqrt(sampleRate);
  const signal = allocateSignal(options);
  for (let startSec = 0; startSec + SNORE_BURST_SEC <= durationSec; startSec += BREATH_PERIOD_SEC) {
    const burst = selectRange(signal, startSec, SNORE_BURST_SEC, sampleRate);
    const flutterHz = getRandom(40, 60);
    for (let index = 0; index < burst.length; index++) {
      const source = getPulse(flutterHz) + airflowGain * getRandom(-1, 1) - flutterHz / sampleRate;
      const sample = filterPharynx(source) + 0.15 * filterMouth(source);
      burst[index] = sample * computeSineEnvelope(index / burst.length);
    }
  }
  return normalizeLevel(signal, levelDbfs);
}

/** One breath: even turbulence through two broad resonances of the airway. */
export function synthesizeBreath(options: SignalOptions): Float32Array {
  const { sampleRate, levelDbfs, seed } = options;
  const getRandom = createRandomSource(seed);
  const filterThroat = createResonator(getRandom(400, 1300), getRandom(250, 700), sampleRate);
  const filterNose = createResonator(getRandom(1700, 3200), getRandom(250, 700), sampleRate);
  const signal = allocateSignal(options);
  for (let index = 0; index < signal.length; index++) {
    const noise = filterNose(filterThroat(getRandom(-1, 1)));
    signal[index] = noise * computeSineEnvelope(index / signal.length);
  }
  return normalizeLevel(signal, levelDbfs);
}

/** About six syllables a second, with changing vowels and a moving pitch. */
export function synthesizeSpeech(options: SignalOptions): Float32Array {
  const { sampleRate, durationSec, levelDbfs, seed } = options;
  const getRandom = createRandomSource(seed);
  const getPulse = createPulseTrain(sampleRate);
  const filterGlottis = createLowPassFilter(300, sampleRate);
  const basePitchHz = getRandom(120, 200);
  const signal = allocateSignal(options);
  let startPitchHz = basePitchHz;
  for (let startSec = 0, syllableIndex = 0; startSec < durationSec; syllableIndex++) {
    const syllableSec = getRandom(0.12, 0.22);
    const syllable = selectRange(signal, startSec, syllableSec, sampleRate);
    const endPitchHz = basePitchHz * (1 + (-1) ** syllableIndex * getRandom(0.05, 0.15));
    const [filterF1, filterF2, filterF3] = VOWEL_FORMANTS_HZ[
      syllableIndex % VOWEL_FORMANTS_HZ.length
    ].map((formantHz) => createResonator(formantHz, 120, sampleRate));
    for (let index = 0; index < syllable.length; index++) {
      const progress = index / syllable.length;
      const pitchHz = startPitchHz + (endPitchHz - startPitchHz) * progress;
      const source = filterGlottis(getPulse(pitchHz) - pitchHz / sampleRate);
      syllable[index] = filterF3(filterF2(filterF1(source))) * sqrt(computeSineEnvelope(progress));
    }
    startPitchHz = endPitchHz;
    startSec += syllableSec + getRandom(0, 0.05);
  }
  return normalizeLevel(signal, levelDbfs);
}

/** Broadband friction noise with an uneven envelope, like bedding. */
export function synthesizeRustle(options: SignalOptions): Float32Array {
  const { sampleRate, levelDbfs, seed } = options;
  const getRandom = createRandomSource(seed);
  const filterUpperEdge = createResonator(3500, 4000, sampleRate);
  const filterLowerEdge = createLowPassFilter(300, sampleRate);
  const smoothFriction = createLowPassFilter(30, sampleRate);
  const frictionStepLength = round(0.04 * sampleRate);
  const signal = allocateSignal(options);
  let friction = 0;
  for (let index = 0; index < signal.length; index++) {
    if (index % frictionStepLength === 0) friction = getRandom(0.25, 1);
    const noise = filterUpperEdge(getRandom(-1, 1));
    const gain = smoothFriction(friction) * sqrt(computeSineEnvelope(index / signal.length));
    signal[index] = (noise - filterLowerEdge(noise)) * gain;
  }
  return normalizeLevel(signal, levelDbfs);
}

/** One impact on wood: an instant attack, then a decay of about 40 dB over `durationSec`. */
export function synthesizeKnock(options: SignalOptions): Float32Array {
  const { sampleRate, levelDbfs, seed } = options;
  const getRandom = createRandomSource(seed);
  const filterPanel = createResonator(getRandom(200, 320), 60, sampleRate);
  const signal = allocateSignal(options);
  for (let index = 0; index < signal.length; index++) {
    signal[index] = filterPanel(getRandom(-1, 1)) * exp((-5 * index) / signal.length);
  }
  return normalizeLevel(signal, levelDbfs);
}

/** Adds `signal` to `target` at `offsetSamples`. Samples outside `target` are dropped. */
export function mixSignal(target: Float32Array, signal: Float32Array, offsetSamples: number): void {
  const offset = round(offsetSamples);
  const endIndex = min(target.length, offset + signal.length);
  for (let index = max(0, offset); index < endIndex; index++) {
    target[index] += signal[index - offset];
  }
}

/** Converts samples in [-1, 1] to 16-bit PCM, clipping the ones outside that range. */
export function convertToPcm(signal: Float32Array): Int16Array {
  const samples = new Int16Array(signal.length);
  for (let index = 0; index < signal.length; index++) {
    // Math.round branches on the fraction, which makes it several times slower on noise.
    samples[index] = floor(PCM_MAX * max(-1, min(1, signal[index])) + 0.5);
  }
  return samples;
}

function allocateSignal({ sampleRate, durationSec }: SignalOptions): Float32Array {
  return new Float32Array(round(sampleRate * durationSec));
}

function selectRange(
  signal: Float32Array,
  startSec: number,
  durationSec: number,
  sampleRate: number,
): Float32Array {
  return signal.subarray(
    round(startSec * sampleRate),
    round((startSec + durationSec) * sampleRate),
  );
}
