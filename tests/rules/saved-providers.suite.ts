import {
  assertFails,
  assertSucceeds,
  getRef,
  NON_OWNERS,
  seedDocuments,
} from '@tests/support/rules';
import { deleteDoc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';

const PATH = 'users/owner/savedProviders/member';

function saveProvider({ role = 'owner', path = PATH, fields = {} } = {}) {
  return setDoc(getRef(role, path), { createdAt: serverTimestamp(), ...fields });
}

test('allows the owner to save a provider', () => assertSucceeds(saveProvider()));

test('allows the owner to repeat a save', async () => {
  await saveProvider();

  await assertSucceeds(saveProvider());
});

test('allows the owner to read an entry', () => assertSucceeds(getDoc(getRef('owner', PATH))));

test('allows the owner to delete an entry', () => assertSucceeds(deleteDoc(getRef('owner', PATH))));

test.each(NON_OWNERS)('denies creation by the %s user', (role) =>
  assertFails(saveProvider({ role })),
);

test.each(NON_OWNERS)('denies a read by the %s user', (role) =>
  assertFails(getDoc(getRef(role, PATH))),
);

test.each(NON_OWNERS)('denies deletion by the %s user', (role) =>
  assertFails(deleteDoc(getRef(role, PATH))),
);

test('denies an extra field', () => assertFails(saveProvider({ fields: { note: 'text' } })));

test("denies a createdAt from the client's clock", () =>
  assertFails(saveProvider({ fields: { createdAt: new Date(0) } })));

test('denies an id that is not a user id', () =>
  assertFails(saveProvider({ path: 'users/owner/savedProviders/not_an_id' })));

test('denies creation by a suspended account', async () => {
  await seedDocuments({ 'users/owner': { status: 'suspended' } });

  await assertFails(saveProvider());
});
