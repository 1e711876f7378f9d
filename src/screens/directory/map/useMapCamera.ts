import { SEARCH_RADII_KM } from '@domain/directory';
import type { Coordinates } from '@domain/geo';
import {
  computeScreenDistance,
  fitCameraToCircle,
  fitCameraToPositions,
  type MapCamera,
  projectCoordinates,
  unprojectPoint,
} from '@domain/map-camera';
import { useValue } from '@legendapp/state/react';
import { minBy } from 'es-toolkit/array';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapHandle } from '@/platform/map/map';
import { useSession } from '@/state/session/session.context';

const CIRCLE_MARGIN = 24;
const CLUSTER_MARGIN = 72;
const MIN_FITTED_RADIUS_KM = 0.25;

/** The distance from the search center, in points, at which "Search this area" appears. */
const AREA_SEARCH_THRESHOLD = 48;

interface MapCameraFlows {
  initialCamera: MapCamera;
  zoom: number;
  /** True if the map shows an area that the loaded results do not cover. */
  canSearchArea: boolean;
  handleCameraIdle: (camera: MapCamera) => void;
  fitResults: () => void;
  fitPositions: (positions: Coordinates[]) => void;
  /** Pans the map if `position` is more than `maxOffsetY` points below its center. */
  panIntoView: (position: Coordinates, maxOffsetY: number) => void;
  searchVisibleArea: () => void;
}

export function useMapCamera(
  mapRef: RefObject<MapHandle | null>,
  center: Coordinates,
): MapCameraFlows {
  const { filters$, results$ } = useSession().directory;
  const { width } = useWindowDimensions();
  const radiusKm = useValue(filters$.radiusKm);
  const isLoading = useValue(results$.status) === 'loading';
  const loadedRadiusKm = useValue(() => results$.nextCursor.get()?.distanceKm) ?? radiusKm;

  function fitCircle(circleRadiusKm: number): MapCamera {
    const side = width - 2 * CIRCLE_MARGIN;
    return fitCameraToCircle(center, circleRadiusKm, { width: side, height: side });
  }

  const resultsCamera = fitCircle(Math.max(loadedRadiusKm, MIN_FITTED_RADIUS_KM));
  const [initialCamera] = useState(resultsCamera);
  const [camera, setCamera] = useState(resultsCamera);
  const shouldKeepCameraRef = useRef(false);

  function fitResults(): void {
    mapRef.current?.moveCamera(resultsCamera);
  }

  const handleResultsLoaded = useEffectEvent(() => {
    if (!shouldKeepCameraRef.current) fitResults();
    shouldKeepCameraRef.current = false;
  });
  useEffect(() => {
    if (!isLoading) handleResultsLoaded();
  }, [isLoading, center, loadedRadiusKm]);

  // Zooming out widens the radius. Zooming in keeps it, because the nearest come first anyway.
  const visibleRadiusKm =
    minBy(
      SEARCH_RADII_KM.filter((km) => km >= radiusKm),
      (km) => Math.abs(fitCircle(km).zoom - camera.zoom),
    ) ?? radiusKm;

  return {
    initialCamera,
    zoom: camera.zoom,
    canSearchArea:
      computeScreenDistance(camera, center) > AREA_SEARCH_THRESHOLD || visibleRadiusKm > radiusKm,
    handleCameraIdle: setCamera,
    fitResults,
    fitPositions(positions) {
      const side = width - 2 * CLUSTER_MARGIN;
      mapRef.current?.moveCamera(fitCameraToPositions(positions, { width: side, height: side }));
    },
    panIntoView(position, maxOffsetY) {
      const { zoom } = camera;
      const { x, y } = projectCoordinates(camera.center, zoom);
      const minCenterY = projectCoordinates(position, zoom).y - maxOffsetY;
      if (y >= minCenterY) return;
      mapRef.current?.moveCamera({ center: unprojectPoint({ x, y: minCenterY }, zoom), zoom });
    },
    searchVisibleArea() {
      shouldKeepCameraRef.current = true;
      filters$.assign({ place: { ...camera.center, label: null }, radiusKm: visibleRadiusKm });
    },
  };
}
