import {
  createBlock,
  createHandlerContext,
  createIsolatedContext,
  seedCategory,
} from '@tests/support/handler-context';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { openConversation } from '../../functions/src/chat/open-conversation';

async function createFixture({ isPeerProvider = false, context = createHandlerContext() } = {}) {
  const user = await createUser(context, { displayName: 'Aisyah' });
  const peer = await createUser(context, { displayName: 'Hafiz' });
  if (isPeerProvider) {
    await seedCategory(context);
    await createPublishedProvider(context, peer);
  }
  const openWithPeer = (fields = {}) =>
    openConversation(context, { peerId: peer.userId, providerId: null, ...fields }, user);
  return { context, user, peer, openWithPeer };
}

test.concurrent('creates one conversation when both users open it at once', async () => {
  const { context, user, peer, openWithPeer } = await createFixture({
    context: createIsolatedContext(),
  });

  await Promise.all([
    openWithPeer(),
    openConversation(context, { peerId: user.userId, providerId: null }, peer),
  ]);

  expect((await context.firestore.collection('conversations').get()).size).toBe(1);
});

test('keeps the memberships when it is repeated', async () => {
  const { context, user, openWithPeer } = await createFixture();
  const membershipRef = getMembershipRef(
    context.firestore,
    (await openWithPeer()).conversationId,
    user.userId,
  );
  await membershipRef.update({ unreadCount: 3 });

  await openWithPeer();

  expect((await membershipRef.get()).get('unreadCount')).toBe(3);
});

test('separates an enquiry from a personal chat', async () => {
  const { peer, openWithPeer } = await createFixture({ isPeerProvider: true });

  expect(await openWithPeer({ providerId: peer.userId })).not.toEqual(await openWithPeer());
});

test("copies the business name to the seeker's membership", async () => {
  const { context, user, peer, openWithPeer } = await createFixture({ isPeerProvider: true });

  const { conversationId } = await openWithPeer({ providerId: peer.userId });

  const membership = await getMembershipRef(context.firestore, conversationId, user.userId).get();
  expect(membership.get('business.name')).toBe('Hafiz Plumbing');
});

test("does not copy the peer's number to the membership", async () => {
  const { context, user, peer, openWithPeer } = await createFixture();

  const { conversationId } = await openWithPeer();

  const membership = await getMembershipRef(context.firestore, conversationId, user.userId).get();
  expect(JSON.stringify(membership.data())).not.toContain(peer.phone);
});

test('rejects a conversation with oneself', async () => {
  const { user, openWithPeer } = await createFixture();

  await expect(openWithPeer({ peerId: user.userId })).rejects.toMatchObject({
    code: 'message-to-self',
  });
});

test('rejects an enquiry to a user without a listing', async () => {
  const { peer, openWithPeer } = await createFixture();

  await expect(openWithPeer({ providerId: peer.userId })).rejects.toMatchObject({
    code: 'recipient-unavailable',
  });
});

test('rejects a caller whom the peer has blocked', async () => {
  const { context, user, peer, openWithPeer } = await createFixture();
  await createBlock(context, peer, user);

  await expect(openWithPeer()).rejects.toMatchObject({ code: 'recipient-unavailable' });
});

test('rejects a caller whose account was deleted after the request started', async () => {
  const { context, user, openWithPeer } = await createFixture();
  await context.firestore.doc(`users/${user.userId}`).update({ status: 'deleted' });

  await expect(openWithPeer()).rejects.toMatchObject({ code: 'account-inactive' });
});
