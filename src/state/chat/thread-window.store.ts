import { AppError, getErrorCode } from '@domain/errors';
import type { Message } from '@domain/message';
import { SECOND_MS } from '@domain/time';
import { batch, type Observable, observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { Conversation } from '@/lib/chat/conversation.repository';
import { MESSAGE_PAGE_SIZE } from '@/lib/chat/history';
import { createMessageWindow } from '@/lib/chat/message-window';
import type { SessionScope } from '@/lib/session/session-scope';
import { createWorker } from '@/lib/tasks/worker';
import type { Unsubscribe } from '@/platform/subscription';

import { createRecordCache } from '../shared/record-cache';
import { findUnreadDivider, type UnreadDivider } from './unread-divider';

/** The first window grows to include the oldest unread message, up to this many messages. */
const MAX_INITIAL_WINDOW_SIZE = 500;
const HIGHLIGHT_DURATION_MS = 3 * SECOND_MS;

export type PageStatus = 'idle' | 'loading' | 'error';

export interface ThreadState {
  /** For a conversation that is not stored, this stays false until sync has caught up. */
  isLoaded: boolean;
  messageIds: string[];
  /**
   * The loaded message before the first of `messageIds`. It fixes the first row's day separator and
   * grouping, so that the row keeps its height when an older page loads.
   */
  precedingMessageId: string | undefined;
  unreadDivider: UnreadDivider | null;
  /** The message at which the list opens, or null for its end. */
  anchorMessageId: string | null;
  /** Increases each time that the list must open at the anchor again. */
  anchorVersion: number;
  highlightedMessageId: string | null;
  hasOlderMessages: boolean;
  hasNewerMessages: boolean;
  olderPageStatus: PageStatus;
  newerPageStatus: PageStatus;
}

export interface ThreadWindowStore {
  state$: Observable<ThreadState>;
  getConversation: () => Conversation | undefined;
  getMessage: (messageId: string) => Message | undefined;
  getPreviousMessage: (messageId: string) => Message | undefined;
  /**
   * Loads the newest messages, or those around `messageId`, and follows changes until the returned
   * function is called.
   */
  startThread: (messageId?: string) => Unsubscribe;
  loadOlderPage: () => Promise<void>;
  loadNewerPage: () => Promise<void>;
  /** Anchors and highlights a message. Rejects with "not-found" if the user cannot see it. */
  showMessage: (messageId: string) => Promise<void>;
  showLatest: () => Promise<void>;
  /** Also applies to a divider that a pending load would add. */
  dismissUnreadDivider: () => void;
}

/** Holds the part of one conversation that its list can scroll through. */
export function createThreadWindowStore(
  scope: SessionScope,
  client: ChatClient,
  conversationId: string,
): ThreadWindowStore {
  const { userId, device, tasks } = scope;
  const { conversations, messages } = client;
  const state$ = observable<ThreadState>({
    isLoaded: false,
    messageIds: [],
    precedingMessageId: undefined,
    unreadDivider: null,
    anchorMessageId: null,
    anchorVersion: 0,
    highlightedMessageId: null,
    hasOlderMessages: false,
    hasNewerMessages: false,
    olderPageStatus: 'idle',
    newerPageStatus: 'idle',
  });
  const conversationCache = createRecordCache(conversations.getConversations, () => conversationId);
  const messageCache = createRecordCache(messages.getMessages, ({ id }) => id);
  const refreshMutex = new Mutex();
  let messageWindow = createMessageWindow(scope, client, conversationId);
  let isDividerDismissed = false;

  /** Publishes the window, and `changes` in the same render. */
  function refreshWindow(changes: Partial<ThreadState> = {}): Promise<void> {
    return refreshMutex.runExclusive(async () => {
      const { messageIds: loadedIds, ...pagingFlags } = await messageWindow.readContents();
      const publishMessages = await messageCache.loadRecords(loadedIds);
      const publishConversation = await conversationCache.loadRecords([conversationId]);
      const [oldestId] = loadedIds;
      const isOldestUnlisted =
        pagingFlags.hasOlderMessages &&
        loadedIds.length >= MESSAGE_PAGE_SIZE &&
        oldestId !== (changes.anchorMessageId ?? state$.anchorMessageId.peek());
      const precedingMessageId = isOldestUnlisted ? oldestId : undefined;
      const messageIds = loadedIds.filter((id) => id !== precedingMessageId);
      batch(() => {
        publishMessages();
        publishConversation();
        state$.assign({ ...pagingFlags, ...changes, precedingMessageId });
        if (!isEqual(messageIds, state$.messageIds.peek())) state$.messageIds.set(messageIds);
      });
    });
  }

  function createAnchor(anchorMessageId: string | null): Partial<ThreadState> {
    return { anchorMessageId, anchorVersion: state$.anchorVersion.peek() + 1 };
  }

  async function tryExtendWindow(extendWindow: () => Promise<void>): Promise<PageStatus> {
    try {
      await extendWindow();
      return 'idle';
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable') tasks.reportError(error);
      return 'error';
    }
  }

  async function loadPage(
    status$: Observable<PageStatus>,
    extendWindow: () => Promise<void>,
  ): Promise<void> {
    if (status$.peek() === 'loading') return;
    status$.set('loading');
    status$.set(await tryExtendWindow(() => extendWindow().then(() => refreshWindow())));
  }

  async function loadOlderPage(): Promise<void> {
    if (!state$.hasOlderMessages.peek()) return;
    await loadPage(state$.olderPageStatus, messageWindow.extendOlder);
  }

  async function loadNewerPage(): Promise<void> {
    if (!state$.hasNewerMessages.peek()) return;
    await loadPage(state$.newerPageStatus, messageWindow.extendNewer);
  }

  async function showMessage(messageId: string): Promise<void> {
    const message = await client.loadMessage(messageId);
    if (message?.conversationId !== conversationId) {
      throw new AppError('not-found', `Conversation ${conversationId} has no message ${messageId}`);
    }
    // The current window stays on screen while the pages of the next one load.
    const nextWindow = createMessageWindow(scope, client, conversationId);
    if (message.createdAt === null) await nextWindow.moveToLatest(MESSAGE_PAGE_SIZE);
    else nextWindow.moveToMessage({ createdAt: message.createdAt, id: messageId });
    const [olderPageStatus, newerPageStatus] = await Promise.all([
      tryExtendWindow(nextWindow.extendOlder),
      tryExtendWindow(nextWindow.extendNewer),
    ]);
    messageWindow = nextWindow;
    await refreshWindow({ ...createAnchor(messageId), olderPageStatus, newerPageStatus });
    tasks.run(() => highlightMessage(messageId));
  }

  async function highlightMessage(messageId: string): Promise<void> {
    state$.highlightedMessageId.set(messageId);
    await tasks.delay(HIGHLIGHT_DURATION_MS);
    if (state$.highlightedMessageId.peek() === messageId) state$.highlightedMessageId.set(null);
  }

  async function showLatest(): Promise<void> {
    await messageWindow.moveToLatest(MESSAGE_PAGE_SIZE);
    await refreshWindow(createAnchor(null));
  }

  async function loadInitialWindow(messageId: string | undefined): Promise<void> {
    const syncCompletion = client.waitUntilCurrent();
    const wasOnline = device.connectivity.isOnline();
    let [conversation] = await conversations.getConversations([conversationId]);
    if (conversation === undefined) {
      await syncCompletion;
      [conversation] = await conversations.getConversations([conversationId]);
    }
    const windowSize = MESSAGE_PAGE_SIZE + (conversation?.unreadCount ?? 0);
    await messageWindow.moveToLatest(Math.min(windowSize, MAX_INITIAL_WINDOW_SIZE));
    await refreshWindow();
    if (messageId !== undefined) await showMessage(messageId).catch(tasks.reportUnexpectedError);
    // Only a thread with nothing to show waits for the server.
    if (wasOnline && state$.messageIds.peek().length === 0) await loadOlderPage();
    setUnreadDivider(conversation, true);
    state$.isLoaded.set(true);
    if (state$.messageIds.peek().length < MESSAGE_PAGE_SIZE) await loadOlderPage();

    // A notification can open the thread before sync has stored the messages that it announced.
    await syncCompletion;
    await refreshWindow();
    if (!isLastMessageOwn()) setUnreadDivider(conversation, wasOnline);
  }

  function isLastMessageOwn(): boolean {
    return conversationCache.getRecord(conversationId)?.lastMessage?.senderId === userId;
  }

  /** `conversation` is the record from the time of opening, before markRead changed it. */
  function setUnreadDivider(conversation: Conversation | undefined, canScroll: boolean): void {
    if (isDividerDismissed) return;
    const listedMessages = state$.messageIds
      .peek()
      .flatMap((id) => messageCache.getRecord(id) ?? []);
    const unreadDivider = findUnreadDivider(userId, conversation, listedMessages);
    const shouldScroll = canScroll && unreadDivider && state$.anchorVersion.peek() === 0;
    state$.assign({ unreadDivider, ...(shouldScroll && createAnchor(unreadDivider.messageId)) });
  }

  function startThread(messageId?: string): Unsubscribe {
    const scheduleRefresh = createWorker(tasks, refreshWindow);
    const subscriptions = [
      client.subscribe(({ conversationIds, messageIds }) => {
        if (!conversationIds.includes(conversationId)) return;
        conversationCache.invalidateRecords([conversationId]);
        messageCache.invalidateRecords(messageIds);
        scheduleRefresh();
      }),
      device.connectivity.subscribe((isOnline) => {
        if (isOnline && state$.olderPageStatus.peek() === 'error') tasks.run(loadOlderPage);
        if (isOnline && state$.newerPageStatus.peek() === 'error') tasks.run(loadNewerPage);
      }),
    ];
    tasks.run(() => loadInitialWindow(messageId));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    state$,
    getConversation: () => conversationCache.getRecord(conversationId),
    getMessage: messageCache.getRecord,
    getPreviousMessage(messageId) {
      const messageIds = state$.messageIds.get();
      const previousId =
        messageIds[messageIds.lastIndexOf(messageId) - 1] ?? state$.precedingMessageId.get();
      return previousId === undefined ? undefined : messageCache.getRecord(previousId);
    },
    startThread,
    loadOlderPage,
    loadNewerPage,
    showMessage,
    showLatest,
    dismissUnreadDivider() {
      isDividerDismissed = true;
      state$.unreadDivider.set(null);
    },
  };
}
