import { toBusinessProfile } from '@domain/conversation';
import { toPublicProfile } from '@domain/user';
import { chunk } from 'es-toolkit';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import { parseListing } from '../directory/listings';
import { parseAccount } from '../shared/accounts';

const MEMBERSHIPS_PER_TRANSACTION = 200;

/** Copies a user's current name and photo to the memberships of the user's peers. */
export function refreshPeerProfile(firestore: Firestore, userId: string): Promise<void> {
  return copyToMemberships(
    firestore.doc(`users/${userId}`),
    firestore.collection('memberships').where('peer.userId', '==', userId),
    (snapshot) => {
      const account = parseAccount(snapshot);
      return account && { peer: toPublicProfile(userId, account) };
    },
  );
}

/** Copies a listing's current display fields to the memberships of its seekers. */
export function refreshBusinessProfile(firestore: Firestore, providerId: string): Promise<void> {
  return copyToMemberships(
    firestore.doc(`providerListings/${providerId}`),
    firestore
      .collection('memberships')
      .where('peer.userId', '==', providerId)
      .where('providerId', '==', providerId),
    (snapshot) => {
      const listing = parseListing(snapshot);
      return listing && { business: toBusinessProfile(listing) };
    },
  );
}

/** Each transaction locks `sourceRef`, so a late trigger cannot write an outdated value. */
async function copyToMemberships(
  sourceRef: DocumentReference,
  memberships: Query,
  selectFields: (source: DocumentSnapshot) => object | null,
): Promise<void> {
  const { docs } = await memberships.select().get();
  for (const batch of chunk(docs, MEMBERSHIPS_PER_TRANSACTION)) {
    await sourceRef.firestore.runTransaction(async (transaction) => {
      const fields = selectFields(await transaction.get(sourceRef));
      if (fields === null) return;
      for (const { ref } of batch) {
        transaction.update(ref, { ...fields, updatedAt: FieldValue.serverTimestamp() });
      }
    });
  }
}
