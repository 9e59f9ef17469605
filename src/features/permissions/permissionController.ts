import type { ControllerContext } from '~/features/controllerContext';
import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionStatus,
} from '~/services/permissions';

export interface PermissionController {
  refreshPermissions(): Promise<void>;
  /** Opens the system settings for a blocked permission. Resolves with true once it is granted. */
  requestPermission(kind: PermissionKind): Promise<boolean>;
}

export function createPermissionController({
  services,
  store,
}: ControllerContext): PermissionController {
  const { permissions } = services;

  function storeStatus(kind: PermissionKind, status: PermissionStatus): void {
    store.updateState({ permissions: { ...store.getState().permissions, [kind]: status } });
  }

  return {
    async refreshPermissions() {
      await Promise.all(
        PERMISSION_KINDS.map(async (kind) => storeStatus(kind, await permissions.getStatus(kind))),
      );
    },
    async requestPermission(kind) {
      if (store.getState().permissions[kind] === 'blocked') {
        await permissions.openSystemSettings();
        return false;
      }
      const status = await permissions.requestPermission(kind);
      storeStatus(kind, status);
      return status === 'granted';
    },
  };
}
