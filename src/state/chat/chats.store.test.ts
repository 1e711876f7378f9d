import { getMemberIds } from '@domain/conversation';
import { MINUTE_MS } from '@domain/time';
import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { openThread } from '@tests/support/thread';

beforeEach(() => jest.useFakeTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

const BUSINESS = { name: 'Plumbing', categoryId: 'plumbing', lat: 3, lng: 101, photoPath: null };

/** One unread chat each with a friend, a provider and a customer. The customer's is the newest. */
async function createListFixture() {
  const { server, client, user, conversationId, receiveText } = await createChatFixture();
  const { chats } = client.session;
  const provider = server.createUser('Hafiz');
  const customer = server.createUser('Dewi');
  receiveText('Hi');
  for (const [sender, enquiryId] of [
    [provider, server.chat.openConversation(user.userId, provider.userId, BUSINESS)],
    [customer, server.chat.openConversation(customer.userId, user.userId, BUSINESS)],
  ]) {
    server.chat.commitMessage({
      id: `message-${sender.userId}`,
      conversationId: enquiryId,
      senderId: sender.userId,
      memberIds: getMemberIds(user.userId, sender.userId),
      content: { kind: 'text', body: 'Hi' },
    });
  }
  await runPendingWork();

  async function listNames() {
    await runPendingWork();
    const conversationIds = chats.state$.conversationIds.get();
    return conversationIds.map((id) => chats.getConversation(id).membership.peer.displayName);
  }
  return { client, chats, friendChatId: conversationId, listNames };
}

test('omits a conversation without messages', async () => {
  const { client } = await createChatFixture();

  expect(client.session.chats.state$.conversationIds.get()).toEqual([]);
});

test('shows cached chats after an offline cold start', async () => {
  const { client, conversationId, receiveText } = await createChatFixture();
  receiveText('Hi');
  await runPendingWork();
  client.device.connectivity.setOnline(false);

  await client.restart();
  await runPendingWork();

  expect(client.session.chats.getConversation(conversationId).lastMessage.content.body).toBe('Hi');
});

test('moves a conversation to the top when a message is queued offline', async () => {
  const { server, client, user, conversationId, receiveText } = await createChatFixture();
  receiveText('Older');
  server.chat.sendText(server.createUser('Arun').userId, user.userId, 'Newer');
  await runPendingWork();
  client.device.connectivity.setOnline(false);

  await (await openThread(client, conversationId)).sendText('Reply');
  await runPendingWork();

  expect(client.session.chats.state$.conversationIds.get()[0]).toBe(conversationId);
});

test('counts unread messages that a new device has not downloaded', async () => {
  const { server, user, conversationId, receiveText } = await createChatFixture();
  receiveText('First');
  server.advanceServerTime(MINUTE_MS);
  receiveText('Second');

  const newDevice = await createFakeClient(server, user);
  await runPendingWork();

  expect(newDevice.session.chats.getConversation(conversationId).unreadCount).toBe(2);
});

test('clears the unread count without the server', async () => {
  const { client, conversationId, receiveText } = await createChatFixture();
  receiveText('Hi');
  await runPendingWork();
  client.device.connectivity.setOnline(false);

  (await openThread(client, conversationId)).markRead();
  await runPendingWork();

  expect(client.session.chats.state$.unreadConversationCount.get()).toBe(0);
});

test.each([
  ['all', ['Dewi', 'Hafiz', 'Wei Ling']],
  ['unread', ['Dewi', 'Hafiz']],
  ['providers', ['Hafiz']],
  ['enquiries', ['Dewi']],
])('the filter "%s" lists %j', async (filter, expectedNames) => {
  const { client, chats, friendChatId, listNames } = await createListFixture();
  (await openThread(client, friendChatId)).markRead();

  chats.selectFilter(filter);

  expect(await listNames()).toEqual(expectedNames);
});

test('lists a pinned chat above newer ones', async () => {
  const { chats, friendChatId, listNames } = await createListFixture();

  await chats.setPinned(friendChatId, true);

  expect(await listNames()).toEqual(['Wei Ling', 'Dewi', 'Hafiz']);
});

test('returns an unpinned chat to its position by time', async () => {
  const { chats, friendChatId, listNames } = await createListFixture();
  await chats.setPinned(friendChatId, true);
  await runPendingWork();

  await chats.setPinned(friendChatId, false);

  expect(await listNames()).toEqual(['Dewi', 'Hafiz', 'Wei Ling']);
});

test('omits a muted chat from the count of unread chats', async () => {
  const { chats, friendChatId } = await createListFixture();

  await chats.setMuted(friendChatId, true);
  await runPendingWork();

  expect(chats.state$.unreadConversationCount.get()).toBe(2);
});
