import * as Notifications from 'expo-notifications';
import { createNotifier } from '~/services/platform/notifier';
import { setPlatform } from './support/platform';

jest.mock('expo-notifications', () => ({
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const NOW = 1_800_000_000_000;
const IN_ONE_HOUR = new Date(1_800_003_600_000);
const ALARM = { kind: 'alarm', soundId: 'marimba' } as const;

function buildNotification(identifier: string, kind = 'alarm', date = NOW) {
  return { date, request: { identifier, content: { data: { kind } } } };
}

function getScheduledRequest() {
  return native.scheduleNotificationAsync.mock.calls[0][0];
}

function emitTap(notification: object) {
  native.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  setPlatform('ios');
});

describe('schedule', () => {
  it('makes an alarm time-sensitive with its own sound', async () => {
    await createNotifier().schedule('backup', IN_ONE_HOUR, 'アラーム', '7:00です', ALARM);

    expect(getScheduledRequest()).toEqual({
      identifier: 'backup',
      content: {
        title: 'アラーム',
        body: '7:00です',
        data: { kind: 'alarm' },
        sound: 'marimba.wav',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: 1_800_003_600_000, channelId: 'alarm-marimba-v1' },
    });
  });

  it.each([
    [undefined, 'active', 'reminder-v1'],
    [{ kind: 'departure' } as const, 'timeSensitive', 'departure-v1'],
  ])(
    'gives options %j the level %s on channel %s',
    async (options, interruptionLevel, channelId) => {
      await createNotifier().schedule('id', IN_ONE_HOUR, '', '', options);

      expect(getScheduledRequest()).toMatchObject({
        content: { sound: true, interruptionLevel },
        trigger: { channelId },
      });
    },
  );

  it('delivers at once when the time has passed', async () => {
    await createNotifier().schedule('backup', new Date(NOW), '', '', ALARM);

    expect(getScheduledRequest().trigger).toEqual({ channelId: 'alarm-marimba-v1' });
  });

  it('cancels the pending notification that an immediate one replaces', async () => {
    await createNotifier().schedule('backup', new Date(NOW), '', '', ALARM);

    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('backup');
  });

  it('delays a time that could pass before native code reads it', async () => {
    await createNotifier().schedule('backup', new Date(NOW + 5), '', '', ALARM);

    expect(getScheduledRequest().trigger).toMatchObject({ date: 1_800_000_002_000 });
  });

  it('creates no channel on iOS', async () => {
    await createNotifier().schedule('backup', IN_ONE_HOUR, '', '', ALARM);

    expect(native.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('creates a channel with alarm usage on Android', async () => {
    setPlatform('android');

    await createNotifier().schedule('backup', IN_ONE_HOUR, '', '', ALARM);

    expect(native.setNotificationChannelAsync.mock.calls).toMatchObject([
      [
        'alarm-marimba-v1',
        {
          sound: 'marimba.wav',
          importance: Notifications.AndroidImportance.MAX,
          audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        },
      ],
    ]);
  });

  it('waits for the Android channel before it schedules', async () => {
    setPlatform('android');
    native.setNotificationChannelAsync.mockReturnValue(new Promise(jest.fn()));

    void createNotifier().schedule('backup', IN_ONE_HOUR, '', '', ALARM);
    await jest.advanceTimersByTimeAsync(0);

    expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

it('presents an alarm with sound in the foreground', async () => {
  createNotifier();
  const [handler] = native.setNotificationHandler.mock.calls[0];

  expect(await handler?.handleNotification(buildNotification('backup'))).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('dismisses only delivered alarms', async () => {
  native.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification('backup'),
    buildNotification('traffic', 'departure'),
  ]);

  await createNotifier().dismissDeliveredAlarms();

  expect(native.dismissNotificationAsync.mock.calls).toEqual([['backup']]);
});

it('reports a denied permission as blocked', async () => {
  native.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await createNotifier().permission()).toBe('blocked');
});

describe('after a tap has launched the app', () => {
  const listener = jest.fn();

  beforeEach(() => {
    native.getLastNotificationResponse.mockReturnValue({
      notification: buildNotification('backup'),
    });
    createNotifier().subscribeToTaps(listener);
  });

  it('reports that tap', () => {
    expect(listener.mock.calls).toEqual([['backup']]);
  });

  it('clears the retained response', () => {
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores the same tap as an event', () => {
    emitTap(buildNotification('backup'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later delivery with the same ID', () => {
    emitTap(buildNotification('backup', 'alarm', NOW + 60_000));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
