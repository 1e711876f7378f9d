import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { difference, partition, union } from 'es-toolkit/array';

const readVariables = (filePath: string) => parseEnv(readFileSync(filePath, 'utf8'));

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

/** Evaluates app.config.ts without its plugins. `variables` override the development values. */
function evaluateConfig(variables: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { ...readVariables('dev/development.env'), ...variables });
  jest.resetModules();
  return jest.requireActual('../../app.config').default;
}

/** Returns the permissions that Gradle merges in from the manifests of npm packages. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

const config = JSON.parse(introspectConfig().stdout);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
// The development launcher adds the local network string.
const purposeKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
  .sort();

afterEach(() => jest.restoreAllMocks());

describe('Android', () => {
  test('has only the permissions that features use', () => {
    const [blockedPermissions, appPermissions] = partition(
      manifest['uses-permission'],
      ({ $ }) => $['tools:node'] === 'remove',
    ).map((elements) => elements.map(({ $ }) => $['android:name']));

    const permissions = difference(
      union(appPermissions, listLibraryPermissions()),
      blockedPermissions,
    );

    expect(permissions.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('adds only a microphone foreground service', () => {
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'microphone',
    ]);
  });

  test('opens dekat:// links', () => {
    const linkFilters = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);

    expect(linkFilters).toContainEqual({ $: { 'android:scheme': 'dekat' } });
  });
});

describe('iOS', () => {
  test('declares only the audio background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('has a purpose string for each protected API that the binary can reach', () => {
    expect(purposeKeys).toEqual([
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      // expo-location links Core Motion.
      'NSMotionUsageDescription',
      // The share sheet offers "Save Image".
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("uses no plugin's default purpose string", () => {
    expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
  });

  test.each(['en', 'ms', 'zh-Hans', 'id'])('has every purpose string in "%s"', (locale) => {
    expect(Object.keys(config.locales[locale].ios)).toEqual(purposeKeys);
  });

  test('declares its export compliance', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('opens dekat:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('dekat');
  });
});

test("omits expo-router's list of routes, which dekat://_sitemap would open", () => {
  expect(config.extra.router.sitemap).toBe(false);
});

describe('variables', () => {
  test.each(Object.keys(readVariables('.env.example')))('%s is required', (name) => {
    expect(() => evaluateConfig({ [name]: undefined })).toThrow(name);
  });

  test('the Expo CLI fails and names a blank variable', () => {
    const { status, stderr } = introspectConfig({ GOOGLE_SERVICES_FILE: ' ' });

    expect(status).not.toBe(0);
    expect(stderr).toContain('GOOGLE_SERVICES_FILE');
  });

  test.each([
    ['./google-services.json', './google-services.json'],
    ['unused', undefined],
  ])('GOOGLE_SERVICES_FILE=%s gives googleServicesFile %s', (value, expectedPath) => {
    const appConfig = evaluateConfig({ GOOGLE_SERVICES_FILE: value });

    expect(appConfig.android.googleServicesFile).toBe(expectedPath);
  });

  test('a build for a real project rejects GOOGLE_SERVICES_FILE=unused', () => {
    const variables = { FIREBASE_PROJECT_ID: 'dekat', GOOGLE_SERVICES_FILE: 'unused' };

    expect(() => evaluateConfig(variables)).toThrow('GOOGLE_SERVICES_FILE');
  });
});
