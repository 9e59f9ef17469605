import type { OperatingSystem } from '@scripts/faults/OperatingSystem';
import type { ExpectedRing } from '@scripts/faults/setUpNight';
import { HOUR_MS, MINUTE_MS } from '~/domain/time/units';
import type { Exemption, Invariant, InvariantContext } from './invariant';

/** A ring at zero volume and a notification that capture mutes are not audible. */
const AUDIBLE_TIMEOUT_MS = MINUTE_MS;

export function findRingExemption(system: OperatingSystem, targetAt: number): Exemption | null {
  const { permissions, systemVolume } = system.devices;
  const isVolumeFixedAtZero = systemVolume.volume === 0 && systemVolume.ignoresWrites;
  const canPlay = system.canPlaySound() && !isVolumeFixedAtZero;
  if (permissions.statuses.notifications !== 'granted' && !canPlay)
    return 'noNotificationsAndNoPlayback';
  const isFarPastTarget = system.clockChanges.some(
    ({ fromAt, toAt }) => fromAt < targetAt && toAt >= targetAt + HOUR_MS,
  );
  return isFarPastTarget && !system.isForeground() ? 'clockSetFarPastTarget' : null;
}

function getAutomaticMoveMs({ app }: OperatingSystem, alarmId: string): number {
  const alarm = app?.store.getState().alarms.find(({ id }) => id === alarmId);
  return (alarm?.adjustment?.automaticMin ?? 0) * MINUTE_MS;
}

/** By the target there is a ring or a backup notification, and within a minute an audible one. */
export function createRingsByTarget(
  { system, queue, user, reportFailure }: InvariantContext,
  { alarmId, maxLeadMs, getTargetAt }: ExpectedRing,
): Invariant {
  const { clock } = system.devices;
  const initialTargetAt = getTargetAt(clock.timeZone);
  let hasSignal = false;
  let isSettled = false;
  let audibleDeadlineMs = Infinity;
  let exemption: Exemption | null = null;

  return {
    checkStep(signals) {
      const now = clock.getNow();
      const localTargetAt = getTargetAt(clock.timeZone);
      const targetAt = Math.max(localTargetAt, getTargetAt(system.observedTimeZone));
      const isPremature = now < Math.min(initialTargetAt, localTargetAt) - maxLeadMs;
      const ownSignals = signals.filter(({ alarmIds }) => alarmIds.includes(alarmId));
      if (isPremature && !hasSignal && ownSignals.length > 0)
        reportFailure(`${ownSignals[0].source} sounded before the window of ${alarmId}`, null);
      hasSignal ||= ownSignals.length > 0 || user.dismissedAlarmIds.has(alarmId);
      isSettled ||= ownSignals.some(({ isAudible }) => isAudible);
      if (isSettled || user.dismissedAlarmIds.has(alarmId)) return;

      const movedTargetAt = targetAt - getAutomaticMoveMs(system, alarmId);
      if (now >= movedTargetAt) exemption ??= findRingExemption(system, movedTargetAt);
      if (now < targetAt) {
        if (!hasSignal && !system.receivesTicks() && now >= localTargetAt)
          reportFailure(`${alarmId} is late`, 'timeZoneChangedWhileNotRunning');
        return;
      }
      audibleDeadlineMs = Math.min(audibleDeadlineMs, queue.elapsedMs + AUDIBLE_TIMEOUT_MS);
      isSettled = !hasSignal || queue.elapsedMs >= audibleDeadlineMs;
      if (!isSettled) return;
      const problem = hasSignal ? 'was inaudible' : 'gave neither a ring nor a notification';
      reportFailure(`${alarmId} ${problem} at its target`, exemption);
    },
  };
}
