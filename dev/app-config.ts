import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/platform/firebase/firebase';
import type { PhoneConfig } from '@/platform/phone-services';

import { DEV_HOST, FUNCTIONS_REGION, PORTS, PROJECT_ID } from './endpoints';

export const DEV_APP_CONFIG: PhoneConfig = {
  firebase: {
    apiKey: 'emulator',
    appId: 'emulator',
    projectId: PROJECT_ID,
    functionsRegion: FUNCTIONS_REGION,
  },
  links: {
    termsUrl: 'https://dekat.example/terms',
    privacyUrl: 'https://dekat.example/privacy',
    supportUrl: 'https://dekat.example/support',
    downloadUrl: 'https://dekat.example/download',
  },
};

export function connectToEmulators({ auth, firestore, functions }: FirebaseClient): void {
  connectAuthEmulator(auth, `http://${DEV_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, DEV_HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, DEV_HOST, PORTS.functions);
}
