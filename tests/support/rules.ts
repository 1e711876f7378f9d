import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, setDoc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/endpoints';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

/** Each signed-in role is also that user's id. "owner" and "member" share the conversation. */
export type Role = 'owner' | 'member' | 'stranger' | 'signed-out';
export const NON_OWNERS: Role[] = ['member', 'stranger', 'signed-out'];
export const NON_MEMBERS: Role[] = ['stranger', 'signed-out'];
export const MEMBER_IDS: Role[] = ['member', 'owner'];
export const ALL_ROLES: Role[] = ['owner', ...NON_OWNERS];
export const CONVERSATION_ID = 'member_owner';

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

/** Merges documents, by path, with the rules disabled. */
export function seedDocuments(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) =>
        setDoc(doc(firestore, path), data, { merge: true }),
      ),
    );
  });
}

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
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

afterAll(() => environment.cleanup());
