import type { QuickReply } from '@domain/quick-reply';
import { foldText } from '@domain/text';
import { sortBy } from 'es-toolkit/array';

import { startListener } from '@/lib/backend/listener';
import type { SessionScope } from '@/lib/session/session-scope';

import { createFirstSync, type FirstSync } from '../shared/first-sync';
import { createPersistedObservable } from '../shared/persisted-observable';

/** Reading works offline. A change needs the network. */
export interface QuickRepliesStore extends FirstSync {
  /** Sorted by text. Returns null until this device has a copy of the list. */
  listReplies: () => QuickReply[] | null;
  /** Adds `reply`, or replaces the one with its id. */
  saveReply: (reply: QuickReply) => Promise<void>;
  deleteReply: (replyId: string) => Promise<void>;
}

export function createQuickRepliesStore(scope: SessionScope): QuickRepliesStore {
  const { userId, backend, userStorage, tasks } = scope;
  const replies$ = createPersistedObservable<QuickReply[] | null>(
    userStorage,
    'quickReplies',
    null,
  );

  function storeReplies(replies: QuickReply[]): void {
    replies$.set(sortBy(replies, [({ text }) => foldText(text), 'id']));
  }

  function listOtherReplies(replyId: string): QuickReply[] {
    return (replies$.peek() ?? []).filter(({ id }) => id !== replyId);
  }

  startListener<QuickReply[]>(tasks, {
    createSubscriber: () => (observer) => backend.quickReplies.subscribeToReplies(userId, observer),
    handleValue: storeReplies,
  });

  return {
    ...createFirstSync(scope, 'quickReplies', () => replies$.get() !== null),
    listReplies: () => replies$.get(),
    async saveReply(reply) {
      await backend.quickReplies.setReply(userId, reply);
      storeReplies([...listOtherReplies(reply.id), reply]);
    },
    async deleteReply(replyId) {
      await backend.quickReplies.deleteReply(userId, replyId);
      storeReplies(listOtherReplies(replyId));
    },
  };
}
