// The operations of scripts/moderate.ts. They run with the operator's credentials.
import { type AbuseReason, abuseReasonSchema } from '@domain/abuse-reason';
import { normalizePhoneNumber } from '@domain/phone';
import { timestampSchema, userIdSchema } from '@domain/schemas';
import { toDate } from '@domain/time';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getSuspensionRefByHash } from '../account/suspension-record';
import { removeListing } from '../provider/remove-listing';
import { findUserByPhone, getAccount, parseAccount } from '../shared/accounts';

const abuseReportSchema = z.object({
  createdAt: timestampSchema.transform(toDate),
  reason: abuseReasonSchema,
  reporterId: userIdSchema,
  /** A ReportTarget. It has the reported account's `userId` for every kind. */
  target: z.looseObject({ kind: z.string(), userId: userIdSchema }),
  excerpts: z.array(z.string()),
});
export type AbuseReport = z.infer<typeof abuseReportSchema>;

/** Lists reports, newest first. */
export async function listReports(firestore: Firestore, maxCount: number): Promise<AbuseReport[]> {
  const reports = firestore.collection('abuseReports').orderBy('createdAt', 'desc').limit(maxCount);
  return (await reports.get()).docs.map((report) => abuseReportSchema.parse(report.data()));
}

/** `identifier` is a user id, or a phone number with its country code. */
export async function resolveUserId(firestore: Firestore, identifier: string): Promise<string> {
  const phone = normalizePhoneNumber(identifier);
  if (phone !== null) {
    const user = await findUserByPhone(firestore, phone);
    if (user === null) throw new Error('No account has this phone number');
    return user.id;
  }
  const userId = userIdSchema.safeParse(identifier.trim()).data;
  if (userId === undefined || !(await firestore.doc(`users/${userId}`).get()).exists) {
    throw new Error('account must be an existing user id, or a phone number that starts with "+"');
  }
  return userId;
}

/**
 * Resolves to the id of the suspended account. If `userId` is deleted, that is the current account
 * of the same number, or null if the suspension waits for the number's next account.
 */
export async function suspendAccount(
  firestore: Firestore,
  userId: string,
  reason: AbuseReason,
): Promise<string | null> {
  const isDeleted = (await getAccount(firestore, userId))?.status === 'deleted';
  if (isDeleted) return suspendReportedNumber(firestore, userId, reason);

  // The status changes first, so that the owner cannot publish again in between.
  await updateAccount(firestore, userId, { status: 'suspended', suspensionReason: reason });
  await removeListing({ firestore }, userId);
  return userId;
}

async function suspendReportedNumber(
  firestore: Firestore,
  deletedUserId: string,
  reason: AbuseReason,
): Promise<string | null> {
  const reports = firestore.collection('abuseReports').where('target.userId', '==', deletedUserId);
  const keyedPhoneHash = (await reports.select('keyedPhoneHash').get()).docs
    .map((report): unknown => report.get('keyedPhoneHash'))
    .find((hash) => typeof hash === 'string');
  if (keyedPhoneHash === undefined) {
    throw new Error(`The account of userId ${deletedUserId} is deleted and has no earlier report`);
  }

  const users = firestore.collection('users').where('keyedPhoneHash', '==', keyedPhoneHash);
  const currentUser = await firestore.runTransaction(async (transaction) => {
    const [user] = (await transaction.get(users.limit(1))).docs;
    if (!user) transaction.set(getSuspensionRefByHash(firestore, keyedPhoneHash), { reason });
    return user;
  });
  return currentUser ? suspendAccount(firestore, currentUser.id, reason) : null;
}

/** The provider profile stays unpublished until its owner publishes it again. */
export function restoreAccount(firestore: Firestore, userId: string): Promise<void> {
  const changes = { status: 'active', suspensionReason: FieldValue.delete() };
  return updateAccount(firestore, userId, changes);
}

/** The deployed trigger performs the deletion, because only it has the gateways and the secrets. */
export function requestDeletion(firestore: Firestore, userId: string): Promise<void> {
  return updateAccount(firestore, userId, { isDeletionPending: true });
}

function updateAccount(
  firestore: Firestore,
  userId: string,
  changes: Record<string, unknown>,
): Promise<void> {
  const userRef = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    if (parseAccount(await transaction.get(userRef))?.status === 'deleted') {
      throw new Error(`The account of userId ${userId} is deleted`);
    }
    transaction.update(userRef, changes);
  });
}
