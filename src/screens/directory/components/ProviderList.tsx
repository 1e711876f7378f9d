import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PROVIDER_ROW_HEIGHT, ProviderListSkeleton } from '@/components/directory/ProviderRow';
import { AppList } from '@/components/ui/AppList';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

import { ListingRow } from './ListingRow';

export function ProviderList(): ReactNode {
  const { directory, location } = useSession();
  const providers = useValue(directory.getProviders);
  const refreshAction = useAction(async () => {
    // A new position clears the rows, so it is read only after a request has succeeded.
    await directory.refreshResults();
    if (directory.filters$.place.peek() === null) await location.refreshPosition();
  });

  return (
    <AppList
      data={providers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ListingRow provider={item} />}
      ListFooterComponent={ResultsFooter}
      estimatedItemSize={PROVIDER_ROW_HEIGHT}
      recycleItems
      onEndReached={() => void directory.loadNextPage()}
      refreshing={refreshAction.isRunning}
      onRefresh={() => refreshAction.run()}
    />
  );
}

function ResultsFooter(): ReactNode {
  const { t } = useTranslation();
  const { results$, loadNextPage, retryFailedPage } = useSession().directory;
  const status = useValue(results$.status);
  const errorCode = useValue(results$.errorCode);
  const isTruncated = useValue(results$.isTruncated);
  const hasNextPage = useValue(results$.nextCursor) !== null;

  if (status === 'loading') {
    return <ProviderListSkeleton rowCount={1} />;
  }
  return (
    <View style={styles.footer}>
      {(errorCode !== null || isTruncated) && (
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {errorCode === null ? t('directory.truncated') : t(`errors.${errorCode}`)}
        </AppText>
      )}
      {status === 'error' && (
        <Chip icon="refresh" label={t('common.tryAgain')} onPress={() => void retryFailedPage()} />
      )}
      {status === 'ready' && hasNextPage && (
        <Chip label={t('directory.showMore')} onPress={() => void loadNextPage()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
