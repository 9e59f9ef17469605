import type { Alarm } from '~/domain/alarm/alarm';
import type { ControllerContext } from '~/features/controllerContext';
import { getCurrentTime } from '~/services/clock';
import { createTaskQueue } from '~/services/taskQueue';
import type { AppState } from '~/state/appStore';
import { selectEventPlans } from '~/state/selectors';
import { createNotificationScheduler } from './notificationScheduler';
import {
  getNotificationId,
  type NotificationPurpose,
  type PlannedNotification,
} from './plannedNotification';
import { type NotificationInput, planNotifications } from './planNotifications';

/** Keeps the system's notifications equal to the plan. It follows the store by itself. */
export interface NotificationController {
  /** Applies the difference between the planned and the scheduled notifications. Never rejects. */
  syncNotifications(): Promise<void>;
  /** Also repeats unchanged ones: Android drops them when the app is force-stopped. */
  rescheduleNotifications(): Promise<void>;
}

function selectNotificationInput(state: AppState): NotificationInput {
  const { alarms, session, missedAlarm, notificationTimeZone, settings } = state;
  return {
    alarms,
    session,
    missedAlarm,
    notificationTimeZone,
    plans: selectEventPlans(state),
    departureReminder: settings.departureReminder,
  };
}

function assignNotificationIds(alarm: Alarm, upcoming: readonly PlannedNotification[]): Alarm {
  const findId = (purpose: NotificationPurpose): string | null => {
    const next = upcoming.find(
      (candidate) => candidate.purpose === purpose && candidate.ownerId === alarm.id,
    );
    return next ? getNotificationId(next) : null;
  };
  const backupNotifId = findId('backup');
  const reminderNotifId = findId('bedtime');
  const isUnchanged =
    backupNotifId === alarm.backupNotifId && reminderNotifId === alarm.reminderNotifId;
  return isUnchanged ? alarm : { ...alarm, backupNotifId, reminderNotifId };
}

export function createNotificationController(context: ControllerContext): NotificationController {
  const { services, store, ticker } = context;
  const { notifier, clock, logError } = services;
  const enqueueTask = createTaskQueue();
  const scheduleNotifications = createNotificationScheduler(context);

  function storeNotificationIds(upcoming: readonly PlannedNotification[]): void {
    const previousAlarms = store.getState().alarms;
    const alarms = previousAlarms.map((alarm) => assignNotificationIds(alarm, upcoming));
    if (alarms.some((alarm, index) => alarm !== previousAlarms[index]))
      store.updateState({ alarms });
  }

  async function applyPlan(repeatsUnchanged: boolean): Promise<void> {
    const isPermitted = (await notifier.permission()) === 'granted';
    const time = getCurrentTime(clock);
    const planned = planNotifications(selectNotificationInput(store.getState()), time);
    storeNotificationIds(planned.filter(({ at }) => at > time.now));
    await scheduleNotifications(planned, { now: time.now, isPermitted, repeatsUnchanged });
    store.updateState({ notificationTimeZone: time.timeZone });
  }

  async function runSync(repeatsUnchanged: boolean): Promise<void> {
    try {
      await enqueueTask(() => applyPlan(repeatsUnchanged));
      store.updateState({ hasNotificationFailure: false });
    } catch (error) {
      logError('Failed to synchronise notifications', error);
      store.updateState({ hasNotificationFailure: true });
    }
  }

  const syncNotifications = (): Promise<void> => runSync(false);
  store.watchState(
    (state) => ({ ...selectNotificationInput(state), timeZone: state.timeZone }),
    syncNotifications,
  );
  store.watchState((state) => state.permissions.notifications, syncNotifications);
  ticker.subscribeToMinutes(() => {
    if (store.getState().hasNotificationFailure) void syncNotifications();
  });

  return { syncNotifications, rescheduleNotifications: () => runSync(true) };
}
