import { createContext, use } from 'react';

import type { ThreadStore } from '@/state/chat/thread.store';

export const ThreadContext = createContext<ThreadStore | null>(null);

export function useThread(): ThreadStore {
  const thread = use(ThreadContext);
  if (thread === null) throw new Error('useThread requires a ConversationScreen ancestor');
  return thread;
}
