import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { ActionBar } from '@/components/layout/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { FILL_STYLE, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { SyncFallback } from '@/screens/shared/SyncFallback';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

function openEditor(replyId: string): void {
  router.navigate(`/quick-replies/${replyId}`);
}

export function QuickReplyList(): ReactNode {
  const { t } = useTranslation();
  const { device } = useApplication();
  const { quickReplies } = useSession();
  const replies = useValue(quickReplies.listReplies);
  const addAction = {
    label: t('quickReplies.add'),
    onPress: () => openEditor(device.cryptography.createUuid()),
  };

  if (replies === null) {
    return (
      <SyncFallback
        store={quickReplies}
        skeleton={<QuickReplySkeleton />}
        errorTitle={t('quickReplies.loadFailedTitle')}
        offlineMessage={t('quickReplies.offlineMessage')}
      />
    );
  }
  if (replies.length === 0) {
    return (
      <EmptyView
        icon="lightning-bolt-outline"
        title={t('quickReplies.emptyTitle')}
        message={t('quickReplies.emptyMessage')}
        primaryAction={addAction}
      />
    );
  }
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="secondary" color="foregroundMuted">
          {t('quickReplies.usageHint')}
        </AppText>
        {replies.map(({ id, text }) => (
          <ListGroup key={id}>
            <ListRow label={text} hasChevron onPress={() => openEditor(id)} />
          </ListGroup>
        ))}
      </ScrollView>
      <ActionBar>
        <Button {...addAction} icon="plus" style={FILL_STYLE} />
      </ActionBar>
    </>
  );
}

function QuickReplySkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.content}>
        <SkeletonBlock width="80%" height={16} />
        <SkeletonBlock width="100%" height={60} radius={RADII.card} />
        <SkeletonBlock width="100%" height={60} radius={RADII.card} />
        <SkeletonBlock width="100%" height={60} radius={RADII.card} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 4 } });
