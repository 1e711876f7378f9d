import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

/** The location chip, and the links to Saved and My business. */
export function DirectoryToolbar(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.location}>
        <LocationChip />
      </View>
      <IconButton
        icon="bookmark-outline"
        label={t('provider.savedTitle')}
        onPress={() => router.navigate('/saved')}
      />
      <IconButton
        icon="storefront-outline"
        label={t('business.title')}
        onPress={() => router.navigate('/business')}
      />
    </View>
  );
}

function LocationChip(): ReactNode {
  const { t } = useTranslation();
  const { directory, location } = useSession();
  const place = useValue(directory.filters$.place);
  const radiusKm = useValue(directory.filters$.radiusKm);
  const isDenied = useValue(location.state$.status) === 'denied';

  if (place === null && isDenied) {
    return (
      <Chip
        icon="map-marker-outline"
        label={t('directory.location')}
        trailingIcon="chevron-down"
        onPress={() => router.navigate('/choose-place')}
      />
    );
  }
  const placeName = place ? (place.label ?? t('directory.mapPoint')) : t('directory.nearMe');
  return (
    <Chip
      icon={place ? 'map-marker-outline' : 'crosshairs-gps'}
      label={placeName}
      suffix={`· ${t('directory.radius', { radiusKm })}`}
      trailingIcon="chevron-down"
      onPress={() => router.navigate('/filters')}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 12,
  },
  location: { alignItems: 'flex-start', flex: 1 },
});
