import assert from 'node:assert/strict';

import { difference } from 'es-toolkit/array';

import { waitUntil } from './wait-until';

const CURSOR_NAMES = ['hiddenMessages', 'memberships', 'messages', 'visits'];

/**
 * Waits until a new device has stored the first snapshot of each synced collection. The Firestore
 * emulator can miss a write that commits while a listener is starting. It then delivers that write
 * only with the next one to the same collection.
 */
export function waitForInitialSync(queryRows: (sql: string) => Promise<{ name: string }[]>) {
  return waitUntil(async () => {
    const cursors = await queryRows('SELECT name FROM sync_cursors');
    const storedNames = cursors.map(({ name }) => name);
    const missingNames = difference(CURSOR_NAMES, storedNames);
    assert.equal(missingNames.length, 0, `sync_cursors lacks ${missingNames.join(', ')}`);
  });
}
