import type { FeatureName, Features } from './features/measureFeatures';
import { THRESHOLDS } from './thresholds';

export type ScoreName = 'snore' | 'talk' | 'movement' | 'breath';
export type BurstClass = ScoreName | 'other';

export interface WeightedSum {
  bias: number;
  weights: Partial<Features>;
}

export type ScoreModel = Record<ScoreName, WeightedSum>;

/** A burst that fails a class's condition is not of that class, whatever its score. */
export const NECESSARY_CONDITIONS: Record<ScoreName, (features: Features) => boolean> = {
  snore: ({ pulseSec, lowFrequencyShare }) =>
    pulseSec > THRESHOLDS.minSnoreSec &&
    pulseSec < THRESHOLDS.maxSnoreSec &&
    lowFrequencyShare >= THRESHOLDS.minSnoreLowFrequencyShare,
  talk: ({ durationSec, voiceBandShare }) =>
    durationSec > THRESHOLDS.minTalkSec && voiceBandShare >= THRESHOLDS.minTalkVoiceBandShare,
  movement: ({ durationSec }) =>
    durationSec > THRESHOLDS.minMovementSec && durationSec < THRESHOLDS.maxBurstSec,
  breath: () => true,
};

/** In order of precedence. */
const MIN_SCORES: [ScoreName, number][] = [
  ['talk', THRESHOLDS.minTalkScore],
  ['snore', THRESHOLDS.minSnoreScore],
  ['movement', THRESHOLDS.minMovementScore],
  ['breath', THRESHOLDS.minBreathScore],
];

function computeScore({ bias, weights }: WeightedSum, features: Features): number {
  return Object.entries(weights).reduce(
    (score, [name, weight]) => score + weight * features[name as FeatureName],
    bias,
  );
}

export function classifyBurst(features: Features, model: ScoreModel): BurstClass {
  const match = MIN_SCORES.find(
    ([name, minScore]) =>
      NECESSARY_CONDITIONS[name](features) && computeScore(model[name], features) >= minScore,
  );
  return match?.[0] ?? 'other';
}
