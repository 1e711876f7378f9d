import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppList } from '@/components/ui/AppList';
import { AppText } from '@/components/ui/AppText';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { SyncFallback } from '@/screens/shared/SyncFallback';
import { useSession } from '@/state/session/session.context';

import { BLOCKED_AVATAR_SIZE, BlockedUserRow } from './components/BlockedUserRow';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasEdgeToEdgeList>
      <StackHeader title={t('safety.blockedTitle')} />
      <BlockedUserList />
    </Screen>
  );
}

function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const { blocks } = useSession();
  const blockedUsers = useValue(blocks.listBlockedUsers);

  if (blockedUsers === null) {
    return (
      <SyncFallback
        store={blocks}
        skeleton={
          <ListSkeleton rowCount={3} avatarSize={BLOCKED_AVATAR_SIZE} avatarRadius={RADII.pill} />
        }
        errorTitle={t('safety.blocksLoadFailedTitle')}
        offlineMessage={t('safety.blocksOfflineMessage')}
      />
    );
  }
  if (blockedUsers.length === 0) {
    return (
      <EmptyView
        icon="shield-check-outline"
        title={t('safety.noBlocksTitle')}
        message={t('safety.noBlocksMessage')}
      />
    );
  }
  return (
    <AppList
      data={blockedUsers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BlockedUserRow user={item} />}
      estimatedItemSize={64}
      recycleItems={false}
      ListHeaderComponent={
        <View style={styles.introduction}>
          <AppText variant="secondary" color="foregroundMuted">
            {t('safety.blockedMessage')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: 12, paddingHorizontal: SCREEN_MARGIN },
});
