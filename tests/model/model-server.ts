import { getMemberIds, type Membership, type Watermarks } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { HiddenMessage, ServerHiddenMessage, ServerMessage } from '@domain/message';
import { DELETABLE_KINDS, EDIT_WINDOW_MS, EDITABLE_KINDS, TOMBSTONE } from '@domain/message-change';
import { createSnippet } from '@domain/message-content';
import type { EpochMicros } from '@domain/time';
import { isCountedAsUnread } from '@domain/unread';
import { createCollection } from '@tests/support/fake-server/collection';
import { delay, sortBy } from 'es-toolkit';

import type { OutgoingMessage } from '@/lib/chat/chat.api';
import { createProvisionalMembership } from '@/lib/chat/provisional-membership';

import type { TriggerRuns } from './schedule';

export const USER_IDS = getMemberIds('user-a', 'user-b');
export const START_TIME_MS = Date.UTC(2027, 0, 1);

export type ModelServer = ReturnType<typeof createModelServer>;

function assertAllowed(isAllowed: boolean) {
  if (!isAllowed) throw new AppError('permission-denied', 'The rules deny the write');
}

/** One conversation in Firestore, with its rules and triggers. It needs Jest's fake timers. */
export function createModelServer(triggerRunQueue: TriggerRuns[]) {
  const messages = createCollection<ServerMessage>();
  const memberships = createCollection<Membership>();
  const hiddenMessages = createCollection<ServerHiddenMessage & { userId: string }>();
  const lockExpiryMsByPath = new Map<string, number>();
  const uptimeAtStartMs = performance.now();
  let lastServerTime = 0;
  let summaryReadTime = 0;

  /** Each call returns a later time. `Date` is the devices' clock, and has no effect on it. */
  function getServerTime(): EpochMicros {
    const nowMs = START_TIME_MS + Math.round(performance.now() - uptimeAtStartMs);
    lastServerTime = Math.max(lastServerTime + 1, nowMs * 1_000);
    return lastServerTime;
  }

  /** A write has the timestamp of its request, and locks its documents until it commits. */
  async function commitWrite(
    paths: string[],
    commitDelayMs: number,
    applyWrite: (requestTime: EpochMicros) => void,
  ) {
    const requestTime = getServerTime();
    const nowMs = Math.round(performance.now());
    const lockExpiriesMs = paths.map((path) => lockExpiryMsByPath.get(path) ?? 0);
    const commitAtMs = Math.max(nowMs + commitDelayMs, ...lockExpiriesMs) + 1;
    for (const path of paths) lockExpiryMsByPath.set(path, commitAtMs);
    await delay(commitAtMs - nowMs);
    applyWrite(requestTime);
  }

  const listThread = () => sortBy(messages.listDocuments(), ['createdAt']);

  function dispatchEvent(runTrigger: (writeDelayMs: number) => Promise<void>) {
    const runs = triggerRunQueue.shift() ?? [{ startDelayMs: 0, writeDelayMs: 0 }];
    for (const { startDelayMs, writeDelayMs } of runs) {
      setTimeout(() => runTrigger(writeDelayMs), startDelayMs);
    }
  }

  async function refreshSummary(writeDelayMs: number) {
    const readTime = getServerTime();
    const thread = listThread();
    const { senderId, createdAt, content } = thread.at(-1)!;
    const summaries = memberships.listDocuments().map(({ userId, lastReadAt, clearedAt }) => {
      const unreadSince = Math.max(lastReadAt, clearedAt);
      return {
        userId,
        lastMessage:
          createdAt > clearedAt ? { senderId, createdAt, snippet: createSnippet(content) } : null,
        unreadSince,
        unreadCount: thread
          .filter((message) => message.senderId !== userId && message.createdAt > unreadSince)
          .filter((message) => isCountedAsUnread(message.content)).length,
      };
    });
    await delay(writeDelayMs);
    await commitWrite(USER_IDS, 0, (updatedAt) => {
      if (readTime <= summaryReadTime) return;
      summaryReadTime = readTime;
      for (const summary of summaries) {
        memberships.updateDocument(summary.userId, { ...summary, updatedAt });
      }
    });
  }

  async function forwardReceipts(before: Membership, after: Watermarks, writeDelayMs: number) {
    const peerId = before.peer.userId;
    await commitWrite([peerId], 0, (updatedAt) => {
      const { peerLastDeliveredAt, peerLastReadAt } = memberships.getDocument(peerId)!;
      memberships.updateDocument(peerId, {
        peerLastDeliveredAt: Math.max(peerLastDeliveredAt, after.lastDeliveredAt),
        peerLastReadAt: Math.max(peerLastReadAt, after.lastReadAt),
        updatedAt,
      });
    });
    if (after.lastReadAt !== before.lastReadAt) await refreshSummary(writeDelayMs);
  }

  for (const [userId, peerId] of [USER_IDS, [...USER_IDS].reverse()]) {
    const peer = { userId: peerId, displayName: peerId, photoPath: null, isDeleted: false };
    const createdAt = getServerTime();
    const membership = createProvisionalMembership(userId, { peer, business: null });
    memberships.setDocument(userId, { ...membership, createdAt, updatedAt: createdAt });
  }
  messages.subscribe(() => dispatchEvent(refreshSummary));

  return {
    conversationId: memberships.getDocument(USER_IDS[0])!.conversationId,
    messages,
    /** By user id. */
    memberships,
    hiddenMessages,
    getServerTime,
    listThread,

    createMessage: (message: OutgoingMessage, commitDelayMs: number) =>
      commitWrite([message.id], commitDelayMs, (createdAt) => {
        assertAllowed(messages.getDocument(message.id) === null);
        messages.setDocument(message.id, { ...message, createdAt, updatedAt: createdAt });
      }),

    editMessage: (id: string, body: string, editCount: number, commitDelayMs: number) =>
      commitWrite([id], commitDelayMs, (updatedAt) => {
        const { content, createdAt } = messages.getDocument(id)!;
        assertAllowed(EDITABLE_KINDS.includes(content.kind));
        assertAllowed(updatedAt < createdAt + EDIT_WINDOW_MS * 1_000);
        assertAllowed(editCount >= (content.editCount ?? 1));
        messages.updateDocument(id, { content: { ...content, body, editCount }, updatedAt });
      }),

    deleteMessage: (id: string, commitDelayMs: number) =>
      commitWrite([id], commitDelayMs, (updatedAt) => {
        assertAllowed(DELETABLE_KINDS.includes(messages.getDocument(id)!.content.kind));
        messages.updateDocument(id, { content: TOMBSTONE, updatedAt });
      }),

    hideMessage(userId: string, message: HiddenMessage, commitDelayMs: number) {
      const path = `${userId}/${message.id}`;
      return commitWrite([path], commitDelayMs, (updatedAt) =>
        hiddenMessages.setDocument(path, { ...message, userId, updatedAt }),
      );
    },

    writeWatermarks: (userId: string, watermarks: Watermarks, commitDelayMs: number) =>
      commitWrite([userId], commitDelayMs, (updatedAt) => {
        const { lastDeliveredAt, lastReadAt } = watermarks;
        const before = memberships.getDocument(userId)!;
        assertAllowed(lastDeliveredAt >= before.lastDeliveredAt && lastDeliveredAt <= updatedAt);
        assertAllowed(lastReadAt >= before.lastReadAt && lastReadAt <= updatedAt);
        memberships.updateDocument(userId, { lastDeliveredAt, lastReadAt, updatedAt });
        dispatchEvent((writeDelayMs) => forwardReceipts(before, watermarks, writeDelayMs));
      }),

    writeClearedAt: (userId: string, clearedAt: EpochMicros, commitDelayMs: number) =>
      commitWrite([userId], commitDelayMs, (updatedAt) => {
        const before = memberships.getDocument(userId)!;
        assertAllowed(clearedAt >= before.clearedAt && clearedAt <= updatedAt);
        memberships.updateDocument(userId, { clearedAt, updatedAt });
        if (clearedAt !== before.clearedAt) dispatchEvent(refreshSummary);
      }),
  };
}
