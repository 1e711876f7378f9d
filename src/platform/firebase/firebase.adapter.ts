import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { KeyValueStorage } from '../key-value/key-value';
import type { FirebaseClient, FirebaseConfig } from './firebase';

/** The sign-in is persisted in `storage`, so that it survives a restart. */
export function createFirebaseClient(
  { functionsRegion, ...options }: FirebaseConfig,
  storage: KeyValueStorage,
): FirebaseClient {
  const app = initializeApp(options);
  const persistence = getReactNativePersistence({
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.remove(key),
  });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
