import { SEARCH_DEBOUNCE_MS } from '@domain/directory';
import { createDirectoryFixture, createPage } from '@tests/support/directory';
import { createListing } from '@tests/support/listings';
import { delay } from 'es-toolkit';

const FIRST_LISTING = createListing({ id: 'first' });
const SECOND_LISTING = createListing({ id: 'second' });
const CURSOR = { distanceKm: 1, id: 'first' };
const PLACE = { lat: -6.2, lng: 106.8, label: 'Menteng' };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function openDirectory(handleSearch = () => createPage([FIRST_LISTING])) {
  const fixture = await createDirectoryFixture();
  const { directory, location } = fixture.client.session;
  jest.useFakeTimers();
  fixture.server.callables.searchProviders = handleSearch;
  directory.activateSearch();
  await location.refreshPosition();
  await advanceTime();
  return { ...fixture, directory, listIds: () => directory.getProviders().map(({ id }) => id) };
}

afterEach(() => jest.useRealTimers());

test('sends one search after the debounce delay', async () => {
  const { directory, listSearches } = await openDirectory();

  for (const text of ['p', 'pa', 'paip']) directory.searchText$.set(text);
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(listSearches().map(({ text }) => text)).toEqual(['', 'paip']);
});

test('sends no search for added whitespace', async () => {
  const { directory, listSearches } = await openDirectory();

  directory.searchText$.set('  ');
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(listSearches()).toHaveLength(1);
});

test('a slow earlier response does not replace a newer one', async () => {
  const { directory, listIds } = await openDirectory(({ text }) =>
    text === ''
      ? delay(5_000).then(() => createPage([FIRST_LISTING]))
      : createPage([SECOND_LISTING]),
  );

  directory.searchText$.set('paip');
  await advanceTime(10_000);

  expect(listIds()).toEqual(['second']);
});

test('appends the next page', async () => {
  const { directory, listIds } = await openDirectory(({ cursor }) =>
    cursor ? createPage([SECOND_LISTING]) : createPage([FIRST_LISTING], CURSOR),
  );

  await directory.loadNextPage();

  expect(listIds()).toEqual(['first', 'second']);
});

test('follows the continuation cursor of an empty page', async () => {
  const { listIds } = await openDirectory(({ cursor }) =>
    cursor ? createPage([SECOND_LISTING]) : createPage([], CURSOR),
  );

  expect(listIds()).toEqual(['second']);
});

test('keeps the results when a refresh fails', async () => {
  const { client, directory, listIds } = await openDirectory();
  client.connection.injectFaults('searchProviders', 'request-lost');

  await expect(directory.refreshResults()).rejects.toMatchObject({ code: 'unavailable' });

  expect(listIds()).toEqual(['first']);
});

test('searches around a chosen place instead of the position', async () => {
  const { directory, listSearches } = await openDirectory();

  directory.filters$.place.set(PLACE);

  expect(listSearches().at(-1).center).toEqual({ lat: PLACE.lat, lng: PLACE.lng });
});

test('clears the text and the category with one search', async () => {
  const { directory, listSearches } = await openDirectory();
  directory.filters$.categoryId.set('plumbing');
  directory.searchText$.set('paip');
  await advanceTime(SEARCH_DEBOUNCE_MS);
  const searchCount = listSearches().length;

  directory.clearSearch();
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(listSearches().slice(searchCount)).toMatchObject([{ text: '', categoryId: null }]);
});

test('hides a loaded provider who is blocked', async () => {
  const { client, listIds } = await openDirectory();

  await client.session.blocks.blockUser({ id: 'first', displayName: 'Hafiz' });

  expect(listIds()).toEqual([]);
});

test('searches again when a user is unblocked', async () => {
  const { client, server, listIds } = await openDirectory();
  await client.session.blocks.blockUser({ id: 'second', displayName: 'Roslan' });
  server.callables.searchProviders = () => createPage([FIRST_LISTING, SECOND_LISTING]);

  await client.session.blocks.unblockUser('second');
  await advanceTime();

  expect(listIds()).toEqual(['first', 'second']);
});

test('remembers the filters after a restart', async () => {
  const { client } = await createDirectoryFixture();
  const filters = { categoryId: 'plumbing', radiusKm: 25, place: PLACE };
  client.session.directory.filters$.assign(filters);

  await client.restart();

  expect(client.session.directory.filters$.get()).toEqual(filters);
});

test('sends no search before the directory is opened', async () => {
  const { client, listSearches } = await createDirectoryFixture();

  client.session.directory.filters$.place.set(PLACE);

  expect(listSearches()).toEqual([]);
});
