import { randomUUID } from 'node:crypto';

import { when } from '@legendapp/state';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createBackend } from '@/lib/backend/backend';
import { createApplication } from '@/state/application/application';

import { connectToEmulators, DEV_APP_CONFIG } from '../../dev/app-config';
import { createEmulatorContext } from '../../dev/functions/emulator-context';
import type { AuthenticatedUser } from '../../functions/src/shared/callable';
import { createFakeDevice } from './fake-device';
import { waitForInitialSync } from './wait-for-initial-sync';

/** The project that the Functions emulator serves. Its triggers run. */
export const emulatorContext = createEmulatorContext();

const cleanups: (() => Promise<void>)[] = [];

export function registerClientHooks() {
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  });
  afterAll(() => emulatorContext.firestore.terminate());
}

/** The app's real Firebase layer, connected to the emulators and signed in as `user`. */
export async function createEmulatorBackend(
  user: AuthenticatedUser | null,
  device = createFakeDevice(),
) {
  const app = initializeApp(DEV_APP_CONFIG.firebase, randomUUID());
  cleanups.push(() => deleteApp(app));
  const firebase = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, DEV_APP_CONFIG.firebase.functionsRegion),
  };
  connectToEmulators(firebase);
  const backend = createBackend(firebase, device.crashReporter);
  if (user) await backend.auth.signIn(await emulatorContext.auth.createCustomToken(user.userId));
  return backend;
}

/** Runs the real application, without screens, on a fake device and the emulators. */
export async function createEmulatorClient(
  { userId, account }: AuthenticatedUser,
  device = createFakeDevice(),
) {
  const backend = await createEmulatorBackend(null, device);
  const application = createApplication(device, backend);
  cleanups.push(application.dispose);
  const customToken = await emulatorContext.auth.createCustomToken(userId);
  await application.auth.signIn({ userId, account, customToken });
  const session = application.auth.getSession()!;
  await when(session.chats.state$.hasSynced);
  const connection = await device.databaseFiles.open(userId);
  await waitForInitialSync((sql) => connection.getAllAsync(sql, []));
  return { application, backend, device, session };
}
