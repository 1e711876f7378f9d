import { router } from 'expo-router';

import type { ConversationTarget } from '@/lib/chat/provisional-membership';
import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';

/** Opens the thread with a person or a business. "replace" removes the current screen. */
export function useOpenConversation(
  navigationMethod: 'navigate' | 'replace' = 'navigate',
): Action<[target: ConversationTarget]> {
  const { chats } = useSession();
  return useAction(async (target: ConversationTarget) => {
    const conversationId = await chats.openConversation(target);
    router[navigationMethod](`/conversation/${conversationId}`, { dangerouslySingular: true });
  });
}
