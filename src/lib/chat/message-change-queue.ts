import { getErrorCode } from '@domain/errors';
import type { HiddenMessage, Message } from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';

import type { SessionScope } from '../session/session-scope';
import type { MessageChange, MessageChangeRepository } from './message-change.repository';
import { startPendingWriteSender } from './pending-writes';

/** Each operation resolves once it is stored and visible. Sending continues in the background. */
export interface MessageChangeQueue {
  editMessage: (message: Message, body: string) => Promise<void>;
  deleteForEveryone: (message: Message) => Promise<void>;
  deleteForMe: (message: Message) => Promise<void>;
  dismissRejectedChange: (message: Message) => Promise<void>;
}

interface RunningChangeQueue extends MessageChangeQueue {
  /** Sends the deletions that an SQLite trigger has queued. */
  scheduleFlush: () => void;
}

export function startMessageChangeQueue(
  scope: SessionScope,
  repository: MessageChangeRepository,
): RunningChangeQueue {
  const { userId, backend } = scope;

  async function sendChange(change: MessageChange): Promise<void> {
    const { id, content } = change;
    try {
      if (content.kind === TOMBSTONE.kind) await backend.chat.deleteMessage(id);
      else await backend.chat.editMessage(id, content.body, content.editCount ?? 1);
    } catch (error) {
      if (getErrorCode(error) !== 'permission-denied') throw error;
      const serverContent = (await backend.chat.fetchMessage(id))?.content ?? TOMBSTONE;
      // A retry can be denied after an earlier attempt committed and its acknowledgement was lost.
      const isApplied = serverContent.kind === content.kind && serverContent.body === content.body;
      if (!isApplied) return repository.rejectChange(change, serverContent);
    }
    await repository.deleteChange(change);
  }

  async function sendHiddenMessage(message: HiddenMessage): Promise<void> {
    await backend.chat.hideMessage(userId, message);
    await repository.hideMessages([message], 'server');
  }

  const scheduleChangeFlush = startPendingWriteSender(scope, {
    listWrites: repository.listPendingChanges,
    sendWrite: sendChange,
  });
  const scheduleHiddenMessageFlush = startPendingWriteSender(scope, {
    listWrites: repository.listUnsyncedHiddenMessages,
    sendWrite: sendHiddenMessage,
  });

  return {
    async editMessage({ id, conversationId, content }, body) {
      const editedContent = { ...content, body, editCount: (content.editCount ?? 0) + 1 };
      await repository.insertChange({ id, conversationId, content: editedContent });
      scheduleChangeFlush();
    },

    async deleteForEveryone({ id, conversationId }) {
      await repository.insertChange({ id, conversationId, content: TOMBSTONE });
      scheduleChangeFlush();
    },

    async deleteForMe({ id, conversationId, createdAt }) {
      if (createdAt === null) throw new Error(`Message ${id} has no createdAt`);
      await repository.hideMessages([{ id, conversationId, createdAt }], 'device');
      scheduleHiddenMessageFlush();
    },

    async dismissRejectedChange({ id, conversationId, localChange }) {
      if (localChange?.status !== 'rejected') return;
      await repository.deleteChange({ id, conversationId, content: localChange.content });
    },

    scheduleFlush() {
      scheduleChangeFlush();
      scheduleHiddenMessageFlush();
    },
  };
}
