export const PERMISSION_KINDS = ['microphone', 'notifications', 'calendar', 'location'] as const;
export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** A `blocked` permission can be granted only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
