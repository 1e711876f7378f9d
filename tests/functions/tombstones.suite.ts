import { getAttachmentId } from '@domain/media';
import { serverMessageSchema } from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';
import { createMediaFixture } from '@tests/support/media-fixture';
import { Timestamp } from 'firebase-admin/firestore';

import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { refreshSummary } from '../../functions/src/chat/refresh-summary';
import { replaceWithTombstone } from '../../functions/src/chat/replace-with-tombstone';
import { removeDeletedAttachment } from '../../functions/src/media/clean-up-media';

/** Deletes an unread photo, and returns the change that a trigger receives. */
async function createTombstoneFixture() {
  const fixture = await createMediaFixture();
  const { context, owner, member, conversationId } = fixture;
  const objectPath = await fixture.uploadFile('message');
  const messageRef = context.firestore.doc(`messages/${getAttachmentId(objectPath)}`);
  await messageRef.set({
    conversationId,
    senderId: owner.userId,
    memberIds: [owner.userId, member.userId],
    kind: 'image',
    body: 'The sink',
    attachment: { objectPath },
    createdAt: Timestamp.now(),
    updatedAt: Timestamp.now(),
  });
  await refreshSummary(context.firestore, conversationId);
  const before = await messageRef.get();
  await replaceWithTombstone(context.firestore, messageRef.id);
  return { ...fixture, objectPath, change: { before, after: await messageRef.get() } };
}

test('a tombstone keeps none of the content', async () => {
  const { after } = (await createTombstoneFixture()).change;

  expect(serverMessageSchema.parse({ ...after.data(), id: after.id }).content).toEqual(TOMBSTONE);
});

test('the attachment of a tombstone is removed', async () => {
  const { context, change, objectPath, hasObject } = await createTombstoneFixture();

  await removeDeletedAttachment(context, change);

  expect(await hasObject(objectPath)).toBe(false);
});

describe("in the recipient's summary, a tombstone", () => {
  async function fetchRefreshedMembership() {
    const { context, member, conversationId } = await createTombstoneFixture();
    await refreshSummary(context.firestore, conversationId);
    return getMembershipRef(context.firestore, conversationId, member.userId).get();
  }

  test('replaces the snippet', async () => {
    expect((await fetchRefreshedMembership()).get('lastMessage.snippet')).toEqual(TOMBSTONE);
  });

  test('does not count as unread', async () => {
    expect((await fetchRefreshedMembership()).get('unreadCount')).toBe(0);
  });
});
