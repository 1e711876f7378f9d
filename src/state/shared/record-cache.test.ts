import { createRecordCache } from './record-cache';

function createCacheFixture() {
  const fetchRecords = jest.fn(async (ids) => ids.map((id) => ({ id })));
  return { fetchRecords, cache: createRecordCache(fetchRecords, ({ id }) => id) };
}

test('fetches only the records that are missing or invalid', async () => {
  const { cache, fetchRecords } = createCacheFixture();
  await cache.loadRecords(['valid', 'invalid']);
  cache.invalidateRecords(['invalid']);

  await cache.loadRecords(['valid', 'invalid', 'missing']);

  expect(fetchRecords).toHaveBeenLastCalledWith(['invalid', 'missing']);
});

test('publishes a record that an earlier caller loaded and did not publish', async () => {
  const { cache } = createCacheFixture();
  await cache.loadRecords(['first']);

  const publishRecords = await cache.loadRecords(['first']);
  publishRecords();

  expect(cache.getRecord('first')).toMatchObject({ id: 'first' });
});
