import { createFakeStorage } from '@tests/support/fake-device';

import { createFirebaseClient } from './firebase.adapter';

jest.mock('firebase/app', () => ({ initializeApp: (options) => ({ options }) }));
jest.mock('firebase/firestore', () => ({ getFirestore: () => ({}) }));
jest.mock('firebase/functions', () => ({ getFunctions: (_app, region) => ({ region }) }));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: (asyncStorage) => asyncStorage,
  initializeAuth: (_app, { persistence }) => ({ persistence }),
}));

const CONFIG = {
  apiKey: 'key',
  appId: 'app',
  projectId: 'project',
  functionsRegion: 'asia-southeast1',
};

test('gives Auth a persistence that outlives the client', async () => {
  const storage = createFakeStorage();
  await createFirebaseClient(CONFIG, storage).auth.persistence.setItem('user', 'token');

  const { auth } = createFirebaseClient(CONFIG, storage);

  expect(await auth.persistence.getItem('user')).toBe('token');
});

test('calls functions in the configured region', () => {
  expect(createFirebaseClient(CONFIG, createFakeStorage()).functions.region).toBe(
    'asia-southeast1',
  );
});
