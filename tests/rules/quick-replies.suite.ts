import { MAX_QUICK_REPLY_LENGTH } from '@domain/quick-reply';
import {
  assertFails,
  assertSucceeds,
  getRef,
  NON_OWNERS,
  seedDocuments,
} from '@tests/support/rules';
import { deleteDoc, getDoc, setDoc } from 'firebase/firestore';

const PATH = 'users/owner/quickReplies/reply-1';

function saveReply(fields = {}, role = 'owner') {
  return setDoc(getRef(role, PATH), { text: 'a'.repeat(MAX_QUICK_REPLY_LENGTH), ...fields });
}

test('allows the owner to create a reply', () => assertSucceeds(saveReply()));

test('allows the owner to change a reply', async () => {
  await saveReply();

  await assertSucceeds(saveReply({ text: 'On my way' }));
});

test('allows the owner to read', () => assertSucceeds(getDoc(getRef('owner', PATH))));

test('allows the owner to delete', () => assertSucceeds(deleteDoc(getRef('owner', PATH))));

describe.each(NON_OWNERS)('the %s user', (role) => {
  test('cannot write', () => assertFails(saveReply({}, role)));

  test('cannot read', () => assertFails(getDoc(getRef(role, PATH))));

  test('cannot delete', () => assertFails(deleteDoc(getRef(role, PATH))));
});

test.each([0, MAX_QUICK_REPLY_LENGTH + 1])('denies text of %i characters', (length) =>
  assertFails(saveReply({ text: 'a'.repeat(length) })),
);

test('denies an extra field', () => assertFails(saveReply({ role: 'admin' })));

test('denies a write by a suspended account', async () => {
  await seedDocuments({ 'users/owner': { status: 'suspended' } });

  await assertFails(saveReply());
});
