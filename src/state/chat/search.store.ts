import type { Membership } from '@domain/conversation';
import { type ErrorCode, getErrorCode } from '@domain/errors';
import type { Message } from '@domain/message';
import { parseSearchTerms } from '@domain/message-search';
import { foldText } from '@domain/text';
import { observable, ObservableHint } from '@legendapp/state';
import { uniqBy } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { Conversation } from '@/lib/chat/conversation.repository';
import { type ChatName, createSearchRepository } from '@/lib/chat/search.repository';
import type { SessionScope } from '@/lib/session/session-scope';
import { createWorker } from '@/lib/tasks/worker';
import type { Unsubscribe } from '@/platform/subscription';

import type { ContactsStore } from '../contacts/contacts.store';
import type { BlocksStore } from '../safety/blocks.store';

export const SEARCH_PAGE_SIZE = 50;

export interface MessageMatch {
  message: Message;
  membership: Membership;
}

export interface SearchResults {
  /** The folded words that these results contain. */
  terms: string[];
  conversations: Conversation[];
  messages: MessageMatch[];
  hasMore: boolean;
}

export type SearchState =
  | { status: 'loading' }
  | { status: 'ready'; results: SearchResults }
  | { status: 'error'; errorCode: ErrorCode };

export interface ChatSearchStore {
  /** Keeps the results of the previous query until those of the next are ready. */
  getState: () => SearchState;
  /** While this is true, more results may arrive. */
  isFetchingHistory: () => boolean;
  /** Searches for `query`, and again after each change until the returned function is called. */
  startSearch: (query: string) => Unsubscribe;
  retrySearch: () => void;
  loadNextPage: () => void;
}

interface ChatSearchDependencies {
  chatClient: ChatClient;
  contacts: ContactsStore;
  blocks: BlocksStore;
}

/** Searches the chat names and messages in SQLite, except those of blocked users. */
export function createChatSearchStore(
  { database, device, tasks }: SessionScope,
  { chatClient, contacts, blocks }: ChatSearchDependencies,
): ChatSearchStore {
  const repository = createSearchRepository(database);
  const state$ = observable<object>(ObservableHint.opaque({ status: 'loading' }));
  const getState = (): SearchState => state$.get() as SearchState;
  const setState = (state: SearchState): void => state$.set(ObservableHint.opaque(state));
  const isFetchingHistory$ = observable(false);
  const foldName = memoize(foldText);
  let request = { query: '', maxCount: SEARCH_PAGE_SIZE };

  function matchesName({ peerId, displayName, businessName }: ChatName, terms: string[]): boolean {
    const name = foldName(businessName ?? `${contacts.getLocalName(peerId) ?? ''} ${displayName}`);
    return terms.every((term) => name.includes(term));
  }

  async function findResults(terms: string[], maxCount: number): Promise<SearchResults> {
    if (terms.length === 0) return { terms, conversations: [], messages: [], hasMore: false };
    const excludedPeerIds = blocks.listBlockedUserIds();
    await repository.indexMessages();
    const messages = await repository.findMessages({ terms, excludedPeerIds, maxCount });
    const names = (await repository.listChatNames(excludedPeerIds))
      .filter((name) => matchesName(name, terms))
      .slice(0, maxCount);

    const conversations = await chatClient.conversations.getConversations(
      [...names, ...messages].map(({ conversationId }) => conversationId),
    );
    const conversationsById = new Map(
      conversations.map((conversation) => [conversation.membership.conversationId, conversation]),
    );
    // Each entry of a visit repeats the job, and only the newest displays it.
    const distinctMessages = uniqBy(messages, ({ id, content }) => content.visitId ?? id);
    return {
      terms,
      hasMore: Math.max(names.length, messages.length) === maxCount,
      conversations: names.flatMap((name) => conversationsById.get(name.conversationId) ?? []),
      messages: distinctMessages.flatMap((message) => {
        const membership = conversationsById.get(message.conversationId)?.membership;
        return membership ? [{ message, membership }] : [];
      }),
    };
  }

  const scheduleSearch = createWorker(tasks, async () => {
    try {
      const results = await findResults(parseSearchTerms(request.query), request.maxCount);
      setState({ status: 'ready', results });
    } catch (error) {
      setState({ status: 'error', errorCode: getErrorCode(error) });
      tasks.reportError(error);
    }
  });

  /** Without this, a new device would not find even the messages that the Chats list shows. */
  const fetchHistoryOnce = once(async () => {
    isFetchingHistory$.set(true);
    await chatClient.history.fetchFirstPages().catch((error: unknown) => {
      if (getErrorCode(error) !== 'unavailable') tasks.reportError(error);
    });
    isFetchingHistory$.set(false);
  });

  return {
    getState,
    isFetchingHistory: () => isFetchingHistory$.get(),
    startSearch(query) {
      if (device.connectivity.isOnline()) tasks.run(fetchHistoryOnce);
      if (query !== request.query) request = { query, maxCount: SEARCH_PAGE_SIZE };
      scheduleSearch();
      return chatClient.subscribe(scheduleSearch);
    },
    retrySearch: scheduleSearch,
    loadNextPage() {
      const state = getState();
      if (state.status !== 'ready' || !state.results.hasMore) return;
      request = { ...request, maxCount: request.maxCount + SEARCH_PAGE_SIZE };
      scheduleSearch();
    },
  };
}
