import {
  convertToPcm,
  mixSignal,
  type SignalOptions,
  synthesizeKnock,
  synthesizeRoomNoise,
  synthesizeRustle,
  synthesizeSnoring,
  synthesizeSpeech,
} from '@dev/audio/signals';
import type { PcmBuffer } from '~/domain/audio/types';
import { MINUTE_MS, SECOND_MS } from '~/domain/time/units';

const SAMPLE_RATE = 16_000;
const ROOM_LEVEL_DBFS = -60;
const SOUND_LEVEL_DBFS = -35;
const LOUD_LEVEL_DBFS = -22;

interface SoundCue {
  synthesize: (options: SignalOptions) => Float32Array;
  startsSec: number[];
  durationSec: number;
  levelDbfs?: number;
}

/** The sounds that each kind of minute adds to the room's noise. */
const CUES_BY_SCENE = {
  quiet: [],
  snoring: [{ synthesize: synthesizeSnoring, startsSec: [0], durationSec: 60 }],
  talking: [{ synthesize: synthesizeSpeech, startsSec: [20], durationSec: 3 }],
  knock: [{ synthesize: synthesizeKnock, startsSec: [30], durationSec: 0.5 }],
  turning: [{ synthesize: synthesizeRustle, startsSec: [25], durationSec: 1.5 }],
  restless: [
    { synthesize: synthesizeRustle, startsSec: [2, 10, 18, 26, 34, 42], durationSec: 1.5 },
  ],
  awake: [
    {
      synthesize: synthesizeRustle,
      startsSec: [4, 14],
      durationSec: 1.5,
      levelDbfs: LOUD_LEVEL_DBFS,
    },
    { synthesize: synthesizeSpeech, startsSec: [30], durationSec: 4, levelDbfs: LOUD_LEVEL_DBFS },
  ],
} satisfies Record<string, SoundCue[]>;

export type AudioScene = keyof typeof CUES_BY_SCENE;

const pcmByScene = new Map<AudioScene, Int16Array>();

function synthesizeMinute(cues: SoundCue[]): Int16Array {
  const signal = synthesizeRoomNoise({
    sampleRate: SAMPLE_RATE,
    durationSec: 60,
    levelDbfs: ROOM_LEVEL_DBFS,
    seed: 1,
  });
  for (const { synthesize, startsSec, durationSec, levelDbfs = SOUND_LEVEL_DBFS } of cues) {
    startsSec.forEach((startSec, index) => {
      const sound = synthesize({
        sampleRate: SAMPLE_RATE,
        durationSec,
        levelDbfs,
        seed: index + 1,
      });
      mixSignal(signal, sound, startSec * SAMPLE_RATE);
    });
  }
  return convertToPcm(signal);
}

/** Returns the second of `scene` that starts at the time `at`; a scene repeats every minute. */
export function getScenePcm(scene: AudioScene, at: number): PcmBuffer {
  const samples = pcmByScene.get(scene) ?? synthesizeMinute(CUES_BY_SCENE[scene]);
  pcmByScene.set(scene, samples);
  const startIndex = Math.floor((at % MINUTE_MS) / SECOND_MS) * SAMPLE_RATE;
  return {
    samples: samples.subarray(startIndex, startIndex + SAMPLE_RATE),
    sampleRate: SAMPLE_RATE,
  };
}
