import { MINUTE_MS } from '@domain/time';
import { createEmulatorClient, emulatorContext } from '@tests/support/emulator-client';
import { waitUntil } from '@tests/support/wait-until';

import { createConversation, createUser } from '../../dev/seed/factories';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';

/** A signed-in user who has a chat with one unread message. */
async function createFixture() {
  const user = await createUser(emulatorContext, { displayName: 'Aisyah' });
  const peer = await createUser(emulatorContext, { displayName: 'Wei Ling' });
  const messages = [{ sender: peer, body: 'Hi', createdAtMs: Date.now() - MINUTE_MS }];
  const seed = { user, peer, messages, unreadCount: 1 };
  const conversationId = await createConversation(emulatorContext, seed);
  const { session } = await createEmulatorClient(user);
  await waitUntil(() => expect(session.chats.getConversation(conversationId)).toBeDefined());
  const getMembership = async ({ userId }) =>
    (await getMembershipRef(emulatorContext.firestore, conversationId, userId).get()).data();
  return { user, peer, conversationId, session, getMembership };
}

test("a pin reaches the user's other device", async () => {
  const { user, conversationId, session } = await createFixture();
  const otherClient = await createEmulatorClient(user);

  await session.chats.setPinned(conversationId, true);

  await waitUntil(() => {
    const { membership } = otherClient.session.chats.getConversation(conversationId);
    expect(membership.pinnedAt).toBeGreaterThan(0);
  });
});

test("a mute reaches the user's other device", async () => {
  const { user, conversationId, session } = await createFixture();
  const otherClient = await createEmulatorClient(user);

  await session.chats.setMuted(conversationId, true);

  await waitUntil(() => {
    const { membership } = otherClient.session.chats.getConversation(conversationId);
    expect(membership.isMuted).toBe(true);
  });
});

test('deleting a chat clears the summary of that member only', async () => {
  const { user, peer, conversationId, session, getMembership } = await createFixture();

  await session.chats.deleteChat(conversationId);

  await waitUntil(async () =>
    expect(await getMembership(user)).toMatchObject({ lastMessage: null, unreadCount: 0 }),
  );
  expect((await getMembership(peer)).lastMessage.snippet.body).toBe('Hi');
});

test("a quick reply reaches the user's other device", async () => {
  const { user, session } = await createFixture();
  const reply = { id: 'reply-1', text: 'On my way' };

  await session.quickReplies.saveReply(reply);

  const { quickReplies } = (await createEmulatorClient(user)).session;
  await waitUntil(() => expect(quickReplies.listReplies()).toEqual([reply]));
});
