import { PROVIDER_LIMITS } from '@domain/provider';
import { createOffering } from '@tests/support/provider-drafts';
import { createProviderHandlerFixture } from '@tests/support/provider-handlers';

import { createProviderDraft, createPublishedProvider } from '../../dev/seed/factories';
import { createVerifiedUpload } from '../../dev/seed/media-factories';
import { loadCategories } from '../../functions/src/directory/load-categories';

async function createFixture() {
  const fixture = await createProviderHandlerFixture();
  const publishDraft = (fields = {}) =>
    createPublishedProvider(fixture.context, fixture.owner, fields);
  return { ...fixture, publishDraft };
}

test('keeps a draft out of the search results', async () => {
  const { context, owner, searchDirectory } = await createFixture();

  await createProviderDraft(context, owner);

  expect(await searchDirectory()).toEqual([]);
});

test('sets the status of a complete draft to "published"', async () => {
  const { publishDraft, getStatus } = await createFixture();

  await publishDraft();

  expect(await getStatus()).toBe('published');
});

test('names each invalid field', async () => {
  const { publishDraft } = await createFixture();

  await expect(
    publishDraft({ name: ' ', lat: null, lng: null, description: 'Too short' }),
  ).rejects.toMatchObject({
    code: 'profile-incomplete',
    details: { invalidFields: ['name', 'lat', 'lng', 'description'] },
  });
});

test('keeps the status "draft" when validation fails', async () => {
  const { publishDraft, getStatus } = await createFixture();

  await publishDraft({ lat: null, lng: null }).catch(() => {});

  expect(await getStatus()).toBe('draft');
});

test.each(['home-services', 'unknown'])(
  'rejects categoryId "%s", which is no sub-category',
  async (categoryId) => {
    const { context, publishDraft } = await createFixture();
    await loadCategories(context.firestore);

    await expect(publishDraft({ categoryId })).rejects.toMatchObject({
      details: { invalidFields: ['categoryId'] },
    });
  },
);

test('rejects more offerings than the limit', async () => {
  const { publishDraft } = await createFixture();
  const offerings = Array(PROVIDER_LIMITS.maxOfferingCount + 1).fill(createOffering());

  await expect(publishDraft({ offerings })).rejects.toMatchObject({
    details: { invalidFields: ['offerings'] },
  });
});

test("publishes the owner's uploaded photo", async () => {
  const { context, owner, publishDraft, fetchListing } = await createFixture();
  const photoPaths = [await createVerifiedUpload(context, owner, { purpose: 'provider-photo' })];

  await publishDraft({ photoPaths });

  expect(await fetchListing()).toMatchObject({ photoPaths });
});

test("rejects another user's photo", async () => {
  const { context, seeker, publishDraft } = await createFixture();
  const photoPaths = [await createVerifiedUpload(context, seeker, { purpose: 'provider-photo' })];

  await expect(publishDraft({ photoPaths })).rejects.toMatchObject({
    details: { invalidFields: ['photoPaths'] },
  });
});

describe('an approximate location', () => {
  const LOCATION = { lat: 3.111234, lng: 101.618765, isLocationApproximate: true };

  test('leaves the exact point out of the listing document', async () => {
    const { context, owner, publishDraft } = await createFixture();

    await publishDraft(LOCATION);

    const listing = await context.firestore.doc(`providerListings/${owner.userId}`).get();
    expect(listing.data()).toMatchObject({ lat: 3.115, lng: 101.615 });
    expect(JSON.stringify(listing.data())).not.toMatch(/3\.111|101\.618/);
  });

  test('gives the same point on each publication', async () => {
    const { publishDraft, fetchListing } = await createFixture();
    await publishDraft(LOCATION);
    const { lat, lng } = await fetchListing();

    await publishDraft(LOCATION);

    expect(await fetchListing()).toMatchObject({ lat, lng });
  });
});
