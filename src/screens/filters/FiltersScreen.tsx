import { SEARCH_RADII_KM } from '@domain/directory';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { navigateBack } from '@/components/layout/navigate-back';
import { Sheet } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextLink } from '@/components/ui/TextLink';
import { SCREEN_MARGIN } from '@/constants/layout';
import { NearMeRow } from '@/screens/shared/NearMeRow';
import { createDefaultFilters } from '@/state/directory/directory-filters';

import { CategoryFilter } from './components/CategoryFilter';
import { useFiltersFlows } from './filters.flows';

function openPlacePicker(): void {
  router.navigate('/choose-place?from=filters');
}

export function FiltersScreen(): ReactNode {
  const { t } = useTranslation();
  const { filters, editFilters, applyFilters } = useFiltersFlows();
  const radiusOptions = SEARCH_RADII_KM.map((radiusKm) => ({
    value: radiusKm,
    label: t('directory.radius', { radiusKm }),
  }));
  const resetLink = (
    <View style={styles.reset}>
      <TextLink label={t('directory.reset')} onPress={() => editFilters(createDefaultFilters())} />
    </View>
  );

  return (
    <Sheet title={t('directory.filters')} action={resetLink} onDismiss={navigateBack}>
      <ScrollView>
        <View style={styles.section}>
          <SectionLabel>{t('directory.category')}</SectionLabel>
          <CategoryFilter
            categoryId={filters.categoryId}
            onChange={(categoryId) => editFilters({ categoryId })}
          />
        </View>
        <View style={styles.section}>
          <SectionLabel>{t('directory.distance')}</SectionLabel>
          <SegmentedControl
            label={t('directory.distance')}
            options={radiusOptions}
            selectedValue={filters.radiusKm}
            onSelect={(radiusKm) => editFilters({ radiusKm })}
          />
        </View>
        <SectionLabel style={styles.locationLabel}>{t('directory.location')}</SectionLabel>
        <View style={styles.locations}>
          <NearMeRow
            icon="crosshairs-gps"
            isSelected={filters.place === null}
            onPress={() => editFilters({ place: null })}
          />
          {filters.place && (
            <ListRow
              icon="map-marker-outline"
              label={filters.place.label ?? t('directory.mapPoint')}
              isSelected
              onPress={openPlacePicker}
            />
          )}
          <ListRow
            icon="magnify"
            label={t('directory.choosePlace')}
            hasChevron
            onPress={openPlacePicker}
          />
        </View>
      </ScrollView>
      <Button label={t('directory.apply')} onPress={applyFilters} style={styles.apply} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reset: { paddingRight: SCREEN_MARGIN },
  section: { gap: 8, paddingBottom: 18, paddingHorizontal: SCREEN_MARGIN },
  locationLabel: { paddingHorizontal: SCREEN_MARGIN },
  locations: { paddingHorizontal: 4, paddingTop: 4 },
  apply: { marginHorizontal: SCREEN_MARGIN, marginTop: 12 },
});
