import { SEARCH_PAGE_SIZE, SEARCH_RADII_KM } from '@domain/directory';
import { computeDistanceKm } from '@domain/geo';
import { createIndexedListing, filterByQueryKeys } from '@tests/support/indexed-listings';
import { createMemoryIndex } from '@tests/support/memory-index';
import { clamp, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { findNearest, MAX_SEARCH_DEPTH, SCAN_LIMIT } from './nearest-search';
import { createSearchPlan } from './search-plan';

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

function searchByBruteForce(entries, { center, radiusKm, isMatch }) {
  const getDistanceKm = (entry) => computeDistanceKm(center, entry);
  const matches = entries.filter((entry) => isMatch(entry) && getDistanceKm(entry) <= radiusKm);
  return sortBy(matches, [getDistanceKm, 'id']);
}

async function expectBruteForceOrder(entries, { isMatch = () => true, ...area }) {
  const pages = await searchAllPages(entries, { ...area, isMatch });

  expect(pages.flatMap((page) => page.entries)).toEqual(
    searchByBruteForce(entries, { ...area, isMatch }),
  );
}

function hasAllWords(name, queryWords) {
  const nameWords = name.toLowerCase().split(' ');
  return queryWords.every((queryWord) =>
    nameWords.some((word) =>
      queryWord.length < 3 ? word === queryWord : word.startsWith(queryWord),
    ),
  );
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

test('text search pages equal a brute-force prefix match', async () => {
  // Most names start with the longest word, so that the index filter is weak and scans are long.
  const words = ['zulkifli', 'hafiz', 'hafsah', 'roslan', 'rosnah', 'ro', 'xavier', 'quek'];
  const nameArbitrary = fc
    .tuple(fc.constantFrom(...words), fc.nat(29))
    .map(([word, variant]) => [word, `Zulkifli ${word}`][variant] ?? 'Zulkifli');
  const queryWordArbitrary = fc.constantFrom(...words, 'haf', 'ros', 'ha');
  let continuationCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary, nameArbitrary), {
        maxLength: 900,
        size: 'max',
      }),
      queryWordArbitrary.chain((word) => fc.constantFrom([word], ['zulkifli', word])),
      radiusArbitrary,
      async (rows, queryWords, radiusKm) => {
        const listings = createEntries(CENTER, rows).map((entry, index) =>
          createIndexedListing({ ...entry, name: rows[index][2] }),
        );
        const plan = createSearchPlan(queryWords.join(' '), null);
        const query = { center: CENTER, radiusKm, isMatch: plan.isMatch };

        const pages = await searchAllPages(filterByQueryKeys(listings, plan), query);

        expect(pages.flatMap((page) => page.entries)).toEqual(
          searchByBruteForce(listings, {
            ...query,
            isMatch: ({ name }) => hasAllWords(name, queryWords),
          }),
        );
        continuationCount += pages.filter(
          (page) => page.nextCursor && page.entries.length < SEARCH_PAGE_SIZE,
        ).length;
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
  expect(continuationCount).toBeGreaterThan(0);
});

describe('a search that matches none of 5,000 entries', () => {
  async function searchWithoutMatches() {
    const offsets = Array.from({ length: 5_000 }, (_, index) => [index * 1e-5, 0]);
    const index = createMemoryIndex(createEntries(CENTER, offsets));
    const page = await findNearest(index, {
      center: CENTER,
      radiusKm: 50,
      cursor: null,
      isMatch: () => false,
    });
    return { page, readCount: index.usage.readCount };
  }

  test('stops near the scan limit', async () => {
    expect((await searchWithoutMatches()).readCount).toBeLessThan(2.5 * SCAN_LIMIT);
  });

  test('returns a continuation cursor', async () => {
    expect((await searchWithoutMatches()).page.nextCursor).not.toBeNull();
  });
});

test('reports truncation at the maximum depth', async () => {
  const offsets = Array.from({ length: MAX_SEARCH_DEPTH + 100 }, (_, index) => [index * 1e-5, 0]);

  const pages = await searchAllPages(createEntries(CENTER, offsets), {
    center: CENTER,
    radiusKm: 50,
    isMatch: () => true,
  });

  expect(pages.at(-1).isTruncated).toBe(true);
});
