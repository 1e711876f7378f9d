import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDirectoryFixture, createPage } from '@tests/support/directory';
import { createListing, offsetNorth } from '@tests/support/listings';
import { pressControl } from '@tests/support/press-control';
import { renderApp } from '@tests/support/render-app';

import { PETALING_JAYA } from '../../../../dev/seed/locations';

const HAFIZ = createListing();
const ROSLAN = createListing({
  id: 'provider-2',
  name: 'Roslan Plumbing',
  ...offsetNorth(HAFIZ, 0.1),
});

async function openMap({ client }) {
  await renderApp(client, '/directory');
  await pressControl('Show map');
  return client.device.map;
}

test("shows the user's position", async () => {
  await openMap(await createDirectoryFixture());

  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
});

test('shows the search radius', async () => {
  const map = await openMap(await createDirectoryFixture());

  expect(map.getCircle()).toEqual({ center: PETALING_JAYA, radiusKm: 5 });
});

test('a press on a pin shows its card', async () => {
  await openMap(await createDirectoryFixture());

  await pressControl('Hafiz Plumbing');

  expect(screen.getByText('0.8 km')).toBeOnTheScreen();
});

describe('the camera', () => {
  /** Returns the change of the camera's latitude after the card's layout. */
  async function layOutCard(cardHeight: number) {
    const map = await openMap(await createDirectoryFixture());
    fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { height: 760 } } });
    await pressControl('Hafiz Plumbing');
    const initialLatitude = map.getCamera().center.lat;

    const layout = { height: cardHeight };
    fireEvent(screen.getByText('0.8 km'), 'layout', { nativeEvent: { layout } });
    return map.getCamera().center.lat - initialLatitude;
  }

  test('moves south if the card covers its pin', async () => {
    expect(await layOutCard(500)).toBeLessThan(0);
  });

  test('stays if the pin is above its card', async () => {
    expect(await layOutCard(100)).toBe(0);
  });
});

test('a press on the map hides the card', async () => {
  await openMap(await createDirectoryFixture());
  await pressControl('Hafiz Plumbing');

  fireEvent.press(screen.getByLabelText('Map'));

  expect(screen.queryByText('0.8 km')).toBeNull();
});

test('a cluster zooms in to its pins', async () => {
  await openMap(await createDirectoryFixture([HAFIZ, ROSLAN]));

  await pressControl('2 providers');

  expect(screen.getAllByRole('button', { name: /Plumbing/ })).toHaveLength(2);
});

test('a cluster in one building lists its providers', async () => {
  await openMap(await createDirectoryFixture([HAFIZ, { ...ROSLAN, lat: HAFIZ.lat }]));

  await pressControl('2 providers');

  expect(screen.getByText('Roslan Plumbing')).toBeOnTheScreen();
});

test('shows a notice when more pages exist', async () => {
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

describe('"Search this area"', () => {
  async function searchDistantArea() {
    const fixture = await createDirectoryFixture();
    const map = await openMap(fixture);
    const camera = { center: offsetNorth(PETALING_JAYA, 20), zoom: map.getCamera().zoom - 1.1 };
    act(() => map.moveCamera(camera));
    await pressControl('Search this area');
    return { ...fixture, map, camera };
  }

  test('searches the visible area', async () => {
    const { listSearches, camera } = await searchDistantArea();

    expect(listSearches().at(-1)).toMatchObject({ center: camera.center, radiusKm: 10 });
  });

  test('keeps the camera', async () => {
    const { map, camera } = await searchDistantArea();

    expect(map.getCamera()).toEqual(camera);
  });
});

test("Recentre returns to the user's position after an area search", async () => {
  const map = await openMap(await createDirectoryFixture());
  act(() => map.moveCamera({ ...map.getCamera(), center: offsetNorth(PETALING_JAYA, 20) }));
  await pressControl('Search this area');

  await pressControl('Recentre');

  expect(map.getCamera().center).toEqual(PETALING_JAYA);
});
