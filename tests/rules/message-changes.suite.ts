import { DELETABLE_KINDS, EDIT_WINDOW_MS, EDITABLE_KINDS, TOMBSTONE } from '@domain/message-change';
import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import {
  assertFails,
  assertSucceeds,
  CONVERSATION_ID,
  getRef,
  MEMBER_IDS,
  MESSAGE_ID,
  NON_OWNERS,
  seedDocuments,
} from '@tests/support/rules';
import {
  deleteField,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

const PATH = `messages/${MESSAGE_ID}`;

const seedMessage = (fields: object) => seedDocuments({ [PATH]: fields });
const getPastTime = (ageMs: number) => new Date(Date.now() - ageMs);
const updateMessage = (fields: object, role: string) =>
  updateDoc(getRef(role, PATH), { updatedAt: serverTimestamp(), ...fields });
const editMessage = (fields = {}, role = 'owner') =>
  updateMessage({ body: 'Changed', editCount: 1, ...fields }, role);
const deleteMessage = (fields = {}, role = 'owner') =>
  updateMessage({ ...TOMBSTONE, ...fields }, role);

beforeEach(() =>
  seedMessage({
    conversationId: CONVERSATION_ID,
    senderId: 'owner',
    memberIds: MEMBER_IDS,
    kind: 'text',
    body: 'Hi',
    createdAt: getPastTime(EDIT_WINDOW_MS - MINUTE_MS),
    updatedAt: getPastTime(MINUTE_MS),
  }),
);

describe('edit', () => {
  test.each(EDITABLE_KINDS)('allows the sender of a "%s" message', async (kind) => {
    await seedMessage({ kind });

    await assertSucceeds(editMessage());
  });

  test('denies an edit that arrives after a later one', async () => {
    await editMessage({ editCount: 2 });

    await assertFails(editMessage({ editCount: 1 }));
  });

  test('denies an edit after the window', async () => {
    await seedMessage({ createdAt: getPastTime(EDIT_WINDOW_MS) });

    await assertFails(editMessage());
  });

  test.each([
    ['an empty body', { body: '' }],
    ['an oversize body', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['an edit that is not marked', { editCount: 0 }],
    ['another kind', { kind: 'call' }],
  ])('denies %s', (_description, fields) => assertFails(editMessage(fields)));
});

describe('deletion for everyone', () => {
  test.each(DELETABLE_KINDS)('allows the sender of an old "%s" message', async (kind) => {
    await seedMessage({ kind, createdAt: getPastTime(DAY_MS) });

    await assertSucceeds(deleteMessage());
  });

  test('allows a tombstone that drops the attachment', async () => {
    await seedMessage({ attachment: {} });

    await assertSucceeds(deleteMessage({ attachment: deleteField() }));
  });

  test.each(['attachment', 'location', 'replyToId'])(
    'denies a tombstone that keeps %s',
    async (field) => {
      await seedMessage({ [field]: {} });

      await assertFails(deleteMessage());
    },
  );

  test.each([{ body: 'Hi' }, { isUnreadExempt: false }])('denies a tombstone with %j', (fields) =>
    assertFails(deleteMessage(fields)),
  );
});

describe.each([
  ['an edit', editMessage],
  ['a deletion', deleteMessage],
])('%s', (_description, changeMessage) => {
  test.each(NON_OWNERS)('is denied to the %s user', (role) => assertFails(changeMessage({}, role)));

  test.each([
    ['createdAt', serverTimestamp()],
    ['updatedAt', Timestamp.fromMillis(1)],
    ['senderId', 'member'],
    ['memberIds', ['owner', 'stranger']],
    ['conversationId', 'owner_stranger'],
  ])('is denied with a forged %s', (field, value) =>
    assertFails(changeMessage({ [field]: value })),
  );

  test.each(['call', 'visit', 'deleted'])('is denied for the kind "%s"', async (kind) => {
    await seedMessage({ kind });

    await assertFails(changeMessage());
  });

  test.each([
    ['blocked', { 'users/member/blockedUsers/owner': {} }],
    ['suspended', { 'users/owner': { status: 'suspended' } }],
  ])('is denied to a %s sender', async (_status, documents) => {
    await seedDocuments(documents);

    await assertFails(changeMessage());
  });
});

describe('hiddenMessages', () => {
  const path = 'users/owner/hiddenMessages/message-1';
  const hideMessage = (fields = {}, role = 'owner') =>
    setDoc(getRef(role, path), {
      conversationId: CONVERSATION_ID,
      createdAt: Timestamp.fromMillis(1),
      updatedAt: serverTimestamp(),
      ...fields,
    });

  test('allows the owner to repeat a write', async () => {
    await hideMessage();

    await assertSucceeds(hideMessage());
  });

  test('allows a read by the owner', () => assertSucceeds(getDoc(getRef('owner', path))));

  test.each(NON_OWNERS)('denies a write by the %s user', (role) =>
    assertFails(hideMessage({}, role)),
  );

  test.each(NON_OWNERS)('denies a read by the %s user', (role) =>
    assertFails(getDoc(getRef(role, path))),
  );

  test.each([{ body: 'Hi' }, { createdAt: 1 }, { updatedAt: 1 }])('denies %j', (fields) =>
    assertFails(hideMessage(fields)),
  );
});
