import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { AppState, Vibration } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { VolumeManager } from 'react-native-volume-manager';
import { createDeviceServices } from '~/services/platform/createDeviceServices';
import { nativeCalls, resetAudioMock } from './support/expoAudioMock';
import { setPlatform } from './support/platform';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-file-system', () => jest.requireActual('./support/expoFileSystemMock'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { getVolume: async () => ({ volume: 0.4 }), setVolume: jest.fn() },
}));
jest.useFakeTimers();

it.each([
  ['ios', ['mode.playback']],
  ['android', []],
] as const)('starts no audio in a headless launch on %s', async (os, expectedCalls) => {
  resetAudioMock();
  setPlatform(os);

  createDeviceServices();
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeCalls).toEqual(expectedCalls);
});

it('reads the version from the app config', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

it('opens storage so that a checksum error does not discard it', () => {
  createDeviceServices();

  expect(createMMKV).toHaveBeenCalledWith({ id: 'asayomi', recoveryStrategy: 'recover-on-error' });
});

it('stores the token so that a locked phone can read it', async () => {
  await createDeviceServices().tokenStore.writeToken('token');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('releases the keep-awake tag that it acquired', async () => {
  const { keepAwake } = createDeviceServices();

  await keepAwake.acquireLock();
  await keepAwake.releaseLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('sleep-session');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('sleep-session');
});

it('reads the media volume', async () => {
  expect(await createDeviceServices().systemVolume.getVolume()).toBe(0.4);
});

it('keeps the iOS volume indicator enabled', async () => {
  setPlatform('ios');

  await createDeviceServices().systemVolume.setVolume(0.8);

  expect(VolumeManager.setVolume).toHaveBeenCalledWith(0.8, { showUI: true });
});

it('vibrates for the alarm without a pattern, which would need timers on iOS', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  createDeviceServices().haptics.playAlarmPulse();

  expect(vibrate).toHaveBeenCalledWith(800);
});

it('treats an unknown network state as online', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({});

  expect(await createDeviceServices().network.checkIsOnline()).toBe(true);
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  createDeviceServices().network.subscribeToConnectivity(listener);

  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['unknown', 'background'],
] as const)('reports the app state %s as %s', (appState, expectedState) => {
  AppState.currentState = appState;

  expect(createDeviceServices().lifecycle.getState()).toBe(expectedState);
});
