import { sumBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { seedEmulators } from '../../dev/seed/seed';
import { expect, test as setup } from '../support/fixtures';

const SEED_TIMEOUT_MS = 300_000;

async function countListingsWithoutPlace(firestore: Firestore) {
  const listings = await firestore.collection('providerListings').count().get();
  const places = await firestore.collection('places').get();
  return listings.data().count - sumBy(places.docs, (place) => place.get('providerCount'));
}

setup('seed the sample data', async ({ backend }) => {
  setup.setTimeout(SEED_TIMEOUT_MS);
  await seedEmulators(backend);
  // Callables queue behind the seed's triggers, so a sign-in before they finish can time out.
  await expect
    .poll(() => countListingsWithoutPlace(backend.firestore), { timeout: SEED_TIMEOUT_MS })
    .toBe(0);
});
