import { type AttachmentContent, attachmentContentSchema } from '@domain/attachment';
import type { Membership } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { MediaKind } from '@domain/media';
import type { Message } from '@domain/message';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { TaskScope } from '@/lib/tasks/task-scope';
import type { Unsubscribe } from '@/platform/subscription';

const GALLERY_KINDS: MediaKind[] = ['image', 'video'];

export type GalleryMessage = Omit<Message, 'content'> & { content: AttachmentContent };

export interface Gallery {
  membership: Membership;
  messages: GalleryMessage[];
  /** One of `messages`. */
  requestedMessage: GalleryMessage;
}

export interface GalleryStore {
  /** Loads the stored photos and videos of the conversation that contains `messageId`. */
  loadGallery: (messageId: string) => Promise<Gallery>;
  /** Calls `listener` when a message of `gallery` is deleted, for the user or for everyone. */
  subscribeToDeletions: (gallery: Gallery, listener: () => void) => Unsubscribe;
}

export function createGalleryStore(tasks: TaskScope, chatClient: ChatClient): GalleryStore {
  async function listGalleryMessages(conversationId: string): Promise<GalleryMessage[]> {
    const messages = await chatClient.messages.listMessagesByKind(conversationId, GALLERY_KINDS);
    return messages.flatMap((message) => {
      const content = attachmentContentSchema.safeParse(message.content).data;
      return content ? [{ ...message, content }] : [];
    });
  }

  return {
    async loadGallery(messageId) {
      const [message] = await chatClient.messages.getMessages([messageId]);
      if (!message) throw new AppError('not-found', `Message ${messageId} is not stored`);
      const { conversationId } = message;
      const [conversation] = await chatClient.conversations.getConversations([conversationId]);
      const messages = await listGalleryMessages(conversationId);
      const requestedMessage = messages.find(({ id }) => id === messageId);
      if (!conversation || !requestedMessage) {
        throw new AppError('not-found', `Message ${messageId} is not in a gallery`);
      }
      return { membership: conversation.membership, messages, requestedMessage };
    },

    subscribeToDeletions: (gallery, listener) =>
      chatClient.subscribe(({ messageIds }) => {
        const changedIds = gallery.messages
          .map(({ id }) => id)
          .filter((id) => messageIds.includes(id));
        if (changedIds.length === 0) return;
        tasks.run(async () => {
          const messages = await chatClient.messages.getMessages(changedIds);
          const remainingMessages = messages.filter(({ content }) => 'attachment' in content);
          if (remainingMessages.length < changedIds.length) listener();
        });
      }),
  };
}
