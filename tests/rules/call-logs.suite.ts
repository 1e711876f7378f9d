import { MAX_SIGNALING_PAYLOAD_LENGTH, MAX_SIGNALING_SEQUENCE_NUMBER } from '@domain/call';
import {
  ALL_ROLES,
  assertFails,
  assertSucceeds,
  getClient,
  getRef,
  MEMBER_IDS,
  NON_MEMBERS,
  NON_OWNERS,
  type Role,
  seedDocuments,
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

const CALL_PATH = 'callLogs/call';
const SIGNALING_PATH = `${CALL_PATH}/signalingMessages`;
const CALL = { memberIds: MEMBER_IDS, callerId: 'member', calleeId: 'owner', state: 'ringing' };

function createSignalingMessage(role: Role, changes = {}, id?: string) {
  const message = { senderId: role, sequenceNumber: 0, type: 'offer', payload: 'v=0', ...changes };
  const messageId = id ?? `${message.senderId}_${message.sequenceNumber}`;
  return setDoc(getRef(role, `${SIGNALING_PATH}/${messageId}`), message);
}

function listCallsToOwner(role: Role) {
  return getDocs(query(collection(getClient(role), 'callLogs'), where('calleeId', '==', 'owner')));
}

beforeEach(() => seedDocuments({ [CALL_PATH]: CALL }));

describe('a call log', () => {
  test.each(MEMBER_IDS)('is readable by the party %s', (role) =>
    assertSucceeds(getDoc(getRef(role, CALL_PATH))),
  );

  test.each(NON_MEMBERS)('is not readable by %s', (role) =>
    assertFails(getDoc(getRef(role, CALL_PATH))),
  );

  test('is listed for its callee', () => assertSucceeds(listCallsToOwner('owner')));

  test.each(NON_OWNERS)('is not listed by callee for %s', (role) =>
    assertFails(listCallsToOwner(role)),
  );

  test.each(ALL_ROLES)('cannot be created by %s', (role) =>
    assertFails(setDoc(getRef(role, 'callLogs/new-call'), CALL)),
  );

  test.each(ALL_ROLES)('cannot be changed by %s', (role) =>
    assertFails(updateDoc(getRef(role, CALL_PATH), { state: 'active' })),
  );

  test.each(ALL_ROLES)('cannot be deleted by %s', (role) =>
    assertFails(deleteDoc(getRef(role, CALL_PATH))),
  );
});

describe('a signaling message', () => {
  test.each(MEMBER_IDS)('can be created by the party %s', (role) =>
    assertSucceeds(createSignalingMessage(role)),
  );

  test('can be created in an active call', async () => {
    await seedDocuments({ [CALL_PATH]: { state: 'active' } });

    await assertSucceeds(createSignalingMessage('owner'));
  });

  test('can be created at the limits', () =>
    assertSucceeds(
      createSignalingMessage('owner', {
        sequenceNumber: MAX_SIGNALING_SEQUENCE_NUMBER,
        payload: 'a'.repeat(MAX_SIGNALING_PAYLOAD_LENGTH),
      }),
    ));

  test.each(NON_MEMBERS)('cannot be created by %s', (role) =>
    assertFails(createSignalingMessage(role)),
  );

  test.each([
    ['the other party as its sender', { senderId: 'member' }],
    ['an unknown type', { type: 'text' }],
    ['an extra field', { note: 'Hi' }],
    ['a payload over the limit', { payload: 'a'.repeat(MAX_SIGNALING_PAYLOAD_LENGTH + 1) }],
    ['a sequence number over the limit', { sequenceNumber: MAX_SIGNALING_SEQUENCE_NUMBER + 1 }],
  ])('cannot have %s', (_name, changes) => assertFails(createSignalingMessage('owner', changes)));

  test('cannot take an id of the other party', () =>
    assertFails(createSignalingMessage('owner', {}, 'member_0')));

  test.each([
    ['the call has ended', { [CALL_PATH]: { state: 'ended' } }],
    ['the sender is suspended', { 'users/owner': { status: 'suspended' } }],
  ])('cannot be created once %s', async (_name, documents) => {
    await seedDocuments(documents);

    await assertFails(createSignalingMessage('owner'));
  });

  test.each(MEMBER_IDS)('cannot be changed by %s', async (role) => {
    await createSignalingMessage('owner');

    await assertFails(updateDoc(getRef(role, `${SIGNALING_PATH}/owner_0`), { payload: 'v=1' }));
  });

  test.each(MEMBER_IDS)('cannot be deleted by %s', async (role) => {
    await createSignalingMessage('owner');

    await assertFails(deleteDoc(getRef(role, `${SIGNALING_PATH}/owner_0`)));
  });

  test.each(MEMBER_IDS)('is readable by the party %s', (role) =>
    assertSucceeds(getDocs(collection(getClient(role), SIGNALING_PATH))),
  );

  test.each(NON_MEMBERS)('is not readable by %s', (role) =>
    assertFails(getDocs(collection(getClient(role), SIGNALING_PATH))),
  );
});
