import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import {
  type BusinessProfile,
  getConversationId,
  getMemberIds,
  toBusinessProfile,
} from '@domain/conversation';
import { AppError } from '@domain/errors';
import { toPublicProfile } from '@domain/user';
import { FieldValue, type Firestore, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { parseListing } from '../directory/listings';
import { assertAccountActive, parseAccount } from '../shared/accounts';
import { hasBlockBetween } from '../shared/blocks';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { getMembershipRef } from './membership-ref';

const EPOCH = new Timestamp(0, 0);

export async function openConversation(
  { firestore }: BackendContext,
  { peerId, providerId }: ParsedCallableInput<'openConversation'>,
  { userId, account }: AuthenticatedUser,
): Promise<CallableOutput<'openConversation'>> {
  if (peerId === userId) throw new AppError('message-to-self', "peerId is the caller's user id");
  if (account.displayName === null) {
    throw new AppError('permission-denied', 'The caller has no displayName');
  }
  if (await hasBlockBetween(firestore, userId, peerId)) throw createPeerError(peerId);

  const conversationId = getConversationId(userId, peerId, providerId);
  const conversationRef = firestore.doc(`conversations/${conversationId}`);

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(conversationRef)).exists) return;

    // The locks keep a concurrent change or deletion from leaving an outdated name in a membership.
    const ownAccount = parseAccount(await transaction.get(firestore.doc(`users/${userId}`)));
    assertAccountActive(ownAccount);
    const peerAccount = parseAccount(await transaction.get(firestore.doc(`users/${peerId}`)));
    if (peerAccount?.status !== 'active') throw createPeerError(peerId);
    const business = await getPeerBusiness(firestore, transaction, peerId, providerId);

    transaction.create(conversationRef, {
      memberIds: getMemberIds(userId, peerId),
      providerId,
      lastMessageAt: null,
      lastSnippet: null,
      computedAt: EPOCH,
      createdAt: FieldValue.serverTimestamp(),
    });
    const sharedFields = {
      conversationId,
      providerId,
      lastMessage: null,
      unreadCount: 0,
      unreadSince: EPOCH,
      lastDeliveredAt: EPOCH,
      lastReadAt: EPOCH,
      peerLastDeliveredAt: EPOCH,
      peerLastReadAt: EPOCH,
      isMuted: false,
      pinnedAt: EPOCH,
      clearedAt: EPOCH,
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    };
    transaction.create(getMembershipRef(firestore, conversationId, userId), {
      ...sharedFields,
      userId,
      peer: toPublicProfile(peerId, peerAccount),
      business,
    });
    transaction.create(getMembershipRef(firestore, conversationId, peerId), {
      ...sharedFields,
      userId: peerId,
      peer: toPublicProfile(userId, ownAccount),
      business: null,
    });
  });
  return { conversationId };
}

async function getPeerBusiness(
  firestore: Firestore,
  transaction: Transaction,
  peerId: string,
  providerId: string | null,
): Promise<BusinessProfile | null> {
  if (providerId === null) return null;
  if (providerId !== peerId) {
    throw new AppError('invalid-input', `providerId must equal peerId, received ${providerId}`);
  }
  const listing = parseListing(await transaction.get(firestore.doc(`providerListings/${peerId}`)));
  if (listing === null) throw createPeerError(peerId);
  return toBusinessProfile(listing);
}

/** One error covers every cause, so that the caller cannot detect a block. */
function createPeerError(peerId: string): AppError {
  return new AppError('recipient-unavailable', `peerId ${peerId} cannot receive messages`);
}
