import { getErrorCode } from '@domain/errors';
import type { HiddenMessage, Message } from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';
import { SECOND_MS } from '@domain/time';

import type { SessionScope } from '../session/session-scope';
import { createWorker } from '../tasks/worker';
import type { MessageChange, MessageChangeRepository } from './message-change.repository';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Each operation resolves once it is stored and visible. Sending continues in the background. */
export interface MessageChangeQueue {
  editMessage: (message: Message, body: string) => Promise<void>;
  deleteForEveryone: (message: Message) => Promise<void>;
  deleteForMe: (message: Message) => Promise<void>;
  dismissRejectedChange: (message: Message) => Promise<void>;
}

export function startMessageChangeQueue(
  { userId, backend, device, tasks }: SessionScope,
  repository: MessageChangeRepository,
): MessageChangeQueue {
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

  const scheduleFlush = createWorker(tasks, async () => {
    if (!device.connectivity.isOnline()) return;
    try {
      for (const change of await repository.listPendingChanges()) await sendChange(change);
      for (const message of await repository.listUnsyncedHiddenMessages()) {
        await sendHiddenMessage(message);
      }
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable') throw error;
      await tasks.delay(RETRY_DELAY_MS);
      scheduleFlush();
    }
  });

  tasks.onDispose(device.connectivity.subscribe(scheduleFlush));
  scheduleFlush();

  return {
    async editMessage({ id, conversationId, content }, body) {
      const editedContent = { ...content, body, editCount: (content.editCount ?? 0) + 1 };
      await repository.insertChange({ id, conversationId, content: editedContent });
      scheduleFlush();
    },

    async deleteForEveryone({ id, conversationId }) {
      await repository.insertChange({ id, conversationId, content: TOMBSTONE });
      scheduleFlush();
    },

    async deleteForMe({ id, conversationId, createdAt }) {
      if (createdAt === null) throw new Error(`Message ${id} has no createdAt`);
      await repository.hideMessages([{ id, conversationId, createdAt }], 'device');
      scheduleFlush();
    },

    async dismissRejectedChange({ id, conversationId, localChange }) {
      if (localChange?.status !== 'rejected') return;
      await repository.deleteChange({ id, conversationId, content: localChange.content });
    },
  };
}
