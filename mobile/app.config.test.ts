import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  ).toString(),
);
const { ios, android } = config._internal.modResults;

test('requests exactly the Android permissions that the app uses', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('asks iOS for foreground location only', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  // expo-dev-launcher adds the local network text and removes it from release builds.
  expect(usageKeys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('declares location as the only iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('declares no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test.each([
  ['fr', 'votre position'],
  ['en', 'your location'],
])('explains the location permission in %s', (language, expectedText) => {
  expect(config.locales[language].ios.NSLocationWhenInUseUsageDescription).toContain(expectedText);
});
