import { SEARCH_RADII_KM } from '@domain/directory';
import { computeDistanceKm } from '@domain/geo';
import { createMemoryIndex } from '@tests/support/memory-index';
import { clamp, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { findNearest, MAX_SEARCH_DEPTH } from './nearest-search';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 60 };
const CENTER = { lat: 3.11, lng: 101.62 };

// Cubing concentrates the offsets near zero, so that each radius has entries.
const offsetArbitrary = fc
  .integer({ min: -1_000, max: 1_000 })
  .map((value) => (value / 1_200) ** 3);
const offsetsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
  maxLength: 300,
  size: 'max',
});
const radiusArbitrary = fc.constantFrom(...SEARCH_RADII_KM);

function createEntries(center, offsets) {
  return offsets.map(([latOffset, lngOffset], index) => ({
    id: `provider-${index}`,
    lat: clamp(center.lat + latOffset, -90, 90),
    lng: ((center.lng + lngOffset + 540) % 360) - 180,
  }));
}

async function searchAllPages(entries, query) {
  const index = createMemoryIndex(entries);
  const pages = [await findNearest(index, { ...query, cursor: null })];
  while (pages.at(-1).nextCursor)
    pages.push(await findNearest(index, { ...query, cursor: pages.at(-1).nextCursor }));
  return pages;
}

async function expectBruteForceOrder(entries, { center, radiusKm, isMatch = () => true }) {
  const getDistanceKm = (entry) => computeDistanceKm(center, entry);
  const matches = entries.filter((entry) => isMatch(entry) && getDistanceKm(entry) <= radiusKm);

  const pages = await searchAllPages(entries, { center, radiusKm, isMatch });

  expect(pages.flatMap((page) => page.entries)).toEqual(sortBy(matches, [getDistanceKm, 'id']));
}

test.each([
  ['in Petaling Jaya', CENTER],
  ['on the equator', { lat: 0, lng: 109.33 }],
  ['at the antimeridian', { lat: -16.8, lng: 179.99 }],
  ['near a pole', { lat: 89.9, lng: 10 }],
])('pages equal brute-force haversine %s', (_description, center) =>
  fc.assert(
    fc.asyncProperty(offsetsArbitrary, radiusArbitrary, (offsets, radiusKm) =>
      expectBruteForceOrder(createEntries(center, offsets), { center, radiusKm }),
    ),
    PROPERTY_OPTIONS,
  ),
);

test('pages equal brute-force haversine with 200 providers at one coordinate', () =>
  fc.assert(
    fc.asyncProperty(
      offsetsArbitrary,
      fc.oneof(fc.constant(0), offsetArbitrary),
      radiusArbitrary,
      (offsets, sharedOffset, radiusKm) => {
        const entries = createEntries(CENTER, [...offsets, ...Array(200).fill([sharedOffset, 0])]);
        return expectBruteForceOrder(entries, { center: CENTER, radiusKm });
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('pages equal brute-force haversine with a filter that the index cannot apply', () =>
  fc.assert(
    fc.asyncProperty(offsetsArbitrary, radiusArbitrary, (offsets, radiusKm) =>
      expectBruteForceOrder(createEntries(CENTER, offsets), {
        center: CENTER,
        radiusKm,
        isMatch: ({ id }) => id.endsWith('7'),
      }),
    ),
    PROPERTY_OPTIONS,
  ));

test('reports truncation at the maximum depth', async () => {
  const offsets = Array.from({ length: MAX_SEARCH_DEPTH + 100 }, (_, index) => [index * 1e-5, 0]);

  const pages = await searchAllPages(createEntries(CENTER, offsets), {
    center: CENTER,
    radiusKm: 50,
    isMatch: () => true,
  });

  expect(pages.at(-1).isTruncated).toBe(true);
});
