import type { CallableOutput, ParsedCallableInput } from '@domain/callables';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { applyCallEvent, getCallRef, parseOwnCall } from './call-logs';

/** Checks no block, because a party must be able to leave a call with a user that they blocked. */
export async function endCall(
  context: BackendContext,
  { callId, reason, durationSeconds, answerId }: ParsedCallableInput<'endCall'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'endCall'>> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCallRef(firestore, callId));
    const call = parseOwnCall(snapshot, userId);
    const isAnsweredElsewhere =
      call.state === 'active' && answerId !== null && answerId !== snapshot.get('answerId');
    if (isAnsweredElsewhere) return;
    applyCallEvent(context, transaction, call, { type: 'end', userId, reason, durationSeconds });
  });
  return {};
}
