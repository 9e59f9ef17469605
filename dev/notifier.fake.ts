import type { NotificationOptions, Notifier } from '~/services/notifier';
import type { PermissionStatus } from '~/services/permissions';
import { createEmitter, type Unsubscribe } from '~/services/subscription';
import type { FakeClock } from './clock.fake';
import type { FakePermissions } from './permissions.fake';

export interface FakeNotification {
  id: string;
  at: Date;
  title: string;
  body: string;
  options?: NotificationOptions;
}

/** Records scheduled notifications, and delivers them as the fake clock advances. */
export class FakeNotifier implements Notifier {
  /** Every delivery so far, oldest first. */
  readonly deliveries: FakeNotification[] = [];
  /** The deliveries that the notification centre still shows. */
  displayedNotifications: FakeNotification[] = [];
  private readonly pendingById = new Map<string, FakeNotification>();
  private readonly taps = createEmitter<string>();
  private readonly deliveryEvents = createEmitter<FakeNotification>();
  private readonly clock: FakeClock;
  private readonly permissions: FakePermissions;

  constructor(clock: FakeClock, permissions: FakePermissions) {
    this.clock = clock;
    this.permissions = permissions;
    clock.subscribeToChanges(() => this.deliverDueNotifications());
  }

  async schedule(
    id: string,
    at: Date,
    title: string,
    body: string,
    options?: NotificationOptions,
  ): Promise<void> {
    this.pendingById.set(id, { id, at, title, body, options });
    this.deliverDueNotifications();
  }

  async cancel(id: string): Promise<void> {
    this.pendingById.delete(id);
  }

  permission(): Promise<PermissionStatus> {
    return this.permissions.getStatus('notifications');
  }

  async dismissDeliveredAlarms(): Promise<void> {
    this.displayedNotifications = this.displayedNotifications.filter(
      ({ options }) => options?.kind !== 'alarm',
    );
  }

  subscribeToTaps(listener: (id: string) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }

  subscribeToDeliveries(listener: (notification: FakeNotification) => void): Unsubscribe {
    return this.deliveryEvents.subscribe(listener);
  }

  tapNotification(id: string): void {
    this.displayedNotifications = this.displayedNotifications.filter((item) => item.id !== id);
    this.taps.emit(id);
  }

  /** Earliest first. */
  listPendingNotifications(): FakeNotification[] {
    return [...this.pendingById.values()].sort(
      (left, right) => left.at.getTime() - right.at.getTime(),
    );
  }

  private deliverDueNotifications(): void {
    for (const notification of this.pendingById.values()) {
      if (notification.at.getTime() > this.clock.getNow()) continue;
      this.pendingById.delete(notification.id);
      if (this.permissions.statuses.notifications !== 'granted') continue;
      this.deliveries.push(notification);
      this.displayedNotifications.push(notification);
      this.deliveryEvents.emit(notification);
    }
  }
}
