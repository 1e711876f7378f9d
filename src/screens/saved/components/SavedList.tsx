import type { ProviderSummary } from '@domain/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PROVIDER_ROW_HEIGHT } from '@/components/directory/ProviderRow';
import { AppList } from '@/components/ui/AppList';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_MARGIN } from '@/constants/layout';
import { ListingRow } from '@/screens/directory/components/ListingRow';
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
      renderItem={({ item }) => <ListingRow provider={item} />}
      ListFooterComponent={
        unavailableCount > 0 ? (
          <UnavailableFooter count={unavailableCount} onRemove={onRemoveUnavailable} />
        ) : null
      }
      estimatedItemSize={PROVIDER_ROW_HEIGHT}
      recycleItems
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
    />
  );
}

interface UnavailableFooterProps {
  count: number;
  onRemove: () => void;
}

function UnavailableFooter({ count, onRemove }: UnavailableFooterProps): ReactNode {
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
