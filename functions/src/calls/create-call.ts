import { type CallLog, callLogSchema } from '@domain/call';
import { getRingDeadlineMs } from '@domain/call-state';
import type { ParsedCallableInput } from '@domain/callables';
import { getMemberIds, membershipSchema } from '@domain/conversation';
import { AppError } from '@domain/errors';
import { Timestamp } from 'firebase-admin/firestore';

import { getMembershipRef } from '../chat/membership-ref';
import { openConversation } from '../chat/open-conversation';
import { getAccount } from '../shared/accounts';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { endAbandonedCall, getCallRef, parseCall, parseOwnCall, queryLiveCalls } from './call-logs';

/** Creates a ringing call. Two users who call each other at once get the same call. */
export async function createCall(
  context: BackendContext,
  { callId, peerId, providerId }: ParsedCallableInput<'startCall'>,
  caller: AuthenticatedUser,
): Promise<CallLog> {
  const { firestore, getNowMs } = context;
  const { userId } = caller;
  const callRef = getCallRef(firestore, callId);
  const [storedCall, peerAccount] = await Promise.all([
    callRef.get(),
    getAccount(firestore, peerId),
  ]);
  if (storedCall.exists) return parseOwnCall(storedCall, userId);
  if (peerAccount?.status !== 'active') {
    // The message equals the one for a block, so that the caller cannot detect a block.
    throw new AppError('recipient-unavailable', `peerId ${peerId} cannot receive messages`);
  }

  const { conversationId } = await openConversation(context, { peerId, providerId }, caller);
  const calleeMembership = await getMembershipRef(firestore, conversationId, peerId).get();
  const { peer, business } = membershipSchema.parse(calleeMembership.data());

  return firestore.runTransaction(async (transaction) => {
    // A parallel repeat of this request can have created the call by now.
    const existingCall = await transaction.get(callRef);
    if (existingCall.exists) return parseOwnCall(existingCall, userId);

    const liveCalls = (await transaction.get(queryLiveCalls(firestore, userId))).docs.map(
      parseCall,
    );
    const nowMs = getNowMs();
    const isAnswerable = (call: CallLog): boolean =>
      call.state === 'ringing' && call.calleeId === userId && nowMs < getRingDeadlineMs(call);

    // A user is in one call at a time, so the app that was in an earlier call has abandoned it.
    for (const abandonedCall of liveCalls.filter((call) => !isAnswerable(call))) {
      endAbandonedCall(context, transaction, abandonedCall, userId);
    }

    const peerCall = liveCalls.find((call) => isAnswerable(call) && call.callerId === peerId);
    if (peerCall) return peerCall;

    const fields = {
      conversationId,
      providerId,
      memberIds: getMemberIds(userId, peerId),
      callerId: userId,
      calleeId: peerId,
      caller: { peer, business },
      state: 'ringing',
      endReason: null,
      startedAt: Timestamp.fromMillis(nowMs),
      answeredAt: null,
      endedAt: null,
    };
    transaction.create(callRef, fields);
    return callLogSchema.parse({ ...fields, id: callId });
  });
}
