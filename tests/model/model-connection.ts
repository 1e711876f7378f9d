import { AppError } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { delay, sortBy } from 'es-toolkit';

import type { ChatApi } from '@/lib/chat/chat.api';
import type { Connectivity } from '@/platform/connectivity/connectivity';

import type { ModelServer } from './model-server';
import { NO_FAULT, type RequestFault } from './schedule';

const LATENCY_MS = 20;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface FaultQueues {
  requestFaults: RequestFault[];
  snapshotDelaysMs: number[];
}

/** One device's ChatApi, over a network that delays and loses requests and responses. */
export function createModelConnection(
  server: ModelServer,
  connectivity: Connectivity,
  queues: FaultQueues,
) {
  const lostAttemptCounts = new Map<string, number>();

  /** A request that timed out on the client still reaches the server. */
  function sendRequest<Result>(handleRequest: (commitDelayMs: number) => Result) {
    return new Promise<Awaited<Result>>((resolve, reject) => {
      const failRequest = () => reject(new AppError('unavailable', 'The request has no response'));
      if (!connectivity.isOnline()) return failRequest();

      const fault = queues.requestFaults.shift() ?? NO_FAULT;
      const timeout = setTimeout(failRequest, REQUEST_TIMEOUT_MS);
      setTimeout(async () => {
        if (fault.loss === 'request') return failRequest();
        const [result] = await Promise.allSettled([handleRequest(fault.commitDelayMs)]);
        await delay(LATENCY_MS + fault.responseDelayMs);
        clearTimeout(timeout);
        if (fault.loss === 'response' || !connectivity.isOnline()) failRequest();
        else if (result.status === 'fulfilled') resolve(result.value);
        else reject(result.reason);
      }, LATENCY_MS + fault.requestDelayMs);
    });
  }

  async function countIfLost<Result>(messageId: string, request: Promise<Result>) {
    try {
      return await request;
    } catch (error) {
      if (error.code === 'unavailable') {
        lostAttemptCounts.set(messageId, (lostAttemptCounts.get(messageId) ?? 0) + 1);
      }
      throw error;
    }
  }

  /** As in the SDK, a snapshot holds only the latest version of each changed document. */
  function createSubscriber(collection, isReadable) {
    return (userId, updatedAfter, observer) => {
      const changedIds = new Set(collection.listEntries().map(([id]) => id));
      const isMatch = (document) =>
        isReadable(document, userId) && document.updatedAt > updatedAfter;
      const listChanges = () =>
        sortBy([...changedIds].map(collection.getDocument).filter(isMatch), ['updatedAt']);
      let snapshotTimer;

      function scheduleSnapshot() {
        if (snapshotTimer !== undefined || !connectivity.isOnline()) return;
        const delayMs = LATENCY_MS + (queues.snapshotDelaysMs.shift() ?? 0);
        snapshotTimer = setTimeout(emitSnapshot, delayMs);
      }

      function cancelSnapshot() {
        clearTimeout(snapshotTimer);
        snapshotTimer = undefined;
      }

      function emitSnapshot() {
        snapshotTimer = undefined;
        const documents = listChanges();
        changedIds.clear();
        observer.next({ documents, isServerConsistent: true });
      }

      /** The cache may have the newest change and lack the earlier ones. */
      function emitCachedSnapshot() {
        cancelSnapshot();
        observer.next({ documents: listChanges().slice(-1), isServerConsistent: false });
      }

      const cleanups = [
        cancelSnapshot,
        connectivity.subscribe((isOnline) => (isOnline ? scheduleSnapshot : emitCachedSnapshot)()),
        collection.subscribe((id) => {
          if (!isMatch(collection.getDocument(id))) return;
          changedIds.add(id);
          scheduleSnapshot();
        }),
      ];
      scheduleSnapshot();
      return () => cleanups.forEach((cleanup) => cleanup());
    };
  }

  const isOwnDocument = (document, userId) => document.userId === userId;

  const chatApi: Partial<ChatApi> = {
    subscribeToMessages: createSubscriber(server.messages, () => true),
    subscribeToMemberships: createSubscriber(server.memberships, isOwnDocument),
    subscribeToHiddenMessages: createSubscriber(server.hiddenMessages, isOwnDocument),
    fetchNewestUpdateTime: () =>
      sendRequest(() => Math.max(0, ...server.listThread().map(({ updatedAt }) => updatedAt))),
    fetchMessage: (id) => sendRequest(() => server.messages.getDocument(id)),
    hasMessage: async (id) => (await countIfLost(id, chatApi.fetchMessage(id))) !== null,
    createMessage(message) {
      const request = sendRequest((delayMs) => server.createMessage(message, delayMs));
      return countIfLost(message.id, request);
    },
    editMessage: (id, body, editCount) =>
      sendRequest((delayMs) => server.editMessage(id, body, editCount, delayMs)),
    deleteMessage: (id) => sendRequest((delayMs) => server.deleteMessage(id, delayMs)),
    hideMessage: (userId, message) =>
      sendRequest((delayMs) => server.hideMessage(userId, message, delayMs)),
    writeWatermarks: (userId, _conversationId, watermarks) =>
      sendRequest((delayMs) => server.writeWatermarks(userId, watermarks, delayMs)),
    writeSettings: (userId, _conversationId, { clearedAt }) =>
      sendRequest((delayMs) => server.writeClearedAt(userId, clearedAt, delayMs)),
  };

  return {
    chatApi,
    /** Counts the attempts to send a message that the network lost. */
    countLostAttempts: (messageId: string) => lostAttemptCounts.get(messageId) ?? 0,
  };
}
