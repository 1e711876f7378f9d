import type { ProviderListing } from '@domain/directory';
import type { Coordinates } from '@domain/geo';

import { PETALING_JAYA } from '../../dev/seed/locations';

const KM_PER_LATITUDE_DEGREE = 111.19493;

export function offsetNorth({ lat, lng }: Coordinates, distanceKm: number) {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng };
}

/** A point in the southern hemisphere, so that tests that share a database share no providers. */
export function createRandomCenter() {
  return { lat: -15 - Math.random() * 45, lng: -170 + Math.random() * 340 };
}

export function createListing(fields: Partial<ProviderListing> = {}): ProviderListing {
  return {
    id: 'provider-1',
    name: 'Hafiz Plumbing',
    categoryId: 'plumbing',
    description: 'Leaks, blocked drains and water heaters.',
    ...offsetNorth(PETALING_JAYA, 0.8),
    isLocationApproximate: false,
    areaLabel: 'SS 2',
    radiusKm: 15,
    hours: 'Mon–Sat, 8am–10pm',
    photoPaths: [],
    offerings: [],
    promotions: [],
    timeZone: 'Asia/Kuala_Lumpur',
    rating: { reviewCount: 0, starSum: 0 },
    ...fields,
  };
}
