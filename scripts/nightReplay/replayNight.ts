import type { Recording } from '~/domain/sleep/recording';
import { summarizeMinutes } from '~/domain/sleep/minutes';
import { isEasyWakeMoment } from '~/domain/sleep/smartWake';
import { classifyMinutes, type SleepStage } from '~/domain/sleep/stages';
import { SECOND_MS } from '~/domain/time/units';
import { type Epoch, EPOCH_SEC } from './parseNightCsv';

export const FIRST_TARGET_SEC = 4 * 3600;
const TARGET_INTERVAL_SEC = 5 * 60;
const WAKE_WINDOW_SEC = 30 * 60;
/** The files hold no audio, so the level is constant and only movement decides. */
const LEVEL_DB = 30;

/** One simulated alarm. */
interface AlarmTrial {
  targetEpoch: Epoch;
  ringEpoch: Epoch;
}

export interface NightReplay {
  epochs: Epoch[];
  /** The app's stage for each recorded minute. */
  estimatedStages: SleepStage[];
  trials: AlarmTrial[];
}

export function replayNight(epochs: Epoch[]): NightReplay {
  // Each decision sees only the epochs up to its own.
  const easyWakeEpochs = epochs.filter((epoch, index) =>
    isEasyWakeMoment(buildRecording(epochs.slice(0, index + 1)), epoch.startSec * SECOND_MS),
  );
  const trials = epochs.filter(isTarget).map((targetEpoch) => ({
    targetEpoch,
    ringEpoch: easyWakeEpochs.find((epoch) => isInWakeWindow(epoch, targetEpoch)) ?? targetEpoch,
  }));
  return { epochs, estimatedStages: estimateStages(epochs), trials };
}

function isTarget({ startSec }: Epoch): boolean {
  return startSec >= FIRST_TARGET_SEC && startSec % TARGET_INTERVAL_SEC === 0;
}

function isInWakeWindow({ startSec }: Epoch, target: Epoch): boolean {
  return startSec >= target.startSec - WAKE_WINDOW_SEC && startSec < target.startSec;
}

function estimateStages(epochs: Epoch[]): SleepStage[] {
  const minuteCount = Math.max(...epochs.map(getEpochMinuteIndex)) + 1;
  const minutes = summarizeMinutes(buildRecording(epochs), minuteCount);
  return classifyMinutes(minutes).filter((stage) => stage !== null);
}

function getEpochMinuteIndex({ startSec }: Epoch): number {
  return Math.floor(startSec / 60);
}

/** Returns a recording with one movement event for each epoch in which the sleeper moved. */
function buildRecording(epochs: Epoch[]): Recording {
  const minuteIndexes = [...new Set(epochs.map(getEpochMinuteIndex))];
  return {
    sessionId: 'replay',
    startedAt: 0,
    samples: minuteIndexes.map((minuteIndex) => ({ minuteIndex, avgDb: LEVEL_DB })),
    events: epochs
      .filter((epoch) => epoch.hasMovement)
      .map(({ startSec }) => ({
        id: String(startSec),
        at: startSec * SECOND_MS,
        kind: 'movement',
        durationSec: EPOCH_SEC,
        peakDb: LEVEL_DB,
        clipPath: null,
      })),
  };
}
