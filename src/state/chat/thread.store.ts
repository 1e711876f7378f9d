import { getErrorCode } from '@domain/errors';
import type { Message, MessageKey } from '@domain/message';
import type { MessageContent } from '@domain/message-content';
import { isCountedAsUnread } from '@domain/unread';
import { batch, type Observable, observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { Conversation } from '@/lib/chat/conversation.repository';
import { MAX_MESSAGE_KEY, MESSAGE_PAGE_SIZE, MIN_MESSAGE_KEY } from '@/lib/chat/history';
import type { SessionScope } from '@/lib/session/session-scope';
import { createWorker } from '@/lib/tasks/worker';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import type { Unsubscribe } from '@/platform/subscription';

import { createRecordCache } from '../shared/record-cache';

/** The first window grows to include the oldest unread message, up to this many messages. */
const MAX_INITIAL_WINDOW_SIZE = 500;

export interface UnreadDivider {
  /** The oldest message that was unread when the thread opened. */
  messageId: string;
  unreadCount: number;
}

export interface ThreadState {
  isLoaded: boolean;
  messageIds: string[];
  /**
   * The loaded message before the first of `messageIds`. It fixes the first row's day separator and
   * grouping, so that the row keeps its height when an older page loads.
   */
  precedingMessageId: string | undefined;
  unreadDivider: UnreadDivider | null;
  /** The last message that the user sent since the thread opened. */
  lastSentMessageId: string | null;
  hasOlderMessages: boolean;
  olderPageStatus: 'idle' | 'loading' | 'error';
}

export interface ThreadStore {
  conversationId: string;
  state$: Observable<ThreadState>;
  getConversation: () => Conversation | undefined;
  getMessage: (messageId: string) => Message | undefined;
  getPreviousMessage: (messageId: string) => Message | undefined;
  /** Loads the newest messages, and follows changes until the returned function is called. */
  start: () => Unsubscribe;
  loadOlderPage: () => Promise<void>;
  markRead: () => void;
  sendMessage: (content: MessageContent) => Promise<string>;
  sendAttachment: (file: PickedFile, caption: string) => Promise<string>;
  getUploadedBytes: (messageId: string) => number;
  retryMessage: (messageId: string) => Promise<void>;
  /** Deletes a message and its files, unless it is already "sent". */
  discardMessage: (message: Message) => Promise<void>;
}

/** Holds a window of one conversation, from a start key to its newest message. */
export function createThreadStore(
  { userId, device, tasks }: SessionScope,
  { conversations, messages, history, outbox, subscribe }: ChatClient,
  conversationId: string,
): ThreadStore {
  const state$ = observable<ThreadState>({
    isLoaded: false,
    messageIds: [],
    precedingMessageId: undefined,
    unreadDivider: null,
    lastSentMessageId: null,
    hasOlderMessages: false,
    olderPageStatus: 'idle',
  });
  const conversationCache = createRecordCache(conversations.getConversations, () => conversationId);
  const messageCache = createRecordCache(messages.getMessages, ({ id }) => id);
  const uploadedBytes$ = observable(new Map<string, number>());
  const refreshMutex = new Mutex();
  /** Null once the window reaches the history boundary, where SQLite has no older page. */
  let windowStart: MessageKey | null = MAX_MESSAGE_KEY;

  function refreshWindow(): Promise<void> {
    return refreshMutex.runExclusive(async () => {
      const from = windowStart ?? (await history.getBoundary(conversationId));
      const messageIds = await messages.listThreadIds(conversationId, from);
      const publishMessages = await messageCache.loadRecords(messageIds);
      const publishConversation = await conversationCache.loadRecords([conversationId]);
      const hasOlderMessages = from.createdAt > MIN_MESSAGE_KEY.createdAt;
      const precedingMessageId =
        hasOlderMessages && messageIds.length >= MESSAGE_PAGE_SIZE ? messageIds.shift() : undefined;
      batch(() => {
        publishMessages();
        publishConversation();
        state$.assign({ hasOlderMessages, precedingMessageId });
        if (!isEqual(messageIds, state$.messageIds.peek())) state$.messageIds.set(messageIds);
      });
    });
  }

  async function extendWindow(before: MessageKey, messageCount: number): Promise<void> {
    const from = await history.getBoundary(conversationId);
    const keys = await messages.listKeys({ conversationId, from, before }, messageCount + 1);
    // The extra key shows whether SQLite holds anything older than the new window.
    windowStart = keys.length > messageCount ? (keys[messageCount - 1] ?? null) : null;
  }

  async function loadOlderPage(): Promise<void> {
    if (!state$.hasOlderMessages.peek() || state$.olderPageStatus.peek() === 'loading') return;
    state$.olderPageStatus.set('loading');
    try {
      if (windowStart === null) await history.fetchOlderPage(conversationId);
      else await extendWindow(windowStart, MESSAGE_PAGE_SIZE);
      await refreshWindow();
      state$.olderPageStatus.set('idle');
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable') tasks.reportError(error);
      state$.olderPageStatus.set('error');
    }
  }

  async function loadInitialWindow(): Promise<void> {
    const [conversation] = await conversations.getConversations([conversationId]);
    const windowSize = MESSAGE_PAGE_SIZE + (conversation?.unreadCount ?? 0);
    await extendWindow(MAX_MESSAGE_KEY, Math.min(windowSize, MAX_INITIAL_WINDOW_SIZE));
    await refreshWindow();
    // Only a thread with nothing to show waits for the server.
    if (state$.messageIds.peek().length === 0) await loadOlderPage();
    state$.assign({ isLoaded: true, unreadDivider: findUnreadDivider() });
    if (state$.messageIds.peek().length < MESSAGE_PAGE_SIZE) await loadOlderPage();
  }

  function findUnreadDivider(): UnreadDivider | null {
    const { readAt = 0, unreadCount = 0 } = conversationCache.getRecord(conversationId) ?? {};
    const messageId = state$.messageIds.peek().find((id) => {
      const message = messageCache.getRecord(id);
      if (!message || !isCountedAsUnread(message.content)) return false;
      return message.senderId !== userId && (message.createdAt ?? 0) > readAt;
    });
    return messageId !== undefined && unreadCount > 0 ? { messageId, unreadCount } : null;
  }

  function start(): Unsubscribe {
    const scheduleRefresh = createWorker(tasks, refreshWindow);
    const unsubscribeFromChanges = subscribe(({ conversationIds, messageIds }) => {
      if (!conversationIds.includes(conversationId)) return;
      conversationCache.invalidateRecords([conversationId]);
      messageCache.invalidateRecords(messageIds);
      scheduleRefresh();
    });
    const unsubscribeFromConnectivity = device.connectivity.subscribe((isOnline) => {
      if (isOnline && state$.olderPageStatus.peek() === 'error') tasks.run(loadOlderPage);
    });
    const unsubscribeFromUploads = outbox.subscribeToUploadProgress((messageId, uploadedBytes) => {
      uploadedBytes$.set(messageId, uploadedBytes);
    });
    tasks.run(loadInitialWindow);
    return () => {
      unsubscribeFromChanges();
      unsubscribeFromConnectivity();
      unsubscribeFromUploads();
    };
  }

  function recordSentMessage(lastSentMessageId: string): string {
    state$.assign({ lastSentMessageId, unreadDivider: null });
    return lastSentMessageId;
  }

  return {
    conversationId,
    state$,
    getConversation: () => conversationCache.getRecord(conversationId),
    getMessage: messageCache.getRecord,
    getPreviousMessage(messageId) {
      const messageIds = state$.messageIds.get();
      const previousId =
        messageIds[messageIds.lastIndexOf(messageId) - 1] ?? state$.precedingMessageId.get();
      return previousId === undefined ? undefined : messageCache.getRecord(previousId);
    },
    start,
    loadOlderPage,
    markRead: () => tasks.run(() => conversations.markRead(conversationId)),
    sendMessage: (content) =>
      outbox.enqueueMessage(conversationId, content).then(recordSentMessage),
    sendAttachment: (file, caption) =>
      outbox.enqueueAttachment(conversationId, file, caption).then(recordSentMessage),
    getUploadedBytes: (messageId) => uploadedBytes$.get(messageId).get() ?? 0,
    retryMessage: (id) => outbox.retryMessage({ id, conversationId }),
    discardMessage: outbox.discardMessage,
  };
}
