import { AppError } from '@domain/errors';
import { omit } from 'es-toolkit/object';

import type { SessionScope } from '@/lib/session/session-scope';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import type { StorageDirectory } from '@/platform/file-storage/file-storage';

import { createPersistedObservable } from '../shared/persisted-observable';

/** Has no `uri`, because iOS changes the path of the app's container with each update. */
export type VoiceDraft = Omit<PickedFile, 'uri'>;

/** Keeps one finished, unsent voice recording for each conversation across restarts. */
export interface VoiceDraftsStore {
  /** An observable read. */
  getDraft: (conversationId: string) => VoiceDraft | undefined;
  /** Copies `file` to persistent storage. */
  saveDraft: (conversationId: string, file: PickedFile) => Promise<void>;
  loadFile: (conversationId: string) => Promise<PickedFile>;
  removeDraft: (conversationId: string) => Promise<void>;
}

export function createVoiceDraftsStore({
  userId,
  userStorage,
  device: { fileStorage },
}: SessionScope): VoiceDraftsStore {
  const drafts$ = createPersistedObservable<Record<string, VoiceDraft>>(
    userStorage,
    'voiceDrafts',
    {},
  );

  // Sign-out removes the directory `userId`.
  function getDirectory(conversationId: string): StorageDirectory {
    return { area: 'persistent', path: `${userId}/voice-drafts/${conversationId}` };
  }

  return {
    getDraft: (conversationId) => drafts$.get()[conversationId],
    async saveDraft(conversationId, { uri, ...draft }) {
      await fileStorage.copyFile(uri, getDirectory(conversationId), draft.fileName);
      drafts$.set({ ...drafts$.peek(), [conversationId]: draft });
    },
    async loadFile(conversationId) {
      const draft = drafts$.peek()[conversationId];
      const uri = await fileStorage.findFile(getDirectory(conversationId));
      if (draft === undefined || uri === null) {
        throw new AppError('file-unreadable', `Conversation ${conversationId} has no voice draft`);
      }
      return { ...draft, uri };
    },
    async removeDraft(conversationId) {
      drafts$.set(omit(drafts$.peek(), [conversationId]));
      await fileStorage.removeDirectory(getDirectory(conversationId));
    },
  };
}
