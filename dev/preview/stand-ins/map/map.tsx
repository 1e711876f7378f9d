import { computeBoundingBox, type Coordinates } from '@domain/geo';
import {
  type MapCamera,
  type MapPoint,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  projectCoordinates,
  unprojectPoint,
} from '@domain/map-camera';
import { clamp } from 'es-toolkit';
import {
  type PointerEvent,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { getMapColors, type MapColors } from '@/constants/map-colors';
import type { MapCircle, MapMarker, MapService, MapViewProps } from '@/platform/map/map';

import { createBackdropStyle } from './backdrop';

const IDLE_DELAY_MS = 100;
const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

interface Drag {
  startPoint: MapPoint;
  startCamera: MapCamera;
  hasMoved: boolean;
}

/** Returns the offset of `position` from the center of the view, in points. */
function computeOffset({ center, zoom }: MapCamera, position: Coordinates): MapPoint {
  const origin = projectCoordinates(center, zoom);
  const point = projectCoordinates(position, zoom);
  return { x: point.x - origin.x, y: point.y - origin.y };
}

function Marker({ marker, camera }: { marker: MapMarker; camera: MapCamera }): ReactNode {
  const { x, y } = computeOffset(camera, marker.position);
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onClick={(event) => {
        event.stopPropagation();
        marker.onPress?.();
      }}
      style={{
        left: `calc(50% + ${x}px)`,
        pointerEvents: marker.onPress ? undefined : 'none',
        position: 'absolute',
        top: `calc(50% + ${y}px)`,
        translate: marker.anchor === 'center' ? '-50% -50%' : '-50% -100%',
        zIndex: marker.zIndex,
      }}
    >
      {marker.content}
    </div>
  );
}

interface CircleProps {
  circle: MapCircle;
  camera: MapCamera;
  colors: MapColors;
}

function Circle({ circle: { center, radiusKm }, camera, colors }: CircleProps): ReactNode {
  const { x, y } = computeOffset(camera, center);
  const edge = computeOffset(camera, { ...center, lng: computeBoundingBox(center, radiusKm).east });
  return (
    <svg aria-hidden style={{ left: '50%', overflow: 'visible', position: 'absolute', top: '50%' }}>
      <circle cx={x} cy={y} r={edge.x - x} fill={colors.circleFill} stroke={colors.circleStroke} />
    </svg>
  );
}

/** Draws markers at their true positions. Drag to pan; scroll or double-click to zoom. */
function SchematicMapView({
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
  const [camera, setCamera] = useState(initialCamera);
  const dragRef = useRef<Drag>(null);
  const colors = getMapColors(isDark);
  const reportCamera = useEffectEvent(() => onCameraIdle?.(camera));

  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));

  useEffect(() => {
    const timer = setTimeout(() => reportCamera(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function startDrag({ clientX, clientY }: PointerEvent): void {
    dragRef.current = {
      startPoint: { x: clientX, y: clientY },
      startCamera: camera,
      hasMoved: false,
    };
  }

  function updateDrag(event: PointerEvent): void {
    const drag = dragRef.current;
    if (drag === null || event.buttons === 0) return;
    const deltaX = event.clientX - drag.startPoint.x;
    const deltaY = event.clientY - drag.startPoint.y;
    if (!drag.hasMoved && Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD) return;

    dragRef.current = { ...drag, hasMoved: true };
    event.currentTarget.setPointerCapture(event.pointerId);
    const { center, zoom } = drag.startCamera;
    const { x, y } = projectCoordinates(center, zoom);
    setCamera({ center: unprojectPoint({ x: x - deltaX, y: y - deltaY }, zoom), zoom });
  }

  function changeZoom(zoomDelta: number): void {
    setCamera({ ...camera, zoom: clamp(camera.zoom + zoomDelta, MIN_MAP_ZOOM, MAX_MAP_ZOOM) });
  }

  return (
    <div
      role="region"
      aria-label={label}
      onPointerDown={startDrag}
      onPointerMove={updateDrag}
      onClick={() => {
        if (!dragRef.current?.hasMoved) onPress?.();
      }}
      onDoubleClick={() => changeZoom(1)}
      onWheel={({ deltaY }) => changeZoom(-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)}
      style={{
        ...createBackdropStyle(camera, colors),
        flex: 1,
        isolation: 'isolate',
        overflow: 'clip',
        pointerEvents: isInteractive ? 'auto' : 'none',
        position: 'relative',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      {circle && <Circle circle={circle} camera={camera} colors={colors} />}
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} camera={camera} />
      ))}
    </div>
  );
}

export const map: MapService = { MapView: SchematicMapView };
