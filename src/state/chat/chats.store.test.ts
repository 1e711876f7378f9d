import { MINUTE_MS } from '@domain/time';
import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { openThread } from '@tests/support/thread';

beforeEach(() => jest.useFakeTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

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
