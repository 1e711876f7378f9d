import { getMembershipId } from '@domain/conversation';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { createAttachmentFixture } from '@tests/support/attachment-fixture';
import { startChatSearch } from '@tests/support/chat-search';
import { createFakeClient, type FakeClient } from '@tests/support/fake-client';
import { openThread } from '@tests/support/thread';

beforeEach(() => jest.useFakeTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);
const listChatIds = ({ session }: FakeClient) => session.chats.state$.conversationIds.get();

/** A chat with one unread message, "Old". */
async function createFixture() {
  const fixture = await createAttachmentFixture();
  const { server, client, user, conversationId } = fixture;
  const oldMessageId = fixture.receiveText('Old');
  await runPendingWork();
  return {
    ...fixture,
    oldMessageId,
    getConversation: ({ session } = client) => session.chats.getConversation(conversationId),
    getServerMembership: () =>
      server.chat.memberships.getDocument(getMembershipId(conversationId, user.userId)),
    listBodies: async (reader = client) => (await openThread(reader, conversationId)).listBodies(),
    async deleteChat() {
      await runPendingWork();
      await client.session.chats.deleteChat(conversationId);
      await runPendingWork();
    },
    async setOnline(isOnline: boolean) {
      client.device.connectivity.setOnline(isOnline);
      await runPendingWork();
    },
  };
}

describe('mute and pin', () => {
  test('a change applies at once while offline', async () => {
    const { client, conversationId, getConversation, setOnline } = await createFixture();
    await setOnline(false);

    await client.session.chats.setMuted(conversationId, true);
    await runPendingWork();

    expect(getConversation().membership.isMuted).toBe(true);
  });

  test('an offline change is sent after a restart', async () => {
    const { client, conversationId, getServerMembership, setOnline } = await createFixture();
    await setOnline(false);
    await client.session.chats.setMuted(conversationId, true);

    await client.restart();
    await setOnline(true);

    expect(getServerMembership().isMuted).toBe(true);
  });

  test('a lost request is repeated', async () => {
    const { client, conversationId, getServerMembership } = await createFixture();
    client.connection.injectFaults('writeSettings', 'request-lost');

    await client.session.chats.setMuted(conversationId, true);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getServerMembership().isMuted).toBe(true);
  });

  test('an acknowledged change stays while the listener is behind', async () => {
    const { client, conversationId, getConversation } = await createFixture();
    client.connection.stallListeners();

    await client.session.chats.setMuted(conversationId, true);
    await runPendingWork();

    expect(getConversation().membership.isMuted).toBe(true);
  });

  test('a change made while the previous one is in flight is also sent', async () => {
    const { server, client, conversationId, getServerMembership } = await createFixture();
    const unsubscribe = server.chat.memberships.subscribe(() => {
      unsubscribe();
      void client.session.chats.setMuted(conversationId, false);
    });

    await client.session.chats.setMuted(conversationId, true);
    await runPendingWork();

    expect(getServerMembership().isMuted).toBe(false);
  });

  test("an offline mute and another device's pin both apply", async () => {
    const { server, client, user, conversationId, getConversation, setOnline } =
      await createFixture();
    const otherClient = await createFakeClient(server, user);
    await setOnline(false);
    await client.session.chats.setMuted(conversationId, true);
    await otherClient.session.chats.setPinned(conversationId, true);
    await runPendingWork();

    await setOnline(true);

    const { isMuted, pinnedAt } = getConversation(otherClient).membership;
    expect({ isMuted, isPinned: pinnedAt > 0 }).toEqual({ isMuted: true, isPinned: true });
  });
});

describe('a deleted chat', () => {
  test('leaves the list while offline', async () => {
    const { client, deleteChat, setOnline } = await createFixture();
    await setOnline(false);

    await deleteChat();

    expect(listChatIds(client)).toEqual([]);
  });

  test('leaves the unread badge while offline', async () => {
    const { client, deleteChat, setOnline } = await createFixture();
    await setOnline(false);

    await deleteChat();

    expect(client.session.chats.state$.unreadConversationCount.get()).toBe(0);
  });

  test('sends no read receipt', async () => {
    const { deleteChat, getServerMembership } = await createFixture();

    await deleteChat();

    expect(getServerMembership().lastReadAt).toBe(0);
  });

  test('loses its pin', async () => {
    const { client, conversationId, deleteChat, getServerMembership } = await createFixture();
    await client.session.chats.setPinned(conversationId, true);

    await deleteChat();

    expect(getServerMembership().pinnedAt).toBe(0);
  });

  test("is emptied on the user's other device", async () => {
    const { server, user, deleteChat, listBodies } = await createFixture();
    const otherClient = await createFakeClient(server, user);

    await deleteChat();

    expect(await listBodies(otherClient)).toEqual([]);
  });

  test('stays for the peer', async () => {
    const { server, peer, deleteChat, listBodies } = await createFixture();

    await deleteChat();

    expect(await listBodies(await createFakeClient(server, peer))).toEqual(['Old']);
  });

  test('returns with a message that the device had not received at the deletion', async () => {
    const { receiveText, deleteChat, setOnline, getConversation } = await createFixture();
    await setOnline(false);
    receiveText('New');
    await deleteChat();

    await setOnline(true);

    const expected = { isListed: true, unreadCount: 1, lastMessage: { content: { body: 'New' } } };
    expect(getConversation()).toMatchObject(expected);
  });

  test('does not return with an own message that was sent but had not synced', async () => {
    const { client, conversationId, deleteChat } = await createFixture();
    client.connection.stallListeners();
    await (await openThread(client, conversationId)).sendText('Sent');
    await deleteChat();

    await client.connection.reconnect();
    await runPendingWork();

    expect(listChatIds(client)).toEqual([]);
  });

  test('keeps an unseen peer message that precedes an own unsynced one', async () => {
    const { client, conversationId, receiveText, deleteChat, listBodies } = await createFixture();
    client.connection.stallListeners();
    receiveText('Unseen');
    await (await openThread(client, conversationId)).sendText('Sent');
    await deleteChat();

    await client.connection.reconnect();
    await runPendingWork();

    expect(await listBodies()).toContain('Unseen');
  });

  test('returns with a message that is queued offline', async () => {
    const { client, conversationId, deleteChat, setOnline, getConversation } =
      await createFixture();
    await setOnline(false);
    await deleteChat();

    await (await openThread(client, conversationId)).sendText('New');
    await runPendingWork();

    expect(getConversation().lastMessage.content.body).toBe('New');
  });

  test('does not send its unsent messages', async () => {
    const { client, conversationId, deleteChat, setOnline, listServerBodies } =
      await createFixture();
    await setOnline(false);
    await (await openThread(client, conversationId)).sendText('Unsent');
    await deleteChat();

    await setOnline(true);

    expect(listServerBodies()).toEqual(['Old']);
  });
});

describe('a cleared message', () => {
  test('is not stored again when sync delivers an update', async () => {
    const { server, oldMessageId, deleteChat, listBodies } = await createFixture();
    await deleteChat();

    server.chat.messages.updateDocument(oldMessageId, { updatedAt: server.getServerTime() });
    await runPendingWork();

    expect(await listBodies()).toEqual([]);
  });

  test('leaves the device that sent it, although it had not synced there', async () => {
    const { server, user, conversationId, deleteChat, listBodies } = await createFixture();
    const sender = await createFakeClient(server, user);
    const thread = await openThread(sender, conversationId);
    sender.connection.stallListeners();
    await thread.sendText('Sent');
    await deleteChat();

    await sender.restart();
    await sender.connection.reconnect();
    await runPendingWork();

    expect(await listBodies(sender)).toEqual([]);
  });

  test('is not in the history of a new device', async () => {
    const { server, user, receiveText, deleteChat, listBodies } = await createFixture();
    await deleteChat();
    server.advanceServerTime(MINUTE_MS);
    receiveText('New');

    expect(await listBodies(await createFakeClient(server, user))).toEqual(['New']);
  });

  test("is not the snippet while the server's summary still has it", async () => {
    const { client, conversationId, deleteChat, setOnline } = await createFixture();
    await setOnline(false);

    await deleteChat();

    expect((await openThread(client, conversationId)).getConversation().lastMessage).toBeNull();
  });

  test('is not found by a search', async () => {
    const { client, deleteChat } = await createFixture();
    const search = await startChatSearch(client, 'old');

    await deleteChat();

    expect(search.listBodies()).toEqual([]);
  });

  test('is not in the media gallery', async () => {
    const { client, receiveAttachment, deleteChat } = await createFixture();
    receiveAttachment('image');
    await deleteChat();
    const { messageId } = receiveAttachment('image');
    await runPendingWork();

    const { messages } = await client.session.gallery.loadGallery(messageId);

    expect(messages.map(({ id }) => id)).toEqual([messageId]);
  });

  test("loses its downloaded file on the user's other device", async () => {
    const { server, user, receiveAttachment, deleteChat } = await createFixture();
    const { session, device } = await createFakeClient(server, user);
    void session.downloads.loadFile(receiveAttachment('document').reference, 'Quote.pdf');
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(device.fileStorage.listUris()).toHaveLength(1);

    await deleteChat();

    expect(device.fileStorage.listUris()).toEqual([]);
  });

  test('has its download cancelled', async () => {
    const { client, fileStorage, receiveAttachment, deleteChat } = await createFixture();
    fileStorage.transferMode = 'stall';
    const { reference } = receiveAttachment('video');
    const download = client.session.downloads.loadFile(reference, 'leak.mp4');
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    await deleteChat();

    expect(await download).toBeNull();
  });
});
