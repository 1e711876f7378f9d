import { deriveMessageStatus, type MessageKey } from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';
import { pick } from 'es-toolkit';

import { MAX_SEND_ATTEMPTS } from '@/lib/chat/outbox';

import { isFullDiskError, type Outcome } from './run-schedule';

const STATUS_RANKS = { sending: 0, failed: 0, sent: 1, delivered: 2, read: 3 };

type Invariant = (user: Outcome['users'][number], outcome: Outcome) => void;

function isCleared({ id, createdAt }: MessageKey, userId: string, log: Outcome['log']) {
  return log.clearedIds[userId].has(id) || createdAt <= log.clearedAt[userId];
}

function isVisible(message: MessageKey, userId: string, log: Outcome['log']) {
  return !log.hiddenIds[userId].has(message.id) && !isCleared(message, userId, log);
}

const INVARIANTS: Record<string, Invariant> = {
  'no message is lost or duplicated'({ userId, thread }, { log, serverThread }) {
    const expectedIds = [...log.messages.keys()].filter((id) => {
      const serverMessage = serverThread.find((message) => message.id === id);
      return serverMessage ? isVisible(serverMessage, userId, log) : !log.dequeuedIds.has(id);
    });

    expect(thread.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  },

  "each thread equals the server's"({ userId, thread }, { log, serverThread }) {
    const toSharedFields = (message) => pick(message, ['id', 'senderId', 'createdAt', 'content']);
    const expectedThread = serverThread.filter((message) => isVisible(message, userId, log));

    expect(thread.map(toSharedFields)).toEqual(expectedThread.map(toSharedFields));
  },

  'messages that never failed keep their order'({ statusHistories }, { log, serverThread }) {
    const isOrdered = (id: string) =>
      statusHistories.get(id)?.includes('failed') === false && !log.dequeuedIds.has(id);

    expect(serverThread.map(({ id }) => id).filter(isOrdered)).toEqual(
      [...log.messages.keys()].filter(isOrdered),
    );
  },

  'the last edit is applied or shown as rejected'({ userId, thread }, { log }) {
    for (const { id, senderId, content, localChange } of thread) {
      const { bodies, isDeleted } = log.messages.get(id)!;
      if (senderId !== userId || isDeleted) continue;
      const lastContent = localChange?.status === 'rejected' ? localChange.content : content;

      expect(lastContent.body).toBe(bodies.at(-1));
    }
  },

  'a deleted message stays deleted'({ thread }, { log }) {
    for (const { id, content } of thread) {
      if (log.messages.get(id)!.isDeleted) expect(content).toEqual(TOMBSTONE);
    }
  },

  'a cleared message stays cleared'({ userId, thread, threadAfterRestart }, { log }) {
    const messages = [...thread, ...threadAfterRestart];

    expect(messages.filter((message) => isCleared(message, userId, log))).toEqual([]);
  },

  'a discarded message is absent or deleted for everyone'({ thread }, { log, serverThread }) {
    for (const id of log.discardedIds) {
      const serverMessage = serverThread.find((message) => message.id === id);

      if (serverMessage) expect(serverMessage.content).toEqual(TOMBSTONE);
      else expect(thread.map((message) => message.id)).not.toContain(id);
    }
  },

  'the unread count is correct'({ userId, thread, conversation }, { log }) {
    const unreadMessages = thread.filter(
      ({ id, senderId, createdAt }) =>
        senderId !== userId && createdAt > log.readAt[userId] && !log.messages.get(id)!.isDeleted,
    );

    expect(conversation.unreadCount).toBe(unreadMessages.length);
  },

  'no receipt moves backwards'({ statusHistories }) {
    for (const history of statusHistories.values()) {
      const ranks = history.map((status) => STATUS_RANKS[status]);

      expect(ranks).toEqual([...ranks].sort());
    }
  },

  'each receipt arrives'({ userId, thread, conversation: { membership } }, { log }) {
    for (const message of thread.filter(({ senderId }) => senderId === userId)) {
      const isRead = message.createdAt <= log.readAt[membership.peer.userId];
      // Clearing a thread also drops a delivery receipt that the peer has not yet written.
      if (!isRead && isCleared(message, membership.peer.userId, log)) {
        expect(deriveMessageStatus(message, membership)).toMatch(/^(sent|delivered)$/);
        continue;
      }

      expect(deriveMessageStatus(message, membership)).toBe(isRead ? 'read' : 'delivered');
    }
  },

  'a message fails only if every attempt was lost'({ statusHistories, countLostAttempts }) {
    for (const [id, history] of statusHistories) {
      if (!history.includes('failed')) continue;

      expect(countLostAttempts(id)).toBeGreaterThanOrEqual(MAX_SEND_ATTEMPTS);
    }
  },

  'only a full disk is reported'({ recordedErrors }) {
    expect(recordedErrors.filter((error) => !isFullDiskError(error))).toEqual([]);
  },
};

/** Throws an error that names the first invariant that `outcome` violates. */
export function assertInvariants(outcome: Outcome) {
  for (const [name, assertInvariant] of Object.entries(INVARIANTS)) {
    for (const user of outcome.users) {
      try {
        assertInvariant(user, outcome);
      } catch (error) {
        throw new Error(`Invariant "${name}" is violated for ${user.userId}\n${error.message}`);
      }
    }
  }
}
