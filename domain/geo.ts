import { z } from 'zod';

import type { Language } from './language';

const EARTH_RADIUS_KM = 6371;

/** Slightly less than 1/√2, the ratio on a plane, to allow for the curvature. */
const INSCRIBED_BOX_RATIO = 0.7;

/** The precision of formatDistance. */
const DISTANCE_STEP_KM = 0.1;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** All four bounds are inclusive. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** One decimal below 10 km, and a whole number from 10 km. */
export function formatDistance(distanceKm: number, language: Language): string {
  const roundedKm = Math.round(distanceKm * 10) / 10;
  const text = roundedKm < 10 ? roundedKm.toFixed(1) : String(Math.round(distanceKm));
  return `${language === 'id' ? text.replace('.', ',') : text} km`;
}

/** The text that screens show: formatDistance, with "< 0.1 km" in place of "0.0 km". */
export function formatDistanceLabel(distanceKm: number, language: Language): string {
  return distanceKm < DISTANCE_STEP_KM / 2
    ? `< ${formatDistance(DISTANCE_STEP_KM, language)}`
    : formatDistance(distanceKm, language);
}

/**
 * Returns a box that contains every point within `halfWidthKm` of `center`.
 * A box that would include a pole or cross the antimeridian spans all longitudes.
 */
export function computeBoundingBox(center: Coordinates, halfWidthKm: number): BoundingBox {
  // The extra millimetre keeps a point at exactly halfWidthKm inside despite rounding.
  const angle = (halfWidthKm + 1e-6) / EARTH_RADIUS_KM;
  const south = center.lat - toDegrees(angle);
  const north = center.lat + toDegrees(angle);
  if (south <= -90 || north >= 90) return { south, north, west: -180, east: 180 };

  const lngDelta = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(center.lat))));
  if (Math.abs(center.lng) + lngDelta > 180) return { south, north, west: -180, east: 180 };
  return { south, north, west: center.lng - lngDelta, east: center.lng + lngDelta };
}

/**
 * Returns a box whose points are all closer than `radiusKm` to `center`, or null where the
 * square does not fit: for a radius of 0, near a pole and at the antimeridian.
 */
export function computeInscribedBox(center: Coordinates, radiusKm: number): BoundingBox | null {
  const box = computeBoundingBox(center, radiusKm * INSCRIBED_BOX_RATIO);
  const areCornersInside = [box.south, box.north].every(
    (lat) => computeDistanceKm(center, { lat, lng: box.east }) < radiusKm,
  );
  return areCornersInside && box.east - box.west < 360 ? box : null;
}

/** Returns up to four boxes that cover the part of `outer` that is outside `inner`. */
export function subtractBoundingBox(outer: BoundingBox, inner: BoundingBox): BoundingBox[] {
  return [
    { ...outer, south: inner.north },
    { ...outer, north: inner.south },
    { ...inner, west: outer.west, east: inner.west },
    { ...inner, west: inner.east, east: outer.east },
  ].filter((box) => box.south < box.north && box.west < box.east);
}
