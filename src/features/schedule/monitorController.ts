import { applyAutomaticAdjustment } from '~/domain/alarm/adjustment';
import { getDepartureDelay } from '~/domain/departure/departure';
import type { EventPlan } from '~/domain/departure/eventPlan';
import { isInRecheckWindow, isLookupOutdated } from '~/domain/departure/monitoring';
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
import { selectEventPlans, selectIsSignedIn } from '~/state/selectors';
import { trackAnnouncements } from './announcementTracker';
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

function isRecheckDue(plan: EventPlan, followedPlanId: string | undefined, now: number): boolean {
  const { id, monitor, departure, event, route, needsGeocode } = plan;
  const isWatched =
    id === followedPlanId ||
    (monitor && isInRecheckWindow(departure?.leaveBy ?? event.startAt, now));
  return isWatched && (route !== null || needsGeocode) && isLookupOutdated(plan, now);
}

export function createMonitorController(
  context: ControllerContext,
  { scheduleController, entitlementController }: MonitorDependencies,
): MonitorController {
  const { services, store } = context;
  const { clock } = services;
  const enqueueTask = createTaskQueue();

  /** Returns the quota with `planId` counted, or null when the free limit forbids that. */
  function calculateQuotaAfterUse(planId: string): MonitorQuota | null {
    const { monitorQuota } = store.getState();
    const today = getToday(getCurrentTime(clock));
    if (!entitlementController.checkIsPremium() && !canMonitorForFree(monitorQuota, planId, today))
      return null;
    const quota = recordMonitorUse(monitorQuota, planId, today);
    const isCounted =
      quota.weekStart === monitorQuota.weekStart && monitorQuota.planIds.includes(planId);
    return isCounted ? monitorQuota : quota;
  }

  /** Returns the check of an alarm that follows the schedule, in the hours before it rings. */
  function findFollowedWakeCheck(): WakeCheck | null {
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
    return check.plan.monitor || calculateQuotaAfterUse(check.plan.id) ? check : null;
  }

  function moveAlarm({ alarm, occurrence, plan, moveMin }: WakeCheck): void {
    const delay = getDepartureDelay(plan.departure);
    const movedAlarm = applyAutomaticAdjustment(alarm, occurrence, moveMin, delay);
    if (movedAlarm === alarm) return;
    store.updateState({ alarms: updateItem(store.getState().alarms, alarm.id, () => movedAlarm) });
  }

  /** A recheck that failed moves nothing and uses no quota. */
  function adjustFollowingAlarm(): void {
    const check = findFollowedWakeCheck();
    if (!check?.plan.lastLookup || check.plan.lastLookup.hasFailed) return;
    const monitorQuota = check.plan.monitor ? null : calculateQuotaAfterUse(check.plan.id);
    if (monitorQuota) store.updateState({ monitorQuota });
    moveAlarm(check);
  }

  async function recheckDuePlans(): Promise<void> {
    if (!selectIsSignedIn(store.getState())) return;
    const followedPlanId = findFollowedWakeCheck()?.plan.id;
    const duePlans = selectEventPlans(store.getState()).filter((plan) =>
      isRecheckDue(plan, followedPlanId, clock.getNow()),
    );
    if (duePlans.length > 0) await scheduleController.recheckPlans(duePlans.map(({ id }) => id));
    adjustFollowingAlarm();
  }

  trackAnnouncements(context);

  return {
    setMonitoring(planId, monitor) {
      const monitorQuota = monitor ? calculateQuotaAfterUse(planId) : store.getState().monitorQuota;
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
