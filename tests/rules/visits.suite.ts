import {
  ALL_ROLES,
  assertFails,
  assertSucceeds,
  getClient,
  getRef,
  MEMBER_IDS,
  NON_MEMBERS,
  seedDocuments,
  sendMessage,
} from '@tests/support/rules';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

const PATH = 'visits/visit-1';
const VISIT = { memberIds: MEMBER_IDS, status: 'requested' };
const listVisits = (role, userId) =>
  getDocs(
    query(collection(getClient(role), 'visits'), where('memberIds', 'array-contains', userId)),
  );

beforeEach(() => seedDocuments({ [PATH]: VISIT }));

test.each(MEMBER_IDS)('allows the %s user to list their own', (role) =>
  assertSucceeds(listVisits(role, role)),
);

test("denies a list of another user's", () => assertFails(listVisits('stranger', 'owner')));

test.each(NON_MEMBERS)('denies a read by the %s user', (role) =>
  assertFails(getDoc(getRef(role, PATH))),
);

test.each([
  ['create', (role) => setDoc(getRef(role, 'visits/visit-2'), VISIT)],
  ['update', (role) => updateDoc(getRef(role, PATH), { status: 'confirmed' })],
  ['delete', (role) => deleteDoc(getRef(role, PATH))],
])('denies %s to every role', (_operation, writeVisit) =>
  Promise.all(ALL_ROLES.map((role) => assertFails(writeVisit(role)))),
);

test('denies a client an entry in the thread', () =>
  assertFails(
    sendMessage({
      kind: 'visit',
      body: 'Job',
      visitId: 'visit-1',
      version: 2,
      status: 'confirmed',
    }),
  ));
