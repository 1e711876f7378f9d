import { deriveMessageStatus } from '@domain/message';
import { when } from '@legendapp/state';

import type { Session } from '@/state/session/session';

/** Opens a thread as the Conversation screen does, and adds accessors for assertions. */
export async function openThread({ session }: { session: Session }, conversationId: string) {
  const thread = session.createThread(conversationId);
  thread.startThread();
  await when(
    () => thread.state$.isLoaded.get() && thread.state$.olderPageStatus.get() !== 'loading',
  );

  const listMessages = () => thread.state$.messageIds.peek().map((id) => thread.getMessage(id)!);
  return {
    ...thread,
    listMessages,
    listBodies: () => listMessages().map(({ content }) => content.body),
    listStatuses: () =>
      listMessages().map((message) =>
        deriveMessageStatus(message, thread.getConversation()!.membership),
      ),
    sendText: (body: string) => thread.sendMessage({ kind: 'text', body }),
  };
}

export function createBodies(messageCount: number) {
  return Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);
}
