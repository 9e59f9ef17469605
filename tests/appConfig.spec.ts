import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs the config plugins in memory, as a native build would. */
function introspectConfig(apiUrl: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        API_URL: apiUrl,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig(' https://api.example.com ');
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

describe('API_URL', () => {
  it('reaches the app without surrounding spaces', () => {
    expect(config.extra.apiUrl).toBe('https://api.example.com');
  });

  it('is optional', () => {
    expect(introspectConfig('').extra).toEqual({});
  });

  it('is refused without HTTPS', () => {
    expect(() => introspectConfig('http://api.example.com')).toThrow(
      'API_URL must be an https:// URL, received "http://api.example.com"',
    );
  });
});

it('bundles every alarm sound for notifications', () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');

  expect(sounds.map((sound) => path.basename(sound))).toEqual([
    'morning_light.wav',
    'birdsong.wav',
    'marimba.wav',
    'music_box.wav',
    'bright_bell.wav',
  ]);
});

it('refers only to assets that exist', () => {
  const assetPaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

  expect(
    assetPaths?.filter((assetPath) => !existsSync(path.join(PROJECT_DIRECTORY, assetPath))),
  ).toEqual([]);
});

describe('iOS', () => {
  const usageKeys = Object.keys(infoPlist).filter(
    // expo-dev-client removes its local network key from release builds.
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('declares the background modes', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'processing']));
  });

  it('has only the time-sensitive entitlement', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('describes only the permissions that the app requests', () => {
    expect(usageKeys.toSorted()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  it.each(usageKeys)('gives %s in Japanese', (key) => {
    expect(infoPlist[key]).toMatch(/\p{Script=Hiragana}/u);
  });

  it('uses Japanese for system text', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDisplayName: 'あさよみ',
      CFBundleDevelopmentRegion: 'ja',
      CFBundleLocalizations: ['ja'],
    });
  });

  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('keeps an iPhone in portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  it('allows every orientation on an iPad', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

describe('Android', () => {
  it('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.toSorted()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it('declares both foreground services', () => {
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'mediaPlayback',
      'microphone',
    ]);
  });

  it('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('allows every orientation', () => {
    expect(application.activity[0].$).not.toHaveProperty(['android:screenOrientation']);
  });
});
