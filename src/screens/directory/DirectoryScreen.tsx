import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SCREEN_MARGIN } from '@/constants/layout';

import { CategoryChips } from './components/CategoryChips';
import { DirectoryResults } from './components/DirectoryResults';
import { DirectoryToolbar } from './components/DirectoryToolbar';
import { ProviderSearchField } from './components/ProviderSearchField';
import { useDirectoryFlows } from './directory.flows';
import { DirectoryMap } from './map/DirectoryMap';
import { useResultAnnouncement } from './useResultAnnouncement';

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { center, viewMode, setViewMode } = useDirectoryFlows();
  useResultAnnouncement();

  if (viewMode === 'map' && center !== null) {
    return <DirectoryMap center={center} onShowList={() => setViewMode('list')} />;
  }
  const actions = (
    <>
      <IconButton
        icon="tune-variant"
        label={t('directory.filters')}
        variant="filled"
        onPress={() => router.navigate('/filters')}
      />
      <IconButton
        icon="map-outline"
        label={t('directory.showMap')}
        variant="filled"
        isDisabled={center === null}
        onPress={() => setViewMode('map')}
      />
    </>
  );
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.directoryTab')} actions={actions} />
      <ProviderSearchField placeholder={t('directory.searchExamples')} style={styles.search} />
      <DirectoryToolbar />
      <CategoryChips />
      <DirectoryResults />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 6, marginHorizontal: SCREEN_MARGIN } });
