import type { Coordinates } from '@domain/geo';
import { useValue } from '@legendapp/state/react';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { FLOATING_SHADOW, RADII } from '@/constants/layout';
import type { MapHandle } from '@/platform/map/map';
import { AppMap } from '@/screens/shared/AppMap';
import { useSession } from '@/state/session/session.context';

import { ListingRow } from '../components/ListingRow';
import { MapHeader } from './MapHeader';
import { MapNotice } from './MapNotice';
import { useMapCamera } from './useMapCamera';
import { useProviderMarkers } from './useProviderMarkers';

const OVERLAY_MARGIN = 14;

/** Google's terms require that its logo, at the bottom of the map, stays uncovered. */
const ATTRIBUTION_HEIGHT = 34;

const MIN_PIN_TO_CARD_GAP = 16;

interface DirectoryMapProps {
  center: Coordinates;
  onShowList: () => void;
}

/** Extends under the status bar, and is not resized for the keyboard, so it uses no Screen. */
export function DirectoryMap({ center, onShowList }: DirectoryMapProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { directory, location } = useSession();
  const radiusKm = useValue(directory.filters$.radiusKm);
  const mapRef = useRef<MapHandle>(null);
  const mapHeightRef = useRef(0);
  const camera = useMapCamera(mapRef, center);
  const { markers, selectedProvider, selectProvider } = useProviderMarkers(
    camera.zoom,
    camera.fitPositions,
  );

  /** Returns to the user's position or, if that is unknown, to the chosen place. */
  function recenterMap(): void {
    const canReturnToUser = directory.filters$.place.peek() && location.state$.position.peek();
    if (canReturnToUser) directory.filters$.place.set(null);
    else camera.fitResults();
    location.refreshPositionIfPermitted();
  }

  function panPinAboveCard(position: Coordinates, cardHeight: number): void {
    const cardOffsetY = mapHeightRef.current / 2 - ATTRIBUTION_HEIGHT - cardHeight;
    camera.panIntoView(position, cardOffsetY - MIN_PIN_TO_CARD_GAP);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => {
        mapHeightRef.current = nativeEvent.layout.height;
      }}
      style={styles.container}
    >
      <AppMap
        ref={mapRef}
        initialCamera={camera.initialCamera}
        circle={{ center, radiusKm }}
        markers={markers}
        onCameraIdle={camera.handleCameraIdle}
        onPress={() => selectProvider(null)}
      />
      <View pointerEvents="box-none" style={[styles.overlay, styles.header(insets.top)]}>
        <MapHeader
          canSearchArea={camera.canSearchArea}
          onSearchArea={camera.searchVisibleArea}
          onShowList={onShowList}
        />
      </View>
      <View pointerEvents="box-none" style={[styles.overlay, styles.footer]}>
        <IconButton
          icon="crosshairs-gps"
          label={t('directory.recenter')}
          variant="floating"
          onPress={recenterMap}
          style={styles.recenter}
        />
        {selectedProvider ? (
          <View
            // The key triggers onLayout for each provider, also if the height stays the same.
            key={selectedProvider.id}
            onLayout={({ nativeEvent }) =>
              panPinAboveCard(selectedProvider, nativeEvent.layout.height)
            }
            style={styles.card}
          >
            <ListingRow provider={selectedProvider} isCompact style={styles.cardRow} />
          </View>
        ) : (
          <MapNotice style={styles.card} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1 },
  overlay: { left: OVERLAY_MARGIN, position: 'absolute', right: OVERLAY_MARGIN },
  header: (topInset: number) => ({ top: topInset + 8 }),
  footer: { bottom: ATTRIBUTION_HEIGHT, gap: 12 },
  recenter: { alignSelf: 'flex-end' },
  card: {
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  cardRow: { paddingHorizontal: 13, paddingVertical: 13 },
}));
