import { createHandlerContext } from '@tests/support/handler-context';
import { offsetNorth } from '@tests/support/listings';

import { createProviderDraft, createPublishedProvider, createUser } from '../../dev/seed/factories';
import { PETALING_JAYA } from '../../dev/seed/locations';
import { getProvider } from '../../functions/src/directory/get-provider';
import { loadCategories } from '../../functions/src/directory/load-categories';
import { searchProviders } from '../../functions/src/directory/search-providers';

async function createFixture() {
  const context = createHandlerContext();
  await loadCategories(context.firestore);
  const seeker = await createUser(context, { displayName: 'Seeker' });

  async function addProvider(name, distanceKm, fields = {}) {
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
  return { context, seeker, addProvider, searchNames };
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

  test('"servis AC" finds aircon and not accounting', async () => {
    const { addProvider, searchNames } = await createFixture();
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
    await context.firestore.doc(`users/${seeker.userId}/blockedUsers/${owner.userId}`).set({});

    expect(await searchNames()).toEqual([]);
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
