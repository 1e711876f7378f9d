import { MAX_LOCATION_NOTE_LENGTH } from '@domain/location-content';
import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import {
  ALL_ROLES,
  assertFails,
  assertSucceeds,
  CONVERSATION_ID,
  getClient,
  getRef,
  MEMBER_IDS,
  MESSAGE_ID,
  NON_MEMBERS,
  NON_OWNERS,
  seedDocuments,
  sendMessage,
} from '@tests/support/rules';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

const PATH = `messages/${MESSAGE_ID}`;

describe('create', () => {
  test('allows a member to send text', () => assertSucceeds(sendMessage()));

  test.each(['a', '水', '🙏'])('allows a body of "%s" at the maximum length', (character) =>
    assertSucceeds(sendMessage({ body: character.repeat(MAX_MESSAGE_LENGTH / character.length) })),
  );

  test.each(NON_OWNERS)('denies a senderId forged by the %s user', (role) =>
    assertFails(sendMessage({}, role)),
  );

  test('denies a sender who is not a member', () =>
    assertFails(sendMessage({ senderId: 'stranger' }, 'stranger')));

  test.each([
    ['an oversize body', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['an empty body', { body: '' }],
    ['a body that is not a string', { body: ['Hi'] }],
    ['an extra field', { isPinned: true }],
    ['a status', { status: 'read' }],
    ['the server-only kind "call"', { kind: 'call' }],
    ['the server-only kind "visit"', { kind: 'visit' }],
    ['a createdAt from the device clock', { createdAt: Timestamp.fromMillis(1) }],
    ['an updatedAt from the device clock', { updatedAt: Timestamp.fromMillis(1) }],
    ["memberIds that differ from the conversation's", { memberIds: ['owner', 'stranger'] }],
    ['a conversation that does not exist', { conversationId: 'missing' }],
  ])('denies %s', (_description, fields) => assertFails(sendMessage(fields)));

  test('denies an id that is not a UUID', () => assertFails(sendMessage({}, 'owner', 'custom-id')));

  test('denies a message to oneself', async () => {
    const memberIds = ['owner', 'owner'];
    await seedDocuments({ [`conversations/${CONVERSATION_ID}`]: { memberIds } });

    await assertFails(sendMessage({ memberIds }));
  });

  test.each([
    ['a blocked sender', { 'users/member/blockedUsers/owner': {} }],
    ['a sender who has blocked the recipient', { 'users/owner/blockedUsers/member': {} }],
    ['a suspended sender', { 'users/owner': { status: 'suspended' } }],
    ['a deleted sender', { 'users/owner': { status: 'deleted' } }],
    ['a deleted recipient', { 'users/member': { status: 'deleted' } }],
  ])('denies %s', async (_description, documents) => {
    await seedDocuments(documents);

    await assertFails(sendMessage());
  });
});

describe('a location message', () => {
  const POINT = { lat: 3.1, lng: 101.6 };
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

describe('reply', () => {
  test('allows a quote from the same conversation', async () => {
    await seedDocuments({ 'messages/quoted': { conversationId: CONVERSATION_ID } });

    await assertSucceeds(sendMessage({ replyToId: 'quoted' }));
  });

  test('denies a quote from another conversation', async () => {
    await seedDocuments({ 'messages/quoted': { conversationId: 'member_stranger' } });

    await assertFails(sendMessage({ replyToId: 'quoted' }));
  });

  test('denies a quote of a missing message', () =>
    assertFails(sendMessage({ replyToId: 'quoted' })));
});

describe('an existing message', () => {
  beforeEach(() => sendMessage());

  test('denies a repeated send', () => assertFails(sendMessage()));

  test.each(MEMBER_IDS)('allows a read by the %s user', (role) =>
    assertSucceeds(getDoc(getRef(role, PATH))),
  );

  test.each(NON_MEMBERS)('denies a read by the %s user', (role) =>
    assertFails(getDoc(getRef(role, PATH))),
  );

  test.each(NON_OWNERS)('denies an update by the %s user', (role) =>
    assertFails(updateDoc(getRef(role, PATH), { body: 'Changed', updatedAt: serverTimestamp() })),
  );

  test.each(ALL_ROLES)('denies deletion by the %s user', (role) =>
    assertFails(deleteDoc(getRef(role, PATH))),
  );
});

describe('queries', () => {
  const queryOwnerMessages = (role) =>
    getDocs(
      query(collection(getClient(role), 'messages'), where('memberIds', 'array-contains', 'owner')),
    );

  test("allows a query for the user's own messages", () =>
    assertSucceeds(queryOwnerMessages('owner')));

  test.each(NON_OWNERS)('denies that query to the %s user', (role) =>
    assertFails(queryOwnerMessages(role)),
  );

  test('allows a signed-in user to get a missing id', () =>
    assertSucceeds(getDoc(getRef('owner', PATH))));

  test('denies a signed-out user a missing id', () =>
    assertFails(getDoc(getRef('signed-out', PATH))));
});
