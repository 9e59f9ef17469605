import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '~/services/permissions';

/** Reads `status` because Android's `granted` ignores the system switch for notifications. */
export function convertPermissionResponse({
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
