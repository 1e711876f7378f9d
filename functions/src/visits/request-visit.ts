import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { getMemberIds, membershipSchema } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { Visit } from '@domain/visit';

import { getMembershipRef } from '../chat/membership-ref';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { assertPeerAccess } from './peer-access';
import { assertSchedulable, getVisitRef, parseVisit, writeVisitVersion } from './visit-record';

/** Either member of an enquiry can request a visit. A repeat returns the stored visit. */
export async function requestVisit(
  { firestore, getNowMs }: BackendContext,
  { visitId, conversationId, details }: ParsedCallableInput<'requestVisit'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'requestVisit'>> {
  const membership = await getMembershipRef(firestore, conversationId, userId).get();
  if (!membership.exists) {
    throw new AppError('not-found', `The caller has no conversation ${conversationId}`);
  }
  const { peer, providerId } = membershipSchema.parse(membership.data());
  const peerId = peer.userId;
  if (providerId === null) {
    throw new AppError('invalid-input', `conversationId ${conversationId} is not an enquiry`);
  }
  if (details.priceText !== '' && userId !== providerId) {
    throw new AppError('permission-denied', 'Only the provider sets priceText');
  }

  return firestore.runTransaction(async (transaction) => {
    await assertPeerAccess(firestore, transaction, { userId, peerId, isEndingVisit: false });
    const storedVisit = parseVisit(await transaction.get(getVisitRef(firestore, visitId)));
    if (storedVisit?.conversationId === conversationId) return storedVisit;
    if (storedVisit) throw new AppError('invalid-input', `visitId ${visitId} is already in use`);
    assertSchedulable(details.timeWindow, getNowMs());

    const visit: Visit = {
      ...details,
      id: visitId,
      conversationId,
      memberIds: getMemberIds(userId, peerId),
      providerId,
      customerId: userId === providerId ? peerId : userId,
      status: 'requested',
      changedBy: userId,
      version: 1,
    };
    writeVisitVersion(firestore, transaction, visit);
    return visit;
  });
}
