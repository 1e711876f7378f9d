import { getMemberIds } from '@domain/conversation';
import { AppError, getErrorCode } from '@domain/errors';
import { MAX_MESSAGE_LENGTH, type MessageContent } from '@domain/message-content';
import { SECOND_MS } from '@domain/time';
import { memoize } from 'es-toolkit/function';

import type { SessionScope } from '../session/session-scope';
import { createWorker } from '../tasks/worker';
import type { MessageReference, OutboxEntry, OutboxRepository } from './outbox.repository';
import { isProvisional } from './provisional-membership';

export const MAX_SEND_ATTEMPTS = 3;
const INITIAL_BACKOFF_MS = 2 * SECOND_MS;

export interface Outbox {
  /** Resolves to the message id once the message is stored. Sending continues in the background. */
  enqueueMessage: (conversationId: string, content: MessageContent) => Promise<string>;
  retryMessage: (message: MessageReference) => Promise<void>;
}

type AttemptResult = 'sent' | 'rejected' | 'transient-failure';

/** Sends queued messages in order, with one write in flight per conversation. */
export function startOutbox(
  { userId, backend, device, tasks }: SessionScope,
  repository: OutboxRepository,
  ensureConversation: (conversationId: string) => Promise<void>,
): Outbox {
  let disconnectCount = 0;

  const getWorker = memoize((conversationId: string) =>
    createWorker(tasks, () => drainQueue(conversationId)),
  );

  function scheduleSend(conversationId: string): void {
    const scheduleWorker = getWorker(conversationId);
    scheduleWorker();
  }

  async function schedulePendingSends(): Promise<void> {
    (await repository.listPendingConversationIds()).forEach(scheduleSend);
  }

  async function drainQueue(conversationId: string): Promise<void> {
    while (!tasks.isDisposed()) {
      const entry = await repository.getNextEntry(conversationId);
      if (entry === null || !device.connectivity.isOnline()) return;
      await processEntry(entry);
    }
  }

  async function processEntry(entry: OutboxEntry): Promise<void> {
    const disconnectCountBefore = disconnectCount;
    const result = await attemptSend(entry).catch(classifyFailure);
    if (result === 'sent') return repository.setSendState(entry.message, 'sent', 0);
    // An attempt that an outage interrupted does not count.
    if (result === 'transient-failure' && disconnectCount !== disconnectCountBefore) return;

    const failedAttemptCount = entry.failedAttemptCount + 1;
    if (result === 'rejected' || failedAttemptCount >= MAX_SEND_ATTEMPTS) {
      return repository.setSendState(entry.message, 'failed', failedAttemptCount);
    }
    await repository.setSendState(entry.message, 'sending', failedAttemptCount);
    await tasks.delay(INITIAL_BACKOFF_MS * 2 ** entry.failedAttemptCount);
  }

  async function attemptSend({ message, membership }: OutboxEntry): Promise<AttemptResult> {
    const { id, conversationId, senderId, content } = message;
    const memberIds = getMemberIds(userId, membership.peer.userId);
    if (isProvisional(membership)) await ensureConversation(conversationId);
    try {
      await backend.chat.createMessage({ id, conversationId, senderId, memberIds, content });
      return 'sent';
    } catch (error) {
      if (getErrorCode(error) !== 'permission-denied') throw error;
      // A retry is denied if an earlier attempt committed and its acknowledgement was lost.
      return (await backend.chat.hasMessage(id)) ? 'sent' : 'rejected';
    }
  }

  tasks.onDispose(
    device.connectivity.subscribe((isOnline) => {
      if (isOnline) tasks.run(schedulePendingSends);
      else disconnectCount += 1;
    }),
  );
  tasks.run(schedulePendingSends);

  return {
    async enqueueMessage(conversationId, content) {
      if (content.body.length > MAX_MESSAGE_LENGTH) {
        throw new AppError(
          'message-too-long',
          `body.length must be at most ${MAX_MESSAGE_LENGTH}, received ${content.body.length}`,
        );
      }
      const id = device.cryptography.createUuid();
      await repository.insertMessage({
        id,
        conversationId,
        senderId: userId,
        content,
        sendState: 'sending',
        createdAt: null,
        displayedAt: Date.now() * 1_000,
      });
      scheduleSend(conversationId);
      return id;
    },

    async retryMessage(message) {
      await repository.setSendState(message, 'sending', 0);
      scheduleSend(message.conversationId);
    },
  };
}

function classifyFailure(error: unknown): AttemptResult {
  return getErrorCode(error) === 'unavailable' ? 'transient-failure' : 'rejected';
}
