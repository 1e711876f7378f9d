import { createHandlerContext } from '@tests/support/handler-context';
import { createIndexedListing } from '@tests/support/indexed-listings';
import { offsetNorth } from '@tests/support/listings';

import { AREAS, PETALING_JAYA } from '../../dev/seed/locations';
import { refreshListingPlaces } from '../../functions/src/directory/refresh-place';
import { searchPlaces } from '../../functions/src/directory/search-places';

function createFixture() {
  const context = createHandlerContext();
  const { firestore } = context;

  /** Writes a listing, or deletes it for null, runs the trigger, and returns the trigger's event. */
  async function writeListing(id, fields) {
    const listingRef = firestore.doc(`providerListings/${id}`);
    const before = (await listingRef.get()).data();
    const after = fields ? createIndexedListing(fields) : undefined;
    await (after ? listingRef.set(after) : listingRef.delete());
    await refreshListingPlaces(firestore, [before, after]);
    return [before, after];
  }
  const findPlaces = async (text, origin = null) =>
    (await searchPlaces(context, { text, origin })).places;
  const findLabels = async (text, origin = null) =>
    (await findPlaces(text, origin)).map(({ label }) => label);
  return { firestore, writeListing, findPlaces, findLabels };
}

describe('places', () => {
  test.each(['SS2', 'ss 2', 'ＳＳ２', 's.s. 2', '12, Jalan SS2/24, Petaling Jaya'])(
    '"%s" finds SS 2',
    async (text) => {
      const { writeListing, findLabels } = createFixture();
      await writeListing('first', { areaLabel: 'SS 2' });
      await writeListing('second', { areaLabel: 'SS 3' });

      expect(await findLabels(text, PETALING_JAYA)).toEqual(['SS 2']);
    },
  );

  test.each([
    ['param', 'Taman Paramount'],
    ['再也', '八打灵再也'],
  ])('"%s" finds "%s" by a later word', async (text, areaLabel) => {
    const { writeListing, findLabels } = createFixture();
    await writeListing('first', { areaLabel });

    expect(await findLabels(text)).toEqual([areaLabel]);
  });

  test('lists nearby places, nearest first, for empty text', async () => {
    const { writeListing, findLabels } = createFixture();
    for (const areaLabel of ['Bangsar', 'Sea Park', 'Menteng']) {
      await writeListing(areaLabel, { areaLabel, ...AREAS[areaLabel] });
    }

    expect(await findLabels('', PETALING_JAYA)).toEqual(['Sea Park', 'Bangsar']);
  });

  test('lists the largest places first without an origin', async () => {
    const { writeListing, findLabels } = createFixture();
    await writeListing('first', { areaLabel: 'Bangsar' });
    await writeListing('second', { areaLabel: 'Sea Park' });
    await writeListing('third', { areaLabel: 'Sea Park' });

    expect(await findLabels('')).toEqual(['Sea Park', 'Bangsar']);
  });

  test('keeps areas of the same name in different cities apart', async () => {
    const { writeListing, findPlaces } = createFixture();
    await writeListing('first', { areaLabel: 'Taman Melati', ...AREAS.Menteng });
    await writeListing('second', { areaLabel: 'Taman Melati', ...AREAS.Bangsar });

    expect(await findPlaces('melati', PETALING_JAYA)).toMatchObject([AREAS.Bangsar, AREAS.Menteng]);
  });

  test('merges an area that lies on a cell boundary', async () => {
    const { writeListing, findPlaces } = createFixture();
    await writeListing('first', { lat: 2.999 });
    await writeListing('second', { lat: 3.001 });

    expect(await findPlaces('SS 2')).toMatchObject([{ providerCount: 2 }]);
  });
});

describe('refreshListingPlaces', () => {
  test('joins spellings into one place with the most frequent label', async () => {
    const { writeListing, findPlaces } = createFixture();
    await writeListing('first', { areaLabel: 'ss2' });
    await writeListing('second', { areaLabel: 'SS 2' });
    await writeListing('third', { areaLabel: 'SS 2' });

    expect(await findPlaces('ss')).toMatchObject([{ label: 'SS 2', providerCount: 3 }]);
  });

  test('ignores the position of one misplaced listing', async () => {
    const { writeListing, findPlaces } = createFixture();
    await writeListing('first', PETALING_JAYA);
    await writeListing('second', PETALING_JAYA);
    await writeListing('third', offsetNorth(PETALING_JAYA, 10));

    expect(await findPlaces('SS 2')).toMatchObject([PETALING_JAYA]);
  });

  test('keeps a place while it has a listing', async () => {
    const { writeListing, findPlaces } = createFixture();
    await writeListing('first', {});
    await writeListing('second', {});

    await writeListing('first', null);

    expect(await findPlaces('SS 2')).toMatchObject([{ providerCount: 1 }]);
  });

  test('deletes a place with its last listing', async () => {
    const { writeListing, findPlaces } = createFixture();
    await writeListing('first', {});

    await writeListing('first', null);

    expect(await findPlaces('')).toEqual([]);
  });

  test('moves a listing to its new area', async () => {
    const { writeListing, findLabels } = createFixture();
    await writeListing('first', { areaLabel: 'SS 2' });

    await writeListing('first', { areaLabel: 'Sea Park' });

    expect(await findLabels('')).toEqual(['Sea Park']);
  });

  test('does not restore a place for an event that arrives late', async () => {
    const { firestore, writeListing, findPlaces } = createFixture();
    const creationEvent = await writeListing('first', {});
    await writeListing('first', null);

    await refreshListingPlaces(firestore, creationEvent);

    expect(await findPlaces('')).toEqual([]);
  });
});
