import { createRandomSource } from '@dev/audio/synthesis';
import type { Burst } from '~/domain/audio/bursts';
import { createBurstStream } from '~/domain/audio/burstStream';
import { type Features, measureFeatures } from '~/domain/audio/features/measureFeatures';
import type { PcmBuffer } from '~/domain/audio/types';
import { calculateSum } from '~/domain/statistics';
import type { Clip } from './clips';
import { buildTrainingScene } from './scenes';

const SCENES_PER_CLIP = 10;
/** Clips of one source resemble each other, so 16 of them count as much as 8 unrelated ones. */
const SOURCE_WEIGHT_EXPONENT = -0.25;

/** One burst of a training scene, with the label of the whole clip. */
export interface Example extends Pick<Clip, 'label' | 'source'> {
  features: Features;
  weight: number;
  /** Amplitude relative to the scene's strongest burst. */
  prominence: number;
}

function listBursts({ samples, sampleRate }: PcmBuffer, isPlaybackActive = false): Burst[] {
  const bursts: Burst[] = [];
  const stream = createBurstStream({
    sampleRate,
    originSec: 0,
    isPlaybackActive: () => isPlaybackActive,
    onBurst: (burst) => bursts.push(burst),
  });
  stream.addSamples(samples);
  stream.flushBurst();
  return bursts;
}

/** A clip's label describes its strong bursts, so they share the scene's weight by amplitude. */
function listSceneExamples(
  scene: PcmBuffer,
  { label, source }: Clip,
  sceneWeight: number,
): Example[] {
  const bursts = listBursts(scene);
  const amplitudes = bursts.map(({ frames }) =>
    Math.sqrt(calculateSum(frames.map((frame) => frame.power))),
  );
  return bursts.map((burst, index) => ({
    label,
    source,
    features: measureFeatures(burst),
    weight: (sceneWeight * amplitudes[index]) / calculateSum(amplitudes),
    prominence: amplitudes[index] / Math.max(...amplitudes),
  }));
}

export function listExamples(clips: readonly Clip[]): Example[] {
  return clips.flatMap((clip, clipIndex) => {
    const getRandom = createRandomSource(clipIndex);
    const sourceSize = clips.filter(({ source }) => source === clip.source).length;
    const sceneWeight = sourceSize ** SOURCE_WEIGHT_EXPONENT;
    return Array.from({ length: SCENES_PER_CLIP }, () =>
      listSceneExamples(buildTrainingScene(clip.audio, getRandom), clip, sceneWeight),
    ).flat();
  });
}
