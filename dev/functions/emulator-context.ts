import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { BackendContext } from '../../functions/src/shared/context';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../endpoints';
import { DEV_BACKEND_OPTIONS } from './backend-options';

/**
 * Creates the context in which the seed and the tests call handlers directly.
 * Triggers run only for the default `projectId`.
 */
export function createEmulatorContext(projectId = PROJECT_ID): BackendContext {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return {
    ...DEV_BACKEND_OPTIONS,
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNowMs: Date.now,
  };
}
