import type { ControllerContext } from '~/features/controllerContext';
import {
  getNotificationId,
  isImmediateNotification,
  type PlannedNotification,
} from './plannedNotification';

/** Marks a notification that may or may not have reached the system. */
const UNCONFIRMED_CONTENT = '';

interface SchedulingOptions {
  now: number;
  /** Without the permission, notifications are only cancelled. */
  isPermitted: boolean;
  repeatsUnchanged: boolean;
}

/**
 * The only caller of `Notifier.schedule` and `Notifier.cancel`. `planned` is ordered by importance.
 * Every call is attempted; the promise then rejects with the first failure.
 */
export type ScheduleNotifications = (
  planned: readonly PlannedNotification[],
  options: SchedulingOptions,
) => Promise<void>;

function serializeContent({ title, body, options }: PlannedNotification): string {
  return JSON.stringify([title, body, options]);
}

function needsScheduling(
  notification: PlannedNotification,
  contentById: ReadonlyMap<string, string>,
  { now, isPermitted, repeatsUnchanged }: SchedulingOptions,
): boolean {
  if (!isPermitted) return false;
  const scheduledContent = contentById.get(getNotificationId(notification));
  if (notification.at <= now) return isImmediateNotification(notification) && !scheduledContent;
  return repeatsUnchanged || scheduledContent !== serializeContent(notification);
}

async function runAllInOrder(tasks: readonly (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of tasks) await runTask().catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

export function createNotificationScheduler({
  services: { notifier },
  store,
}: ControllerContext): ScheduleNotifications {
  function storeScheduled(contentById: ReadonlyMap<string, string>): void {
    store.updateState({ scheduledNotifications: Object.fromEntries(contentById) });
  }

  return async (planned, schedulingOptions) => {
    const contentById = new Map(Object.entries(store.getState().scheduledNotifications));
    const plannedIds = new Set(planned.map(getNotificationId));
    const obsoleteIds = [...contentById.keys()].filter((id) => !plannedIds.has(id));
    const additions = planned.filter((notification) =>
      needsScheduling(notification, contentById, schedulingOptions),
    );
    if (obsoleteIds.length + additions.length === 0) return;

    const cancelTasks = obsoleteIds.map((id) => async () => {
      await notifier.cancel(id);
      contentById.delete(id);
    });
    const scheduleTasks = additions.map((notification) => async () => {
      const { at, title, body, options } = notification;
      const id = getNotificationId(notification);
      await notifier.schedule(id, new Date(at), title, body, options);
      contentById.set(id, serializeContent(notification));
    });

    // The IDs are stored first, so that after a kill no notification is untracked or assumed to exist.
    for (const id of [...obsoleteIds, ...additions.map(getNotificationId)])
      contentById.set(id, UNCONFIRMED_CONTENT);
    storeScheduled(contentById);
    try {
      // One addition precedes the cancellations, so that a moved ring always has a backup. The
      // others follow them, to stay within the system's limit.
      await runAllInOrder([
        ...scheduleTasks.slice(0, 1),
        ...cancelTasks,
        ...scheduleTasks.slice(1),
      ]);
    } finally {
      storeScheduled(contentById);
    }
  };
}
