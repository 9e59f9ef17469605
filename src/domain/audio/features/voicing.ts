// Features of harmonicity and pitch.
import type { Frame } from '~/domain/audio/frames';
import { computeShare, mapPairs } from '~/domain/audio/signal/statistics';
import { THRESHOLDS } from '~/domain/audio/thresholds';
import type { Segment } from './segment';

const { abs, log2, sqrt } = Math;

function isVoiced(frame: Frame): boolean {
  return frame.harmonicity > THRESHOLDS.voicedHarmonicity;
}

function hasSpeechPitch(frame: Frame): boolean {
  const { minSpeechPitchHz, maxSpeechPitchHz } = THRESHOLDS;
  return isVoiced(frame) && frame.pitchHz >= minSpeechPitchHz && frame.pitchHz <= maxSpeechPitchHz;
}

function isPitchGlide(earlier: Frame, later: Frame): boolean {
  const stepOctaves = abs(log2(later.pitchHz / earlier.pitchHz));
  return (
    hasSpeechPitch(earlier) &&
    hasSpeechPitch(later) &&
    stepOctaves > THRESHOLDS.minGlideOctaves &&
    stepOctaves < THRESHOLDS.maxGlideOctaves
  );
}

export function measureVoicedShare({ activeFrames }: Segment): number {
  return computeShare(activeFrames, isVoiced);
}

/** Cats, babies, dogs and sirens are pitched above adult speech. */
export function measureHighPitchShare({ activeFrames }: Segment): number {
  return computeShare(
    activeFrames,
    (frame) => isVoiced(frame) && frame.pitchHz > THRESHOLDS.maxSpeechPitchHz,
  );
}

/** A voice glides between pitches; a motor holds one, and noise jumps at random. */
export function measurePitchMovement({ frames }: Segment): number {
  return sqrt(computeShare(mapPairs(frames, 1, isPitchGlide), Boolean));
}
