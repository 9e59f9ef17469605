import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '~/services/permissions';

export function convertPermissionResponse(response: PermissionResponse): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  // Android can set `granted` while notifications are switched off; a request then shows no prompt.
  return response.canAskAgain && !response.granted ? 'requestable' : 'blocked';
}
