import { ALARM_SOUND_IDS, type SoundId } from '~/domain/sound/catalog';
import type { Burst } from './bursts';
import type { BurstClass } from './classifier';
import type { Features } from './features/measureFeatures';
import { THRESHOLDS } from './thresholds';

/** 200 ms: longer than a drop or a crackle. */
const SUSTAIN_FRAME_COUNT = 10;

export interface PlaybackMask {
  setSound(soundId: SoundId | null, timeSec: number): void;
  isActive(): boolean;
  /** Returns true when the app's own playback can account for `burst`. */
  isMasked(burst: Burst, burstClass: BurstClass, features: Features): boolean;
}

function getSettlingSec(soundId: SoundId | null): number {
  if (soundId === null) return THRESHOLDS.playbackTailSec;
  const isAlarm = ALARM_SOUND_IDS.some((id) => id === soundId);
  return isAlarm ? THRESHOLDS.alarmSettlingSec : THRESHOLDS.ambientSettlingSec;
}

function exceedsPlayback({ frames }: Burst): boolean {
  const loudFrames = frames.filter((frame) => frame.snrDb >= THRESHOLDS.soundOverPlaybackDb);
  return loudFrames.length >= SUSTAIN_FRAME_COUNT;
}

export function createPlaybackMask(): PlaybackMask {
  let playingId: SoundId | null = null;
  let settledAtSec = 0;
  return {
    setSound(soundId, timeSec) {
      if (soundId === playingId) return;
      playingId = soundId;
      settledAtSec = timeSec + getSettlingSec(soundId);
    },
    isActive: () => playingId !== null,
    isMasked(burst, burstClass, { flutter }) {
      if (burst.frames[0].startSec < settledAtSec) return true;
      const isClearSnore = burstClass === 'snore' && flutter >= THRESHOLDS.snoreOverPlaybackFlutter;
      return playingId !== null && !isClearSnore && !exceedsPlayback(burst);
    },
  };
}
