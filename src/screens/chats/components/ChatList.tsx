import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { AppList } from '@/components/ui/AppList';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createBrandCorners, FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { CHAT_AVATAR_SIZE, ChatRow } from './ChatRow';

// The padding lets the last row scroll clear of the floating button.
const LIST_CONTENT_STYLE = { paddingBottom: 88 };

const EMPTY_FILTER_ICONS = {
  unread: 'check-all',
  providers: 'storefront-outline',
  enquiries: 'inbox-outline',
} as const;

export function ChatList(): ReactNode {
  const { t } = useTranslation();
  const { chats } = useSession();
  const conversationIds = useValue(chats.state$.conversationIds);
  const filter = useValue(chats.state$.filter);
  const hasSynced = useValue(chats.state$.hasSynced);

  if (conversationIds.length === 0 && !hasSynced) return <FirstSyncView />;
  if (conversationIds.length === 0 && filter !== 'all') {
    return (
      <EmptyView
        icon={EMPTY_FILTER_ICONS[filter]}
        title={t(`chatList.${filter}EmptyTitle`)}
        message={t(`chatList.${filter}EmptyMessage`)}
        primaryAction={{ label: t('chatList.showAll'), onPress: () => chats.selectFilter('all') }}
      />
    );
  }
  return (
    <>
      <AppList
        // The key returns the list to the top for each filter.
        key={filter}
        data={conversationIds}
        keyExtractor={(conversationId) => conversationId}
        renderItem={({ item }) => <ChatRow conversationId={item} />}
        estimatedItemSize={76}
        recycleItems
        onEndReached={chats.loadNextPage}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      <Touchable
        aria-label={t('chat.startChat')}
        onPress={() => router.navigate('/new-chat')}
        style={styles.floatingButton}
      >
        <Icon name="message-plus-outline" size={26} color="onBrand" />
      </Touchable>
    </>
  );
}

function FirstSyncView(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useValue(useApplication().deviceStatus.isOnline$);
  if (isOnline) {
    return <ListSkeleton rowCount={7} avatarSize={CHAT_AVATAR_SIZE} avatarRadius={RADII.pill} />;
  }
  return (
    <EmptyView
      icon="cloud-off-outline"
      tone="warning"
      title={t('chatList.unsyncedTitle')}
      message={t('chatList.unsyncedMessage')}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  floatingButton: {
    ...createBrandCorners(52),
    backgroundColor: theme.colors.brand,
    bottom: 16,
    boxShadow: FLOATING_SHADOW,
    padding: 16,
    position: 'absolute',
    right: SCREEN_MARGIN,
  },
}));
