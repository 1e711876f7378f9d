import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';

import { hasBlockBetween } from '../shared/blocks';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { applyCallEvent, getCallRef, parseOwnCall } from './call-logs';

export function answerCall(
  context: BackendContext,
  { callId, answerId }: ParsedCallableInput<'answerCall'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'answerCall'>> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCallRef(firestore, callId));
    const call = parseOwnCall(snapshot, userId);
    if (call.calleeId !== userId) {
      throw new AppError('permission-denied', `User ${userId} is not the callee of ${callId}`);
    }
    if (await hasBlockBetween(firestore, userId, call.callerId)) {
      throw new AppError('recipient-unavailable', `callerId ${call.callerId} is unavailable`);
    }
    if (call.state === 'active') {
      return { endReason: snapshot.get('answerId') === answerId ? null : 'answered-elsewhere' };
    }
    const { endReason } = applyCallEvent(context, transaction, call, { type: 'answer' }) ?? call;
    if (endReason === null) transaction.update(snapshot.ref, { answerId });
    return { endReason };
  });
}
