import { getMembershipId } from '@domain/conversation';

import { createAttachmentFixture } from './attachment-fixture';
import { openThread } from './thread';

export const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

/** A chat with one unread message, "Old". Needs fake timers. */
export async function createChatSettingsFixture() {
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
