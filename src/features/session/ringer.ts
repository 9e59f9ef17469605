import type { AlarmSettings } from '~/domain/alarm/alarm';
import { calculateRingGain } from '~/domain/session/fades';
import { resolveAlarmSoundId } from '~/domain/sound/catalog';
import type { ControllerContext } from '~/features/controllerContext';
import { createEmitter, type Unsubscribe } from '~/services/subscription';
import { createLevelOverride } from './levelOverride';

const STALL_TIMEOUT_MS = 3000;
const VIBRATION_INTERVAL_MS = 2000;
const MIN_AUDIBLE_VOLUME = 0.1;

export interface RingOptions extends Pick<AlarmSettings, 'soundId' | 'volume' | 'vibrates'> {
  fadesIn: boolean;
}

/** Sound, system volume and vibration of a ring. It restarts playback that stalls. */
export interface Ringer {
  startRing(options: RingOptions): void;
  stopRing(): void;
  /** Restarts the player after a change of audio session, without repeating the fade-in. */
  resumePlayback(): void;
  /** Sets or restores the system volume again, which iOS allows only in the foreground. */
  reapplyVolume(): void;
  /** Reports playback that does not progress, or that the system volume makes inaudible. */
  subscribeToStalls(listener: () => void): Unsubscribe;
}

interface ActiveRing extends RingOptions {
  startedAt: number;
  positionSec: number;
  progressedAt: number;
  vibratedAt: number;
  isVolumeChecked: boolean;
}

export function createRinger(context: ControllerContext): Ringer {
  const { alarmPlayer, systemVolume, haptics, clock, logError } = context.services;
  const stalls = createEmitter();
  const setVolumeOverride = createLevelOverride(context, 'previousVolume', {
    getLevel: () => systemVolume.getVolume(),
    setLevel: (volume) => systemVolume.setVolume(volume),
    restoreLevel: (volume) => systemVolume.setVolume(volume),
  });
  let activeRing: ActiveRing | null = null;

  /** The absolute value keeps the ring going when the clock is set back. */
  function getElapsedMs(sinceAt: number): number {
    return Math.abs(clock.getNow() - sinceAt);
  }

  function getGain(ring: ActiveRing): number {
    return ring.fadesIn ? calculateRingGain(getElapsedMs(ring.startedAt)) : 1;
  }

  function startPlayback(ring: ActiveRing): void {
    ring.positionSec = 0;
    ring.progressedAt = clock.getNow();
    try {
      alarmPlayer.startPlayback(
        { soundId: resolveAlarmSoundId(ring.soundId) },
        { volume: getGain(ring), isLooping: true },
      );
    } catch (error) {
      logError(`Failed to play the alarm with soundId ${ring.soundId}`, error);
    }
  }

  /** iOS may refuse to raise the volume of a locked phone. */
  async function checkVolume(ring: ActiveRing): Promise<void> {
    ring.isVolumeChecked = true;
    if ((await systemVolume.getVolume()) < MIN_AUDIBLE_VOLUME) stalls.emit();
  }

  function continueRing(ring: ActiveRing): void {
    if (!ring.isVolumeChecked && getElapsedMs(ring.startedAt) >= STALL_TIMEOUT_MS)
      checkVolume(ring).catch((error) => logError('Failed to read the system volume', error));
    if (ring.vibrates && getElapsedMs(ring.vibratedAt) >= VIBRATION_INTERVAL_MS) {
      ring.vibratedAt = clock.getNow();
      haptics.playAlarmPulse();
    }
    alarmPlayer.setVolume(getGain(ring));
    const positionSec = alarmPlayer.getPositionSec();
    if (positionSec !== ring.positionSec) {
      ring.positionSec = positionSec;
      ring.progressedAt = clock.getNow();
    } else if (getElapsedMs(ring.progressedAt) >= STALL_TIMEOUT_MS) {
      stalls.emit();
      startPlayback(ring);
    }
  }

  function reapplyVolume(): void {
    setVolumeOverride(activeRing?.volume ?? null);
  }

  context.ticker.subscribeToSeconds(() => {
    if (activeRing) continueRing(activeRing);
  });

  return {
    startRing(options) {
      const now = clock.getNow();
      activeRing = {
        ...options,
        startedAt: now,
        positionSec: 0,
        progressedAt: now,
        vibratedAt: 0,
        isVolumeChecked: false,
      };
      reapplyVolume();
      startPlayback(activeRing);
      continueRing(activeRing);
    },
    stopRing() {
      activeRing = null;
      alarmPlayer.stopPlayback();
      reapplyVolume();
    },
    resumePlayback() {
      if (activeRing) startPlayback(activeRing);
    },
    reapplyVolume,
    subscribeToStalls: stalls.subscribe,
  };
}
