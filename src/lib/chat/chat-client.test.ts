import { MINUTE_MS } from '@domain/time';
import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { createBodies, openThread } from '@tests/support/thread';

import { MESSAGE_PAGE_SIZE } from './history';

beforeEach(() => jest.useFakeTimers());

const runRetries = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

async function listAllBodies(client, conversationId) {
  await runRetries();
  const thread = await openThread(client, conversationId);
  while (thread.state$.hasOlderMessages.peek()) {
    await thread.loadOlderPage();
    await runRetries();
  }
  return thread.listBodies();
}

describe('sync', () => {
  test('leaves no gap after three pages arrive while the app is offline', async () => {
    const { server, client, conversationId, receiveText } = await createChatFixture();
    const bodies = createBodies(3 * MESSAGE_PAGE_SIZE + 1);
    receiveText(bodies[0]);
    await runRetries();
    client.device.connectivity.setOnline(false);
    for (const body of bodies.slice(1)) {
      server.advanceServerTime(MINUTE_MS);
      receiveText(body);
    }

    await client.restart();
    client.device.connectivity.setOnline(true);

    expect(await listAllBodies(client, conversationId)).toEqual(bodies);
  });

  test('stores a message that commits after one with a later timestamp', async () => {
    const { server, client, conversationId, receiveText } = await createChatFixture();
    const earlierRequestTime = server.getServerTime();
    receiveText('Second');
    await runRetries();
    client.connection.stallListeners();
    receiveText('First', earlierRequestTime);

    await client.restart();
    await client.connection.reconnect();

    expect(await listAllBodies(client, conversationId)).toEqual(['First', 'Second']);
  });

  test('syncs missed messages when the app returns to the foreground', async () => {
    const { client, conversationId, receiveText } = await createChatFixture();
    client.device.lifecycle.setForeground(false);
    client.connection.stallListeners();
    receiveText('Hi');

    client.device.lifecycle.setForeground(true);

    expect(await listAllBodies(client, conversationId)).toEqual(['Hi']);
  });

  test('stores a message that arrived while the disk was full', async () => {
    const { server, client, conversationId, receiveText } = await createChatFixture();
    await runRetries();
    client.device.databaseFiles.setDiskFull(true);
    receiveText('First');
    await runRetries();

    client.device.databaseFiles.setDiskFull(false);
    server.advanceServerTime(MINUTE_MS);
    receiveText('Second');

    expect(await listAllBodies(client, conversationId)).toEqual(['First', 'Second']);
  });

  test('fetches the older history on a new device', async () => {
    const { server, user, conversationId, receiveText } = await createChatFixture();
    const bodies = createBodies(2 * MESSAGE_PAGE_SIZE);
    for (const body of bodies) {
      server.advanceServerTime(MINUTE_MS);
      receiveText(body);
    }

    const newDevice = await createFakeClient(server, user);

    expect(await listAllBodies(newDevice, conversationId)).toEqual(bodies);
  });
});

describe('receipts', () => {
  test('reads 200 messages with one write', async () => {
    const { client, conversationId, receiveText } = await createChatFixture();
    createBodies(200).forEach((body) => receiveText(body));
    await runRetries();
    const earlierWriteCount = client.connection.listRequests('writeWatermarks').length;

    (await openThread(client, conversationId)).markRead();
    await runRetries();

    expect(client.connection.listRequests('writeWatermarks')).toHaveLength(earlierWriteCount + 1);
  });

  test('sends a read receipt from before an offline restart', async () => {
    const { server, client, peer, conversationId, receiveText } = await createChatFixture();
    receiveText('Hi');
    await runRetries();
    client.device.connectivity.setOnline(false);
    (await openThread(client, conversationId)).markRead();
    await runRetries();

    await client.restart();
    client.device.connectivity.setOnline(true);
    const sender = await createFakeClient(server, peer);
    await runRetries();

    expect((await openThread(sender, conversationId)).listStatuses()).toEqual(['read']);
  });
});
