import { MAX_SAVED_PROVIDER_COUNT } from '@domain/saved-providers';
import { createBusinessFixture } from '@tests/support/business-fixture';
import { createListing } from '@tests/support/listings';

const LISTING = createListing();

test('reports a provider as saved before the server confirms it', async () => {
  const { saved } = (await createBusinessFixture()).client.session;

  const request = saved.setSaved(LISTING, true);

  expect(saved.isSaved(LISTING.id)).toBe(true);
  await request;
});

test('reverts a save that fails', async () => {
  const { client } = await createBusinessFixture();
  client.connection.injectFaults('addSavedProvider', 'request-lost');

  await client.session.saved.setSaved(LISTING, true).catch(() => {});

  expect(client.session.saved.isSaved(LISTING.id)).toBe(false);
});

test('keeps the list across a restart without a connection', async () => {
  const { client } = await createBusinessFixture();
  await client.session.saved.setSaved(LISTING, true);
  client.device.connectivity.setOnline(false);

  await client.restart();

  expect(client.session.saved.getList()?.providers).toMatchObject([{ name: LISTING.name }]);
});

test('keeps a save that is made during a refresh', async () => {
  const { saved } = (await createBusinessFixture()).client.session;

  await Promise.all([saved.refreshList(), saved.setSaved(LISTING, true)]);

  expect(saved.isSaved(LISTING.id)).toBe(true);
});

test('rejects a save when the list is full', async () => {
  const { client, server, user } = await createBusinessFixture();
  const savedIds = Array.from({ length: MAX_SAVED_PROVIDER_COUNT }, (_, index) => `saved-${index}`);
  server.business.savedIds.setDocument(user.userId, savedIds);
  await client.session.saved.refreshList();

  await expect(client.session.saved.setSaved(LISTING, true)).rejects.toMatchObject({
    code: 'saved-list-full',
  });
});
