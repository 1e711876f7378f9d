import {
  ALL_ROLES,
  assertFails,
  assertSucceeds,
  CONVERSATION_ID,
  getRef,
  MEMBER_IDS,
  NON_MEMBERS,
  seedDocuments,
} from '@tests/support/rules';
import { getDoc, setDoc } from 'firebase/firestore';

const OWNED_DOCUMENT = { ownerId: 'owner', userId: 'owner', memberIds: MEMBER_IDS };

describe('conversations', () => {
  const path = `conversations/${CONVERSATION_ID}`;

  test.each(MEMBER_IDS)('allows a read by the %s user', (role) =>
    assertSucceeds(getDoc(getRef(role, path))),
  );

  test.each(NON_MEMBERS)('denies a read by the %s user', (role) =>
    assertFails(getDoc(getRef(role, path))),
  );

  test.each(ALL_ROLES)('denies a write by the %s user', (role) =>
    assertFails(setDoc(getRef(role, path), OWNED_DOCUMENT)),
  );
});

describe('categories', () => {
  const path = 'categories/plumbing';

  test('allows a signed-in user to read', () => assertSucceeds(getDoc(getRef('stranger', path))));

  test('denies a signed-out user a read', () => assertFails(getDoc(getRef('signed-out', path))));

  test.each(ALL_ROLES)('denies a write by the %s user', (role) =>
    assertFails(setDoc(getRef(role, path), OWNED_DOCUMENT)),
  );
});

describe.each([
  'abuseReports',
  'attachments',
  'deviceTokens',
  'places',
  'providerListings',
  'providerRatings',
  'rateLimits',
  'reviews',
  'sentNotifications',
  'suspendedPhones',
  'verificationCodes',
])('%s', (collectionName) => {
  const path = `${collectionName}/owner`;

  test('denies a read to every role', async () => {
    await seedDocuments({ [path]: OWNED_DOCUMENT });

    await Promise.all(ALL_ROLES.map((role) => assertFails(getDoc(getRef(role, path)))));
  });

  test('denies a write to every role', () =>
    Promise.all(ALL_ROLES.map((role) => assertFails(setDoc(getRef(role, path), OWNED_DOCUMENT)))));
});
