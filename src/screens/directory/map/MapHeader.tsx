import { getCategoryName } from '@domain/category';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { FLOATING_SHADOW, RADII } from '@/constants/layout';
import { useLanguage } from '@/i18n/useLanguage';
import { useSession } from '@/state/session/session.context';

import { ProviderSearchField } from '../components/ProviderSearchField';

interface MapHeaderProps {
  canSearchArea: boolean;
  onSearchArea: () => void;
  onShowList: () => void;
}

export function MapHeader({ canSearchArea, onSearchArea, onShowList }: MapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { categories, directory } = useSession();
  const category = useValue(() => categories.getCategory(directory.filters$.categoryId.get()));
  const isLoading = useValue(directory.results$.status) === 'loading';
  return (
    <>
      <View pointerEvents="box-none" style={styles.controls}>
        <ProviderSearchField
          placeholder={t('directory.search')}
          style={[styles.floating, styles.search]}
        />
        <IconButton
          icon="tune-variant"
          label={t('directory.filters')}
          variant="floating"
          onPress={() => router.navigate('/filters')}
        />
        <IconButton
          icon="format-list-bulleted"
          label={t('directory.showList')}
          variant="floating"
          onPress={onShowList}
        />
      </View>
      <View pointerEvents="box-none" style={styles.chips}>
        {category && (
          <Chip
            icon={getCategoryIcon(category)}
            label={getCategoryName(category, language)}
            trailingIcon="close"
            isSelected
            onPress={() => directory.filters$.categoryId.set(null)}
          />
        )}
        {isLoading && (
          <View style={[styles.floating, styles.spinner]}>
            <Spinner />
          </View>
        )}
        {!isLoading && canSearchArea && (
          <Chip icon="refresh" label={t('directory.searchThisArea')} onPress={onSearchArea} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  floating: {
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.border,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  search: { flex: 1 },
  chips: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingTop: 6,
  },
  spinner: { borderRadius: RADII.pill, marginVertical: 3, padding: 8 },
}));
