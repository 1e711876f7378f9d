import { computeDistanceKm, type Coordinates } from '@domain/geo';
import type { Place } from '@domain/place';
import { getPublicCoordinates } from '@domain/provider';
import type { Observable } from '@legendapp/state';
import { sortBy, uniqBy } from 'es-toolkit/array';

import type { SessionScope } from '@/lib/session/session-scope';

import { createPersistedObservable } from '../shared/persisted-observable';

export const MAX_RECENT_PLACE_COUNT = 5;

export interface PlacesStore {
  /** Newest first. */
  recentPlaces$: Observable<Place[]>;
  addRecentPlace: (place: Place) => void;
  clearRecentPlaces: () => void;
  /** Empty `text` matches every place. The places nearest to `origin` come first. */
  searchPlaces: (text: string, origin: Coordinates | null) => Promise<Place[]>;
}

export function createPlacesStore({ backend, userStorage }: SessionScope): PlacesStore {
  const recentPlaces$ = createPersistedObservable<Place[]>(userStorage, 'recentPlaces', []);
  return {
    recentPlaces$,
    addRecentPlace(place) {
      const places = uniqBy([place, ...recentPlaces$.peek()], ({ id }) => id);
      recentPlaces$.set(places.slice(0, MAX_RECENT_PLACE_COUNT));
    },
    clearRecentPlaces: () => recentPlaces$.set([]),
    async searchPlaces(text, origin) {
      // `origin` can be a pin that its owner keeps private, so the request holds only its grid cell.
      const cellCenter = origin && getPublicCoordinates({ ...origin, isLocationApproximate: true });
      const { places } = await backend.callFunction('places', { text, origin: cellCenter });
      if (origin === null || text !== '') return places;
      return sortBy(places, [(place) => computeDistanceKm(origin, place)]);
    },
  };
}
