import { loadCategories } from '../../functions/src/directory/load-categories';
import { refreshListingPlaces } from '../../functions/src/directory/refresh-place';
import type { BackendContext } from '../../functions/src/shared/context';
import { seedChats } from './seed-chats';
import { seedProviders } from './seed-providers';
import { runWithoutTriggers } from './without-triggers';

/** Loads the categories, and adds the sample data unless the database already has it. */
export async function seedEmulators(context: BackendContext): Promise<void> {
  await loadCategories(context.firestore);

  const markerRef = context.firestore.doc('development/seed');
  if ((await markerRef.get()).exists) return;
  await runWithoutTriggers(async () => {
    await seedProviders(context);
    await seedChats(context);
    for (const listing of (await context.firestore.collection('providerListings').get()).docs) {
      await refreshListingPlaces(context.firestore, [undefined, listing.data()]);
    }
  });
  await markerRef.set({ isComplete: true });
}
