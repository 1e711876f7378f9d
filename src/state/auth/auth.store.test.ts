import { createChatFixture } from '@tests/support/fake-client';
import { waitUntil } from '@tests/support/wait-until';

test('restores the session after an offline restart', async () => {
  const { client, user } = await createChatFixture();
  client.device.connectivity.setOnline(false);

  await client.restart();

  expect(client.session.userId).toBe(user.userId);
});

test("sign-out deletes the user's database", async () => {
  const { client } = await createChatFixture();

  await client.application.auth.signOut();

  expect(client.device.databaseFiles.listNames()).toEqual([]);
});

test("sign-out removes the user's stored values", async () => {
  const { client, user, conversationId } = await createChatFixture();
  const { storage } = client.device;
  client.session.drafts.writeDraft(conversationId, 'Draft text');

  await client.application.auth.signOut();

  expect(
    storage
      .getAllKeys()
      .flatMap((key) => [key, storage.getString(key)])
      .join(),
  ).not.toContain(user.userId);
});

test('signs out when the account is deleted', async () => {
  const { server, client, user } = await createChatFixture();

  server.accounts.updateDocument(user.userId, { status: 'deleted' });

  await waitUntil(() => expect(client.application.auth.status$.get()).toBe('signed-out'));
});

describe('after Firebase Auth has lost its user', () => {
  async function createExpiredFixture() {
    const fixture = await createChatFixture();
    const { client, conversationId } = fixture;
    client.session.drafts.writeDraft(conversationId, 'Draft text');
    client.connection.userId = null;
    await client.restart();
    await waitUntil(() => expect(client.application.auth.status$.get()).toBe('signed-out'));
    return fixture;
  }

  test('the same user finds the stored data', async () => {
    const { client, user, conversationId } = await createExpiredFixture();

    await client.signIn(user);

    expect(client.session.drafts.readDraft(conversationId)).toBe('Draft text');
  });

  test("another user's sign-in deletes the stored data", async () => {
    const { client, peer } = await createExpiredFixture();

    await client.signIn(peer);

    expect(client.device.databaseFiles.listNames()).toEqual([peer.userId]);
  });
});
