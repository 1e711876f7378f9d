import type { Language } from '@domain/language';
import { type Account, accountSchema } from '@domain/user';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getSuspensionRef } from '../account/suspension-record';
import { findUserByPhone } from '../shared/accounts';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { computeSha256 } from '../shared/hash';

export async function findOrCreateUser(
  context: BackendContext,
  transaction: Transaction,
  phone: string,
  language: Language,
): Promise<AuthenticatedUser> {
  // The caller holds the lock on this number's verification record, so this query needs no lock.
  const existingUser = await findUserByPhone(context.firestore, phone);
  if (existingUser) {
    return { userId: existingUser.id, account: accountSchema.parse(existingUser.data()) };
  }

  const suspensionRef = getSuspensionRef(context, phone);
  const suspension = (await transaction.get(suspensionRef)).data();
  if (suspension) transaction.delete(suspensionRef);

  const userRef = context.firestore.collection('users').doc();
  const account: Account = {
    phone,
    displayName: null,
    photoPath: null,
    language,
    notificationsEnabled: true,
    status: suspension ? 'suspended' : 'active',
    ...(suspension && { suspensionReason: suspension.reason }),
  };
  transaction.create(userRef, {
    ...account,
    phoneHash: computeSha256(phone),
    keyedPhoneHash: suspensionRef.id,
    createdAt: FieldValue.serverTimestamp(),
    deletedAt: null,
  });
  return { userId: userRef.id, account };
}
