import {
  convertToPcm,
  mixSignal,
  synthesizeBreath,
  synthesizeKnock,
  synthesizeRoomNoise,
  synthesizeRustle,
  synthesizeSnoring,
  synthesizeSpeech,
  type SignalOptions,
} from '@dev/audio/signals';
import { detectSounds, splitIntoBuffers } from '@scripts/detector/detectSounds';
import { createSoundDetector } from '~/domain/audio/soundDetector';
import type { PcmBuffer } from '~/domain/audio/types';

/** Looping the room's noise is much faster than synthesising all of it. */
const ROOM_LOOP_SEC = 2.03;

export interface Cue {
  synthesizeSound(options: SignalOptions): Float32Array;
  startSec: number;
  durationSec: number;
  levelDbfs?: number;
}

export const SNORING: Cue = { synthesizeSound: synthesizeSnoring, startSec: 4, durationSec: 20 };
export const SPEECH: Cue = { synthesizeSound: synthesizeSpeech, startSec: 4, durationSec: 3 };
export const RUSTLE: Cue = { synthesizeSound: synthesizeRustle, startSec: 4, durationSec: 1.5 };
export const KNOCK: Cue = { synthesizeSound: synthesizeKnock, startSec: 4, durationSec: 0.5 };
export const BREATH: Cue = { synthesizeSound: synthesizeBreath, startSec: 4, durationSec: 1.3 };
export const SINGLE_SNORE: Cue = { ...SNORING, durationSec: 1.2 };

export function repeatCue(cue: Cue, startsSec: number[]): Cue[] {
  return startsSec.map((startSec) => ({ ...cue, startSec }));
}

export function repeatSignal(loop: Float32Array, length: number): Float32Array {
  const signal = new Float32Array(length);
  for (let offset = 0; offset < length; offset += loop.length) {
    signal.set(loop.subarray(0, length - offset), offset);
  }
  return signal;
}

/** Mixes the cues at -35 dBFS into a -60 dBFS room. */
export function buildScene(
  cues: Cue[],
  { sampleRate = 16_000, gainDb = 0, trailingSec = 4 } = {},
): PcmBuffer {
  const endSec = Math.max(0, ...cues.map((cue) => cue.startSec + cue.durationSec)) + trailingSec;
  const room = synthesizeRoomNoise({
    sampleRate,
    durationSec: ROOM_LOOP_SEC,
    levelDbfs: -60 + gainDb,
    seed: 100,
  });
  const signal = repeatSignal(room, Math.round(endSec * sampleRate));
  cues.forEach(({ synthesizeSound, startSec, durationSec, levelDbfs = -35 }, index) => {
    const options = { sampleRate, durationSec, levelDbfs: levelDbfs + gainDb, seed: index + 1 };
    mixSignal(signal, synthesizeSound(options), startSec * sampleRate);
  });
  return { samples: convertToPcm(signal), sampleRate };
}

export function createDetector() {
  return createSoundDetector({ levelOffsetDb: 90 });
}

export function analyzeScene(scene: PcmBuffer, detector = createDetector()) {
  return detectSounds(detector, splitIntoBuffers(scene));
}

export function detectKinds(cues: Cue[], detector = createDetector()) {
  return analyzeScene(buildScene(cues), detector).map((sound) => sound.kind);
}
