import { MINUTE_MS } from '@domain/time';
import { createBodies } from '@tests/support/thread';

import { createConversation, createUser, type SeededUser } from '../../dev/seed/factories';
import { runWithoutTriggers } from '../../dev/seed/without-triggers';
import type { BackendContext } from '../../functions/src/shared/context';

const START_MS = Date.parse('2026-03-02T09:00:00+08:00');

/** The full stop separates a message's number from the time that follows it in the bubble. */
const createSentences = (count: number) => createBodies(count).map((body) => `${body}.`);

/** Each thread has its own user, who received the messages from "Wei Ling", and serves one group. */
const LONG_THREADS = {
  // Opening the thread loads one or two pages, so a third is always left to load.
  paging: { bodies: createSentences(125), intervalMs: MINUTE_MS },
  // Search reads only SQLite. These lie within the sync overlap, so a new device stores them all.
  search: {
    bodies: createBodies(200).toSpliced(60, 2, '星期六 50% deposit', 'RM 50 deposit'),
    intervalMs: 100,
  },
};

export function seedLongThreads(backend: BackendContext) {
  return runWithoutTriggers(async () => {
    for (const [name, { bodies, intervalMs }] of Object.entries(LONG_THREADS)) {
      const user = await createUser(backend, { displayName: 'Aisyah' });
      const peer = await createUser(backend, { displayName: 'Wei Ling' });
      const messages = bodies.map((body, index) => ({
        sender: peer,
        body,
        createdAtMs: START_MS + index * intervalMs,
      }));
      await createConversation(backend, { user, peer, messages });
      await backend.firestore.doc(`longThreadUsers/${name}`).set(user);
    }
  });
}

export async function getLongThreadUser(backend: BackendContext, name: keyof typeof LONG_THREADS) {
  return (await backend.firestore.doc(`longThreadUsers/${name}`).get()).data() as SeededUser;
}
