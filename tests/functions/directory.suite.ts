import { SEARCH_PAGE_SIZE } from '@domain/directory';
import { createBlock, createHandlerContext, seedCategory } from '@tests/support/handler-context';
import { createIndexedListing } from '@tests/support/indexed-listings';
import { offsetNorth } from '@tests/support/listings';
import { range } from 'es-toolkit';

import { createProviderDraft, createPublishedProvider, createUser } from '../../dev/seed/factories';
import { PETALING_JAYA } from '../../dev/seed/locations';
import { getProvider } from '../../functions/src/directory/get-provider';
import { SCAN_LIMIT } from '../../functions/src/directory/nearest-search';
import { searchProviders } from '../../functions/src/directory/search-providers';

async function createFixture() {
  const context = createHandlerContext();
  const seeker = await createUser(context, { displayName: 'Seeker' });

  async function addProvider(name, distanceKm, fields = {}) {
    await seedCategory(context, fields.categoryId);
    const owner = await createUser(context, { displayName: 'Owner' });
    await createPublishedProvider(context, owner, {
      name,
      ...offsetNorth(PETALING_JAYA, distanceKm),
      ...fields,
    });
    return owner;
  }
  async function searchNames(fields = {}) {
    const input = { center: PETALING_JAYA, radiusKm: 5, categoryId: null, cursor: null, ...fields };
    return (await searchProviders(context, input, seeker)).providers.map(({ name }) => name);
  }
  /** Adds listings at equal steps within 4 km. */
  async function addListings(count, fields = {}) {
    const batch = context.firestore.batch();
    for (const index of range(count)) {
      const position = offsetNorth(PETALING_JAYA, (4 * index) / count);
      const listing = createIndexedListing({ ...position, ...fields });
      batch.set(context.firestore.doc(`providerListings/provider-${index}`), listing);
    }
    await batch.commit();
  }
  async function searchAllPages(text) {
    const input = { center: PETALING_JAYA, radiusKm: 5, categoryId: null, text };
    const namesByPage = [];
    let cursor = null;
    do {
      const page = await searchProviders(context, { ...input, cursor }, seeker);
      namesByPage.push(page.providers.map(({ name }) => name));
      cursor = page.nextCursor;
    } while (cursor !== null);
    return namesByPage;
  }
  return { context, seeker, addProvider, addListings, searchNames, searchAllPages };
}

describe('searchProviders', () => {
  test('lists the providers within the radius, nearest first', async () => {
    const { addProvider, searchNames } = await createFixture();
    await addProvider('Outside', 5.1);
    await addProvider('Second', 4.9);
    await addProvider('First', -0.3);

    expect(await searchNames()).toEqual(['First', 'Second']);
  });

  test.each(['plumbing', 'home-services'])('filters by category "%s"', async (categoryId) => {
    const { addProvider, searchNames } = await createFixture();
    await addProvider('Plumber', 2);
    await addProvider('Baker', 1, { categoryId: 'cakes' });

    expect(await searchNames({ categoryId })).toEqual(['Plumber']);
  });

  test.each(['paip bocor', 'plumb', '水喉', 'HAF', 'mixer tap'])(
    'finds a plumber by "%s"',
    async (text) => {
      const { addProvider, searchNames } = await createFixture();
      const offerings = [
        { kind: 'product', title: 'Kitchen mixer tap', priceText: null, detail: '' },
      ];
      await addProvider('Hafiz', 2, { offerings });
      await addProvider('Yam', 1, { categoryId: 'cakes' });

      expect(await searchNames({ text })).toEqual(['Hafiz']);
    },
  );

  test('"servis AC" finds only aircon', async () => {
    const { addProvider, searchNames } = await createFixture();
    await addProvider('Servis Mobil Budi', 1, { categoryId: 'car-repair' });
    await addProvider('Sejuk', 2, { categoryId: 'air-conditioning' });
    await addProvider('Servis Accounting', 1, { categoryId: 'accounting' });

    expect(await searchNames({ text: 'servis AC' })).toEqual(['Sejuk']);
  });

  test('orders matches by name and by category together', async () => {
    const { addProvider, searchNames } = await createFixture();
    await addProvider('Hafiz', 1);
    await addProvider('Kedai Paip', 2, { categoryId: 'handyman' });
    await addProvider('Paip Kilat', 3);

    expect(await searchNames({ text: 'paip' })).toEqual(['Hafiz', 'Kedai Paip', 'Paip Kilat']);
  });

  test('omits a provider whom the seeker has blocked', async () => {
    const { context, seeker, addProvider, searchNames } = await createFixture();
    const owner = await addProvider('Blocked', 1);
    await createBlock(context, seeker, owner);

    expect(await searchNames()).toEqual([]);
  });

  test('omits a provider who has blocked the seeker', async () => {
    const { context, seeker, addProvider, searchNames } = await createFixture();
    await createBlock(context, await addProvider('Blocker', 1), seeker);

    expect(await searchNames()).toEqual([]);
  });

  test('returns only the listings that have every word, if there are any', async () => {
    const { addProvider, searchNames } = await createFixture();
    await addProvider('Roslan', 1);
    await addProvider('Hafiz', 2);

    expect(await searchNames({ text: 'plumber hafiz' })).toEqual(['Hafiz']);
  });

  test('pages through the named category if no listing has every word', async () => {
    const { addListings, searchAllPages } = await createFixture();
    await addListings(SEARCH_PAGE_SIZE + 1);

    const pages = await searchAllPages('plumber Puchong');

    expect(pages.map((names) => names.length)).toEqual([SEARCH_PAGE_SIZE, 1]);
  });

  describe('when more listings than the scan limit have one of the words', () => {
    async function createDenseFixture() {
      const fixture = await createFixture();
      await fixture.addListings(2 * SCAN_LIMIT, { name: 'Puchong Cakes', categoryId: 'cakes' });
      await fixture.addProvider('Roslan', 1);
      return fixture;
    }

    test('lists the named category after the last empty page', async () => {
      const { searchAllPages } = await createDenseFixture();

      expect(await searchAllPages('plumber Puchong')).toEqual([[], ['Roslan']]);
    });

    test('omits the named category if an earlier page had a match', async () => {
      const { addProvider, searchAllPages } = await createDenseFixture();
      await addProvider('Hafiz Puchong', 0.1);

      expect(await searchAllPages('plumber Puchong')).toEqual([['Hafiz Puchong'], []]);
    });
  });

  test("stays within Firestore's limit on filters for a word of many categories", async () => {
    const { addProvider, searchNames } = await createFixture();
    await addProvider('Hafiz', 1);

    expect(await searchNames({ text: 'tukang' })).toEqual(['Hafiz']);
  });
});

describe('getProvider', () => {
  test('rejects a draft as "not-found"', async () => {
    const { context, seeker } = await createFixture();
    const owner = await createUser(context, { displayName: 'Owner' });
    await createProviderDraft(context, owner);

    await expect(getProvider(context, { providerId: owner.userId }, seeker)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('omits inactive promotions', async () => {
    const { context, seeker, addProvider } = await createFixture();
    context.setClock(Date.parse('2027-01-10T12:00:00+08:00'));
    const promotions = ['2027-01-09', '2027-01-10', '2027-01-11'].map((date) => ({
      title: date,
      detail: '',
      startsOn: date,
      endsOn: date,
    }));
    const owner = await addProvider('Plumber', 1, { promotions });

    const listing = await getProvider(context, { providerId: owner.userId }, seeker);

    expect(listing.promotions.map(({ title }) => title)).toEqual(['2027-01-10']);
  });
});
