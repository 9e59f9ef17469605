import type { AlarmSoundId } from '~/domain/sound/catalog';
import type { PermissionStatus } from './permissions';
import type { Unsubscribe } from './subscription';

export type NotificationOptions =
  { kind: 'alarm'; soundId: AlarmSoundId } | { kind: 'reminder' } | { kind: 'departure' };

/** Local notifications. */
export interface Notifier {
  /** Replaces a pending notification with the same `id`. An `at` that has passed delivers at once. */
  schedule(
    id: string,
    at: Date,
    title: string,
    body: string,
    options?: NotificationOptions,
  ): Promise<void>;
  /** Cancels a pending notification. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  permission(): Promise<PermissionStatus>;
  /** Removes delivered notifications of kind `alarm`, which also stops their sound. */
  dismissDeliveredAlarms(): Promise<void>;
  /** Reports the ID of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}
