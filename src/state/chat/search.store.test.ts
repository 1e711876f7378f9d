import { getMemberIds } from '@domain/conversation';
import { MINUTE_MS } from '@domain/time';
import { createAttachmentFixture } from '@tests/support/attachment-fixture';
import { startChatSearch } from '@tests/support/chat-search';
import { createContactsFixture } from '@tests/support/contacts-fixture';
import { createChatFixture, createFakeClient, type FakeClient } from '@tests/support/fake-client';
import { createBodies, openThread } from '@tests/support/thread';

import { INDEX_BATCH_SIZE } from '@/lib/chat/search.repository';

import { SEARCH_PAGE_SIZE } from './search.store';

beforeEach(() => jest.useFakeTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

async function runSearch(client: FakeClient, query: string) {
  await runPendingWork();
  return startChatSearch(client, query);
}

describe('messages', () => {
  test.each([
    ['ignores case', 'ÉCOLE', 'une école', 'un col'],
    ['ignores accents', 'cafe', 'Meet at the Café', 'Meet at the cave'],
    ['ignores width', 'rm80', '价格ＲＭ８０', '价格ＲＭ９０'],
    ['finds one Chinese character', '六', '星期六可以吗', '星期五可以吗'],
    ['needs every word, in any order', 'sink leak', 'Leak under the sink', 'New sink'],
    ['searches "%" as text', '50%', '50% deposit', 'RM 50 deposit'],
    ['searches "_" as text', 'a_b', 'See a_b', 'See a-b'],
    ['searches a backslash and quotes as text', `\\"'`, `a\\"'b`, 'ab'],
  ])('%s', async (_description, query, matchingBody, otherBody) => {
    const { client, receiveText } = await createChatFixture();
    receiveText(matchingBody);
    receiveText(otherBody);

    expect((await runSearch(client, query)).listBodies()).toEqual([matchingBody]);
  });

  test('finds a document by its file name', async () => {
    const { client, receiveAttachment } = await createAttachmentFixture();
    receiveAttachment('document', { fileName: '报价 (1).PDF' }, 'Here it is');

    expect((await runSearch(client, '报价')).listBodies()).toEqual(['Here it is']);
  });

  test('finds an unsent message offline', async () => {
    const { client, conversationId } = await createChatFixture();
    client.device.connectivity.setOnline(false);
    await (await openThread(client, conversationId)).sendText('On my way');

    expect((await runSearch(client, 'way')).listBodies()).toEqual(['On my way']);
  });

  test('finds only the newest entry of a visit', async () => {
    const { server, client, user, peer, conversationId } = await createChatFixture();
    for (const version of [1, 2]) {
      server.chat.commitMessage({
        id: `entry-${version}`,
        conversationId,
        senderId: peer.userId,
        memberIds: getMemberIds(user.userId, peer.userId),
        content: { kind: 'visit', body: 'Fix the sink', visitId: 'visit-1', version },
      });
    }

    expect((await runSearch(client, 'sink')).listMessageIds()).toEqual(['entry-2']);
  });

  test('follows an edit', async () => {
    const { server, client, receiveText } = await createChatFixture();
    const messageId = receiveText('Friday');
    const search = await runSearch(client, 'saturday');

    server.chat.messages.updateDocument(messageId, {
      content: { kind: 'text', body: 'Saturday' },
      updatedAt: server.getServerTime(),
    });
    await runPendingWork();

    expect(search.listBodies()).toEqual(['Saturday']);
  });

  test('pages from the newest match, beyond the first index batch', async () => {
    const { client, receiveText } = await createChatFixture();
    const bodies = createBodies(INDEX_BATCH_SIZE + 1);
    bodies.forEach((body) => receiveText(body));
    const search = await runSearch(client, 'message');

    search.loadNextPage();
    await runPendingWork();

    expect(search.listBodies()).toEqual(bodies.slice(-2 * SEARCH_PAGE_SIZE).reverse());
  });
});

describe('a new device', () => {
  async function createNewClient() {
    const { server, user, receiveText } = await createChatFixture();
    receiveText('Older');
    server.advanceServerTime(MINUTE_MS);
    receiveText('Newest');
    return createFakeClient(server, user);
  }

  test('finds a message of a thread that it has never opened', async () => {
    const search = await runSearch(await createNewClient(), 'older');

    await runPendingWork();

    expect(search.listBodies()).toEqual(['Older']);
  });

  test('fetches history only for its first search', async () => {
    const client = await createNewClient();
    await runSearch(client, 'older');

    await runSearch(client, 'newest');
    await runPendingWork();

    expect(client.connection.listRequests('fetchHistoryPage')).toHaveLength(1);
  });
});

describe('chats', () => {
  test.each(['mak', 'ROHANA'])('finds a contact by "%s"', async (query) => {
    const { server, client, user, member } = await createContactsFixture();
    server.chat.sendText(member.userId, user.userId, 'Hi');
    server.chat.sendText(server.createUser('Arun').userId, user.userId, 'Hi');

    expect((await runSearch(client, query)).listPeerIds()).toEqual([member.userId]);
  });

  test('omits a conversation without messages', async () => {
    const { client } = await createChatFixture();

    expect((await runSearch(client, 'wei')).listPeerIds()).toEqual([]);
  });
});

describe('a blocked user', () => {
  async function searchBlockedUser() {
    const { client, peer, receiveText } = await createChatFixture();
    receiveText('This is Wei Ling');
    await client.session.blocks.blockUser({ id: peer.userId, displayName: 'Wei Ling' });
    return runSearch(client, 'wei');
  }

  test('has no chat in the results', async () => {
    expect((await searchBlockedUser()).listPeerIds()).toEqual([]);
  });

  test('has no message in the results', async () => {
    expect((await searchBlockedUser()).listBodies()).toEqual([]);
  });
});
