import { getMemberIds } from '@domain/conversation';
import { TOMBSTONE } from '@domain/message-change';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { startChatSearch } from '@tests/support/chat-search';
import { createChatSettingsFixture, runPendingWork } from '@tests/support/chat-settings-fixture';
import { createFakeClient, type FakeClient } from '@tests/support/fake-client';
import { openThread } from '@tests/support/thread';

beforeEach(() => jest.useFakeTimers());

const listChatIds = ({ session }: FakeClient) => session.chats.state$.conversationIds.get();

describe('a deleted chat', () => {
  test('leaves the list while offline', async () => {
    const { client, deleteChat, setOnline } = await createChatSettingsFixture();
    await setOnline(false);

    await deleteChat();

    expect(listChatIds(client)).toEqual([]);
  });

  test('leaves the unread badge while offline', async () => {
    const { client, deleteChat, setOnline } = await createChatSettingsFixture();
    await setOnline(false);

    await deleteChat();

    expect(client.session.chats.state$.unreadConversationCount.get()).toBe(0);
  });

  test('sends no read receipt', async () => {
    const { deleteChat, getServerMembership } = await createChatSettingsFixture();

    await deleteChat();

    expect(getServerMembership().lastReadAt).toBe(0);
  });

  test('loses its pin', async () => {
    const { client, conversationId, deleteChat, getServerMembership } =
      await createChatSettingsFixture();
    await client.session.chats.setPinned(conversationId, true);

    await deleteChat();

    expect(getServerMembership().pinnedAt).toBe(0);
  });

  test("is emptied on the user's other device", async () => {
    const { server, user, deleteChat, listBodies } = await createChatSettingsFixture();
    const otherClient = await createFakeClient(server, user);

    await deleteChat();

    expect(await listBodies(otherClient)).toEqual([]);
  });

  test('stays for the peer', async () => {
    const { server, peer, deleteChat, listBodies } = await createChatSettingsFixture();

    await deleteChat();

    expect(await listBodies(await createFakeClient(server, peer))).toEqual(['Old']);
  });

  test('returns with a message that the device had not received at the deletion', async () => {
    const { receiveText, deleteChat, setOnline, getConversation } =
      await createChatSettingsFixture();
    await setOnline(false);
    receiveText('New');
    await deleteChat();

    await setOnline(true);

    const expected = { isListed: true, unreadCount: 1, lastMessage: { content: { body: 'New' } } };
    expect(getConversation()).toMatchObject(expected);
  });

  test('does not return with an own message that was sent but had not synced', async () => {
    const { client, conversationId, deleteChat } = await createChatSettingsFixture();
    client.connection.stallListeners();
    await (await openThread(client, conversationId)).sendText('Sent');
    await deleteChat();

    await client.connection.reconnect();
    await runPendingWork();

    expect(listChatIds(client)).toEqual([]);
  });

  test('returns with a message that is queued offline', async () => {
    const { client, conversationId, deleteChat, setOnline, getConversation } =
      await createChatSettingsFixture();
    await setOnline(false);
    await deleteChat();

    await (await openThread(client, conversationId)).sendText('New');
    await runPendingWork();

    expect(getConversation().lastMessage.content.body).toBe('New');
  });

  test('returns with an unseen message that syncs after a later own message', async () => {
    const { server, client, conversationId, receiveText, deleteChat, listBodies } =
      await createChatSettingsFixture();
    client.connection.stallListeners();
    const earlierRequestTime = server.getServerTime();
    await (await openThread(client, conversationId)).sendText('Sent');
    await deleteChat();
    receiveText('Unseen', earlierRequestTime);

    await client.connection.reconnect();
    await runPendingWork();

    expect(await listBodies()).toEqual(['Unseen']);
  });

  describe.each(['before', 'after'])(
    'if a discarded message commits %s the watermark,',
    (order) => {
      async function commitDiscardedMessage() {
        const { server, client, user, peer, conversationId, receiveText, deleteChat } =
          await createChatSettingsFixture();
        const thread = await openThread(client, conversationId);
        const requestTime = order === 'before' ? server.getServerTime() : undefined;
        client.connection.injectFaults('createMessage', 'request-lost');
        const messageId = await thread.sendText('Wrong chat');
        await runPendingWork();
        const message = thread.getMessage(messageId);
        await thread.discardMessage(message);
        receiveText('Later');
        await deleteChat();

        const memberIds = getMemberIds(user.userId, peer.userId);
        server.chat.commitMessage({ ...message, memberIds }, requestTime);
        await runPendingWork();
        return { client, serverMessage: server.chat.messages.getDocument(messageId) };
      }

      test('deletes that message for everyone', async () => {
        expect((await commitDiscardedMessage()).serverMessage.content).toEqual(TOMBSTONE);
      });

      test('stays out of the list', async () => {
        expect(listChatIds((await commitDiscardedMessage()).client)).toEqual([]);
      });
    },
  );

  test('does not send its unsent messages', async () => {
    const { client, conversationId, deleteChat, setOnline, listServerBodies } =
      await createChatSettingsFixture();
    await setOnline(false);
    await (await openThread(client, conversationId)).sendText('Unsent');
    await deleteChat();

    await setOnline(true);

    expect(listServerBodies()).toEqual(['Old']);
  });
});

describe('after the deletion of an own unsynced message that follows an unseen peer message', () => {
  async function createInterleavedFixture() {
    const fixture = await createChatSettingsFixture();
    const { client, conversationId, receiveText, deleteChat } = fixture;
    client.connection.stallListeners();
    receiveText('Unseen');
    await (await openThread(client, conversationId)).sendText('Sent');
    await deleteChat();
    await client.connection.reconnect();
    await runPendingWork();
    return fixture;
  }

  test('the thread has only the peer message', async () => {
    const { listBodies } = await createInterleavedFixture();

    expect(await listBodies()).toEqual(['Unseen']);
  });

  test("the user's new device has only the peer message", async () => {
    const { server, user, listBodies } = await createInterleavedFixture();

    expect(await listBodies(await createFakeClient(server, user))).toEqual(['Unseen']);
  });

  test('the server keeps every message for the peer', async () => {
    const { listServerBodies } = await createInterleavedFixture();

    expect(listServerBodies()).toEqual(['Old', 'Unseen', 'Sent']);
  });
});

describe('a cleared message', () => {
  test('is not stored again when sync delivers an update', async () => {
    const { server, oldMessageId, deleteChat, listBodies } = await createChatSettingsFixture();
    await deleteChat();

    server.chat.messages.updateDocument(oldMessageId, { updatedAt: server.getServerTime() });
    await runPendingWork();

    expect(await listBodies()).toEqual([]);
  });

  test('leaves the device that sent it, although it had not synced there', async () => {
    const { server, user, conversationId, deleteChat, listBodies } =
      await createChatSettingsFixture();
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
    const { server, user, receiveText, deleteChat, listBodies } = await createChatSettingsFixture();
    await deleteChat();
    server.advanceServerTime(MINUTE_MS);
    receiveText('New');

    expect(await listBodies(await createFakeClient(server, user))).toEqual(['New']);
  });

  test("is not the snippet while the server's summary still has it", async () => {
    const { client, conversationId, deleteChat, setOnline } = await createChatSettingsFixture();
    await setOnline(false);

    await deleteChat();

    expect((await openThread(client, conversationId)).getConversation().lastMessage).toBeNull();
  });

  test('is not found by a search', async () => {
    const { client, deleteChat } = await createChatSettingsFixture();
    const search = await startChatSearch(client, 'old');

    await deleteChat();

    expect(search.listBodies()).toEqual([]);
  });

  test('is not in the media gallery', async () => {
    const { client, receiveAttachment, deleteChat } = await createChatSettingsFixture();
    receiveAttachment('image');
    await deleteChat();
    const { messageId } = receiveAttachment('image');
    await runPendingWork();

    const { messages } = await client.session.gallery.loadGallery(messageId);

    expect(messages.map(({ id }) => id)).toEqual([messageId]);
  });

  test("loses its downloaded file on the user's other device", async () => {
    const { server, user, receiveAttachment, deleteChat } = await createChatSettingsFixture();
    const { session, device } = await createFakeClient(server, user);
    void session.downloads.loadFile(receiveAttachment('document').reference, 'Quote.pdf');
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(device.fileStorage.listUris()).toHaveLength(1);

    await deleteChat();

    expect(device.fileStorage.listUris()).toEqual([]);
  });

  test('has its download cancelled', async () => {
    const { client, fileStorage, receiveAttachment, deleteChat } =
      await createChatSettingsFixture();
    fileStorage.transferMode = 'stall';
    const { reference } = receiveAttachment('video');
    const download = client.session.downloads.loadFile(reference, 'leak.mp4');
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    await deleteChat();

    expect(await download).toBeNull();
  });
});
