import { type BoundingBox, computeBoundingBox, type Coordinates } from './geo';

/** The width of the world at zoom 0, in points. Each zoom level doubles it. */
export const MAP_TILE_SIZE = 256;
export const MIN_MAP_ZOOM = 3;
export const MAX_MAP_ZOOM = 19;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** A position on the Web Mercator plane, in points from the world's north-west corner. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): MapPoint {
  const worldSize = MAP_TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (0.5 + lng / 360) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const worldSize = MAP_TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  const wrappedX = x / worldSize - Math.floor(x / worldSize);
  return { lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI, lng: (wrappedX - 0.5) * 360 };
}

/** Returns the distance on screen, in points, from the center of `camera` to `position`. */
export function computeScreenDistance({ center, zoom }: MapCamera, position: Coordinates): number {
  const from = projectCoordinates(center, zoom);
  const to = projectCoordinates(position, zoom);
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the closest camera that shows the whole circle in a view of `size`. */
export function fitCameraToCircle(center: Coordinates, radiusKm: number, size: MapSize): MapCamera {
  return { center, zoom: fitCameraToBox(computeBoundingBox(center, radiusKm), size).zoom };
}

/** Returns the closest camera that shows all `positions`, which must not be empty. */
export function fitCameraToPositions(positions: Coordinates[], size: MapSize): MapCamera {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  const box = {
    south: Math.min(...latitudes),
    north: Math.max(...latitudes),
    west: Math.min(...longitudes),
    east: Math.max(...longitudes),
  };
  return fitCameraToBox(box, size);
}

function fitCameraToBox(box: BoundingBox, { width, height }: MapSize): MapCamera {
  const start = projectCoordinates({ lat: box.north, lng: box.west }, 0);
  const end = projectCoordinates({ lat: box.south, lng: box.east }, 0);
  const zoom = Math.log2(Math.min(width / (end.x - start.x), height / (end.y - start.y)));
  return {
    center: unprojectPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, 0),
    zoom: Math.min(Math.max(zoom, MIN_MAP_ZOOM), MAX_MAP_ZOOM),
  };
}
