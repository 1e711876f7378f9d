import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PlaceIcon } from '@/components/directory/PlaceList';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ListRow } from '@/components/ui/ListRow';
import { NearMeRow } from '@/screens/shared/NearMeRow';
import { PlaceSearch } from '@/screens/shared/PlaceSearch';

import { useChoosePlaceFlows } from './choose-place.flows';

export function ChoosePlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const { choosePlace, openMap } = useChoosePlaceFlows();
  return (
    // iOS presents this route as a sheet, which starts below the status bar.
    <Screen edges={Platform.OS === 'ios' ? ['bottom'] : undefined} hasEdgeToEdgeList>
      <StackHeader title={t('directory.choosePlace')} />
      <PlaceSearch onSelect={({ lat, lng, label }) => choosePlace({ lat, lng, label })}>
        <View style={styles.options}>
          <NearMeRow
            leading={<PlaceIcon name="crosshairs-gps" tone="accent" />}
            onPress={() => choosePlace(null)}
          />
          <ListRow
            leading={<PlaceIcon name="map-outline" tone="accent" />}
            label={t('directory.chooseOnMap')}
            hasChevron
            onPress={openMap}
          />
        </View>
      </PlaceSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { paddingHorizontal: 4 } });
