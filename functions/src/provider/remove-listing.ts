import type { BackendContext } from '../shared/context';

/** Takes a profile out of the directory and keeps its working copy and chats. Idempotent. */
export async function removeListing(
  { firestore }: Pick<BackendContext, 'firestore'>,
  ownerId: string,
): Promise<void> {
  const providerRef = firestore.doc(`providers/${ownerId}`);
  await firestore.runTransaction(async (transaction) => {
    const workingCopy = await transaction.get(providerRef);
    if (workingCopy.get('status') === 'published') {
      transaction.update(providerRef, { status: 'unpublished' });
    }
    transaction.delete(firestore.doc(`providerListings/${ownerId}`));
  });
}
