import { SEARCH_DEBOUNCE_MS } from '@domain/directory';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createDirectoryFixture, denyLocation } from '@tests/support/directory';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { router } from 'expo-router';

const MENTENG = { lat: -6.2, lng: 106.8 };

const getRadius = (name: string) =>
  within(screen.getByLabelText('Distance')).getByRole('radio', { name });

async function openFilters({ client, server }) {
  server.callables.places = () => ({
    places: [{ id: 'place-1', label: 'Menteng', providerCount: 3, ...MENTENG }],
  });
  await renderApp(client, '/directory');
  await pressControl('Filters');
}

test('discards edits when the sheet is dismissed', async () => {
  await openFilters(await createDirectoryFixture());
  fireEvent.press(getRadius('25 km'));

  act(() => router.back());
  await pressControl('Filters');

  expect(getRadius('5 km')).toBeChecked();
});

test('Reset restores the defaults', async () => {
  const fixture = await createDirectoryFixture();
  const { filters$ } = fixture.client.session.directory;
  filters$.set({ categoryId: 'plumbing', radiusKm: 50, place: { ...MENTENG, label: 'Menteng' } });
  await openFilters(fixture);

  await pressControl('Reset');
  await pressControl('Apply');

  expect(filters$.get()).toEqual({ categoryId: null, radiusKm: 5, place: null });
});

test('keeps the other edits while a place is chosen', async () => {
  await openFilters(await createDirectoryFixture());
  fireEvent.press(getRadius('25 km'));

  await pressControl('Choose a place');
  await pressControl(/Menteng/);
  await pressControl('Apply');

  expect(screen.getByRole('button', { name: 'Menteng · 25 km' })).toBeOnTheScreen();
});

test('searches around a point that is chosen on the map', async () => {
  const fixture = await createDirectoryFixture();
  await openFilters(fixture);
  await pressControl('Choose a place');
  await pressControl('Choose on map');

  act(() => fixture.client.device.map.moveCamera({ center: MENTENG, zoom: 15 }));
  await pressControl('Search here');
  await pressControl('Apply');

  expect(fixture.listSearches().at(-1).center).toEqual(MENTENG);
});

test('disables Near me while the permission is denied', async () => {
  const fixture = await createDirectoryFixture();
  denyLocation(fixture.client);

  await openFilters(fixture);

  expect(screen.getByRole('radio', { name: /Near me/ })).toBeDisabled();
});

test('loads the places on a retry', async () => {
  const fixture = await createDirectoryFixture();
  fixture.client.connection.injectFaults('places', 'request-lost');
  await openFilters(fixture);
  await pressControl('Choose a place');

  await pressControl('Try again');

  expect(screen.getByText('Menteng')).toBeOnTheScreen();
});

test('suggests areas when the text matches none', async () => {
  const fixture = await createDirectoryFixture();
  await openFilters(fixture);
  await pressControl('Choose a place');
  jest.spyOn(fixture.server.callables, 'places').mockReturnValueOnce({ places: [] });

  fireEvent.changeText(screen.getByLabelText('Search an area or address'), 'Jakarta');
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(await screen.findByText(/No area by that name/)).toBeOnTheScreen();
  expect(screen.getByText('Menteng')).toBeOnTheScreen();
});
