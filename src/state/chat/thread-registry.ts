import type { ThreadStore } from './thread.store';

export interface ThreadRegistry {
  createThread: (conversationId: string) => ThreadStore;
  /** Returns the thread of an open Conversation screen, with its pending reply, or a new one. */
  getThread: (conversationId: string) => ThreadStore;
}

export function createThreadRegistry(createStore: ThreadRegistry['createThread']): ThreadRegistry {
  const startedThreads = new Set<ThreadStore>();
  return {
    createThread(conversationId) {
      const thread = createStore(conversationId);
      return {
        ...thread,
        startThread(messageId) {
          const stopThread = thread.startThread(messageId);
          startedThreads.add(thread);
          return () => {
            startedThreads.delete(thread);
            stopThread();
          };
        },
      };
    },
    getThread: (conversationId) =>
      [...startedThreads].find((thread) => thread.conversationId === conversationId) ??
      createStore(conversationId),
  };
}
