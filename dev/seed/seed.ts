import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

import { loadCategories } from '../../functions/src/directory/load-categories';
import { refreshListingPlaces } from '../../functions/src/directory/refresh-place';
import type { BackendContext } from '../../functions/src/shared/context';
import { LOOPBACK_HOST, PORTS } from '../endpoints';
import { seedChats } from './seed-chats';
import { seedProviders } from './seed-providers';

/** Loads the categories, and adds the sample data unless the database already has it. */
export async function seedEmulators(context: BackendContext): Promise<void> {
  await loadCategories(context.firestore);

  const markerRef = context.firestore.doc('development/seed');
  if ((await markerRef.get()).exists) return;
  // The emulator would run hundreds of triggers, and the first sign-in would queue behind them.
  await withFunctionTriggersDisabled({ host: LOOPBACK_HOST, port: PORTS.hub }, async () => {
    await seedProviders(context);
    await seedChats(context);
    for (const listing of (await context.firestore.collection('providerListings').get()).docs) {
      await refreshListingPlaces(context.firestore, [undefined, listing.data()]);
    }
  });
  await markerRef.set({ isComplete: true });
}
