import type { TitledTextProps } from '~/components/TitledText';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { isPremiumActive } from '~/domain/entitlement/entitlement';
import { canMonitorForFree } from '~/domain/entitlement/monitorQuota';
import { findFollowedOccurrence } from '~/domain/session/deadlines';
import { formatPercent } from '~/locale/format';
import { SLEEP_CHECK_TEXT } from '~/locale/session';
import type { BatteryStatus } from '~/services/device';
import type { AppState } from '~/state/appStore';
import { selectDisplayTime, selectServerAccess, selectWakeCheck } from '~/state/selectors';

const LOW_BATTERY_LEVEL = 0.2;
const LOW_SYSTEM_VOLUME = 0.3;

export interface DeviceReadings {
  battery: BatteryStatus;
  systemVolume: number;
}

function listDeviceWarnings({
  battery: { level, isUnplugged },
  systemVolume,
}: DeviceReadings): TitledTextProps[] {
  const warnings = [];
  if (isUnplugged && level !== null && level < LOW_BATTERY_LEVEL)
    warnings.push(SLEEP_CHECK_TEXT.lowBattery(formatPercent(level)));
  if (systemVolume < LOW_SYSTEM_VOLUME) warnings.push(SLEEP_CHECK_TEXT.lowVolume);
  return warnings;
}

/** Says why an alarm that follows the schedule will not move tonight. */
function listFollowingWarnings(state: AppState): TitledTextProps[] {
  const wakeCheck = selectWakeCheck(state);
  if (!wakeCheck?.alarm.followsSchedule) return [];
  if (selectServerAccess(state) !== 'available') return [SLEEP_CHECK_TEXT.cannotRecheck];

  const time = selectDisplayTime(state);
  const hasQuota =
    wakeCheck.plan.monitor ||
    isPremiumActive(state.entitlement, time.now) ||
    canMonitorForFree(state.monitorQuota, wakeCheck.plan.id, wakeCheck.occurrence.date);
  return hasQuota ? [] : [SLEEP_CHECK_TEXT.quotaUsed];
}

interface SleepCheckViewModel {
  /** The ring that a session started now would follow. */
  occurrence: Occurrence | null;
  /** Warnings without an action. Permissions and a late alarm have notices of their own. */
  warnings: TitledTextProps[];
  isReady: boolean;
}

export function buildSleepCheckViewModel(
  state: AppState,
  readings: DeviceReadings | undefined,
): SleepCheckViewModel {
  const { alarms, displayedAt, timeZone, permissions, hasNotificationFailure } = state;
  const occurrence = findFollowedOccurrence(alarms, displayedAt, timeZone);
  const warnings = [
    ...(readings ? listDeviceWarnings(readings) : []),
    ...listFollowingWarnings(state),
  ];
  const hasNotice =
    permissions.microphone !== 'granted' ||
    permissions.notifications !== 'granted' ||
    hasNotificationFailure ||
    Boolean(selectWakeCheck(state)?.moveMin);
  const isReady =
    readings !== undefined && occurrence !== null && warnings.length === 0 && !hasNotice;
  return { occurrence, warnings, isReady };
}
