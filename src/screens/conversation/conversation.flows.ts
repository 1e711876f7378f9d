import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useApplication } from '@/state/application/application.context';
import type { ThreadStore } from '@/state/chat/thread.store';
import { useSession } from '@/state/session/session.context';

/**
 * Follows a conversation while the screen is mounted. While the screen is visible, marks the
 * conversation read and suppresses its notifications.
 */
export function useOpenThread(conversationId: string, messageId: string | undefined): ThreadStore {
  const session = useSession();
  const [thread] = useState(() => session.createThread(conversationId));
  const { deviceStatus, notifications } = useApplication();
  const isForeground = useValue(deviceStatus.isForeground$);
  const isVisible = useIsFocused() && isForeground;
  // The unread divider is placed during loading, from the watermark that markRead changes.
  const isLoaded = useValue(thread.state$.isLoaded);
  const canMarkRead = !useValue(thread.state$.hasNewerMessages) && isLoaded && isVisible;
  const receivedAt = useValue(() => thread.getConversation()?.receivedAt ?? 0);
  const readAt = useValue(() => thread.getConversation()?.readAt ?? 0);

  useEffect(() => thread.startThread(messageId), [thread, messageId]);

  useEffect(() => {
    if (canMarkRead && receivedAt > readAt) thread.markRead();
  }, [thread, canMarkRead, receivedAt, readAt]);

  useEffect(
    () => (isVisible ? notifications.suppressConversation(conversationId) : undefined),
    [notifications, conversationId, isVisible],
  );

  return thread;
}
