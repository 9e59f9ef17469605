// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';
import { ALARM_SOUND_IDS } from './src/domain/sound/catalog';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';

const APPLICATION_ID = 'app.asayomi';

function parseApiUrl(value: string | undefined): string | undefined {
  const apiUrl = value?.trim();
  if (!apiUrl) return undefined;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL must be an https:// URL, received "${apiUrl}"`);
  }
  return apiUrl;
}

/** expo-notifications always adds the push entitlement; this app sends local notifications only. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

const appConfig: ExpoConfig = {
  name: 'あさよみ',
  slug: 'asayomi',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  extra: { apiUrl: parseApiUrl(process.env.API_URL) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ja',
      // Applies to iPhones only. The `orientation` key would also lock Android tablets.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup would upload audio clips to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // Without these, notifications are inexact. Android 12 knows only SCHEDULE_EXACT_ALARM.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission:
          '寝返りやいびきを聞き取り、起きやすいタイミングでアラームを鳴らすためにマイクを使います。音声をサーバーに送ることはありません。',
        enableBackgroundPlayback: true,
        enableBackgroundRecording: true,
      },
    ],
    'expo-background-task',
    [
      'expo-calendar',
      {
        calendarPermission:
          '予定に間に合う出発時刻をお知らせするためにカレンダーを読み取ります。予定を変更することはありません。',
        remindersPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ja'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          '現在地を自宅として登録し、移動時間と天気を調べるために位置情報を使います。',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: LIGHT_COLORS.accent,
        sounds: ALARM_SOUND_IDS.map((soundId) => `./assets/sounds/alarm/${soundId}.wav`),
      },
    ],
    // The plugin's backup rules also keep app files out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.screen,
        dark: { backgroundColor: DARK_COLORS.screen },
      },
    ],
  ],
};

export default removePushEntitlement(appConfig);
