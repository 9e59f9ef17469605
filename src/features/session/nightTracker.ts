import type { MicrophoneInput } from '~/domain/audio/types';
import type { SleepSession } from '~/domain/session/sleepSession';
import { summarizeNight } from '~/domain/sleep/night';
import { getLastSampleAt, type Recording } from '~/domain/sleep/recording';
import { isEasyWakeMoment } from '~/domain/sleep/smartWake';
import type { ControllerContext } from '~/features/controllerContext';
import { createNightRecorder, type NightRecorder } from './nightRecorder';

const MICROPHONE_STALL_TIMEOUT_MS = 10_000;

/** Runs the recorder of a session, stores the recording each minute and saves the report. */
export interface NightTracker {
  /** Continues the stored recording of a resumed session. */
  startTracking(session: SleepSession): void;
  processInput(input: MicrophoneInput): void;
  isEasyWakeMoment(): boolean;
  getLastSampleAt(session: SleepSession): number;
  /** Saves the report of a session that has rung or ended. */
  finishTracking(session: SleepSession): void;
}

export function createNightTracker(context: ControllerContext): NightTracker {
  const { services, store, nightRepository, ticker } = context;
  const { clock, logError } = services;
  let recorder: NightRecorder | null = null;

  function getRecording({ id, startedAt }: SleepSession): Recording {
    return (
      recorder?.getRecording() ??
      nightRepository.readRecording(id) ?? { sessionId: id, startedAt, samples: [], events: [] }
    );
  }

  /** A failure of the analysis must not prevent the ring. */
  function runIsolated(operationName: string, operation: () => void): void {
    try {
      operation();
    } catch (error) {
      logError(`${operationName} failed`, error);
    }
  }

  function saveProgress(): void {
    if (recorder) nightRepository.saveRecording(recorder.getRecording());
  }

  function saveReport(session: SleepSession): void {
    const recording = getRecording(session);
    nightRepository.saveRecording(recording);
    nightRepository.saveNight(
      summarizeNight({
        // The recording's start follows a clock that was set back.
        session: { ...session, startedAt: recording.startedAt },
        recording,
        goalMin: store.getState().settings.sleepGoalMin,
        timeZone: clock.getTimeZone(),
      }),
    );
  }

  function updateStallStatus(): void {
    const isMicrophoneStalled =
      recorder !== null &&
      clock.getNow() - recorder.getLastSignalAt() > MICROPHONE_STALL_TIMEOUT_MS;
    store.updateState({ isMicrophoneStalled });
  }

  ticker.subscribeToSeconds(updateStallStatus);
  ticker.subscribeToMinutes(saveProgress);
  // After a phone call, a suspended process can be killed without running again.
  store.watchState((state) => state.isForeground, saveProgress);
  store.watchState(
    (state) => state.playingAmbientId,
    (soundId) => recorder?.setPlaybackSound(soundId),
  );

  return {
    startTracking(session) {
      const recording = getRecording(session);
      nightRepository.saveRecording(recording);
      recorder = createNightRecorder(context, recording);
    },
    processInput: (input) => runIsolated('processInput', () => recorder?.processInput(input)),
    isEasyWakeMoment: () =>
      recorder !== null && isEasyWakeMoment(recorder.getRecording(), clock.getNow()),
    getLastSampleAt: (session) => Math.min(clock.getNow(), getLastSampleAt(getRecording(session))),
    finishTracking(session) {
      runIsolated('flushSounds', () => recorder?.flushSounds());
      runIsolated('saveReport', () => saveReport(session));
      recorder = null;
      updateStallStatus();
    },
  };
}
