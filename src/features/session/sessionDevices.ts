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

/**
 * A ring starts in the unchanged audio session, which is known to work. iOS mutes vibration and
 * notification sounds during capture, so capture stops once the ring has lasted this long.
 */
const CAPTURE_STOP_DELAY_MS = 20_000;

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
  /** Called after capture has stopped, so that a notification is audible. */
  onPlaybackStall: () => void;
}

export function createSessionDevices(
  context: ControllerContext,
  { ringer, ambientController, onInput, onPlaybackStall }: SessionDeviceOptions,
): SessionDevices {
  const { services, store, ticker } = context;
  const { backgroundAudio, clock, keepAwake, notifier } = services;
  const setBrightnessOverride = createLevelOverride(
    context,
    'previousBrightness',
    services.brightness,
  );
  let appliedSession: SleepSession | null = null;
  let isCapturing = false;

  function logFailure(operationName: string, operation: Promise<void>): Promise<void> {
    return operation.catch((error) => services.logError(`${operationName} failed`, error));
  }

  async function changeAudioSession(operationName: string, change: Promise<void>): Promise<void> {
    await logFailure(`backgroundAudio.${operationName}`, change);
    ringer.resumePlayback();
    ambientController.resumePlayback();
  }

  function acquireDevices({ usesMicrophone, state }: SleepSession): void {
    isCapturing = usesMicrophone && state === 'recording';
    const options = { onInput: isCapturing ? onInput : null, onHeartbeat: ticker.signalTick };
    void logFailure('keepAwake.acquireLock', keepAwake.acquireLock());
    void changeAudioSession('startSession', backgroundAudio.startSession(options));
  }

  function releaseDevices(): void {
    isCapturing = false;
    void logFailure('keepAwake.releaseLock', keepAwake.releaseLock());
    void logFailure('backgroundAudio.stopSession', backgroundAudio.stopSession());
  }

  async function stopCapture(): Promise<void> {
    if (!isCapturing) return;
    isCapturing = false;
    await changeAudioSession('stopCapture', backgroundAudio.stopCapture());
  }

  function stopCaptureAfterDelay(): void {
    const wokeAt = appliedSession?.wokeAt;
    if (wokeAt && Math.abs(clock.getNow() - wokeAt) >= CAPTURE_STOP_DELAY_MS) void stopCapture();
  }

  async function handleStall(): Promise<void> {
    // A test ring can stall too.
    if (appliedSession?.state !== 'ringing') return;
    await stopCapture();
    onPlaybackStall();
  }

  function restartStalledMicrophone(): void {
    const { isMicrophoneStalled, isForeground } = store.getState();
    if (isMicrophoneStalled && isForeground && appliedSession?.state === 'recording')
      void changeAudioSession('restartCapture', backgroundAudio.restartCapture());
  }

  /** An alarm that joins a ring takes it over with its own sound and volume. */
  function applyRing(session: SleepSession | null, previousSession: SleepSession | null): void {
    const wasRinging = previousSession?.state === 'ringing';
    if (session?.state === 'ringing') {
      if (wasRinging && session.occurrences === previousSession.occurrences) return;
      ringer.startRing({ ...getRingSettings(session, store.getState().alarms), fadesIn: true });
    } else if (wasRinging) {
      ringer.stopRing();
      void logFailure('notifier.dismissDeliveredAlarms', notifier.dismissDeliveredAlarms());
    }
  }

  function applyBrightness(): void {
    const level = appliedSession && BRIGHTNESS_BY_STATE[appliedSession.state];
    setBrightnessOverride(store.getState().isForeground ? (level ?? null) : null);
  }

  ticker.subscribeToSeconds(stopCaptureAfterDelay);
  ticker.subscribeToMinutes(restartStalledMicrophone);
  store.watchState((state) => state.isMicrophoneStalled, restartStalledMicrophone);
  ringer.subscribeToStalls(() => logFailure('handleStall', handleStall()));

  return {
    applySession(session) {
      const previousSession = appliedSession;
      appliedSession = session;
      if (session && !previousSession) acquireDevices(session);
      applyRing(session, previousSession);
      if (session?.state === previousSession?.state) return;

      if (previousSession?.state === 'recording') ambientController.stopAmbientSound();
      if (session?.state === 'snoozed') void stopCapture();
      if (!session) releaseDevices();
      applyBrightness();
    },
    applyLifecycleChange() {
      applyBrightness();
      ringer.reapplyVolume();
      restartStalledMicrophone();
    },
  };
}
