import * as Audio from 'expo-audio';
import * as Calendar from 'expo-calendar';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { createPermissions } from '~/services/platform/permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-calendar', () => ({
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['microphone', Audio.getRecordingPermissionsAsync, Audio.requestRecordingPermissionsAsync],
  ['notifications', Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
  ['calendar', Calendar.getCalendarPermissions, Calendar.requestCalendarPermissions],
  ['location', Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
] as const)('%s', (kind, getNativePermission, requestNativePermission) => {
  it('is requestable before the first prompt', async () => {
    jest
      .mocked(getNativePermission)
      .mockResolvedValue({ status: 'undetermined', canAskAgain: true });

    expect(await createPermissions().getStatus(kind)).toBe('requestable');
  });

  it.each([
    ['granted', { status: 'granted', canAskAgain: true }],
    ['requestable', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false }],
  ])('is %s after the response %j', async (expectedStatus, response) => {
    jest.mocked(requestNativePermission).mockResolvedValue(response);

    expect(await createPermissions().requestPermission(kind)).toBe(expectedStatus);
  });
});

it('is blocked when Android grants notifications that are switched off in the settings', async () => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue({ status: 'denied', granted: true, canAskAgain: true });

  expect(await createPermissions().getStatus('notifications')).toBe('blocked');
});
