import { act, screen } from '@testing-library/react-native';
import { createBusinessFixture } from '@tests/support/business-fixture';
import { createListing } from '@tests/support/listings';
import { pressControl } from '@tests/support/press-control';
import { layOutLists, renderApp } from '@tests/support/render-app';

const LISTING = createListing();

async function createSavedFixture() {
  const fixture = await createBusinessFixture();
  fixture.server.business.listings.setDocument(LISTING.id, LISTING);
  fixture.server.business.savedIds.setDocument(fixture.user.userId, [LISTING.id]);
  return fixture;
}

test('lists the saved providers', async () => {
  await renderApp((await createSavedFixture()).client, '/saved');
  await layOutLists();

  expect(screen.getByText('Hafiz Plumbing')).toBeOnTheScreen();
});

test('hides a provider whose owner the user blocks', async () => {
  const { client } = await createSavedFixture();
  await renderApp(client, '/saved');

  await act(() => client.session.blocks.blockUser({ id: LISTING.id, displayName: LISTING.name }));

  expect(await screen.findByText('No saved providers')).toBeOnTheScreen();
});

test('removes the entries of unavailable profiles on request', async () => {
  const { client, server } = await createSavedFixture();
  server.business.listings.setDocument(LISTING.id, null);
  await renderApp(client, '/saved');

  await pressControl('Remove from Saved');

  expect(await screen.findByText('No saved providers')).toBeOnTheScreen();
});

test('shows an error, and not the empty state, when the first load fails', async () => {
  const { client } = await createSavedFixture();
  client.connection.injectFaults('listSavedProviders', 'request-lost');

  await renderApp(client, '/saved');

  expect(await screen.findByText('Couldn’t load your saved providers')).toBeOnTheScreen();
});
