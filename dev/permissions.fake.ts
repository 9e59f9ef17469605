import type { PermissionKind, Permissions, PermissionStatus } from '~/services/permissions';

export class FakePermissions implements Permissions {
  statuses: Record<PermissionKind, PermissionStatus>;
  /** The user's answer to the next system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  systemSettingsOpenCount = 0;

  constructor(status: PermissionStatus) {
    this.statuses = {
      microphone: status,
      notifications: status,
      calendar: status,
      location: status,
    };
  }

  async getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return this.statuses[kind];
  }

  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    if (this.statuses[kind] === 'requestable') this.statuses[kind] = this.promptAnswer;
    return this.statuses[kind];
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
