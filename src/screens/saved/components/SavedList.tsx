import type { ProviderSummary } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProviderRow } from '@/components/directory/ProviderRow';
import { AppList } from '@/components/ui/AppList';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

interface SavedListProps {
  providers: ProviderSummary[];
  unavailableCount: number;
  onRemoveUnavailable: () => void;
}

export function SavedList({
  providers,
  unavailableCount,
  onRemoveUnavailable,
}: SavedListProps): ReactNode {
  const refreshAction = useAction(useSession().saved.refreshList);
  return (
    <AppList
      data={providers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SavedRow provider={item} />}
      ListFooterComponent={
        unavailableCount > 0 ? (
          <UnavailableFooter count={unavailableCount} onRemove={onRemoveUnavailable} />
        ) : null
      }
      estimatedItemSize={94}
      recycleItems
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
    />
  );
}

function SavedRow({ provider }: { provider: ProviderSummary }): ReactNode {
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

function UnavailableFooter({
  count,
  onRemove,
}: {
  count: number;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" color="foregroundMuted" isCentered>
        {t('provider.savedUnavailable', { count })}
      </AppText>
      <Chip icon="bookmark-remove-outline" label={t('provider.unsave')} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 4, padding: SCREEN_MARGIN },
});
