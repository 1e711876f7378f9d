import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import {
  type BusinessProfile,
  getConversationId,
  getMemberIds,
  toBusinessProfile,
} from '@domain/conversation';
import { AppError } from '@domain/errors';
import { toPublicProfile } from '@domain/user';
import { FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { getListing } from '../directory/listings';
import { parseAccount } from '../shared/accounts';
import { hasBlockBetween } from '../shared/blocks';
import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { getMembershipRef } from './membership-ref';

const EPOCH = new Timestamp(0, 0);

export async function openConversation(
  { firestore }: BackendContext,
  { peerId, providerId }: ParsedCallableInput<'openConversation'>,
  { userId, account }: Caller,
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

    const peerAccount = parseAccount(await transaction.get(firestore.doc(`users/${peerId}`)));
    if (peerAccount?.status !== 'active') throw createPeerError(peerId);
    const business = await getPeerBusiness(firestore, peerId, providerId);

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
      peer: toPublicProfile(userId, account),
      business: null,
    });
  });
  return { conversationId };
}

async function getPeerBusiness(
  firestore: Firestore,
  peerId: string,
  providerId: string | null,
): Promise<BusinessProfile | null> {
  if (providerId === null) return null;
  if (providerId !== peerId) {
    throw new AppError('invalid-input', `providerId must equal peerId, received ${providerId}`);
  }
  const listing = await getListing(firestore, providerId);
  if (listing === null) throw createPeerError(peerId);
  return toBusinessProfile(listing);
}

/** One error covers every cause, so that the caller cannot detect a block. */
function createPeerError(peerId: string): AppError {
  return new AppError('recipient-unavailable', `peerId ${peerId} cannot receive messages`);
}
