import { attachmentContentSchema } from '@domain/attachment';
import { getMemberIds } from '@domain/conversation';
import { AppError, getErrorCode } from '@domain/errors';
import { getObjectPath } from '@domain/media';
import type { Message } from '@domain/message';
import { MAX_MESSAGE_LENGTH, type MessageContent, type RawContent } from '@domain/message-content';
import { SECOND_MS } from '@domain/time';
import { memoize, noop } from 'es-toolkit/function';

import type { PickedFile } from '@/platform/file-picker/file-picker';

import type { MediaClient } from '../media/media-client';
import type { SessionScope } from '../session/session-scope';
import { createWorker } from '../tasks/worker';
import type { MessageReference, OutboxEntry, OutboxRepository } from './outbox.repository';
import { createOutboxUploader, type OutboxUploader } from './outbox-uploader';
import { isProvisional } from './provisional-membership';

export const MAX_SEND_ATTEMPTS = 3;
const INITIAL_BACKOFF_MS = 2 * SECOND_MS;

export interface Outbox {
  /** Resolves to the message id once the message is stored. Sending continues in the background. */
  enqueueMessage: (
    conversationId: string,
    content: MessageContent,
    replyToId?: string,
  ) => Promise<string>;
  /** Resolves to the message id once the message and a private copy of `file` are stored. */
  enqueueAttachment: (
    conversationId: string,
    file: PickedFile,
    caption: string,
    replyToId?: string,
  ) => Promise<string>;
  retryMessage: (message: MessageReference) => Promise<void>;
  /** Deletes a message and its files, unless it is already "sent". */
  discardMessage: (message: Message) => Promise<void>;
  subscribeToUploadProgress: OutboxUploader['subscribeToProgress'];
}

interface OutboxDependencies {
  repository: OutboxRepository;
  mediaClient: MediaClient;
  ensureConversation: (conversationId: string) => Promise<void>;
}

type AttemptResult = 'sent' | 'rejected' | 'transient-failure';

/**
 * Sends queued messages in order, with one write in flight per conversation. A message with an
 * attachment joins that order after its upload, so it does not delay later text.
 */
export function startOutbox(
  scope: SessionScope,
  { repository, mediaClient, ensureConversation }: OutboxDependencies,
): Outbox {
  const { userId, backend, device, tasks } = scope;
  const { importFile, localMedia, mediaStore } = mediaClient;
  const uploader = createOutboxUploader(scope, {
    repository,
    mediaStore,
    ensureConversation,
    onUploaded: scheduleSend,
  });
  let disconnectCount = 0;

  const getWorker = memoize((conversationId: string) =>
    createWorker(tasks, () => drainQueue(conversationId)),
  );

  function scheduleSend(conversationId: string): void {
    const scheduleWorker = getWorker(conversationId);
    scheduleWorker();
  }

  function scheduleQueue(conversationId: string): void {
    scheduleSend(conversationId);
    uploader.scheduleUploads(conversationId);
  }

  async function schedulePendingSends(): Promise<void> {
    (await repository.listPendingConversationIds()).forEach(scheduleQueue);
  }

  async function storeMessage(message: MessageReference, content: RawContent): Promise<void> {
    await repository.insertMessage({
      ...message,
      senderId: userId,
      content,
      sendState: 'sending',
      createdAt: null,
      displayedAt: Date.now() * 1_000,
    });
    scheduleQueue(message.conversationId);
  }

  async function drainQueue(conversationId: string): Promise<void> {
    while (!tasks.isDisposed()) {
      const entry = await repository.getNextEntry(conversationId, 'send');
      if (entry === null || !device.connectivity.isOnline()) return;
      await processEntry(entry);
    }
  }

  async function processEntry(entry: OutboxEntry): Promise<void> {
    const disconnectCountBefore = disconnectCount;
    const result = await attemptSend(entry).catch(handleSendFailure);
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

  function handleSendFailure(error: unknown): AttemptResult {
    tasks.reportUnexpectedError(error);
    return getErrorCode(error) === 'unavailable' ? 'transient-failure' : 'rejected';
  }

  tasks.onDispose(
    device.connectivity.subscribe((isOnline) => {
      if (isOnline) tasks.run(schedulePendingSends);
      else disconnectCount += 1;
    }),
  );
  tasks.run(schedulePendingSends);

  return {
    async enqueueMessage(conversationId, content, replyToId) {
      assertBodyLength(content.body);
      const id = device.cryptography.createUuid();
      await storeMessage({ id, conversationId }, { ...content, replyToId });
      return id;
    },

    async enqueueAttachment(conversationId, file, caption, replyToId) {
      assertBodyLength(caption);
      const id = device.cryptography.createUuid();
      const attachment = await importFile(file, getObjectPath('message', userId, id));
      try {
        await storeMessage(
          { id, conversationId },
          { kind: file.kind, body: caption, attachment, replyToId },
        );
      } catch (error) {
        await localMedia.removeFiles(attachment.objectPath);
        throw error;
      }
      return id;
    },

    async retryMessage(message) {
      await repository.requeueMessage(message);
      scheduleQueue(message.conversationId);
    },

    async discardMessage(message) {
      const isDeleted = await repository.deleteMessage(message);
      const content = attachmentContentSchema.safeParse(message.content).data;
      if (!isDeleted || content === undefined) return;
      uploader.abortUpload(message);
      // If this request fails, the server's scheduled cleanup removes the upload.
      mediaStore.remove(content.attachment.objectPath).catch(noop);
      await localMedia.removeFiles(content.attachment.objectPath);
    },

    subscribeToUploadProgress: uploader.subscribeToProgress,
  };
}

function assertBodyLength(body: string): void {
  if (body.length <= MAX_MESSAGE_LENGTH) return;
  throw new AppError(
    'message-too-long',
    `body.length must be at most ${MAX_MESSAGE_LENGTH}, received ${body.length}`,
  );
}
