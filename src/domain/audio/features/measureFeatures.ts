import type { Burst } from '~/domain/audio/bursts';
import { HOP_SEC } from '~/domain/audio/signal/spectrum';
import {
  measureAttackDb,
  measureBassTrebleCorrelation,
  measureBreathLengthDeviation,
  measureModulationDepth,
  measureSustain,
  measureTemporalCentroid,
  measureTrebleJitter,
  measureUnevenness,
} from './envelope';
import { buildSegment, type Segment } from './segment';
import {
  measureCentroidMovement,
  measureDiversity,
  measureDrift,
  measureFlux,
  measureFormantStability,
} from './spectralChange';
import {
  measureBandShare,
  measureBandShareDb,
  measureFlatnessDb,
  measureResonance,
  measureTonality,
} from './spectralShape';
import { measureHighPitchShare, measurePitchMovement, measureVoicedShare } from './voicing';
import { measureFlutter, measureImpulsiveness, measureRoughness } from './waveform';

const FEATURE_FUNCTIONS = {
  durationSec: ({ whole }) => whole.frames.length * HOP_SEC,
  voiceBandShare: ({ whole }) => measureBandShare(whole, 125, 4000),
  lengthDeviation: ({ whole }) => measureBreathLengthDeviation(whole),
  attackDb: ({ whole }) => measureAttackDb(whole),
  modulationDepth: ({ whole }) => measureModulationDepth(whole),
  unevenness: ({ whole }) => measureUnevenness(whole),
  trebleJitter: ({ whole }) => measureTrebleJitter(whole),
  bassTrebleCorrelation: ({ whole }) => measureBassTrebleCorrelation(whole),
  flux: ({ whole }) => measureFlux(whole),
  diversity: ({ whole }) => measureDiversity(whole),
  centroidMovement: ({ whole }) => measureCentroidMovement(whole),
  resonance: ({ whole }) => measureResonance(whole, 0, 6000),
  highPitchShare: ({ whole }) => measureHighPitchShare(whole),
  pitchMovement: ({ whole }) => measurePitchMovement(whole),
  pulseSec: ({ pulse }) => pulse.frames.length * HOP_SEC,
  lowFrequencyShare: ({ pulse }) => measureBandShare(pulse, 0, 1000),
  pulseLengthDeviation: ({ pulse }) => measureBreathLengthDeviation(pulse),
  sustain: ({ pulse }) => measureSustain(pulse),
  temporalCentroid: ({ pulse }) => measureTemporalCentroid(pulse),
  bassDb: ({ pulse }) => measureBandShareDb(pulse, 50, 125),
  lowMidDb: ({ pulse }) => measureBandShareDb(pulse, 275, 500),
  midDb: ({ pulse }) => measureBandShareDb(pulse, 1000, 2000),
  highMidDb: ({ pulse }) => measureBandShareDb(pulse, 2000, 3500),
  flatnessDb: ({ pulse }) => measureFlatnessDb(pulse),
  lowResonance: ({ pulse }) => measureResonance(pulse, 200, 1000),
  highResonance: ({ pulse }) => measureResonance(pulse, 1000, 5000),
  tonality: ({ pulse }) => measureTonality(pulse),
  drift: ({ pulse }) => measureDrift(pulse),
  formantStability: ({ pulse }) => measureFormantStability(pulse),
  voicedShare: ({ pulse }) => measureVoicedShare(pulse),
  flutter: ({ pulse }) => measureFlutter(pulse),
  roughness: ({ pulse }) => measureRoughness(pulse),
  impulsiveness: ({ pulse }) => measureImpulsiveness(pulse),
} satisfies Record<string, (segments: { whole: Segment; pulse: Segment }) => number>;

export type FeatureName = keyof typeof FEATURE_FUNCTIONS;
export type Features = Record<FeatureName, number>;

/** Every feature is a duration or a ratio, so none depends on the microphone's gain. */
export function measureFeatures({ frames, pulseFrames }: Burst): Features {
  const whole = buildSegment(frames);
  const pulse = pulseFrames.length === frames.length ? whole : buildSegment(pulseFrames);
  return Object.fromEntries(
    Object.entries(FEATURE_FUNCTIONS).map(([name, measureFeature]) => [
      name,
      measureFeature({ whole, pulse }),
    ]),
  ) as Features;
}
