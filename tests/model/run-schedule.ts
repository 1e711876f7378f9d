import type { Message } from '@domain/message';
import { canDeleteForEveryone, canEditMessage } from '@domain/message-change';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { createModelClient, type ModelClient, type Mutation } from './model-client';
import { createModelServer, START_TIME_MS, USER_IDS } from './model-server';
import type { Schedule, Step } from './schedule';

/** Longer than the longest backoff, followed by the slowest request and the slowest trigger. */
const RECOVERY_MS = 5 * MINUTE_MS;

export type Outcome = Awaited<ReturnType<typeof runSchedule>>;

/** What the users did, which decides what their threads must show. */
function createUserLog() {
  return {
    /** In the order of sending. `bodies` has the first body, and then that of each edit. */
    messages: new Map<string, { senderId: string; bodies: string[]; isDeleted: boolean }>(),
    hiddenIds: Object.fromEntries(USER_IDS.map((userId) => [userId, new Set<string>()])),
    discardedIds: new Set<string>(),
    /** The messages that a discard or a clear removed from the outbox. The server may have them. */
    dequeuedIds: new Set<string>(),
    /** The messages that a user's thread showed when they cleared it, or that they had discarded. */
    clearedIds: Object.fromEntries(USER_IDS.map((userId) => [userId, new Set<string>()])),
    /** The time of the newest message that a user's device knew when they cleared the thread. */
    clearedAt: Object.fromEntries(USER_IDS.map((userId) => [userId, 0])),
    /** The time of the newest peer message that a user's thread showed while they read it. */
    readAt: Object.fromEntries(USER_IDS.map((userId) => [userId, 0])),
  };
}

function createActions(
  client: ModelClient,
  conversationId: string,
  log: ReturnType<typeof createUserLog>,
) {
  const { userId, device } = client;

  async function selectMessage(index: number, isAllowed: (message: Message) => boolean) {
    const candidates = (await client.listThread()).filter(isAllowed).reverse();
    return candidates[index % candidates.length];
  }

  async function readThread() {
    const peerMessages = (await client.listThread()).filter(({ senderId }) => senderId !== userId);
    await client.chat.conversations.markRead(conversationId);
    log.readAt[userId] = Math.max(log.readAt[userId], peerMessages.at(-1)?.createdAt ?? 0);
  }

  return {
    async send() {
      const body = `Message ${log.messages.size}`;
      const id = await client.chat.outbox.enqueueMessage(conversationId, { kind: 'text', body });
      log.messages.set(id, { senderId: userId, bodies: [body], isDeleted: false });
    },
    read: readThread,
    async retry() {
      for (const message of await client.listThread()) {
        if (message.sendState === 'failed') await client.chat.outbox.retryMessage(message);
      }
    },
    async edit({ messageIndex }) {
      const message = await selectMessage(messageIndex, (candidate) =>
        canEditMessage(candidate, userId, Date.now()),
      );
      if (!message) return;
      const { bodies } = log.messages.get(message.id)!;
      const body = `${bodies[0]}, edit ${bodies.length}`;
      await client.chat.changeQueue.editMessage(message, body);
      bodies.push(body);
    },
    async deleteForEveryone({ messageIndex }) {
      const message = await selectMessage(messageIndex, (candidate) =>
        canDeleteForEveryone(candidate, userId),
      );
      if (!message) return;
      await client.chat.changeQueue.deleteForEveryone(message);
      log.messages.get(message.id)!.isDeleted = true;
    },
    async deleteForMe({ messageIndex }) {
      // The menu of a message is in the thread, and opening a thread marks it read.
      await readThread();
      const message = await selectMessage(messageIndex, ({ createdAt }) => createdAt !== null);
      if (!message) return;
      await client.chat.changeQueue.deleteForMe(message);
      log.hiddenIds[userId].add(message.id);
    },
    async discard({ messageIndex }) {
      const message = await selectMessage(messageIndex, ({ sendState }) => sendState !== 'sent');
      if (!message) return;
      await client.chat.outbox.discardMessage(message);
      log.messages.get(message.id)!.isDeleted = true;
      log.discardedIds.add(message.id);
      log.dequeuedIds.add(message.id);
    },
    async clearConversation() {
      const thread = await client.listThread();
      const { lastMessage } = (await client.getConversation()).membership;
      await client.chat.settings.clearConversation(conversationId);
      const knownTimes = [...thread, lastMessage].map((message) => message?.createdAt ?? 0);
      log.clearedAt[userId] = Math.max(log.clearedAt[userId], ...knownTimes);
      for (const { id, sendState } of thread) {
        log.clearedIds[userId].add(id);
        if (sendState !== 'sent') log.dequeuedIds.add(id);
      }
      for (const id of log.discardedIds) {
        if (log.messages.get(id)!.senderId === userId) log.clearedIds[userId].add(id);
      }
    },
    async restart({ durationMs }) {
      await client.stopApp();
      setTimeout(client.launchAppIfStopped, durationMs);
    },
    async simulateOutage({ durationMs }) {
      device.connectivity.setOnline(false);
      setTimeout(() => device.connectivity.setOnline(true), durationMs);
    },
    async simulateFullDisk({ durationMs }) {
      device.databaseFiles.setDiskFull(true);
      setTimeout(() => device.databaseFiles.setDiskFull(false), durationMs);
    },
    offsetClock: async ({ offsetMs }) => jest.setSystemTime(Date.now() + offsetMs),
    advanceTime: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
  };
}

export function isFullDiskError(error: unknown) {
  return error instanceof Error && error.message === 'database or disk is full';
}

/** Runs `schedule` in simulated time, lets the system recover, and returns its final state. */
export async function runSchedule(schedule: Schedule, mutation?: Mutation) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME_MS);
  const queues = { requestFaults: [], triggerRuns: [], snapshotDelaysMs: [] };
  const server = createModelServer(queues.triggerRuns);
  const clients = await Promise.all(
    USER_IDS.map((userId) => createModelClient(server, userId, queues, mutation)),
  );
  const log = createUserLog();
  const actions = clients.map((client) => createActions(client, server.conversationId, log));

  async function runStep({ clientIndex, action, pauseMs }: Step) {
    await clients[clientIndex].launchAppIfStopped();
    try {
      await actions[clientIndex][action.type](action);
    } catch (error) {
      // The screen shows this failure, so the action must have no effect.
      if (!isFullDiskError(error)) throw error;
    }
    await jest.advanceTimersByTimeAsync(pauseMs);
  }

  // The faults start once both devices have the conversation, and end with the last step.
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  for (const [name, queue] of Object.entries(queues)) queue.push(...schedule[name]);
  for (const step of schedule.steps) await runStep(step);
  for (const queue of Object.values(queues)) queue.length = 0;

  await jest.advanceTimersByTimeAsync(RECOVERY_MS);
  for (const { retry } of actions) await retry();
  await jest.advanceTimersByTimeAsync(RECOVERY_MS);

  const users = [];
  for (const client of clients) users.push(await closeClient(client));
  return { log, users, serverThread: server.listThread() };
}

async function closeClient(client: ModelClient) {
  const { userId, device, statusHistories, countLostAttempts } = client;
  const thread = await client.listThread();
  const conversation = await client.getConversation();
  await client.stopApp();

  await client.launchAppIfStopped();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  const threadAfterRestart = await client.listThread();
  await client.stopApp();

  await device.databaseFiles.remove(userId);
  const { recordedErrors } = device.crashReporter;
  return {
    userId,
    thread,
    threadAfterRestart,
    conversation,
    statusHistories,
    countLostAttempts,
    recordedErrors,
  };
}
