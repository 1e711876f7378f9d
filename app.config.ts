import type { ExpoConfig } from 'expo/config';

import purposeStrings from './assets/purpose-strings.json';

const APPLICATION_ID = 'app.dekat.messenger';
const BRAND_COLOR = '#00BB77';
/** Each upload to a store needs a higher value. */
const BUILD_NUMBER = 1;

const FONT_FACES = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((face) => ({
  path: `./node_modules/@expo-google-fonts/gantari/${face}/Gantari_${face}.ttf`,
  weight: parseInt(face, 10),
}));

/** Apple's reason codes for the APIs that React Native, SQLite, MMKV and WebRTC call. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: 'E174.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  UserDefaults: 'CA92.1',
};

/** These match the privacy label in docs/release.md. */
const COLLECTED_DATA_TYPES = [
  'AudioData',
  'Contacts',
  'DeviceID',
  'EmailsOrTextMessages',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PhysicalAddress',
  'PreciseLocation',
  'UserID',
];

function readVariable(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
}

/** Android obtains no push token without this file. Only a build for the emulators may omit it. */
function readGoogleServicesFile(): string | undefined {
  const filePath = readVariable('GOOGLE_SERVICES_FILE');
  if (filePath !== 'unused') return filePath;
  const projectId = readVariable('FIREBASE_PROJECT_ID');
  if (projectId === 'unused') return undefined;
  throw new Error(`GOOGLE_SERVICES_FILE must be a file path for the project ${projectId}.`);
}

const config: ExpoConfig = {
  name: 'Dekat',
  slug: 'dekat',
  scheme: 'dekat',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: Object.fromEntries(
    Object.entries(purposeStrings).map(([locale, ios]) => [locale, { ios }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The config plugins keep these in place of their default texts.
      ...purposeStrings.en,
      // Keeps a call running while the screen is locked.
      UIBackgroundModes: ['audio'],
    },
    // Lets the notification of an incoming call pass through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: readGoogleServicesFile(),
    // A backup would hold encrypted files without their keys.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/with-call-service',
    './plugins/with-camera-storage-permission',
    '@config-plugins/react-native-webrtc',
    ['expo-asset', { assets: ['./assets/sounds'] }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-contacts',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'message' },
    ],
    [
      'expo-localization',
      {
        supportedLocales: {
          ios: Object.keys(purposeStrings),
          // The build drops other resources, and libraries use values-zh-rCN and values-in.
          android: ['en', 'ms', 'zh-CN', 'in'],
        },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONT_FACES.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Gantari', fontDefinitions: FONT_FACES }] },
      },
    ],
    'expo-image-picker',
    // This module links Core Motion, so App Store Connect requires the motion purpose string.
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: readVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
        iosGoogleMapsApiKey: readVariable('GOOGLE_MAPS_IOS_API_KEY'),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0D0F0E' },
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: {
    phoneConfig: {
      firebase: {
        apiKey: readVariable('FIREBASE_API_KEY'),
        appId: readVariable('FIREBASE_APP_ID'),
        projectId: readVariable('FIREBASE_PROJECT_ID'),
        functionsRegion: readVariable('FUNCTIONS_REGION'),
      },
      links: {
        termsUrl: readVariable('TERMS_URL'),
        privacyUrl: readVariable('PRIVACY_URL'),
        supportUrl: readVariable('SUPPORT_URL'),
        downloadUrl: readVariable('DOWNLOAD_URL'),
      },
    },
  },
};

export default config;
