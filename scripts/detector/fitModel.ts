import {
  NECESSARY_CONDITIONS,
  type ScoreModel,
  type ScoreName,
  type WeightedSum,
} from '~/domain/audio/classifier';
import type { FeatureName } from '~/domain/audio/features/measureFeatures';
import { calculateSum } from '~/domain/statistics';
import type { Example } from './examples';
import { fitLogisticRegression, type Observation } from './logisticRegression';

/** Share of the total weight that a score's positive examples get. */
const POSITIVE_SHARE = 0.3;
const SIGNIFICANT_DIGITS = 4;

interface ScoreDefinition {
  positiveLabels: Example['label'][];
  /** Weaker bursts of a positive clip are left out: in a snoring clip they are exhalations. */
  minProminence: number;
  featureNames: FeatureName[];
}

/** Telling snoring from breathing, and both from activity, matters most to the stages. */
const LABEL_WEIGHTS: Record<Example['label'], number> = {
  snore: 2,
  breathing: 2,
  talk: 1,
  movement: 1,
  noise: 1,
};

const SCORE_DEFINITIONS: Record<ScoreName, ScoreDefinition> = {
  snore: {
    positiveLabels: ['snore'],
    minProminence: 0.5,
    featureNames: [
      'lengthDeviation',
      'pulseLengthDeviation',
      'pulseSec',
      'sustain',
      'temporalCentroid',
      'trebleJitter',
      'bassTrebleCorrelation',
      'bassDb',
      'lowMidDb',
      'midDb',
      'flatnessDb',
      'resonance',
      'lowResonance',
      'highResonance',
      'tonality',
      'formantStability',
      'diversity',
      'flutter',
      'roughness',
      'impulsiveness',
    ],
  },
  talk: {
    positiveLabels: ['talk'],
    minProminence: 0.3,
    featureNames: [
      'attackDb',
      'temporalCentroid',
      'modulationDepth',
      'trebleJitter',
      'bassTrebleCorrelation',
      'flatnessDb',
      'resonance',
      'flux',
      'diversity',
      'drift',
      'centroidMovement',
      'highPitchShare',
      'pitchMovement',
      'flutter',
      'roughness',
    ],
  },
  movement: {
    positiveLabels: ['movement'],
    minProminence: 0.3,
    featureNames: [
      'lengthDeviation',
      'attackDb',
      'temporalCentroid',
      'modulationDepth',
      'unevenness',
      'trebleJitter',
      'resonance',
      'highResonance',
      'drift',
      'voicedShare',
      'pitchMovement',
      'flutter',
      'roughness',
    ],
  },
  breath: {
    positiveLabels: ['snore', 'breathing'],
    minProminence: 0,
    featureNames: [
      'lengthDeviation',
      'pulseLengthDeviation',
      'pulseSec',
      'sustain',
      'attackDb',
      'unevenness',
      'trebleJitter',
      'bassTrebleCorrelation',
      'bassDb',
      'lowMidDb',
      'highMidDb',
      'lowFrequencyShare',
      'flatnessDb',
      'lowResonance',
      'highResonance',
      'tonality',
      'formantStability',
      'flux',
      'drift',
      'highPitchShare',
    ],
  },
};

function roundWeight(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

function fitScore(name: ScoreName, examples: readonly Example[]): WeightedSum {
  const { positiveLabels, minProminence, featureNames } = SCORE_DEFINITIONS[name];

  function listObservations(isPositive: boolean, totalWeight: number): Observation[] {
    const members = examples.filter(
      ({ label, features, prominence }) =>
        positiveLabels.includes(label) === isPositive &&
        (!isPositive || prominence >= minProminence) &&
        NECESSARY_CONDITIONS[name](features),
    );
    const weights = members.map(({ label, weight }) => weight * LABEL_WEIGHTS[label]);
    const scale = totalWeight / calculateSum(weights);
    return members.map(({ features }, index) => ({
      inputs: featureNames.map((featureName) => features[featureName]),
      isPositive,
      weight: scale * weights[index],
    }));
  }

  const { bias, coefficients } = fitLogisticRegression([
    ...listObservations(true, POSITIVE_SHARE),
    ...listObservations(false, 1 - POSITIVE_SHARE),
  ]);
  const entries = featureNames.map((featureName, index) => [
    featureName,
    roundWeight(coefficients[index]),
  ]);
  return { bias: roundWeight(bias), weights: Object.fromEntries(entries) };
}

export function fitModel(examples: readonly Example[]): ScoreModel {
  return {
    snore: fitScore('snore', examples),
    talk: fitScore('talk', examples),
    movement: fitScore('movement', examples),
    breath: fitScore('breath', examples),
  };
}
