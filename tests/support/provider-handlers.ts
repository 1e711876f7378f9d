import { callables } from '@domain/callables';

import { createUser } from '../../dev/seed/factories';
import { PETALING_JAYA } from '../../dev/seed/locations';
import { getProvider } from '../../functions/src/directory/get-provider';
import { searchProviders } from '../../functions/src/directory/search-providers';
import { cacheSeed } from './cached-seed';
import { createHandlerContext, seedCategory } from './handler-context';

export const seedOwnerAndSeeker = cacheSeed(async (context) => {
  await seedCategory(context);
  const owner = await createUser(context, { displayName: 'Hafiz' });
  const seeker = await createUser(context, { displayName: 'Aisyah' });
  return { owner, seeker };
});

export async function searchDirectory(context, user) {
  const input = callables.searchProviders.input.parse({ center: PETALING_JAYA, radiusKm: 5 });
  return (await searchProviders(context, input, user)).providers;
}

/** An owner who has no profile yet, and a seeker's view of that profile through the handlers. */
export async function createProviderHandlerFixture(context = createHandlerContext()) {
  const { owner, seeker } = await seedOwnerAndSeeker(context);
  const providerRef = context.firestore.doc(`providers/${owner.userId}`);
  return {
    context,
    owner,
    seeker,
    providerRef,
    getStatus: async () => (await providerRef.get()).get('status'),
    fetchListing: () => getProvider(context, { providerId: owner.userId }, seeker),
    searchDirectory: () => searchDirectory(context, seeker),
  };
}
