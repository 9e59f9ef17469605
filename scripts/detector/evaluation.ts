import { createRandomSource } from '@dev/audio/synthesis';
import type { ScoreModel } from '~/domain/audio/classifier';
import { computeShare } from '~/domain/audio/signal/statistics';
import { createSoundDetector } from '~/domain/audio/soundDetector';
import type { SoundKind } from '~/domain/audio/types';
import type { Clip } from './clips';
import { detectSounds, LEVEL_OFFSET_DB, splitIntoBuffers } from './detectSounds';
import { buildTestScene } from './scenes';

export const FOLD_COUNT = 10;

interface SceneResult {
  label: Clip['label'];
  kinds: SoundKind[];
}

/** Deals the sources of each label to the folds in turn. */
export function assignFolds(clips: readonly Clip[]): Record<string, number> {
  const foldsBySource: Record<string, number> = {};
  const sourceCounts = { snore: 0, breathing: 0, talk: 0, movement: 0, noise: 0 };
  for (const { source, label } of clips)
    foldsBySource[source] ??= sourceCounts[label]++ % FOLD_COUNT;
  return foldsBySource;
}

function computeF1(results: readonly SceneResult[], kind: SoundKind): number {
  const expected = results.filter(({ label }) => label === kind);
  const detected = results.filter(({ kinds }) => kinds.includes(kind));
  const truePositiveCount = detected.filter(({ label }) => label === kind).length;
  return (2 * truePositiveCount) / (expected.length + detected.length);
}

function computeDetectionRate(
  results: readonly SceneResult[],
  labels: Clip['label'][],
  kinds: SoundKind[],
): number {
  return computeShare(
    results.filter(({ label }) => labels.includes(label)),
    (result) => result.kinds.some((kind) => kinds.includes(kind)),
  );
}

/** Runs the app's detector on one scene per clip, and returns each metric as text. */
export function evaluateClips(
  clips: readonly Clip[],
  snrDb: number,
  getModel: (clip: Clip) => ScoreModel,
): Record<string, string> {
  const results = clips.map((clip, index) => {
    // Training scenes use the non-negative seeds.
    const scene = buildTestScene(clip.audio, snrDb, createRandomSource(-1 - index));
    const detector = createSoundDetector({ levelOffsetDb: LEVEL_OFFSET_DB, model: getModel(clip) });
    const sounds = detectSounds(detector, splitIntoBuffers(scene));
    return { label: clip.label, kinds: sounds.map(({ kind }) => kind) };
  });
  const activityKinds: SoundKind[] = ['movement', 'noise'];
  return {
    snoreF1: computeF1(results, 'snore').toFixed(3),
    talkF1: computeF1(results, 'talk').toFixed(3),
    movementRecall: computeDetectionRate(results, ['movement'], ['movement']).toFixed(3),
    falseActivity: computeDetectionRate(results, ['snore', 'breathing'], activityKinds).toFixed(3),
    noiseAsActivity: computeDetectionRate(results, ['noise'], activityKinds).toFixed(3),
    noiseAsMovement: computeDetectionRate(results, ['noise'], ['movement']).toFixed(3),
  };
}
