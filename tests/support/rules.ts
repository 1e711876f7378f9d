import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/endpoints';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

/** Each signed-in role is also that user's id. "owner" and "member" share the conversation. */
export type Role = 'owner' | 'member' | 'stranger' | 'signed-out';
export const NON_OWNERS: Role[] = ['member', 'stranger', 'signed-out'];
export const NON_MEMBERS: Role[] = ['stranger', 'signed-out'];
export const MEMBER_IDS: Role[] = ['member', 'owner'];
export const ALL_ROLES: Role[] = ['owner', ...NON_OWNERS];
export const CONVERSATION_ID = 'member_owner';
export const MESSAGE_ID = '0b6f7c1e-5a0d-4c53-9d0e-2f1b8a7c6d5e';

// The emulator takes about 0.3 s to create a project, so the tests of one Jest worker share one.
const PROJECT_ID = `demo-rules-${process.pid}`;

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
let environment: RulesTestEnvironment;
const clients = new Map<Role, Firestore>();

export function getClient(role: Role) {
  if (!clients.has(role)) {
    const context =
      role === 'signed-out'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role);
    clients.set(role, context.firestore());
  }
  return clients.get(role)!;
}

export function getRef(role: Role, path: string) {
  return doc(getClient(role), path);
}

/** Merges documents, by path, through the Admin SDK. Times must be Date values. */
export function seedDocuments(documents: Record<string, object>) {
  const batch = adminFirestore.batch();
  for (const [path, fields] of Object.entries(documents)) {
    batch.set(adminFirestore.doc(path), fields, { merge: true });
  }
  return batch.commit();
}

/** Writes a valid text message from "owner", with `fields` changed. */
export function sendMessage(fields = {}, role: Role = 'owner', messageId = MESSAGE_ID) {
  return setDoc(getRef(role, `messages/${messageId}`), {
    conversationId: CONVERSATION_ID,
    senderId: 'owner',
    memberIds: MEMBER_IDS,
    kind: 'text',
    body: 'Hi',
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

/** Starts each test with three active users and one conversation. */
export function registerRulesHooks() {
  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });

  beforeEach(async () => {
    const account = {
      displayName: 'Name',
      photoPath: null,
      language: 'en',
      notificationsEnabled: true,
      status: 'active',
    };
    await environment.clearFirestore();
    await seedDocuments({
      'users/owner': account,
      'users/member': account,
      'users/stranger': account,
      [`conversations/${CONVERSATION_ID}`]: { memberIds: MEMBER_IDS },
    });
  });

  afterAll(() => Promise.all([environment.cleanup(), adminFirestore.terminate()]));
}
