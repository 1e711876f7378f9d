import fc from 'fast-check';

import { computeDistanceKm, type Coordinates, coordinatesSchema } from './geo';
import { getPublicCoordinates, MAX_APPROXIMATION_ERROR_KM, offeringSchema } from './provider';

const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const approximatePoint = (point: Coordinates) =>
  getPublicCoordinates({ ...point, isLocationApproximate: true });

test('keeps an exact location unchanged', () => {
  const point = { lat: 3.11352, lng: 101.61657 };

  expect(getPublicCoordinates({ ...point, isLocationApproximate: false })).toEqual(point);
});

test.each([
  { lat: 3.1101, lng: 101.6101 },
  { lat: 3.1199, lng: 101.6199 },
])('approximates %j by the center of its grid cell', (point) => {
  expect(approximatePoint(point)).toEqual({ lat: 3.115, lng: 101.615 });
});

test('approximates any point to within the stated distance', () => {
  fc.assert(
    fc.property(anyPoint, (point) => {
      expect(computeDistanceKm(point, approximatePoint(point))).toBeLessThan(
        MAX_APPROXIMATION_ERROR_KM,
      );
    }),
  );
});

test('approximates the largest coordinates by valid ones', () => {
  expect(coordinatesSchema.safeParse(approximatePoint({ lat: 90, lng: 180 })).success).toBe(true);
});

test('parses a blank priceText as null', () => {
  const offering = { id: 'a', kind: 'service', title: 'Repair', priceText: '  ', detail: '' };

  expect(offeringSchema.parse(offering).priceText).toBeNull();
});
