import { MINUTE_MS } from '@domain/time';
import { createChatSettingsFixture, runPendingWork } from '@tests/support/chat-settings-fixture';
import { createFakeClient } from '@tests/support/fake-client';

beforeEach(() => jest.useFakeTimers());

describe('mute and pin', () => {
  test('a change applies at once while offline', async () => {
    const { client, conversationId, getConversation, setOnline } =
      await createChatSettingsFixture();
    await setOnline(false);

    await client.session.chats.setMuted(conversationId, true);
    await runPendingWork();

    expect(getConversation().membership.isMuted).toBe(true);
  });

  test('an offline change is sent after a restart', async () => {
    const { client, conversationId, getServerMembership, setOnline } =
      await createChatSettingsFixture();
    await setOnline(false);
    await client.session.chats.setMuted(conversationId, true);

    await client.restart();
    await setOnline(true);

    expect(getServerMembership().isMuted).toBe(true);
  });

  test('a lost request is repeated', async () => {
    const { client, conversationId, getServerMembership } = await createChatSettingsFixture();
    client.connection.injectFaults('writeSettings', 'request-lost');

    await client.session.chats.setMuted(conversationId, true);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getServerMembership().isMuted).toBe(true);
  });

  test('an acknowledged change stays while the listener is stalled', async () => {
    const { client, conversationId, getConversation } = await createChatSettingsFixture();
    client.connection.stallListeners();

    await client.session.chats.setMuted(conversationId, true);
    await runPendingWork();

    expect(getConversation().membership.isMuted).toBe(true);
  });

  test('a change made while the previous one is in flight is also sent', async () => {
    const { server, client, conversationId, getServerMembership } =
      await createChatSettingsFixture();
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
      await createChatSettingsFixture();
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
