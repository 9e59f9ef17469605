import type { Invariant, InvariantContext } from './invariant';

/** After Stop, neither the player nor a notification sounds for that occurrence. */
export function createStaysDismissed({ system, user, reportFailure }: InvariantContext): Invariant {
  // The signals of the step in which the user pressed Stop precede the press.
  let dismissedAlarmIds: string[] = [];

  return {
    checkStep(signals) {
      for (const { source, alarmIds } of signals) {
        const alarmId = alarmIds.find((id) => dismissedAlarmIds.includes(id));
        const exemption = system.hasLostWrites ? 'dismissalLostOnFullDisk' : null;
        if (alarmId) reportFailure(`${source} sounded for the dismissed ${alarmId}`, exemption);
        if (alarmIds.length === 0) reportFailure(`${source} sounded without an alarm`, null);
      }
      dismissedAlarmIds = [...user.dismissedAlarmIds];
    },
  };
}
