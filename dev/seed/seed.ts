import { loadCategories } from '../../functions/src/directory/load-categories';
import type { BackendContext } from '../../functions/src/shared/context';
import { seedChats } from './seed-chats';
import { seedProviders } from './seed-providers';

/** Loads the categories, and adds the sample data unless the database already has it. */
export async function seedEmulators(context: BackendContext): Promise<void> {
  await loadCategories(context.firestore);

  const markerRef = context.firestore.doc('development/seed');
  if ((await markerRef.get()).exists) return;
  await seedProviders(context);
  await seedChats(context);
  await markerRef.set({ isComplete: true });
}
