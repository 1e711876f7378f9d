import { randomUUID } from 'node:crypto';

import { PROVIDER_LIMITS } from '@domain/provider';
import { createEmulatorClient, emulatorContext } from '@tests/support/emulator-client';
import { createRandomCenter } from '@tests/support/listings';
import {
  createCompleteDraft,
  createOffering,
  createPromotion,
} from '@tests/support/provider-drafts';
import { waitUntil } from '@tests/support/wait-until';
import { range } from 'es-toolkit';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { loadCategories } from '../../functions/src/directory/load-categories';

beforeAll(() => loadCategories(emulatorContext.firestore));

async function createSession() {
  const user = await createUser(emulatorContext, { displayName: 'Hafiz' });
  return (await createEmulatorClient(user)).session;
}

test('reads back a saved draft with the most offerings and promotions allowed', async () => {
  const { business } = await createSession();
  const draft = createCompleteDraft({
    offerings: range(PROVIDER_LIMITS.maxOfferingCount).map((index) =>
      createOffering({ id: `offering-${index}` }),
    ),
    promotions: range(PROVIDER_LIMITS.maxPromotionCount).map((index) =>
      createPromotion({ id: `promotion-${index}` }),
    ),
  });
  business.editDraft(draft);

  await business.saveDraft();
  await business.refreshProfile();

  expect(business.getLoadErrorCode()).toBeNull();
  expect(business.getDraft()).toEqual(draft);
});

test('deletes the documents of removed offerings and promotions', async () => {
  const { userId, business } = await createSession();
  business.editDraft({ offerings: [createOffering()], promotions: [createPromotion()] });
  await business.saveDraft();

  business.editDraft({ offerings: [], promotions: [] });
  await business.saveDraft();

  expect(await emulatorContext.firestore.doc(`providers/${userId}`).listCollections()).toEqual([]);
});

describe('a saved change to a published profile', () => {
  async function createSavedChangeFixture() {
    const { userId, business, directory } = await createSession();
    async function fetchState() {
      await business.refreshProfile();
      const { name } = await directory.fetchProvider(userId);
      return { publicName: name, hasUnpublishedChanges: business.hasUnpublishedChanges() };
    }
    business.editDraft(createCompleteDraft(createRandomCenter()));
    await business.publishProfile();
    business.editDraft({ name: 'Hafiz & Sons' });
    await business.saveDraft();
    return { business, fetchState };
  }

  test('stays out of the listing', async () => {
    const { fetchState } = await createSavedChangeFixture();

    expect(await fetchState()).toEqual({
      publicName: 'Hafiz Plumbing',
      hasUnpublishedChanges: true,
    });
  });

  test('reaches the listing when it is published', async () => {
    const { business, fetchState } = await createSavedChangeFixture();

    await business.publishProfile();

    expect(await fetchState()).toEqual({
      publicName: 'Hafiz & Sons',
      hasUnpublishedChanges: false,
    });
  });
});

test.each(['unpublishProfile', 'deleteProfile'] as const)(
  '%s removes the place entry of the only provider in an area',
  async (method) => {
    const { business } = await createSession();
    const areaLabel = `Taman ${randomUUID()}`;
    const places = emulatorContext.firestore.collection('places').where('label', '==', areaLabel);
    business.editDraft(createCompleteDraft({ ...createRandomCenter(), areaLabel }));
    await business.publishProfile();
    await waitUntil(async () => expect((await places.get()).size).toBe(1));

    await business[method]();

    await waitUntil(async () => expect((await places.get()).size).toBe(0));
  },
);

test('reads back a saved provider', async () => {
  const owner = await createUser(emulatorContext, { displayName: 'Roslan' });
  await createPublishedProvider(emulatorContext, owner, createRandomCenter());
  const { directory, saved } = await createSession();

  await saved.setSaved(await directory.fetchProvider(owner.userId), true);
  await saved.refreshList();

  expect(saved.getLoadErrorCode()).toBeNull();
  expect(saved.getList()?.providers).toMatchObject([{ name: 'Roslan Plumbing' }]);
});
