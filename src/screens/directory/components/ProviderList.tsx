import type { ProviderSummary } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PROVIDER_TILE_SIZE, ProviderRow } from '@/components/directory/ProviderRow';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { AppList } from '@/components/ui/AppList';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

export function ProviderList(): ReactNode {
  const { directory, location } = useSession();
  const providers = useValue(directory.results$.providers);
  const refreshAction = useAction(async () => {
    await location.refreshPosition();
    // A changed position has already started a new search.
    if (directory.results$.status.peek() !== 'loading') await directory.reloadResults();
  });

  return (
    <AppList
      data={providers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ResultRow provider={item} />}
      ListFooterComponent={ResultsFooter}
      estimatedItemSize={94}
      recycleItems
      onEndReached={() => void directory.loadNextPage()}
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
    />
  );
}

function ResultRow({ provider }: { provider: ProviderSummary }): ReactNode {
  const { categories, directory } = useSession();
  const category = useValue(() => categories.getCategory(provider.categoryId));
  const center = useValue(directory.getCenter);
  return (
    <ProviderRow
      provider={provider}
      category={category}
      center={center}
      onPress={() => router.navigate(`/provider/${provider.id}`)}
    />
  );
}

function ResultsFooter(): ReactNode {
  const { t } = useTranslation();
  const { results$, loadNextPage } = useSession().directory;
  const status = useValue(results$.status);
  const errorCode = useValue(results$.errorCode);
  const isTruncated = useValue(results$.isTruncated);

  if (status === 'loading') {
    return <ListSkeleton rowCount={1} avatarSize={PROVIDER_TILE_SIZE} avatarRadius={RADII.card} />;
  }
  if (errorCode === null && !isTruncated) return null;
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" color="foregroundMuted" isCentered>
        {errorCode === null ? t('directory.truncated') : t(`errors.${errorCode}`)}
      </AppText>
      {errorCode !== null && (
        <Chip icon="refresh" label={t('common.tryAgain')} onPress={() => void loadNextPage()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 4, padding: SCREEN_MARGIN },
});
