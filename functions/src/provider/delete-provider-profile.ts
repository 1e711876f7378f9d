import { removeUnusedProviderPhotos } from '../media/provider-photos';
import type { BackendContext } from '../shared/context';
import { removeListing } from './remove-listing';

/** Deletes a profile with its listing, offerings, promotions and photos. Idempotent. */
export async function deleteProviderProfile(
  context: BackendContext,
  ownerId: string,
): Promise<void> {
  const { firestore } = context;
  const providerRef = firestore.doc(`providers/${ownerId}`);

  await removeListing(context, ownerId);
  await firestore.recursiveDelete(providerRef.collection('offerings'));
  await firestore.recursiveDelete(providerRef.collection('promotions'));
  // The working copy outlives its subcollections, so that its owner can repeat an interrupted
  // deletion. The batch also covers a listing that another device published in the meantime.
  await firestore
    .batch()
    .delete(providerRef)
    .delete(firestore.doc(`providerListings/${ownerId}`))
    .commit();
  await removeUnusedProviderPhotos(context, ownerId);
}
