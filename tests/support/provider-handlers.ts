import { callables } from '@domain/callables';

import { createUser } from '../../dev/seed/factories';
import { PETALING_JAYA } from '../../dev/seed/locations';
import { getProvider } from '../../functions/src/directory/get-provider';
import { searchProviders } from '../../functions/src/directory/search-providers';
import { createHandlerContext, seedCategory } from './handler-context';

/** An owner who has no profile yet, and a seeker's view of that profile through the handlers. */
export async function createProviderHandlerFixture(context = createHandlerContext()) {
  await seedCategory(context);
  const owner = await createUser(context, { displayName: 'Hafiz' });
  const seeker = await createUser(context, { displayName: 'Aisyah' });
  const providerRef = context.firestore.doc(`providers/${owner.userId}`);
  const searchInput = callables.searchProviders.input.parse({ center: PETALING_JAYA, radiusKm: 5 });
  return {
    context,
    owner,
    seeker,
    providerRef,
    getStatus: async () => (await providerRef.get()).get('status'),
    fetchListing: () => getProvider(context, { providerId: owner.userId }, seeker),
    searchDirectory: async (user = seeker) =>
      (await searchProviders(context, searchInput, user)).providers,
  };
}
