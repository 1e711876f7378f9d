import { observable } from '@legendapp/state';

import type { SessionScope } from '@/lib/session/session-scope';
import { createPrefixedStorage } from '@/lib/storage/prefixed-storage';

export interface DraftsStore {
  readDraft: (conversationId: string) => string;
  /** Writes synchronously and notifies no observer, so it is safe to call on every keystroke. */
  writeDraft: (conversationId: string, text: string) => void;
  /** Returns the draft as of the last `publishDraft`. Chats rows observe this. */
  getPublishedDraft: (conversationId: string) => string;
  publishDraft: (conversationId: string) => void;
}

export function createDraftsStore({ userStorage }: SessionScope): DraftsStore {
  const storage = createPrefixedStorage(userStorage, 'drafts/');
  const readDraft = (conversationId: string): string => storage.getString(conversationId) ?? '';
  const publishedDrafts$ = observable(
    new Map(
      storage.getAllKeys().map((conversationId) => [conversationId, readDraft(conversationId)]),
    ),
  );

  return {
    readDraft,
    writeDraft(conversationId, text) {
      if (text.trim() === '') storage.remove(conversationId);
      else storage.set(conversationId, text);
    },
    getPublishedDraft: (conversationId) => publishedDrafts$.get(conversationId).get() ?? '',
    publishDraft(conversationId) {
      publishedDrafts$.set(conversationId, readDraft(conversationId));
    },
  };
}
