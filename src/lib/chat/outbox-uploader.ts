import { attachmentContentSchema } from '@domain/attachment';
import { getErrorCode } from '@domain/errors';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { memoize } from 'es-toolkit/function';
import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '@/platform/subscription';

import type { MediaStore } from '../media/media-store';
import type { SessionScope } from '../session/session-scope';
import { createWorker } from '../tasks/worker';
import type { MessageReference, OutboxEntry, OutboxRepository } from './outbox.repository';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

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
  const backoffResolvers = new Map<string, () => void>();

  const getWorker = memoize((conversationId: string) =>
    createWorker(tasks, () => drainQueue(conversationId)),
  );

  function scheduleUploads(conversationId: string): void {
    const endBackoff = backoffResolvers.get(conversationId);
    const scheduleWorker = getWorker(conversationId);
    endBackoff?.();
    scheduleWorker();
  }

  function waitForBackoff(conversationId: string, failureCount: number): Promise<void> {
    return Promise.race([
      tasks.delay(Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS)),
      new Promise<void>((resolve) => backoffResolvers.set(conversationId, resolve)),
    ]);
  }

  async function drainQueue(conversationId: string): Promise<void> {
    let failureCount = 0;
    while (!tasks.isDisposed()) {
      const entry = await repository.getNextEntry(conversationId, 'upload');
      if (entry === null || !device.connectivity.isOnline()) return;
      const result = await processEntry(entry);
      failureCount = result === 'transient-failure' ? failureCount + 1 : 0;
      if (failureCount > 0) await waitForBackoff(conversationId, failureCount);
    }
  }

  async function processEntry({ message }: OutboxEntry): Promise<'settled' | 'transient-failure'> {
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
      if (controller.signal.aborted) return 'settled';
      events.emit('progress', id, 0);
      // An unreachable store costs no attempt, so the message stays "sending".
      if (getErrorCode(error) === 'unavailable') return 'transient-failure';
      tasks.reportUnexpectedError(error);
      await repository.setSendState(message, 'failed', 0);
    } finally {
      controllersByMessageId.delete(id);
    }
    return 'settled';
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
