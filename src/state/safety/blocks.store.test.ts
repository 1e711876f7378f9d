import { createChatFixture } from '@tests/support/fake-client';

beforeEach(() => jest.useFakeTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

/** The user has blocked a peer who sent one unread message. */
async function createBlockFixture() {
  const fixture = await createChatFixture();
  fixture.receiveText('Hi');
  await fixture.client.session.blocks.blockUser({ id: fixture.peer.userId, displayName: 'Wei' });
  await runPendingWork();
  return fixture;
}

test('hides the conversation with a blocked user', async () => {
  const { client } = await createBlockFixture();

  expect(client.session.chats.state$.conversationIds.get()).toEqual([]);
});

test('omits a blocked user from the unread count', async () => {
  const { client } = await createBlockFixture();

  expect(client.session.chats.state$.unreadConversationCount.get()).toBe(0);
});

test('keeps the conversations with other users', async () => {
  const { server, client, user } = await createBlockFixture();

  server.chat.sendText(server.createUser('Arun').userId, user.userId, 'Hello');
  await runPendingWork();

  expect(client.session.chats.state$.conversationIds.get()).toHaveLength(1);
});

test('restores the conversation after unblocking', async () => {
  const { client, peer, conversationId } = await createBlockFixture();

  await client.session.blocks.unblockUser(peer.userId);
  await runPendingWork();

  expect(client.session.chats.state$.conversationIds.get()).toEqual([conversationId]);
});

test('restores the block list after an offline cold start', async () => {
  const { client, peer } = await createBlockFixture();
  client.device.connectivity.setOnline(false);

  await client.restart();

  expect(client.session.blocks.isBlocked(peer.userId)).toBe(true);
});

test('receives a block that another device created', async () => {
  const { server, client, user, peer } = await createChatFixture();

  server.blocks.createBlock(user.userId, { id: peer.userId, displayName: 'Wei' });
  await runPendingWork();

  expect(client.session.blocks.isBlocked(peer.userId)).toBe(true);
});

test('does not show a block that the server has not stored', async () => {
  const { client, peer } = await createChatFixture();
  client.device.connectivity.setOnline(false);

  const blocking = client.session.blocks.blockUser({ id: peer.userId, displayName: 'Wei' });

  await expect(blocking).rejects.toMatchObject({ code: 'unavailable' });
  expect(client.session.blocks.isBlocked(peer.userId)).toBe(false);
});
