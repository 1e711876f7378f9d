import type { Coordinates } from '@domain/geo';
import { computeScreenDistance, type MapCamera } from '@domain/map-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MapPin } from '@/components/map/MapPin';
import { IconButton } from '@/components/ui/IconButton';
import type { MapCircle, MapHandle } from '@/platform/map/map';
import { useSession } from '@/state/session/session.context';

import { AppMap } from './AppMap';
import { useLocateUser } from './useLocateUser';

const STREET_ZOOM = 15;

/** Peninsular Malaysia, Sumatra, Java and western Borneo. */
const OVERVIEW_CAMERA: MapCamera = { center: { lat: -0.5, lng: 106 }, zoom: 5 };

/** A native map rounds its camera, so a difference below this many points is not a movement. */
const MOVEMENT_THRESHOLD = 2;

interface MapPointPickerProps {
  /** The point under the pin. Changing it moves the map, and null means that none is selected. */
  point: Coordinates | null;
  onChange: (point: Coordinates) => void;
  circle?: MapCircle;
}

/** A map that the user moves under a fixed pin. It fills its parent. */
export function MapPointPicker({ point, onChange, circle }: MapPointPickerProps): ReactNode {
  const { t } = useTranslation();
  const { directory } = useSession();
  const [initialCamera] = useState((): MapCamera => {
    // Without a position, the place that the user chose in the Directory is the best estimate.
    const center = point ?? directory.filters$.place.peek();
    return center ? { center, zoom: STREET_ZOOM } : OVERVIEW_CAMERA;
  });
  const cameraRef = useRef(initialCamera);
  const mapRef = useRef<MapHandle>(null);
  const locateAction = useLocateUser(onChange);

  useEffect(() => {
    if (!point || computeScreenDistance(cameraRef.current, point) < MOVEMENT_THRESHOLD) return;
    cameraRef.current = { center: point, zoom: Math.max(cameraRef.current.zoom, STREET_ZOOM) };
    mapRef.current?.moveCamera(cameraRef.current);
  }, [point]);

  function handleCameraIdle(camera: MapCamera): void {
    const hasMoved = computeScreenDistance(camera, cameraRef.current.center) >= MOVEMENT_THRESHOLD;
    cameraRef.current = hasMoved ? camera : { ...cameraRef.current, zoom: camera.zoom };
    if (hasMoved) onChange(camera.center);
  }

  return (
    <View style={styles.container}>
      <AppMap
        ref={mapRef}
        initialCamera={initialCamera}
        circle={circle}
        onCameraIdle={handleCameraIdle}
      />
      <View pointerEvents="none" style={styles.upperHalf}>
        <MapPin icon="circle-medium" size="large" />
      </View>
      <IconButton
        icon="crosshairs-gps"
        label={t('places.useMyPosition')}
        variant="floating"
        isDisabled={locateAction.isRunning}
        onPress={locateAction.run}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  upperHalf: {
    alignItems: 'center',
    height: '50%',
    justifyContent: 'flex-end',
    position: 'absolute',
    width: '100%',
  },
  locateButton: { bottom: 16, position: 'absolute', right: 16 },
});
