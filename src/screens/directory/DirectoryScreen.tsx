import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_MARGIN } from '@/constants/layout';

import { CategoryChips } from './components/CategoryChips';
import { DirectoryResults } from './components/DirectoryResults';
import { useDirectoryFlows } from './directory.flows';

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { radiusKm, chooseRadius } = useDirectoryFlows();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.directoryTab')} />
      <View style={styles.location}>
        <Chip
          icon="crosshairs-gps"
          label={`${t('directory.nearMe')} · ${t('directory.radius', { radiusKm })}`}
          trailingIcon="chevron-down"
          onPress={chooseRadius}
        />
      </View>
      <CategoryChips />
      <DirectoryResults />
    </Screen>
  );
}

const styles = StyleSheet.create({
  location: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN },
});
