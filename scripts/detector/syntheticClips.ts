import {
  convertToPcm,
  synthesizeBreath,
  synthesizeKnock,
  synthesizeRustle,
  synthesizeSnoring,
  synthesizeSpeech,
  type SignalOptions,
} from '@dev/audio/signals';
import {
  computeSineEnvelope,
  createLowPassFilter,
  createRandomSource,
  createResonator,
  normalizeLevel,
  type RandomSource,
} from '@dev/audio/synthesis';
import type { Clip } from './clips';

const SAMPLE_RATE = 16_000;

interface Recipe {
  label: Clip['label'];
  synthesizeSignal(options: SignalOptions): Float32Array;
  durationRangeSec: [number, number];
  clipCount: number;
}

/** Returns a gain that glides to a new value, up to `depthDb` below 1, `rateHz` times a second. */
function createRandomGain(rateHz: number, depthDb: number, getRandom: RandomSource): () => number {
  const smoothGain = createLowPassFilter(rateHz, SAMPLE_RATE);
  let targetGain = 0.5;
  return () => {
    if (getRandom(0, SAMPLE_RATE) < rateHz) targetGain = 10 ** (-getRandom(0, depthDb) / 20);
    return smoothGain(targetGain);
  };
}

/**
 * Fabric of a random weight: stick-slip friction without resonances, whose level varies from
 * stroke to stroke and from fibre to fibre, over the low thumps of folds.
 */
function synthesizeFabric({ durationSec, levelDbfs, seed }: SignalOptions): Float32Array {
  const getRandom = createRandomSource(seed);
  const filterUpperEdge = createLowPassFilter(500 * 2 ** getRandom(0, 4), SAMPLE_RATE);
  const filterLowerEdge = createLowPassFilter(60 * 2 ** getRandom(0, 5), SAMPLE_RATE);
  const filterThump = createResonator(getRandom(30, 160), getRandom(150, 450), SAMPLE_RATE);
  const thumpLevel = 2 ** getRandom(-2, 4.5);
  const getStrokeGain = createRandomGain(getRandom(3, 14), getRandom(6, 26), getRandom);
  const getFibreGain = createRandomGain(30 * 2 ** getRandom(0, 3.5), getRandom(3, 18), getRandom);
  const getThumpGain = createRandomGain(getRandom(6, 20), 25, getRandom);
  const envelopeExponent = getRandom(0.2, 1.5);
  const signal = new Float32Array(Math.round(durationSec * SAMPLE_RATE));
  for (let index = 0; index < signal.length; index++) {
    const noise = filterUpperEdge(getRandom(-1, 1));
    const friction = getFibreGain() * (noise - filterLowerEdge(noise));
    const thump = thumpLevel * getThumpGain() * filterThump(getRandom(-1, 1));
    const envelope = computeSineEnvelope(index / signal.length) ** envelopeExponent;
    signal[index] = envelope * getStrokeGain() * (friction + thump);
  }
  return normalizeLevel(signal, levelDbfs);
}

/** A passing vehicle or distant thunder: as low and as gradual as a snore, but aperiodic. */
function synthesizeRumble({ durationSec, levelDbfs, seed }: SignalOptions): Float32Array {
  const getRandom = createRandomSource(seed);
  const filterRumble = createResonator(getRandom(50, 250), getRandom(100, 400), SAMPLE_RATE);
  const length = Math.round(durationSec * SAMPLE_RATE);
  const signal = new Float32Array(length).map(
    (_, index) => filterRumble(getRandom(-1, 1)) * computeSineEnvelope(index / length),
  );
  return normalizeLevel(signal, levelDbfs);
}

const RECIPES: Recipe[] = [
  { label: 'noise', synthesizeSignal: synthesizeRumble, durationRangeSec: [1, 5], clipCount: 12 },
  {
    label: 'breathing',
    synthesizeSignal: synthesizeBreath,
    durationRangeSec: [0.6, 2.5],
    clipCount: 20,
  },
  {
    label: 'movement',
    synthesizeSignal: synthesizeFabric,
    durationRangeSec: [0.5, 4],
    clipCount: 30,
  },
  {
    label: 'movement',
    synthesizeSignal: synthesizeRustle,
    durationRangeSec: [0.6, 3],
    clipCount: 4,
  },
  { label: 'snore', synthesizeSignal: synthesizeSnoring, durationRangeSec: [2, 3], clipCount: 4 },
  { label: 'talk', synthesizeSignal: synthesizeSpeech, durationRangeSec: [1.5, 5], clipCount: 4 },
  { label: 'noise', synthesizeSignal: synthesizeKnock, durationRangeSec: [0.2, 1], clipCount: 16 },
];

/** Recordings of bedding are scarce, so most of these clips are movement. */
export function synthesizeClips(): Clip[] {
  return RECIPES.flatMap(({ label, synthesizeSignal, durationRangeSec, clipCount }, recipeIndex) =>
    Array.from({ length: clipCount }, (_, clipIndex) => {
      const seed = 1000 * (recipeIndex + 1) + clipIndex;
      const durationSec = createRandomSource(-seed)(...durationRangeSec);
      const signal = synthesizeSignal({
        sampleRate: SAMPLE_RATE,
        durationSec,
        levelDbfs: -30,
        seed,
      });
      const audio = { samples: convertToPcm(signal), sampleRate: SAMPLE_RATE };
      return { file: `synthetic-${seed}`, label, source: synthesizeSignal.name, audio };
    }),
  );
}
