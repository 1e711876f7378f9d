import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';
import { createChatFixture } from '@tests/support/fake-client';
import { openThread } from '@tests/support/thread';

beforeEach(() => jest.useFakeTimers());

const runRetries = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

/** The client holds one message, and its ID token has expired. */
async function createSyncedFixture() {
  const fixture = await createChatFixture();
  const { server, client } = fixture;
  const messageId = fixture.receiveText('First');
  await runRetries();
  server.advanceServerTime(HOUR_MS);

  async function relaunchApp() {
    await client.restart();
    await runRetries();
  }
  return { ...fixture, message: server.chat.messages.getDocument(messageId)!, relaunchApp };
}

test('a relaunch subscribes from a time that excludes the stored messages', async () => {
  const { server, client, message, relaunchApp } = await createSyncedFixture();
  await relaunchApp();
  const backend = server.createBackend(client.connection);
  const subscribeToMessages = jest.spyOn(backend.chat, 'subscribeToMessages');
  server.createBackend = () => backend;

  await relaunchApp();

  const [, updatedAfter] = subscribeToMessages.mock.calls[0]!;
  expect(updatedAfter).toBeGreaterThanOrEqual(message.updatedAt);
});

test('stores a message that was requested before a launch and commits after it', async () => {
  const { server, client, conversationId, receiveText, relaunchApp } = await createSyncedFixture();
  const earlierRequestTime = server.getServerTime();
  receiveText('Third');
  server.advanceServerTime(20 * SECOND_MS);
  await relaunchApp();
  client.connection.stallListeners();
  receiveText('Second', earlierRequestTime);

  await relaunchApp();
  await client.connection.reconnect();
  await runRetries();

  const thread = await openThread(client, conversationId);
  expect(thread.listBodies()).toEqual(['First', 'Second', 'Third']);
});
