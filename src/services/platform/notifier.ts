import * as Notifications from 'expo-notifications';
import type { NotificationOptions, Notifier } from '~/services/notifier';
import type { Unsubscribe } from '~/services/subscription';
import { ensureChannel, getSoundFileName } from './notificationChannels';
import { convertPermissionResponse } from './permissionStatus';

/**
 * A date that has passed when native code reads it is dropped on Android and rejected on iOS,
 * which also truncates it to whole seconds.
 */
const MINIMUM_DELAY_MS = 2000;

function buildContent(
  title: string,
  body: string,
  options: NotificationOptions,
): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data: { kind: options.kind },
    sound: options.kind === 'alarm' ? getSoundFileName(options.soundId) : true,
    interruptionLevel: options.kind === 'reminder' ? 'active' : 'timeSensitive',
  };
}

async function scheduleNotification(
  id: string,
  at: Date,
  title: string,
  body: string,
  options: NotificationOptions = { kind: 'reminder' },
): Promise<void> {
  const channelId = await ensureChannel(options);
  const request = { identifier: id, content: buildContent(title, body, options) };
  if (at.getTime() <= Date.now()) {
    // On Android an immediate notification does not replace a pending one.
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({ ...request, trigger: { channelId } });
    return;
  }
  const date = Math.max(at.getTime(), Date.now() + MINIMUM_DELAY_MS);
  await Notifications.scheduleNotificationAsync({
    ...request,
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
  });
}

async function dismissDeliveredAlarms(): Promise<void> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter(({ request }) => request.content.data?.kind === 'alarm')
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

function subscribeToTaps(listener: (id: string) => void): Unsubscribe {
  let lastTapKey: string | null = null;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the retained response and as an event.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener(notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, foreground notifications are dropped. An alarm's notification must sound
  // there too, because it is the backup when playback fails.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: scheduleNotification,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    permission: async () => convertPermissionResponse(await Notifications.getPermissionsAsync()),
    dismissDeliveredAlarms,
    subscribeToTaps,
  };
}
