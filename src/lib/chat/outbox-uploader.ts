import { attachmentContentSchema } from '@domain/attachment';
import { getErrorCode } from '@domain/errors';
import { memoize } from 'es-toolkit/function';
import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '@/platform/subscription';

import type { MediaStore } from '../media/media-store';
import type { SessionScope } from '../session/session-scope';
import { computeBackoffMs } from '../tasks/backoff';
import { createWorker, type RetryPolicy } from '../tasks/worker';
import type { MessageReference, OutboxEntry, OutboxRepository } from './outbox.repository';

/** The backoff starts at two seconds. */
const RETRY_POLICY: RetryPolicy = {
  getDelayMs: (earlierFailureCount) => computeBackoffMs(earlierFailureCount + 1),
};

type ProgressListener = (messageId: string, transferredBytes: number) => void;

export interface OutboxUploader {
  /** Also ends the conversation's backoff. */
  scheduleUploads: (conversationId: string) => void;
  /** Stops the transfer of a message that is no longer in the queue. */
  abortUpload: (message: MessageReference) => void;
  subscribeToProgress: (listener: ProgressListener) => Unsubscribe;
}

interface UploaderDependencies {
  repository: OutboxRepository;
  mediaStore: MediaStore;
  ensureConversation: (conversationId: string) => Promise<void>;
  onUploaded: (conversationId: string) => void;
}

/** Uploads queued attachments in order, with one transfer in flight per conversation. */
export function createOutboxUploader(
  { device, tasks }: SessionScope,
  { repository, mediaStore, ensureConversation, onUploaded }: UploaderDependencies,
): OutboxUploader {
  const events = createNanoEvents<{ progress: ProgressListener }>();
  const controllersByMessageId = new Map<string, AbortController>();

  const getWorker = memoize((conversationId: string) =>
    createWorker(tasks, () => uploadNextEntry(conversationId), RETRY_POLICY),
  );

  function scheduleUploads(conversationId: string): void {
    const scheduleWorker = getWorker(conversationId);
    scheduleWorker();
  }

  /** Each entry is a run of its own, so that a finished upload resets the backoff. */
  async function uploadNextEntry(conversationId: string): Promise<void> {
    const entry = await repository.getNextEntry(conversationId, 'upload');
    if (entry === null || !device.connectivity.isOnline()) return;
    await uploadEntry(entry);
    scheduleUploads(conversationId);
  }

  async function uploadEntry({ message }: OutboxEntry): Promise<void> {
    const { id, conversationId, content } = message;
    const { kind, attachment } = attachmentContentSchema.parse(content);
    const { objectPath, mime } = attachment;
    const controller = new AbortController();
    controllersByMessageId.set(id, controller);
    try {
      await ensureConversation(conversationId);
      await mediaStore.upload(
        { objectPath, purpose: 'message', conversationId, kind, mime },
        (transferredBytes) => events.emit('progress', id, transferredBytes),
        controller.signal,
      );
      await repository.markUploaded(message);
      onUploaded(conversationId);
    } catch (error) {
      if (controller.signal.aborted) return;
      events.emit('progress', id, 0);
      // An unreachable store costs no attempt, so the message stays "sending".
      if (getErrorCode(error) === 'unavailable') throw error;
      tasks.reportUnexpectedError(error);
      await repository.setSendState(message, 'failed', 0);
    } finally {
      controllersByMessageId.delete(id);
    }
  }

  tasks.onDispose(() => controllersByMessageId.forEach((controller) => controller.abort()));

  return {
    scheduleUploads,
    abortUpload({ id, conversationId }) {
      controllersByMessageId.get(id)?.abort();
      scheduleUploads(conversationId);
    },
    subscribeToProgress: (listener) => events.on('progress', listener),
  };
}
