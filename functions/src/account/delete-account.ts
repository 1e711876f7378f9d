import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import type { Account } from '@domain/user';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { parseAccount } from '../shared/accounts';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { DELETION_STEPS } from './deletion-steps';
import { getSuspensionRef } from './suspension-record';

const ACCOUNT_TOMBSTONE: Account = {
  phone: null,
  displayName: null,
  photoPath: null,
  language: 'en',
  notificationsEnabled: false,
  status: 'deleted',
};

/** Closes the caller's account at once. A trigger then runs `finishDeletion`. */
export async function deleteAccount(
  context: BackendContext,
  _input: ParsedCallableInput<'deleteAccount'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'deleteAccount'>> {
  await writeTombstone(context, userId);
  return {};
}

/** Safe to repeat. `isDeletionPending` stays on the user document until every step has succeeded. */
export async function finishDeletion(context: BackendContext, userId: string): Promise<void> {
  // The operator command sets only isDeletionPending, because it has no access to the hash key.
  await writeTombstone(context, userId);
  for (const runStep of DELETION_STEPS) await runStep(context, userId);
  await context.firestore.doc(`users/${userId}`).update({ isDeletionPending: FieldValue.delete() });
}

/** Finishes the deletions whose trigger has used up its retries. */
export async function finishPendingDeletions(context: BackendContext): Promise<void> {
  const pendingUsers = context.firestore.collection('users').where('isDeletionPending', '==', true);
  for (const { id: userId } of (await pendingUsers.select().get()).docs) {
    try {
      await finishDeletion(context, userId);
    } catch (error) {
      logger.error(`finishDeletion failed for userId ${userId}`, error);
    }
  }
}

/** Replaces the whole user document, so that a field that is added later is removed too. */
function writeTombstone(context: BackendContext, userId: string): Promise<void> {
  const userRef = context.firestore.doc(`users/${userId}`);
  return context.firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(userRef);
    const account = parseAccount(user);
    if (account === null || account.status === 'deleted') return;

    if (account.status === 'suspended' && account.phone !== null) {
      const reason = account.suspensionReason ?? 'other';
      transaction.set(getSuspensionRef(context, account.phone), { reason });
    }
    transaction.set(userRef, {
      ...ACCOUNT_TOMBSTONE,
      createdAt: user.get('createdAt'),
      deletedAt: FieldValue.serverTimestamp(),
      isDeletionPending: true,
    });
  });
}
