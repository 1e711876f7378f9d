import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDirectoryFixture, createPage } from '@tests/support/directory';
import { createListing, offsetNorth } from '@tests/support/listings';
import { advanceTime, renderApp } from '@tests/support/render-app';

import { PETALING_JAYA } from '../../../../dev/seed/locations';

const HAFIZ = createListing();
const ROSLAN = createListing({
  id: 'provider-2',
  name: 'Roslan Plumbing',
  ...offsetNorth(HAFIZ, 0.1),
});

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

async function openMap({ client }) {
  await renderApp(client, '/directory');
  await pressButton('Show map');
  return client.device.map;
}

test("shows the user's position and the search radius", async () => {
  const map = await openMap(await createDirectoryFixture());

  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  expect(map.getCircle()).toEqual({ center: PETALING_JAYA, radiusKm: 5 });
});

test('a pin shows its card until the map is pressed', async () => {
  await openMap(await createDirectoryFixture());
  await pressButton('Hafiz Plumbing');
  expect(screen.getByText('0.8 km')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Map'));

  expect(screen.queryByText('0.8 km')).toBeNull();
});

test('a cluster zooms in to its pins', async () => {
  await openMap(await createDirectoryFixture([HAFIZ, ROSLAN]));

  await pressButton('2 providers');

  expect(screen.getAllByRole('button', { name: /Plumbing/ })).toHaveLength(2);
});

test('a cluster in one building lists its providers', async () => {
  await openMap(await createDirectoryFixture([HAFIZ, { ...ROSLAN, lat: HAFIZ.lat }]));

  await pressButton('2 providers');

  expect(screen.getByText('Roslan Plumbing')).toBeOnTheScreen();
});

test('says when only the nearest providers are shown', async () => {
  const fixture = await createDirectoryFixture();
  fixture.server.callables.searchProviders = () =>
    createPage([HAFIZ, ROSLAN], { distanceKm: 0.9, id: ROSLAN.id });

  await openMap(fixture);

  expect(screen.getByText('Showing the nearest 2')).toBeOnTheScreen();
});

test('offers no area search before the map moves', async () => {
  await openMap(await createDirectoryFixture());

  expect(screen.queryByText('Search this area')).toBeNull();
});

test('"Search this area" searches the visible area and keeps the camera', async () => {
  const fixture = await createDirectoryFixture();
  const map = await openMap(fixture);
  const camera = { center: offsetNorth(PETALING_JAYA, 20), zoom: map.getCamera().zoom - 1.1 };
  act(() => map.moveCamera(camera));

  await pressButton('Search this area');

  expect(fixture.listSearches().at(-1)).toMatchObject({ center: camera.center, radiusKm: 10 });
  expect(map.getCamera()).toEqual(camera);
});

test("Recentre returns to the user's position after an area search", async () => {
  const map = await openMap(await createDirectoryFixture());
  act(() => map.moveCamera({ ...map.getCamera(), center: offsetNorth(PETALING_JAYA, 20) }));
  await pressButton('Search this area');

  await pressButton('Recentre');

  expect(map.getCamera().center).toEqual(PETALING_JAYA);
});
