import { when } from '@legendapp/state';

import type { SearchResults } from '@/state/chat/search.store';
import type { Session } from '@/state/session/session';

/** Starts a search as the Chats screen does, and adds accessors for assertions. */
export async function startChatSearch({ session }: { session: Session }, query: string) {
  const search = session.createChatSearch();
  search.startSearch(query);
  await when(() => search.getState().status !== 'loading');

  const getResults = () => (search.getState() as { results: SearchResults }).results;
  return {
    ...search,
    listMessageIds: () => getResults().messages.map(({ message }) => message.id),
    listBodies: () => getResults().messages.map(({ message }) => message.content.body),
    listPeerIds: () => getResults().conversations.map(({ membership }) => membership.peer.userId),
  };
}
