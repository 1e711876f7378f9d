import { createChatFixture } from '@tests/support/fake-client';

import { MAX_RECENT_PLACE_COUNT } from './places.store';

function addPlaces(client, ids: string[]) {
  for (const id of ids) {
    client.session.places.addRecentPlace({ id, label: id, lat: 3, lng: 101, providerCount: 1 });
  }
}

const listRecentIds = (client) => client.session.places.recentPlaces$.get().map(({ id }) => id);

test('moves a place that is chosen again to the front', async () => {
  const { client } = await createChatFixture();

  addPlaces(client, ['a', 'b', 'c', 'a']);

  expect(listRecentIds(client)).toEqual(['a', 'c', 'b']);
});

test('limits the number of recent places', async () => {
  const { client } = await createChatFixture();

  addPlaces(client, [...'abcdefgh']);

  expect(listRecentIds(client)).toHaveLength(MAX_RECENT_PLACE_COUNT);
});

test('keeps recent places after a restart', async () => {
  const { client } = await createChatFixture();
  addPlaces(client, ['a']);

  await client.restart();

  expect(listRecentIds(client)).toEqual(['a']);
});
