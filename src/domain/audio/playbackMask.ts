import { ALARM_SOUND_IDS, type SoundId } from '~/domain/sound/catalog';
import type { Burst } from './bursts';
import { convertPowerToDb } from './signal/decibels';
import { computeSum } from './signal/statistics';
import { THRESHOLDS } from './thresholds';

export interface PlaybackMask {
  setSound(soundId: SoundId | null, timeSec: number): void;
  /** Returns true when the app's own playback can account for `burst`. */
  isMasked(burst: Burst): boolean;
}

export function measureRiseDb({ pulseFrames }: Burst): number {
  const ratios = pulseFrames.map((frame) => frame.power / computeSum(frame.floorPowers));
  return convertPowerToDb(computeSum(ratios.sort((left, right) => right - left).slice(0, 25)) / 25);
}

export function createPlaybackMask(): PlaybackMask {
  let playingId: SoundId | null = null;
  let settledAtSec = 0;
  return {
    setSound(soundId, timeSec) {
      if (soundId === playingId) return;
      playingId = soundId;
      settledAtSec = timeSec + (soundId ? THRESHOLDS.floorWindowSec : 1);
    },
    isMasked: (burst) =>
      burst.frames[0].startSec < settledAtSec ||
      ALARM_SOUND_IDS.some((id) => id === playingId) ||
      (playingId !== null && measureRiseDb(burst) < 10),
  };
}
