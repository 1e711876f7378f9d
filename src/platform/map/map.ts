import type { Coordinates } from '@domain/geo';
import type { MapCamera } from '@domain/map-camera';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapMarker {
  /** A phone draws `content` once, as a bitmap, so different content needs a different id. */
  id: string;
  position: Coordinates;
  /** The text that a screen reader announces. */
  label: string;
  content: ReactNode;
  /** The point of `content` that is placed at `position`. */
  anchor: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
}

export interface MapCircle {
  center: Coordinates;
  radiusKm: number;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: MapCamera;
  isDark: boolean;
  markers?: MapMarker[];
  circle?: MapCircle;
  /** False for a map that ignores touches, such as one inside a scrolling screen. */
  isInteractive?: boolean;
  /** Called when the camera stops after a gesture or `moveCamera`, and possibly after loading. */
  onCameraIdle?: (camera: MapCamera) => void;
  /** Called for a press that is not on a marker. */
  onPress?: () => void;
}

export interface MapService {
  /** Fills its parent. North is always up. */
  MapView: ComponentType<MapViewProps>;
}
