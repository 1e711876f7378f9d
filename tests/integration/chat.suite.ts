import { MINUTE_MS } from '@domain/time';
import { createEmulatorClient, emulatorContext } from '@tests/support/emulator-client';
import { createBodies, openThread } from '@tests/support/thread';
import { waitUntil } from '@tests/support/wait-until';

import { createConversation, createUser } from '../../dev/seed/factories';

async function createUsers() {
  return {
    user: await createUser(emulatorContext, { displayName: 'Aisyah' }),
    peer: await createUser(emulatorContext, { displayName: 'Wei Ling' }),
  };
}

describe("a message's status", () => {
  async function sendMessage() {
    const { user, peer } = await createUsers();
    const conversationId = await createConversation(emulatorContext, { user, peer });
    const thread = await openThread(await createEmulatorClient(user), conversationId);
    await thread.sendText('Hi');
    return { peer, conversationId, thread };
  }

  test('is "sent" while the app of the recipient is closed', async () => {
    const { thread } = await sendMessage();

    await waitUntil(() => expect(thread.listStatuses()).toEqual(['sent']));
  });

  test('is "delivered" when the recipient launches the app', async () => {
    const { peer, thread } = await sendMessage();
    await waitUntil(() => expect(thread.listStatuses()).toEqual(['sent']));

    await createEmulatorClient(peer);

    await waitUntil(() => expect(thread.listStatuses()).toEqual(['delivered']));
  });

  test('is "read" when the recipient reads the thread', async () => {
    const { peer, conversationId, thread } = await sendMessage();
    await waitUntil(() => expect(thread.listStatuses()).toEqual(['sent']));
    const peerThread = await openThread(await createEmulatorClient(peer), conversationId);

    peerThread.markRead();

    await waitUntil(() => expect(thread.listStatuses()).toEqual(['read']));
  });
});

test('a lost acknowledgement gives one message and one unread', async () => {
  const { user, peer } = await createUsers();
  const conversationId = await createConversation(emulatorContext, { user, peer });
  const sender = await createEmulatorClient(user);
  const { createMessage } = sender.backend.chat;
  // The write has already committed when the outbox's attempt reaches the server.
  jest.spyOn(sender.backend.chat, 'createMessage').mockImplementationOnce(async (message) => {
    await createMessage(message);
    await createMessage(message);
  });

  await (await openThread(sender, conversationId)).sendText('Hi');

  const thread = await openThread(await createEmulatorClient(peer), conversationId);
  await waitUntil(() => expect(thread.getConversation().membership.unreadCount).toBe(1));
  await waitUntil(() => expect(thread.listBodies()).toEqual(['Hi']));
});

test('a new device pages through the whole history without a gap', async () => {
  const { user, peer } = await createUsers();
  const bodies = createBodies(60);
  const messages = bodies.map((body, index) => ({
    sender: peer,
    body,
    createdAtMs: Date.now() - (100 - index) * MINUTE_MS,
  }));
  const conversationId = await createConversation(emulatorContext, { user, peer, messages });
  const thread = await openThread(await createEmulatorClient(user), conversationId);

  await waitUntil(async () => {
    await thread.loadOlderPage();
    expect(thread.state$.hasOlderMessages.get()).toBe(false);
  });

  expect(thread.listBodies()).toEqual(bodies);
});
