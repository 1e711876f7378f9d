import type { Coordinates } from '@domain/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MapPin } from '@/components/map/MapPin';
import { Touchable } from '@/components/ui/Touchable';

import { AppMap } from './AppMap';
import { useDirectionsAction } from './useDirectionsAction';

const PREVIEW_HEIGHT = 148;
const PREVIEW_ZOOM = 15;

/** A static map with a pin. A press opens the point in the phone's maps app. */
export function MapPreview({ point }: { point: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const directionsAction = useDirectionsAction(point);
  return (
    <Touchable
      aria-label={t('location.openInMaps')}
      onPress={() => directionsAction.run()}
      style={styles.preview}
    >
      <View aria-hidden style={styles.map}>
        <AppMap
          key={`${point.lat},${point.lng}`}
          isInteractive={false}
          initialCamera={{ center: point, zoom: PREVIEW_ZOOM }}
          markers={[
            {
              id: 'point',
              position: point,
              label: t('location.title'),
              anchor: 'bottom',
              zIndex: 1,
              content: <MapPin icon="circle-medium" />,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  preview: {
    backgroundColor: theme.colors.border,
    borderRadius: 16,
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
  },
  map: { flex: 1, pointerEvents: 'none' },
}));
