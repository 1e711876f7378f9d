import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { AppList } from '@/components/ui/AppList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import type { Conversation } from '@/lib/chat/conversation.repository';
import type { MessageMatch, SearchResults } from '@/state/chat/search.store';
import { useSession } from '@/state/session/session.context';

import { CHAT_AVATAR_SIZE, ChatRowContent } from './ChatRow';
import { MessageMatchRow } from './MessageMatchRow';

type HeadingKey = 'common.chatsTab' | 'chat.messages';
type ListItem = HeadingKey | Conversation | MessageMatch;

export function ChatSearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const [search] = useState(useSession().createChatSearch);
  const state = useValue(search.getState);
  const isFetchingHistory = useValue(search.isFetchingHistory);
  const isEmpty = state.status === 'ready' && countResults(state.results) === 0;
  const isFocused = useIsFocused();

  useEffect(() => (isFocused ? search.startSearch(query) : undefined), [search, query, isFocused]);

  if (state.status === 'loading' || (isEmpty && isFetchingHistory)) {
    return <ListSkeleton rowCount={3} avatarSize={CHAT_AVATAR_SIZE} avatarRadius={RADII.pill} />;
  }
  if (state.status === 'error') {
    return (
      <ErrorView
        title={t('chatList.searchFailedTitle')}
        errorCode={state.errorCode}
        onRetry={search.retrySearch}
      />
    );
  }
  if (isEmpty) {
    return (
      <EmptyView
        icon="magnify"
        title={t('chatList.noResultsTitle')}
        message={t('chatList.noResultsMessage')}
      />
    );
  }
  return <ResultList results={state.results} onEndReached={search.loadNextPage} />;
}

function countResults({ conversations, messages }: SearchResults): number {
  return conversations.length + messages.length;
}

function createSection(headingKey: HeadingKey, items: ListItem[]): ListItem[] {
  return items.length === 0 ? [] : [headingKey, ...items];
}

function getItemKey(item: ListItem): string {
  if (typeof item === 'string') return item;
  return 'message' in item ? item.message.id : item.membership.conversationId;
}

interface ResultListProps {
  results: SearchResults;
  onEndReached: () => void;
}

function ResultList({ results, onEndReached }: ResultListProps): ReactNode {
  const { terms, conversations, messages } = results;
  const items = [
    ...createSection('common.chatsTab', conversations),
    ...createSection('chat.messages', messages),
  ];

  function renderItem({ item }: { item: ListItem }): ReactNode {
    if (typeof item === 'string') return <SectionHeading headingKey={item} />;
    if ('message' in item) return <MessageMatchRow match={item} searchTerms={terms} />;
    return <ChatRowContent conversation={item} searchTerms={terms} />;
  }

  return (
    <AppList
      // The key returns the list to the top for each query.
      key={terms.join(' ')}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      estimatedItemSize={76}
      recycleItems
      onEndReached={onEndReached}
    />
  );
}

function SectionHeading({ headingKey }: { headingKey: HeadingKey }): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionLabel role="heading" style={styles.heading}>
      {t(headingKey)}
    </SectionLabel>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 } });
