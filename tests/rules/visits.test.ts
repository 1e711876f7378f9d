import { MAX_LOCATION_NOTE_LENGTH } from '@domain/location-content';
import {
  ALL_ROLES,
  assertFails,
  assertSucceeds,
  CONVERSATION_ID,
  getClient,
  getRef,
  MEMBER_IDS,
  NON_MEMBERS,
  seedDocuments,
} from '@tests/support/rules';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

const POINT = { lat: 3.1, lng: 101.6 };

function sendMessage(content: object) {
  return setDoc(getRef('owner', 'messages/0b6f7c1e-5a0d-4c53-9d0e-2f1b8a7c6d5e'), {
    conversationId: CONVERSATION_ID,
    senderId: 'owner',
    memberIds: MEMBER_IDS,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...content,
  });
}

describe('visits', () => {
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
});

describe('a location message', () => {
  const sendLocation = (fields = {}) =>
    sendMessage({ kind: 'location', body: '', location: POINT, ...fields });

  test('is allowed without a note', () => assertSucceeds(sendLocation()));

  test('is allowed with a note of the maximum length', () =>
    assertSucceeds(sendLocation({ body: 'a'.repeat(MAX_LOCATION_NOTE_LENGTH) })));

  test.each([
    ['an oversize note', { body: 'a'.repeat(MAX_LOCATION_NOTE_LENGTH + 1) }],
    ['a latitude above 90', { location: { ...POINT, lat: 90.1 } }],
    ['a longitude below -180', { location: { ...POINT, lng: -180.1 } }],
    ['an extra field in the point', { location: { ...POINT, label: 'Home' } }],
    ['an extra field', { visitId: 'visit-1' }],
  ])('is denied with %s', (_description, fields) => assertFails(sendLocation(fields)));
});
