import { type CallLog, callLogSchema, LIVE_CALL_STATES } from '@domain/call';
import {
  type CallEvent,
  type CallTransition,
  createCallEntry,
  getCallEntryId,
  getCallTransition,
} from '@domain/call-state';
import { AppError } from '@domain/errors';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Query,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import type { BackendContext } from '../shared/context';

export function getCallRef(firestore: Firestore, callId: string): DocumentReference {
  return firestore.doc(`callLogs/${callId}`);
}

export function queryLiveCalls(firestore: Firestore, userId: string): Query {
  return firestore
    .collection('callLogs')
    .where('memberIds', 'array-contains', userId)
    .where('state', 'in', LIVE_CALL_STATES);
}

export function parseCall(snapshot: DocumentSnapshot): CallLog {
  return callLogSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Throws one error for a missing call and for a call between other users. */
export function parseOwnCall(snapshot: DocumentSnapshot, userId: string): CallLog {
  const call = snapshot.exists ? parseCall(snapshot) : null;
  if (!call?.memberIds.includes(userId)) {
    throw new AppError('not-found', `User ${userId} has no call with callId ${snapshot.id}`);
  }
  return call;
}

/**
 * Applies `event` to a call that `transaction` has read. A terminal state and the thread's entry
 * commit together, so each call has exactly one entry.
 */
export function applyCallEvent(
  { firestore, getNowMs }: BackendContext,
  transaction: Transaction,
  call: CallLog,
  event: CallEvent,
): CallTransition | null {
  const nowMs = getNowMs();
  const transition = getCallTransition(call, event, nowMs);
  if (transition === null) return null;

  const callRef = getCallRef(firestore, call.id);
  const now = Timestamp.fromMillis(nowMs);
  const { state, endReason } = transition;
  if (transition.state === 'active') {
    transaction.update(callRef, { state, answeredAt: now });
  } else {
    transaction.update(callRef, { state, endReason, endedAt: now, caller: null });
    transaction.create(firestore.doc(`messages/${getCallEntryId(call.id)}`), {
      ...createCallEntry(transition),
      conversationId: call.conversationId,
      memberIds: call.memberIds,
      senderId: call.callerId,
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  return transition;
}

/** Ends a call that the app of `userId` left without `endCall`. */
export function endAbandonedCall(
  context: BackendContext,
  transaction: Transaction,
  call: CallLog,
  userId: string,
): void {
  applyCallEvent(context, transaction, call, {
    type: 'end',
    userId,
    reason: 'connection-lost',
    durationSeconds: null,
  });
}
