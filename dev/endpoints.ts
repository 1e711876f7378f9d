import developmentConfig from '../firebase.dev.json';
import testConfig from '../firebase.test.json';

const isTestBackend = process.env.EXPO_PUBLIC_BACKEND === 'test';
const { emulators } = isTestBackend ? testConfig : developmentConfig;

export const FIREBASE_CONFIG_FILE = isTestBackend ? 'firebase.test.json' : 'firebase.dev.json';
export const PROJECT_ID = isTestBackend ? 'demo-dekat-test' : 'demo-dekat';
export const FUNCTIONS_REGION = 'asia-southeast1';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  functionsInspector: isTestBackend ? 19230 : 9230,
  hub: emulators.hub.port,
  fakes: isTestBackend ? 19400 : 9400,
  phoneMetro: 8081,
  preview: isTestBackend ? 18082 : 8082,
};

/** The address at which apps reach this computer. Set the variable for a phone on the same Wi-Fi. */
export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

/** The server behind the gateway fakes. */
export const FAKES_URL = `http://${DEV_HOST}:${PORTS.fakes}`;
