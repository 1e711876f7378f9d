import { createUnsyncedClient } from '@tests/support/unsynced-client';

import { SYNC_TIMEOUT_MS } from './first-sync';

beforeEach(() => jest.useFakeTimers());

describe.each(['blocks', 'quickReplies', 'visits'] as const)('the %s store', (storeName) => {
  async function createUnsyncedStore() {
    const client = await createUnsyncedClient('Aisyah');
    return client.session[storeName];
  }

  test('rejects with "unavailable" if no snapshot arrives before the timeout', async () => {
    const store = await createUnsyncedStore();

    const result = store.waitUntilSynced();
    jest.advanceTimersByTime(SYNC_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('syncs after restartSync', async () => {
    const store = await createUnsyncedStore();

    store.restartSync();
    await jest.advanceTimersByTimeAsync(0);

    await expect(store.waitUntilSynced()).resolves.toBeUndefined();
  });
});
