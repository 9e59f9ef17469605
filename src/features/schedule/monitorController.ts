import { applyAutomaticAdjustment } from '~/domain/alarm/adjustment';
import { getDepartureDelay } from '~/domain/departure/departure';
import type { EventPlan } from '~/domain/departure/eventPlan';
import {
  isInRecheckWindow,
  isLookupOutdated,
  updateAnnouncement,
} from '~/domain/departure/monitoring';
import { buildWakeCheck, type WakeCheck } from '~/domain/departure/wakeCheck';
import {
  canMonitorForFree,
  type MonitorQuota,
  recordMonitorUse,
} from '~/domain/entitlement/monitorQuota';
import { getToday } from '~/domain/time/zonedTime';
import type { ControllerContext } from '~/features/controllerContext';
import type { EntitlementController } from '~/features/premium/entitlementController';
import { getCurrentTime } from '~/services/clock';
import { createTaskQueue } from '~/services/taskQueue';
import { updateItem } from '~/state/collections';
import { selectEventPlans } from '~/state/selectors';
import type { ScheduleController } from './scheduleController';

export interface MonitorController {
  /** Returns false, and leaves monitoring off, when the free quota is used up. */
  setMonitoring(planId: string, monitor: boolean): boolean;
  /** Rechecks the plans that are due, then moves an alarm that follows the schedule. */
  runDueRechecks(): Promise<void>;
}

interface MonitorDependencies {
  scheduleController: ScheduleController;
  entitlementController: EntitlementController;
}

export function createMonitorController(
  { services, store }: ControllerContext,
  { scheduleController, entitlementController }: MonitorDependencies,
): MonitorController {
  const { clock } = services;
  const enqueueTask = createTaskQueue();

  /** Returns the quota with `planId` counted, or null when the free limit forbids that. */
  function claimQuota(planId: string): MonitorQuota | null {
    const { monitorQuota } = store.getState();
    const today = getToday(getCurrentTime(clock));
    const isAllowed =
      entitlementController.checkIsPremium() || canMonitorForFree(monitorQuota, planId, today);
    return isAllowed ? recordMonitorUse(monitorQuota, planId, today) : null;
  }

  /** Returns the check of an alarm that follows the schedule, in the hours before it rings. */
  function claimFollowedWakeCheck(): WakeCheck | null {
    const state = store.getState();
    const time = getCurrentTime(clock);
    if (state.session?.wokeAt || !state.alarms.some((alarm) => alarm.followsSchedule)) return null;
    const check = buildWakeCheck(
      state.alarms,
      selectEventPlans(state),
      state.settings.preparationMin,
      time,
    );
    if (!check?.alarm.followsSchedule || !isInRecheckWindow(check.occurrence.targetAt, time.now))
      return null;
    if (check.plan.monitor) return check;
    const monitorQuota = claimQuota(check.plan.id);
    if (!monitorQuota) return null;
    store.updateState({ monitorQuota });
    return check;
  }

  function adjustFollowingAlarm(): void {
    const check = claimFollowedWakeCheck();
    if (!check || check.plan.lastLookup?.hasFailed) return;
    const alarm = applyAutomaticAdjustment(
      check.alarm,
      check.occurrence,
      check.moveMin,
      getDepartureDelay(check.plan.departure),
    );
    if (alarm !== check.alarm)
      store.updateState({ alarms: updateItem(store.getState().alarms, alarm.id, () => alarm) });
  }

  async function recheckDuePlans(): Promise<void> {
    const now = clock.getNow();
    const followedPlanId = claimFollowedWakeCheck()?.plan.id;
    const isWatched = ({ id, monitor, departure, event }: EventPlan): boolean =>
      id === followedPlanId ||
      (monitor && isInRecheckWindow(departure?.leaveBy ?? event.startAt, now));
    const duePlans = selectEventPlans(store.getState()).filter(
      (plan) => isWatched(plan) && isLookupOutdated(plan, now),
    );
    if (duePlans.length > 0) await scheduleController.recheckPlans(duePlans.map(({ id }) => id));
    adjustFollowingAlarm();
  }

  /** An announcement with an alert becomes a notification through `planNotifications`. */
  function updateAnnouncements(plans: EventPlan[]): void {
    const announcementsById = new Map(
      plans.map((plan) => [plan.id, updateAnnouncement(plan, clock.getNow())]),
    );
    if (plans.every(({ id, announcement }) => announcement === announcementsById.get(id))) return;
    const planRecords = store.getState().planRecords.map((record) => {
      const announcement = announcementsById.get(record.id) ?? null;
      return announcement === record.announcement ? record : { ...record, announcement };
    });
    store.updateState({ planRecords });
  }

  store.watchState(selectEventPlans, updateAnnouncements);

  return {
    setMonitoring(planId, monitor) {
      const monitorQuota = monitor ? claimQuota(planId) : store.getState().monitorQuota;
      if (!monitorQuota) return false;
      const planRecords = updateItem(store.getState().planRecords, planId, (record) => ({
        ...record,
        monitor,
      }));
      store.commitState({ monitorQuota, planRecords });
      return true;
    },
    runDueRechecks: () => enqueueTask(recheckDuePlans),
  };
}
