import { spawnSync } from 'node:child_process';

/** Runs the config plugins, as a native build does. `variables` override the development values. */
function introspectConfig(variables = {}) {
  const nodeArguments = ['--env-file=dev/development.env', require.resolve('expo/bin/cli')];
  return spawnSync(
    process.execPath,
    [...nodeArguments, 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, ...variables },
    },
  );
}

const config = JSON.parse(introspectConfig().stdout);
const { android, ios } = config._internal.modResults;

test('adds only the Android permissions that features use', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('declares only the audio background mode on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test.each(['en', 'ms', 'zh-Hans', 'id'])('has every iOS purpose string in "%s"', (locale) => {
  // The development launcher adds the local network string.
  const purposeKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.keys(config.locales[locale].ios)).toEqual(purposeKeys.sort());
});

test('fails and names a missing variable', () => {
  const { status, stderr } = introspectConfig({ FIREBASE_PROJECT_ID: ' ' });

  expect(status).not.toBe(0);
  expect(stderr).toContain('FIREBASE_PROJECT_ID');
});
