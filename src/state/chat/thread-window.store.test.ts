import { MINUTE_MS } from '@domain/time';
import { observe, when } from '@legendapp/state';
import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { createBodies, openThread } from '@tests/support/thread';
import { waitUntil } from '@tests/support/wait-until';

const BODIES = createBodies(170);
const TARGET_INDEX = 55;

describe.each(['device', 'server'])('a long thread that is stored on the %s', (location) => {
  async function createLongThreadFixture() {
    const fixture = await createChatFixture();
    const { server, user, conversationId, receiveText } = fixture;
    // After a restart, the messages sync in one batch.
    fixture.client.device.connectivity.setOnline(false);
    const messageIds = BODIES.map((body) => {
      server.advanceServerTime(MINUTE_MS);
      return receiveText(body);
    });
    await fixture.client.restart();
    fixture.client.device.connectivity.setOnline(true);
    const client = location === 'device' ? fixture.client : await createFakeClient(server, user);
    const thread = await openThread(client, conversationId);
    await waitUntil(() => expect(thread.listBodies()).toContain(BODIES.at(-1)));
    await thread.showMessage(messageIds[TARGET_INDEX]);
    return { thread, messageId: messageIds[TARGET_INDEX] };
  }

  test('loads only a page on each side of the shown message', async () => {
    const { thread } = await createLongThreadFixture();

    expect(thread.listBodies()).toEqual(BODIES.slice(TARGET_INDEX - 49, TARGET_INDEX + 51));
  });

  test('highlights the shown message', async () => {
    const { thread, messageId } = await createLongThreadFixture();

    expect(thread.state$.highlightedMessageId.get()).toBe(messageId);
  });

  test('pages from the shown message to both ends without a gap', async () => {
    const { thread } = await createLongThreadFixture();

    while (thread.state$.hasNewerMessages.get()) await thread.loadNewerPage();
    while (thread.state$.hasOlderMessages.get()) await thread.loadOlderPage();

    expect(thread.listBodies()).toEqual(BODIES);
  });

  test('returns to its end when the user sends a message', async () => {
    const { thread } = await createLongThreadFixture();

    await thread.sendText('Noted');

    await waitUntil(() => expect(thread.listBodies().slice(-2)).toEqual([BODIES.at(-1), 'Noted']));
  });
});

test('showMessage rejects an id that the conversation does not have', async () => {
  const { client, conversationId } = await createChatFixture();
  const thread = await openThread(client, conversationId);

  await expect(thread.showMessage('missing')).rejects.toMatchObject({ code: 'not-found' });
});

test('a reply removes the unread divider', async () => {
  const { client, conversationId, receiveText } = await createChatFixture();
  receiveText('Hi');
  await when(() => client.session.chats.getConversation(conversationId)?.unreadCount === 1);
  const thread = await openThread(client, conversationId);
  const observedCounts = [];
  observe(() => observedCounts.push(thread.state$.unreadDivider.get()?.unreadCount ?? 0));

  await thread.sendText('Hello');

  expect(observedCounts).toEqual([1, 0]);
});

test('a reply that is sent while the thread loads leaves no unread divider', async () => {
  const { client, conversationId, receiveText } = await createChatFixture();
  receiveText('Hi');
  await when(() => client.session.chats.getConversation(conversationId)?.unreadCount === 1);
  const thread = client.session.createThread(conversationId);

  thread.startThread();
  await thread.sendMessage({ kind: 'text', body: 'Hello' });
  await when(thread.state$.isLoaded);

  expect(thread.state$.unreadDivider.get()).toBeNull();
});
