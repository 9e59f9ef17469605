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
  movement: ({ durationSec, voicedShare }) =>
    voicedShare <= THRESHOLDS.maxMovementVoicedShare && durationSec > THRESHOLDS.minMovementSec,
  breath: () => true,
};

function computeScore({ bias, weights }: WeightedSum, features: Features): number {
  return Object.entries(weights).reduce(
    (score, [name, weight]) => score + weight * features[name as FeatureName],
    bias,
  );
}

/** `followsBreath` is true when a breath or snore ended at most one breath period earlier. */
export function classifyBurst(
  features: Features,
  model: ScoreModel,
  followsBreath: boolean,
): BurstClass {
  const scoreClass = (name: ScoreName): number =>
    NECESSARY_CONDITIONS[name](features) ? computeScore(model[name], features) : -Infinity;
  if (scoreClass('talk') >= THRESHOLDS.minTalkScore) return 'talk';
  if (scoreClass('snore') >= THRESHOLDS.minSnoreScore) return 'snore';
  const breathScore = scoreClass('breath');
  const minMovementScore = Math.max(
    THRESHOLDS.minMovementScore,
    breathScore - THRESHOLDS.maxBreathLeadScore,
  );
  if (scoreClass('movement') >= minMovementScore) return 'movement';
  const minBreathScore = followsBreath ? THRESHOLDS.minNextBreathScore : THRESHOLDS.minBreathScore;
  return breathScore >= minBreathScore ? 'breath' : 'other';
}
