import type { NotificationOptions } from '~/services/notifier';

export type NotificationPurpose =
  'backup' | 'late' | 'snooze' | 'stall' | 'missed' | 'bedtime' | 'leave' | 'traffic';

export interface PlannedNotification {
  purpose: NotificationPurpose;
  /** The ID of the alarm, session or plan that the notification belongs to. */
  ownerId: string;
  at: number;
  title: string;
  body: string;
  options: NotificationOptions;
}

/** These report something that has just happened, so their `at` is already in the past. */
const IMMEDIATE_PURPOSES: NotificationPurpose[] = ['late', 'stall', 'missed', 'traffic'];

export function isImmediateNotification({ purpose }: PlannedNotification): boolean {
  return IMMEDIATE_PURPOSES.includes(purpose);
}

export function getNotificationId({ options, purpose, ownerId, at }: PlannedNotification): string {
  return [options.kind, purpose, ownerId, at].join('/');
}

export function hasNotificationKind(id: string, kind: NotificationOptions['kind']): boolean {
  return id.startsWith(`${kind}/`);
}

export function sortByTime(notifications: readonly PlannedNotification[]): PlannedNotification[] {
  return [...notifications].sort((left, right) => left.at - right.at);
}
