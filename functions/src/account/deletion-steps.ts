import { chunk } from 'es-toolkit';
import { FieldValue, type Query } from 'firebase-admin/firestore';

import { endUserCalls } from '../calls/end-user-calls';
import { refreshPeerProfile } from '../chat/refresh-profiles';
import { replaceWithTombstone } from '../chat/replace-with-tombstone';
import { removeAuthoredMedia } from '../media/remove-media';
import { removeUserDeviceTokens } from '../notifications/device-tokens';
import { deleteProviderProfile } from '../provider/delete-provider-profile';
import { removeListing } from '../provider/remove-listing';
import { removeUserReviews } from '../reviews/remove-review';
import { queryBlocksAgainst } from '../shared/blocks';
import type { BackendContext } from '../shared/context';
import { closeUserVisits } from '../visits/close-user-visits';

const WRITES_PER_BATCH = 200;

/** Runs after the user document has become a tombstone, and must be safe to repeat. */
type DeletionStep = (context: BackendContext, userId: string) => Promise<void>;

/** The steps run in order. A feature that stores personal data adds its step here. */
export const DELETION_STEPS: DeletionStep[] = [
  removeListing,
  ({ firestore }, userId) => removeUserDeviceTokens(firestore, userId),
  deleteAuthUser,
  anonymizeMemberships,
  anonymizeBlocks,
  endUserCalls,
  closeUserVisits,
  removeSharedLocations,
  removeUserReviews,
  deleteUserSubcollections,
  // These two are last, so that an outage of the object store delays no other step.
  deleteProviderProfile,
  removeAuthoredMedia,
];

async function deleteAuthUser({ auth }: BackendContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: unknown }).code !== 'auth/user-not-found') throw error;
  }
}

/** Removes the user's name, photo and business from the memberships of the user's peers. */
async function anonymizeMemberships({ firestore }: BackendContext, userId: string): Promise<void> {
  await refreshPeerProfile(firestore, userId);
  await updateDocuments(
    firestore
      .collection('memberships')
      .where('peer.userId', '==', userId)
      .where('providerId', '==', userId),
    { business: null, updatedAt: FieldValue.serverTimestamp() },
  );
}

/** The blocks stay, because removing one would return the hidden chat to its owner's list. */
function anonymizeBlocks({ firestore }: BackendContext, userId: string): Promise<void> {
  return updateDocuments(queryBlocksAgainst(firestore, userId), { displayName: '' });
}

async function removeSharedLocations({ firestore }: BackendContext, userId: string): Promise<void> {
  const locations = firestore
    .collection('messages')
    .where('senderId', '==', userId)
    .where('kind', '==', 'location');
  for (const { id } of (await locations.select().get()).docs) {
    await replaceWithTombstone(firestore, id);
  }
}

async function deleteUserSubcollections(
  { firestore }: BackendContext,
  userId: string,
): Promise<void> {
  for (const collection of await firestore.doc(`users/${userId}`).listCollections()) {
    await firestore.recursiveDelete(collection);
  }
}

async function updateDocuments(query: Query, changes: Record<string, unknown>): Promise<void> {
  const { docs } = await query.select().get();
  for (const documents of chunk(docs, WRITES_PER_BATCH)) {
    const batch = query.firestore.batch();
    for (const { ref } of documents) batch.update(ref, changes);
    await batch.commit();
  }
}
