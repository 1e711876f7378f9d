import {
  assertFails,
  assertSucceeds,
  CONVERSATION_ID,
  getRef,
  NON_OWNERS,
  seedDocuments,
} from '@tests/support/rules';
import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

const PATH = `memberships/${CONVERSATION_ID}_owner`;
const STORED_TIME = new Date(2_000);
const LATER_TIME = new Date(3_000);
const MEMBERSHIP = {
  userId: 'owner',
  unreadCount: 2,
  lastDeliveredAt: STORED_TIME,
  lastReadAt: STORED_TIME,
  isMuted: false,
  pinnedAt: STORED_TIME,
  clearedAt: STORED_TIME,
};

function updateMembership(changes = {}, role = 'owner') {
  return updateDoc(getRef(role, PATH), {
    lastDeliveredAt: LATER_TIME,
    lastReadAt: LATER_TIME,
    clearedAt: LATER_TIME,
    updatedAt: serverTimestamp(),
    ...changes,
  });
}

beforeEach(() => seedDocuments({ [PATH]: MEMBERSHIP }));

test('allows the owner to read', () => assertSucceeds(getDoc(getRef('owner', PATH))));

test.each(NON_OWNERS)('denies a read by the %s user', (role) =>
  assertFails(getDoc(getRef(role, PATH))),
);

test('allows the owner to advance the watermarks', () => assertSucceeds(updateMembership()));

test.each(NON_OWNERS)('denies an update by the %s user', (role) =>
  assertFails(updateMembership({}, role)),
);

describe.each(['lastDeliveredAt', 'lastReadAt', 'clearedAt'])('%s', (field) => {
  test('denies a move backwards', () =>
    assertFails(updateMembership({ [field]: new Date(1_000) })));

  test('denies a time after request.time', () =>
    assertFails(updateMembership({ [field]: new Date(Date.now() + 600_000) })));
});

describe.each([
  ['a mute', { isMuted: true }],
  ['a pin', { pinnedAt: serverTimestamp() }],
  ['an unpin', { pinnedAt: new Date(0) }],
])('%s', (_description, changes) => {
  test('is allowed for the owner', () => assertSucceeds(updateMembership(changes)));

  test.each(NON_OWNERS)('is denied for the %s user', (role) =>
    assertFails(updateMembership(changes, role)),
  );
});

test('denies an isMuted that is not a boolean', () =>
  assertFails(updateMembership({ isMuted: 'true' })));

test('denies a pinnedAt from the device clock', () =>
  assertFails(updateMembership({ pinnedAt: LATER_TIME })));

test('denies an updatedAt from the device clock', () =>
  assertFails(updateMembership({ updatedAt: LATER_TIME })));

test.each(['userId', 'unreadCount', 'peer', 'peerLastReadAt', 'lastMessage', 'extraField'])(
  'denies a write to %s',
  (field) => assertFails(updateMembership({ [field]: 0 })),
);

test('denies an update by a suspended account', async () => {
  await seedDocuments({ 'users/owner': { status: 'suspended' } });

  await assertFails(updateMembership());
});

test('denies creation', () =>
  assertFails(setDoc(getRef('owner', 'memberships/owner_stranger_owner'), MEMBERSHIP)));

test('denies deletion', () => assertFails(deleteDoc(getRef('owner', PATH))));
