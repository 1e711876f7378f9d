import type { Coordinates } from '@domain/geo';
import { MAP_TILE_SIZE, MAX_MAP_ZOOM } from '@domain/map-camera';
import Supercluster from 'supercluster';

/** Pins that are closer than this many points would overlap. */
const CLUSTER_RADIUS = 30;

/** Supercluster has whole zoom levels only. Scaling its tile size gives the steps between them. */
const ZOOM_STEP = 0.25;

export interface Cluster<Item> {
  position: Coordinates;
  items: Item[];
}

/** Groups the `items` that overlap at `zoom`. An isolated item is a cluster of one. */
export function createClusters<Item extends Coordinates>(
  items: Item[],
  zoom: number,
): Cluster<Item>[] {
  const steppedZoom = Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
  const level = Math.floor(steppedZoom);
  const index = new Supercluster<{ item: Item }, object>({
    radius: CLUSTER_RADIUS,
    extent: MAP_TILE_SIZE * 2 ** (steppedZoom - level),
    minZoom: level,
    maxZoom: MAX_MAP_ZOOM,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], level).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item)
        : [properties.item];
    return { position: { lat, lng }, items: members };
  });
}

/** Returns false if `items` overlap even at the maximum zoom, as shops in one building do. */
export function canSeparateItems(items: Coordinates[]): boolean {
  return createClusters(items, MAX_MAP_ZOOM).length > 1;
}
