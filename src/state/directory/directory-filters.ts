import { DEFAULT_SEARCH_RADIUS_KM, type SearchRadiusKm } from '@domain/directory';
import type { Coordinates } from '@domain/geo';

/** `label` is null for a point that was chosen on the map. */
export type ChosenPlace = Coordinates & { label: string | null };

export interface DirectoryFilters {
  /** A category or a sub-category. */
  categoryId: string | null;
  radiusKm: SearchRadiusKm;
  /** Null selects the user's position. */
  place: ChosenPlace | null;
}

export function createDefaultFilters(): DirectoryFilters {
  return { categoryId: null, radiusKm: DEFAULT_SEARCH_RADIUS_KM, place: null };
}
