import type { MicrophoneInput } from '~/domain/audio/types';
import { getRingSettings, type SleepSession } from '~/domain/session/sleepSession';
import type { ControllerContext } from '~/features/controllerContext';
import type { AmbientController } from '~/features/sounds/ambientController';
import { createLevelOverride } from './levelOverride';
import type { Ringer } from './ringer';

const BRIGHTNESS_BY_STATE: Partial<Record<SleepSession['state'], number>> = {
  recording: 0.1,
  ringing: 1,
};

/** Keeps audio, the ringer and the screen in line with the session. No failure blocks another device. */
export interface SessionDevices {
  /** `session` is null when no session runs in this process. */
  applySession(session: SleepSession | null): void;
  applyLifecycleChange(): void;
}

interface SessionDeviceOptions {
  ringer: Ringer;
  ambientController: AmbientController;
  onInput: (input: MicrophoneInput) => void;
}

export function createSessionDevices(
  context: ControllerContext,
  { ringer, ambientController, onInput }: SessionDeviceOptions,
): SessionDevices {
  const { services, store, ticker } = context;
  const { backgroundAudio, keepAwake, notifier } = services;
  const setBrightnessOverride = createLevelOverride(
    context,
    'previousBrightness',
    services.brightness,
  );
  let appliedSession: SleepSession | null = null;

  function logFailure(operationName: string, operation: Promise<void>): Promise<void> {
    return operation.catch((error) => services.logError(`${operationName} failed`, error));
  }

  async function acquireDevices({ usesMicrophone, state }: SleepSession): Promise<void> {
    const capturesInput = usesMicrophone && state === 'recording';
    const options = { onInput: capturesInput ? onInput : null, onHeartbeat: ticker.signalTick };
    void logFailure('keepAwake.acquireLock', keepAwake.acquireLock());
    await logFailure('backgroundAudio.startSession', backgroundAudio.startSession(options));
    ambientController.resumePlayback();
  }

  function releaseDevices(): void {
    void logFailure('keepAwake.releaseLock', keepAwake.releaseLock());
    void logFailure('backgroundAudio.stopSession', backgroundAudio.stopSession());
  }

  async function restartStalledMicrophone(): Promise<void> {
    const { isMicrophoneStalled, isForeground } = store.getState();
    if (!isMicrophoneStalled || !isForeground || appliedSession?.state !== 'recording') return;
    await logFailure('backgroundAudio.restartCapture', backgroundAudio.restartCapture());
    ambientController.resumePlayback();
  }

  function applyBrightness(): void {
    const level = appliedSession && BRIGHTNESS_BY_STATE[appliedSession.state];
    setBrightnessOverride(store.getState().isForeground ? (level ?? null) : null);
  }

  ticker.subscribeToMinutes(restartStalledMicrophone);
  store.watchState((state) => state.isMicrophoneStalled, restartStalledMicrophone);
  // iOS mutes notification sounds during capture, and the backup must now be heard.
  ringer.subscribeToStalls(() =>
    logFailure('backgroundAudio.stopCapture', backgroundAudio.stopCapture()),
  );

  return {
    applySession(session) {
      const previousSession = appliedSession;
      appliedSession = session;
      if (session?.state === previousSession?.state) return;

      if (session && !previousSession) void acquireDevices(session);
      if (session?.state === 'ringing') {
        ringer.startRing({ ...getRingSettings(session, store.getState().alarms), fadesIn: true });
      }
      if (previousSession?.state === 'recording') ambientController.stopAmbientSound();
      if (previousSession?.state === 'ringing') {
        ringer.stopRing();
        void logFailure('notifier.dismissDeliveredAlarms', notifier.dismissDeliveredAlarms());
      }
      if (!session) releaseDevices();
      applyBrightness();
    },
    applyLifecycleChange() {
      applyBrightness();
      ringer.reapplyVolume();
      void restartStalledMicrophone();
    },
  };
}
