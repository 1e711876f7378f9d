import { SEARCH_DEBOUNCE_MS } from '@domain/directory';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDirectoryFixture, denyLocation } from '@tests/support/directory';
import { offsetNorth } from '@tests/support/listings';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';
import { AccessibilityInfo } from 'react-native';

import { PETALING_JAYA } from '../../../dev/seed/locations';

test('shows each provider with its distance', async () => {
  await renderApp((await createDirectoryFixture()).client, '/directory');
  await layOutLists();

  expect(screen.getByRole('button', { name: /Hafiz Plumbing/ })).toHaveTextContent(/0\.8 km/);
});

test('announces the number of results to the screen reader', async () => {
  await renderApp((await createDirectoryFixture()).client, '/directory');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 provider');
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

  await pressControl('Try again');
  await layOutLists();

  expect(screen.getByText('Hafiz Plumbing')).toBeOnTheScreen();
});

test('keeps the rows beside the error when a user who has moved refreshes offline', async () => {
  const { client } = await createDirectoryFixture();
  await renderApp(client, '/directory');
  await layOutLists();
  client.device.location.getCurrentPosition = async () => offsetNorth(PETALING_JAYA, 0.05);
  act(() => client.device.connectivity.setOnline(false));

  fireEvent(screen.getByText('Hafiz Plumbing'), 'refresh');
  await advanceTime();

  expect(screen.getByText(/Can’t reach Dekat/)).toBeOnTheScreen();
  expect(screen.getByText('Hafiz Plumbing')).toBeOnTheScreen();
});

test("opens a provider's profile", async () => {
  await renderApp((await createDirectoryFixture()).client, '/directory');
  await layOutLists();

  await pressControl(/Hafiz Plumbing/);

  expect(await screen.findByText('Home services › Plumbing')).toBeOnTheScreen();
});

test('widens the radius from the empty state', async () => {
  const { client, listSearches } = await createDirectoryFixture([]);
  await renderApp(client, '/directory');

  await pressControl('Search within 10 km');

  expect(listSearches().map(({ radiusKm }) => radiusKm)).toEqual([5, 10]);
});

test('clears the search text from the empty state', async () => {
  await renderApp((await createDirectoryFixture([])).client, '/directory');
  fireEvent.changeText(screen.getByLabelText('Search providers'), 'zzz');
  await advanceTime(SEARCH_DEBOUNCE_MS);

  await pressControl('Clear filters');

  expect(screen.getByLabelText('Search providers')).toHaveDisplayValue('');
});

test('asks for a place when the permission is denied', async () => {
  const { client } = await createDirectoryFixture();
  denyLocation(client);

  await renderApp(client, '/directory');

  expect(await screen.findByRole('button', { name: 'Choose a place' })).toBeOnTheScreen();
});

test('shows no permission prompt to a user who has chosen a place', async () => {
  const { client } = await createDirectoryFixture();
  denyLocation(client);
  const requestPermission = jest.spyOn(client.device.location, 'requestPermission');
  client.session.directory.filters$.place.set({ lat: -6.2, lng: 106.8, label: 'Menteng' });

  await renderApp(client, '/directory');

  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['Saved', '/saved'],
  ['My business', '/business'],
])('"%s" opens %s', async (name, pathname) => {
  await renderApp((await createDirectoryFixture()).client, '/directory');

  await pressControl(name);

  expect(screen).toHavePathname(pathname);
});
