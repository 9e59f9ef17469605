import type { OperatingSystem } from '@scripts/faults/OperatingSystem';
import { MINUTE_MS } from '~/domain/time/units';
import type { Invariant, InvariantContext } from './invariant';

/** Returns null when the night has no report. */
function countReportedMinutes({ app }: OperatingSystem): number | null {
  const night = app?.store.getState().nights.at(0);
  const recording = night && app?.reportController.openReport(night);
  return recording ? new Set(recording.samples.map(({ minuteIndex }) => minuteIndex)).size : null;
}

/**
 * The session survives until its wake window, and its report has a sample for every whole minute
 * of microphone signal, less at most one for each kill or change of the clock.
 */
export function createKeepsSamples(context: InvariantContext): Invariant {
  const { system, queue, expectedRings, reportFailure } = context;
  const { clock } = system.devices;
  let signalMinuteCount = 0;
  let signalStartMs: number | null = null;
  let interruptionCount = 0;
  let hasWindowOpened = false;

  function reportLoss(message: string): void {
    reportFailure(message, system.hasLostWrites ? 'samplesLostOnFullDisk' : null);
  }

  function countSignal(hasSignal: boolean): void {
    const previousCount = interruptionCount;
    interruptionCount = system.killCount + system.clockChanges.length;
    const isInterrupted = interruptionCount > previousCount;
    if (signalStartMs !== null && (isInterrupted || !hasSignal)) {
      signalMinuteCount += Math.floor((queue.elapsedMs - signalStartMs) / MINUTE_MS);
      signalStartMs = null;
    }
    if (hasSignal) signalStartMs ??= queue.elapsedMs;
  }

  return {
    checkStep() {
      const isRecording = system.getRunningSession()?.state === 'recording';
      countSignal(isRecording && system.hasMicrophoneSignal());
      hasWindowOpened ||= expectedRings.some(
        ({ getTargetAt, maxLeadMs }) => clock.getNow() >= getTargetAt(clock.timeZone) - maxLeadMs,
      );
      if (system.hasBeenInForeground && !isRecording && !hasWindowOpened)
        reportLoss('the session stopped recording before its wake window');
    },
    checkMorning() {
      const minuteCount = countReportedMinutes(system);
      const expectedMinuteCount = signalMinuteCount - interruptionCount;
      if (minuteCount === null) reportLoss('the night has no report');
      else if (minuteCount < expectedMinuteCount)
        reportLoss(`the report has ${minuteCount} samples, expected ${expectedMinuteCount}`);
    },
  };
}
