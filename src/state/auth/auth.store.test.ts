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

test('signs out when Firebase Auth has lost its user', async () => {
  const { client } = await createChatFixture();
  client.connection.userId = null;

  await client.restart();

  await waitUntil(() => expect(client.application.auth.status$.get()).toBe('signed-out'));
});

test('signs out when the account is deleted', async () => {
  const { server, client, user } = await createChatFixture();

  server.accounts.updateDocument(user.userId, { status: 'deleted' });

  await waitUntil(() => expect(client.application.auth.status$.get()).toBe('signed-out'));
});
