import { LANGUAGES } from '@domain/language';
import { MAX_DISPLAY_NAME_LENGTH } from '@domain/user';
import {
  ALL_ROLES,
  assertFails,
  assertSucceeds,
  getClient,
  getRef,
  NON_OWNERS,
  seedDocuments,
} from '@tests/support/rules';
import { collection, deleteDoc, getDoc, getDocs, updateDoc } from 'firebase/firestore';

const PATH = 'users/owner';
const updateUser = (changes: object, role = 'owner') => updateDoc(getRef(role, PATH), changes);

test('allows the owner to read', () => assertSucceeds(getDoc(getRef('owner', PATH))));

test.each(NON_OWNERS)('denies a read by the %s user', (role) =>
  assertFails(getDoc(getRef(role, PATH))),
);

test('denies listing users', () => assertFails(getDocs(collection(getClient('owner'), 'users'))));

test('allows a displayName of the maximum length', () =>
  assertSucceeds(updateUser({ displayName: '名'.repeat(MAX_DISPLAY_NAME_LENGTH) })));

test.each(LANGUAGES)('allows language "%s"', (language) =>
  assertSucceeds(updateUser({ language })),
);

test('allows a change of notificationsEnabled', () =>
  assertSucceeds(updateUser({ notificationsEnabled: false })));

test.each(NON_OWNERS)('denies an update by the %s user', (role) =>
  assertFails(updateUser({ language: 'ms' }, role)),
);

test.each([
  ['an oversize displayName', { displayName: 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
  ['an empty displayName', { displayName: '' }],
  ['a null displayName', { displayName: null }],
  ['an unsupported language', { language: 'fr' }],
  ['a non-boolean notificationsEnabled', { notificationsEnabled: 'yes' }],
])('denies %s', (_description, changes) => assertFails(updateUser(changes)));

test.each(['phone', 'phoneHash', 'status', 'createdAt', 'deletedAt', 'role', 'isPremium'])(
  'denies a write to the server-only field %s',
  (field) => assertFails(updateUser({ language: 'ms', [field]: 'value' })),
);

test.each(['suspended', 'deleted'])('denies an update by a %s account', async (status) => {
  await seedDocuments({ [PATH]: { status } });

  await assertFails(updateUser({ language: 'ms' }));
});

test.each(ALL_ROLES)('denies deletion by the %s user', (role) =>
  assertFails(deleteDoc(getRef(role, PATH))),
);
