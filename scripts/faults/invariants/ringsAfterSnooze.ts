import { MINUTE_MS } from '~/domain/time/units';
import type { Invariant, InvariantContext } from './invariant';
import { findRingExemption } from './ringsByTarget';

const SNOOZE_MS = 9 * MINUTE_MS;

/** Unless the user presses Stop, a ring or a notification follows a snooze within nine minutes. */
export function createRingsAfterSnooze({
  system,
  user,
  reportFailure,
}: InvariantContext): Invariant {
  let snooze: { alarmId: string; endAt: number } | null = null;
  let wasSnoozed = false;

  return {
    checkStep(signals) {
      const now = system.devices.clock.getNow();
      if (signals.length > 0 || (snooze && user.dismissedAlarmIds.has(snooze.alarmId)))
        snooze = null;
      if (snooze && now >= snooze.endAt) {
        reportFailure('the snooze ended in silence', findRingExemption(system, snooze.endAt));
        snooze = null;
      }
      const session = system.getRunningSession();
      const isSnoozed = session?.state === 'snoozed';
      if (isSnoozed && !wasSnoozed)
        snooze ??= { alarmId: session.occurrences[0].alarmId, endAt: now + SNOOZE_MS };
      wasSnoozed = isSnoozed;
    },
  };
}
