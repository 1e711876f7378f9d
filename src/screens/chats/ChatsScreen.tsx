import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_MARGIN } from '@/constants/layout';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useSession } from '@/state/session/session.context';

import { ChatFilterChips } from './components/ChatFilterChips';
import { ChatList } from './components/ChatList';
import { ChatSearchResults } from './components/ChatSearchResults';
import { NoChatsView } from './components/NoChatsView';

const MAX_QUERY_LENGTH = 200;

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasNoChats = useValue(useSession().chats.hasNoChats);
  return (
    <Screen edges={['top']}>
      <TabHeader
        title={t('common.chatsTab')}
        actions={
          <IconButton
            icon="calendar-clock-outline"
            label={t('visits.title')}
            variant="filled"
            onPress={() => router.navigate('/visits')}
          />
        }
      />
      <OfflineBanner style={styles.banner} />
      {hasNoChats ? <NoChatsView /> : <ChatBrowser />}
    </Screen>
  );
}

function ChatBrowser(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        placeholder={t('chatList.searchPlaceholder')}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {query.trim() === '' ? (
        <>
          <ChatFilterChips />
          <ChatList />
        </>
      ) : (
        <ChatSearchResults query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 10 },
  search: { marginBottom: 6, marginHorizontal: SCREEN_MARGIN },
});
