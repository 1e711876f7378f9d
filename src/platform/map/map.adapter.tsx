import type { Coordinates } from '@domain/geo';
import { type MapCamera, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@domain/map-camera';
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import NativeMapView, {
  type Camera,
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { FILL_STYLE } from '@/constants/layout';
import { getMapColors } from '@/constants/map-colors';

import { createGoogleMapStyle } from './google-map-style';
import type { MapMarker, MapService, MapViewProps } from './map';

const CAMERA_ANIMATION_MS = 250;

/** The time that a marker's content has to draw before its bitmap becomes final. */
export const MARKER_TRACKING_MS = 300;

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** A marker that tracks view changes is redrawn continuously, which lowers the frame rate. */
function BitmapMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.position)}
      anchor={ANCHORS[marker.anchor]}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the bitmap from the first child, so that child must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

function GoogleMapView({
  ref,
  label,
  initialCamera,
  isDark,
  markers = [],
  circle,
  isInteractive = true,
  onCameraIdle,
  onPress,
}: MapViewProps): ReactNode {
  const nativeMapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera>(null);
  const colors = getMapColors(isDark);

  function moveCamera(camera: MapCamera): void {
    if (isReadyRef.current) {
      nativeMapRef.current?.animateCamera(toNativeCamera(camera), {
        duration: CAMERA_ANIMATION_MS,
      });
    } else {
      // The native map discards commands until it is ready.
      pendingCameraRef.current = camera;
    }
  }

  function handleReady(): void {
    isReadyRef.current = true;
    if (pendingCameraRef.current) moveCamera(pendingCameraRef.current);
    pendingCameraRef.current = null;
  }

  async function reportCamera(): Promise<void> {
    // getCamera rejects if the native view was removed after the event.
    const camera = await nativeMapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
    const { latitude, longitude } = camera.center;
    onCameraIdle?.({ center: { lat: latitude, lng: longitude }, zoom: camera.zoom });
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <View style={FILL_STYLE} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        ref={nativeMapRef}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={label}
        style={FILL_STYLE}
        initialCamera={toNativeCamera(initialCamera)}
        customMapStyle={createGoogleMapStyle(colors)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        minZoomLevel={MIN_MAP_ZOOM}
        maxZoomLevel={MAX_MAP_ZOOM}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        onMapReady={handleReady}
        onRegionChangeComplete={() => void reportCamera()}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') onPress?.();
        }}
      >
        {circle && (
          <Circle
            center={toLatLng(circle.center)}
            radius={circle.radiusKm * 1_000}
            fillColor={colors.circleFill}
            strokeColor={colors.circleStroke}
            strokeWidth={1}
          />
        )}
        {markers.map((marker) => (
          <BitmapMarker key={`${marker.id}:${isDark}`} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}

export const map: MapService = { MapView: GoogleMapView };
