import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { NotificationChannelInput } from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlarmSoundId } from '~/domain/sound/catalog';
import { PLATFORM_TEXT } from '~/locale/platform';
import type { NotificationOptions } from '~/services/notifier';

/** Android fixes a channel's sound and importance at creation; raise this to change them. */
const CHANNEL_VERSION = 1;
const ALARM_VIBRATION_PATTERN_MS = [0, 800, 400, 800, 400, 800];

/** The app config bundles each alarm sound under this name. */
export function getSoundFileName(soundId: AlarmSoundId): string {
  return `${soundId}.wav`;
}

function buildChannel(options: NotificationOptions): NotificationChannelInput {
  switch (options.kind) {
    case 'alarm':
      return {
        name: PLATFORM_TEXT.formatAlarmChannel(options.soundId),
        importance: AndroidImportance.MAX,
        sound: getSoundFileName(options.soundId),
        // Alarm usage plays at the alarm volume, also in silent mode.
        audioAttributes: {
          usage: AndroidAudioUsage.ALARM,
          contentType: AndroidAudioContentType.SONIFICATION,
        },
        enableVibrate: true,
        vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      };
    case 'departure':
      return {
        name: PLATFORM_TEXT.departureChannel,
        importance: AndroidImportance.HIGH,
        enableVibrate: true,
      };
    case 'reminder':
      return { name: PLATFORM_TEXT.reminderChannel, importance: AndroidImportance.DEFAULT };
  }
}

/** Creates the Android channel for `options` if it is missing, and returns its ID. */
export async function ensureChannel(options: NotificationOptions): Promise<string> {
  const subject = options.kind === 'alarm' ? `alarm-${options.soundId}` : options.kind;
  const channelId = `${subject}-v${CHANNEL_VERSION}`;
  if (Platform.OS === 'android')
    await setNotificationChannelAsync(channelId, buildChannel(options));
  return channelId;
}
