import { AppError } from '@domain/errors';
import { type TimeWindow, type Visit, visitSchema } from '@domain/visit';
import { createVisitEntry, getVisitEntryId, isSchedulable } from '@domain/visit-state';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

export function getVisitRef(firestore: Firestore, visitId: string): DocumentReference {
  return firestore.doc(`visits/${visitId}`);
}

export function parseVisit(snapshot: DocumentSnapshot): Visit | null {
  return snapshot.exists ? visitSchema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function assertSchedulable(timeWindow: TimeWindow, nowMs: number): void {
  if (!isSchedulable(timeWindow, nowMs)) {
    throw new AppError(
      'visit-time-invalid',
      `timeWindow.startMs must be within a year after ${nowMs}, received ${timeWindow.startMs}`,
    );
  }
}

/**
 * Writes a new version together with its entry in the thread. The message triggers then notify
 * the other member and mark the conversation unread.
 */
export function writeVisitVersion(
  firestore: Firestore,
  transaction: Transaction,
  visit: Visit,
): void {
  const { id, ...fields } = visit;
  const now = FieldValue.serverTimestamp();
  transaction.set(getVisitRef(firestore, id), { ...fields, updatedAt: now });
  transaction.create(firestore.doc(`messages/${getVisitEntryId(visit)}`), {
    ...createVisitEntry(visit),
    conversationId: visit.conversationId,
    memberIds: visit.memberIds,
    senderId: visit.changedBy,
    createdAt: now,
    updatedAt: now,
  });
}
