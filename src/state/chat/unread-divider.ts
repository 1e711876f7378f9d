import type { Message } from '@domain/message';
import { isCountedAsUnread } from '@domain/unread';

import type { Conversation } from '@/lib/chat/conversation.repository';

export interface UnreadDivider {
  /** The oldest message that was unread when the thread opened. */
  messageId: string;
  unreadCount: number;
}

export function findUnreadDivider(
  userId: string,
  conversation: Conversation | undefined,
  messages: Message[],
): UnreadDivider | null {
  const { readAt = 0, unreadCount = 0 } = conversation ?? {};
  const unreadMessages = messages.filter(
    ({ senderId, content, createdAt }) =>
      senderId !== userId && isCountedAsUnread(content) && (createdAt ?? 0) > readAt,
  );
  const [oldestUnreadMessage] = unreadMessages;
  if (oldestUnreadMessage === undefined) return null;
  return {
    messageId: oldestUnreadMessage.id,
    unreadCount: Math.max(unreadCount, unreadMessages.length),
  };
}
