import { type AttachmentContent, attachmentContentSchema } from '@domain/attachment';
import type { Membership } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { MediaKind } from '@domain/media';
import type { Message } from '@domain/message';

import type { ChatClient } from '@/lib/chat/chat-client';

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
}

export function createGalleryStore(chatClient: ChatClient): GalleryStore {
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
  };
}
