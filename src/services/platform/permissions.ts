import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import type { PermissionKind, Permissions } from '~/services/permissions';
import { convertPermissionResponse } from './permissionStatus';

type PermissionFunctions = Record<PermissionKind, () => Promise<PermissionResponse>>;

const STATUS_FUNCTIONS: PermissionFunctions = {
  microphone: getRecordingPermissionsAsync,
  notifications: getPermissionsAsync,
  calendar: getCalendarPermissions,
  location: getForegroundPermissionsAsync,
};

const REQUEST_FUNCTIONS: PermissionFunctions = {
  microphone: requestRecordingPermissionsAsync,
  notifications: requestPermissionsAsync,
  calendar: requestCalendarPermissions,
  location: requestForegroundPermissionsAsync,
};

export function createPermissions(): Permissions {
  return {
    getStatus: async (kind) => convertPermissionResponse(await STATUS_FUNCTIONS[kind]()),
    requestPermission: async (kind) => convertPermissionResponse(await REQUEST_FUNCTIONS[kind]()),
    openSystemSettings: () => Linking.openSettings(),
  };
}
