import type { ExpoConfig } from 'expo/config';

import purposeStrings from './assets/purpose-strings.json';

const APPLICATION_ID = 'app.dekat.messenger';
const BRAND_COLOR = '#00BB77';

const FONT_FACES = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((face) => ({
  path: `./node_modules/@expo-google-fonts/gantari/${face}/Gantari_${face}.ttf`,
  weight: parseInt(face, 10),
}));

function readVariable(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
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
  locales: Object.fromEntries(
    Object.entries(purposeStrings).map(([locale, ios]) => [locale, { ios }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Keeps a call running while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
    // Lets the notification of an incoming call pass through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    // Android needs this file to obtain a push token. The dev entries use a fake token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would hold encrypted files without their keys.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    'expo-router',
    './plugins/with-call-service',
    './plugins/with-camera-storage-permission',
    [
      '@config-plugins/react-native-webrtc',
      { microphonePermission: purposeStrings.en.NSMicrophoneUsageDescription },
    ],
    ['expo-asset', { assets: ['./assets/sounds'] }],
    [
      'expo-audio',
      {
        microphonePermission: purposeStrings.en.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-contacts',
      {
        contactsPermission: purposeStrings.en.NSContactsUsageDescription,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'message' },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ms', 'zh-Hans', 'id'] }],
    [
      'expo-font',
      {
        ios: { fonts: FONT_FACES.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Gantari', fontDefinitions: FONT_FACES }] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: purposeStrings.en.NSPhotoLibraryUsageDescription,
        cameraPermission: purposeStrings.en.NSCameraUsageDescription,
        microphonePermission: purposeStrings.en.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposeStrings.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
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
