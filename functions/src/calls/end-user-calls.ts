import type { BackendContext } from '../shared/context';
import { endAbandonedCall, parseCall, queryLiveCalls } from './call-logs';

/** Ends the ringing and active calls of `userId`, whose logs hold the caller's name and photo. */
export function endUserCalls(context: BackendContext, userId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryLiveCalls(context.firestore, userId));
    for (const call of docs.map(parseCall)) endAbandonedCall(context, transaction, call, userId);
  });
}
