import { fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { createListing } from '@tests/support/listings';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';

async function createDirectoryFixture(providers = [createListing()]) {
  const fixture = await createChatFixture();
  fixture.server.callables.searchProviders = () => ({
    providers,
    nextCursor: null,
    isTruncated: false,
  });
  fixture.server.callables.getProvider = () => providers[0];
  return fixture;
}

test('shows each provider with its distance', async () => {
  await renderApp((await createDirectoryFixture()).client, '/directory');
  await layOutLists();

  expect(screen.getByRole('button', { name: /Hafiz Plumbing/ })).toHaveTextContent(/0\.8 km/);
});

test('shows the empty state when no provider matches', async () => {
  await renderApp((await createDirectoryFixture([])).client, '/directory');

  expect(
    await screen.findByText('No providers match — widen the radius or clear filters'),
  ).toBeOnTheScreen();
});

test('shows an error, and not the empty state, when the directory is unreachable', async () => {
  const { client } = await createDirectoryFixture();
  client.connection.injectFaults('searchProviders', 'request-lost');

  await renderApp(client, '/directory');

  expect(await screen.findByText('Couldn’t load providers')).toBeOnTheScreen();
  expect(screen.queryByText(/No providers match/)).toBeNull();
});

test('loads the providers on a retry', async () => {
  const { client } = await createDirectoryFixture();
  client.connection.injectFaults('searchProviders', 'request-lost');
  await renderApp(client, '/directory');

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await advanceTime();
  await layOutLists();

  expect(screen.getByText('Hafiz Plumbing')).toBeOnTheScreen();
});

test("opens a provider's profile", async () => {
  await renderApp((await createDirectoryFixture()).client, '/directory');
  await layOutLists();

  fireEvent.press(screen.getByRole('button', { name: /Hafiz Plumbing/ }));

  expect(await screen.findByText('Home services › Plumbing')).toBeOnTheScreen();
});
