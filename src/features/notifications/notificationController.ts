import type { Alarm } from '~/domain/alarm/alarm';
import type { ControllerContext } from '~/features/controllerContext';
import { getCurrentTime } from '~/services/clock';
import { createTaskQueue } from '~/services/taskQueue';
import type { AppState } from '~/state/appStore';
import { selectEventPlans } from '~/state/selectors';
import {
  getNotificationId,
  isImmediateNotification,
  type NotificationPurpose,
  type PlannedNotification,
} from './plannedNotification';
import { type NotificationInput, planNotifications } from './planNotifications';

/** Marks a notification that may or may not have reached the system. */
const UNCONFIRMED_CONTENT = '';

/** The only caller of `Notifier.schedule` and `Notifier.cancel`. It follows the store by itself. */
export interface NotificationController {
  /** Applies the difference between the planned and the scheduled notifications. Never rejects. */
  syncNotifications(): Promise<void>;
  /** Also repeats unchanged ones: Android drops them when the app is force-stopped. */
  rescheduleNotifications(): Promise<void>;
}

function selectNotificationInput(state: AppState): NotificationInput {
  const { alarms, session, missedAlarm, settings } = state;
  return {
    alarms,
    session,
    missedAlarm,
    plans: selectEventPlans(state),
    departureReminder: settings.departureReminder,
  };
}

function serializeContent({ title, body, options }: PlannedNotification): string {
  return JSON.stringify([title, body, options]);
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

export function createNotificationController({
  services,
  store,
  ticker,
}: ControllerContext): NotificationController {
  const { notifier, clock, logError } = services;
  const enqueueTask = createTaskQueue();

  function storeScheduled(contentById: ReadonlyMap<string, string>): void {
    store.updateState({ scheduledNotifications: Object.fromEntries(contentById) });
  }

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
    const plannedById = new Map(
      planned.map((notification) => [getNotificationId(notification), notification]),
    );
    const contentById = new Map(Object.entries(store.getState().scheduledNotifications));

    const obsoleteIds = [...contentById.keys()].filter((id) => !plannedById.has(id));
    const additions = [...(isPermitted ? plannedById : [])].filter(([id, notification]) =>
      notification.at > time.now
        ? repeatsUnchanged || contentById.get(id) !== serializeContent(notification)
        : isImmediateNotification(notification) && !contentById.get(id),
    );
    storeNotificationIds(planned.filter(({ at }) => at > time.now));
    if (obsoleteIds.length + additions.length === 0) return;

    // The IDs are stored before scheduling, so that a kill leaves no notification untracked.
    additions.forEach(([id]) => contentById.set(id, UNCONFIRMED_CONTENT));
    storeScheduled(contentById);
    try {
      for (const id of obsoleteIds) {
        await notifier.cancel(id);
        contentById.delete(id);
      }
      for (const [id, notification] of additions) {
        const { at, title, body, options } = notification;
        await notifier.schedule(id, new Date(at), title, body, options);
        contentById.set(id, serializeContent(notification));
      }
    } finally {
      storeScheduled(contentById);
    }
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
