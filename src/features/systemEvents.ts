import { getMinuteOfDay } from '~/domain/time/zonedTime';
import type { LifecycleState } from '~/services/device';
import { requestRoute } from '~/state/routeRequests';
import { selectServerAccess } from '~/state/selectors';
import type { ControllerContext } from './controllerContext';
import type { Controllers } from './controllers';
import { hasNotificationKind } from './notifications/plannedNotification';

export interface SystemEventHandler {
  /** The work of the periodic background task. Never rejects. */
  runBackgroundTask(): Promise<void>;
}

/** Routes launch, lifecycle changes, ticks, connectivity and notification taps to the controllers. */
export function connectSystemEvents(
  { services, store, ticker }: ControllerContext,
  controllers: Controllers,
): SystemEventHandler {
  const { clock, lifecycle, network, notifier, logError } = services;
  const { disableExpiredAlarms } = controllers.alarmController;
  const { checkIsPremium, refreshEntitlement } = controllers.entitlementController;
  const { runDueRechecks } = controllers.monitorController;
  const { rescheduleNotifications } = controllers.notificationController;
  const { refreshPermissions } = controllers.permissionController;
  const { deleteObsoleteClips } = controllers.reportController;
  const { recheckPlans, refreshSchedule } = controllers.scheduleController;
  const { sessionController } = controllers;

  /** Runs the tasks concurrently. A failure is logged and does not affect the other tasks. */
  async function runTasks(tasksByName: Record<string, () => unknown>): Promise<void> {
    const results = Object.entries(tasksByName).map(async ([name, runTask]) => {
      try {
        await runTask();
      } catch (error) {
        logError(`${name} failed`, error);
      }
    });
    await Promise.all(results);
  }

  async function refreshConnectivity(): Promise<void> {
    store.updateState({ isOnline: await network.checkIsOnline() });
  }

  function syncSchedule(): Promise<void> {
    return recheckPlans([]);
  }

  function updateDisplayTime(): void {
    const { isForeground, displayedAt } = store.getState();
    store.updateState({
      displayedAt: isForeground ? clock.getNow() : displayedAt,
      timeZone: clock.getTimeZone(),
    });
  }

  function handleLifecycleChange(state: LifecycleState): void {
    store.updateState({ isForeground: state === 'active' });
    updateDisplayTime();
    sessionController.handleLifecycleChange();
    if (state !== 'active') return;
    void runTasks({
      disableExpiredAlarms,
      rescheduleNotifications,
      refreshPermissions,
      refreshConnectivity,
      refreshEntitlement,
      refreshSchedule,
    }).then(() => runTasks({ runDueRechecks, deleteObsoleteClips }));
  }

  function handleMinuteTick(): void {
    updateDisplayTime();
    void runTasks({ disableExpiredAlarms, checkIsPremium, runDueRechecks });
    const isStartOfHour = getMinuteOfDay(clock.getNow(), clock.getTimeZone()) % 60 === 0;
    if (isStartOfHour) void runTasks({ syncSchedule });
  }

  function handleNotificationTap(id: string): void {
    if (hasNotificationKind(id, 'alarm')) sessionController.handleAlarmNotificationTap();
    if (hasNotificationKind(id, 'departure')) requestRoute(store, { kind: 'schedule' });
  }

  handleLifecycleChange(lifecycle.getState());
  lifecycle.subscribeToState(handleLifecycleChange);
  ticker.subscribeToSeconds(() => store.updateState({ timeZone: clock.getTimeZone() }));
  ticker.subscribeToMinutes(handleMinuteTick);
  notifier.subscribeToTaps(handleNotificationTap);
  network.subscribeToConnectivity((isOnline) => store.updateState({ isOnline }));
  store.watchState(selectServerAccess, (serverAccess) => {
    if (serverAccess === 'available') void runTasks({ refreshEntitlement, refreshSchedule });
  });

  return {
    async runBackgroundTask() {
      ticker.signalTick();
      await runTasks({
        disableExpiredAlarms,
        checkIsPremium,
        rescheduleNotifications,
        syncSchedule,
      });
      await runTasks({ runDueRechecks, deleteObsoleteClips });
      // The system may suspend the app once this resolves, so alerts must have been handed over.
      await controllers.notificationController.syncNotifications();
    },
  };
}
