import { createBlock } from '@tests/support/handler-context';
import { createPromotion } from '@tests/support/provider-drafts';
import { createProviderHandlerFixture } from '@tests/support/provider-handlers';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { listSavedProviders } from '../../functions/src/provider/list-saved-providers';
import { removeListing } from '../../functions/src/provider/remove-listing';

async function createFixture(fields = {}) {
  const { context, owner, seeker } = await createProviderHandlerFixture();
  const saveProvider = (providerId: string) =>
    context.firestore
      .doc(`users/${seeker.userId}/savedProviders/${providerId}`)
      .set({ createdAt: new Date() });
  await createPublishedProvider(context, owner, fields);
  await saveProvider(owner.userId);
  return {
    context,
    owner,
    seeker,
    saveProvider,
    fetchList: () => listSavedProviders(context, {}, seeker),
  };
}

test('lists the most recently saved provider first', async () => {
  const { context, saveProvider, fetchList } = await createFixture();
  const secondOwner = await createUser(context, { displayName: 'Roslan' });
  await createPublishedProvider(context, secondOwner);
  await saveProvider(secondOwner.userId);

  expect((await fetchList()).providers).toMatchObject([
    { name: 'Roslan Plumbing' },
    { name: 'Hafiz Plumbing' },
  ]);
});

test('reports an unpublished provider as unavailable', async () => {
  const { context, owner, fetchList } = await createFixture();
  await removeListing(context, owner.userId);

  expect(await fetchList()).toEqual({ providers: [], unavailableIds: [owner.userId] });
});

test('reports a provider who has blocked the caller as unavailable', async () => {
  const { context, owner, seeker, fetchList } = await createFixture();
  await createBlock(context, owner, seeker);

  expect(await fetchList()).toEqual({ providers: [], unavailableIds: [owner.userId] });
});

test('omits a scheduled promotion', async () => {
  const { fetchList } = await createFixture({
    promotions: [createPromotion({ startsOn: '2099-01-01' })],
  });

  expect((await fetchList()).providers).toMatchObject([{ promotions: [] }]);
});
