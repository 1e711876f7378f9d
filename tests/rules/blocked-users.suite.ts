import { PROVIDER_LIMITS } from '@domain/provider';
import {
  assertFails,
  assertSucceeds,
  getRef,
  NON_OWNERS,
  seedDocuments,
} from '@tests/support/rules';
import { deleteDoc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';

const PATH = 'users/owner/blockedUsers/member';

function createBlock({ role = 'owner', path = PATH, fields = {} } = {}) {
  return setDoc(getRef(role, path), {
    blockedUserId: path.split('/').at(-1),
    displayName: 'Member',
    createdAt: serverTimestamp(),
    ...fields,
  });
}

test('allows the owner to block a user', () => assertSucceeds(createBlock()));

test('allows the owner to read a block', () => assertSucceeds(getDoc(getRef('owner', PATH))));

test('allows the owner to unblock a user', () => assertSucceeds(deleteDoc(getRef('owner', PATH))));

test.each(NON_OWNERS)('denies creation by the %s user', (role) =>
  assertFails(createBlock({ role })),
);

test.each(NON_OWNERS)('denies a read by the %s user', (role) =>
  assertFails(getDoc(getRef(role, PATH))),
);

test.each(NON_OWNERS)('denies deletion by the %s user', (role) =>
  assertFails(deleteDoc(getRef(role, PATH))),
);

test('denies blocking oneself', () =>
  assertFails(createBlock({ path: 'users/owner/blockedUsers/owner' })));

test('denies an extra field', () => assertFails(createBlock({ fields: { note: 'text' } })));

test('denies a blockedUserId that differs from the document id', () =>
  assertFails(createBlock({ fields: { blockedUserId: 'stranger' } })));

test('allows the longest business name', () =>
  assertSucceeds(
    createBlock({ fields: { displayName: '名'.repeat(PROVIDER_LIMITS.maxNameLength) } }),
  ));

test('denies an oversize displayName', () =>
  assertFails(
    createBlock({ fields: { displayName: 'a'.repeat(PROVIDER_LIMITS.maxNameLength + 1) } }),
  ));

describe.each(['suspended', 'deleted'])('a %s account', (status) => {
  beforeEach(() => seedDocuments({ 'users/owner': { status } }));

  test('cannot block', () => assertFails(createBlock()));

  test('cannot unblock', () => assertFails(deleteDoc(getRef('owner', PATH))));
});
