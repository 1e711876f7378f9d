import { MINUTE_MS } from '@domain/time';
import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { createBodies, openThread } from '@tests/support/thread';

import { MESSAGE_PAGE_SIZE } from './history';

beforeEach(() => jest.useFakeTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

async function listAllBodies(client, conversationId) {
  await runPendingWork();
  const thread = await openThread(client, conversationId);
  while (thread.state$.hasOlderMessages.peek()) {
    await thread.loadOlderPage();
    await runPendingWork();
  }
  return thread.listBodies();
}

describe('sync', () => {
  test('leaves no gap after three pages arrive while the app is offline', async () => {
    const { server, client, conversationId, receiveText } = await createChatFixture();
    const bodies = createBodies(3 * MESSAGE_PAGE_SIZE + 1);
    receiveText(bodies[0]);
    await runPendingWork();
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
    await runPendingWork();
    client.connection.stallListeners();
    receiveText('First', earlierRequestTime);

    await client.restart();
    await client.connection.reconnect();

    expect(await listAllBodies(client, conversationId)).toEqual(['First', 'Second']);
  });

  test('catches up when the app returns to the foreground', async () => {
    const { client, conversationId, receiveText } = await createChatFixture();
    client.device.lifecycle.setForeground(false);
    client.connection.stallListeners();
    receiveText('Hi');

    client.device.lifecycle.setForeground(true);

    expect(await listAllBodies(client, conversationId)).toEqual(['Hi']);
  });

  test('stores a message that arrived while the disk was full', async () => {
    const { server, client, conversationId, receiveText } = await createChatFixture();
    await runPendingWork();
    client.device.databaseFiles.setDiskFull(true);
    receiveText('First');
    await runPendingWork();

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
    await runPendingWork();
    const earlierWriteCount = client.connection.listRequests('writeWatermarks').length;

    (await openThread(client, conversationId)).markRead();
    await runPendingWork();

    expect(client.connection.listRequests('writeWatermarks')).toHaveLength(earlierWriteCount + 1);
  });

  test('sends a read receipt from before an offline restart', async () => {
    const { server, client, peer, conversationId, receiveText } = await createChatFixture();
    receiveText('Hi');
    await runPendingWork();
    client.device.connectivity.setOnline(false);
    (await openThread(client, conversationId)).markRead();
    await runPendingWork();

    await client.restart();
    client.device.connectivity.setOnline(true);
    const sender = await createFakeClient(server, peer);
    await runPendingWork();

    expect((await openThread(sender, conversationId)).listStatuses()).toEqual(['read']);
  });
});
