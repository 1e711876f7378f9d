import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { applyVisitChange, isChangeApplied, listAllowedActions } from '@domain/visit-state';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { assertPeerAccess } from './peer-access';
import { assertSchedulable, getVisitRef, parseVisit, writeVisitVersion } from './visit-record';

/** Applies `change` only to `expectedVersion`, so that no user agrees to terms they did not see. */
export function changeVisit(
  { firestore, getNowMs }: BackendContext,
  { visitId, expectedVersion, change }: ParsedCallableInput<'changeVisit'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'changeVisit'>> {
  return firestore.runTransaction(async (transaction) => {
    const visit = parseVisit(await transaction.get(getVisitRef(firestore, visitId)));
    if (!visit?.memberIds.includes(userId)) {
      throw new AppError('not-found', `The caller has no visit with visitId ${visitId}`);
    }
    const isProvider = userId === visit.providerId;
    await assertPeerAccess(firestore, transaction, {
      userId,
      peerId: isProvider ? visit.customerId : visit.providerId,
      isEndingVisit: change.action === 'cancel' || change.action === 'decline',
    });

    if (isChangeApplied(visit, { change, expectedVersion }, userId)) return visit;
    if (visit.version !== expectedVersion) {
      throw new AppError(
        'visit-changed',
        `expectedVersion must be ${visit.version}, received ${expectedVersion}`,
      );
    }

    const nowMs = getNowMs();
    if (!listAllowedActions(visit, userId, nowMs).includes(change.action)) {
      throw new AppError('visit-closed', `visitId ${visitId} does not allow "${change.action}"`);
    }
    const nextVisit = applyVisitChange(visit, change, userId);
    if (nextVisit.priceText !== visit.priceText && !isProvider) {
      throw new AppError('permission-denied', 'Only the provider sets priceText');
    }
    if (change.action === 'reschedule') assertSchedulable(change.timeWindow, nowMs);

    writeVisitVersion(firestore, transaction, nextVisit);
    return nextVisit;
  });
}
