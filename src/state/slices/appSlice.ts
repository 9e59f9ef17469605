import { z } from 'zod';
import { DEFAULT_SETTINGS, settingsSchema } from '~/domain/settings';
import type { PermissionKind, PermissionStatus } from '~/services/permissions';
import { defineRecordField, defineTransientField } from '~/state/fields';
import type { StorageStatus } from '~/state/recordStore';

/** A screen that a controller asks for. Navigation opens it once no session is running. */
export type RouteRequest =
  { kind: 'report'; nightId: string } | { kind: 'signIn' } | { kind: 'schedule' };

export const APP_SLICE = {
  settings: defineRecordField('settings', settingsSchema, DEFAULT_SETTINGS),
  acknowledgedQuarantineCount: defineRecordField('acknowledgedQuarantineCount', z.int(), 0),
  storageStatus: defineTransientField<StorageStatus>({
    hasUnsavedChanges: false,
    quarantinedCount: 0,
  }),
  /** A kind is absent until the system has answered. */
  permissions: defineTransientField<Partial<Record<PermissionKind, PermissionStatus>>>({}),
  isOnline: defineTransientField(true),
  isForeground: defineTransientField(false),
  /** For display only: it changes once a minute, and not in the background. */
  displayedAt: defineTransientField(0),
  timeZone: defineTransientField('UTC'),
  routeRequests: defineTransientField<RouteRequest[]>([]),
};
