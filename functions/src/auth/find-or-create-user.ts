import type { Language } from '@domain/language';
import { type Account, accountSchema } from '@domain/user';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { computeSha256 } from '../shared/hash';

export async function findOrCreateUser(
  { firestore }: BackendContext,
  transaction: Transaction,
  phone: string,
  language: Language,
): Promise<Caller> {
  const users = firestore.collection('users');
  const phoneHash = computeSha256(phone);
  // The caller holds the lock on this number's verification record, so this query needs no lock.
  const [existingUser] = (await users.where('phoneHash', '==', phoneHash).limit(1).get()).docs;
  if (existingUser) {
    return { userId: existingUser.id, account: accountSchema.parse(existingUser.data()) };
  }

  const userRef = users.doc();
  const account: Account = {
    phone,
    displayName: null,
    photoPath: null,
    language,
    notificationsEnabled: true,
    status: 'active',
  };
  transaction.create(userRef, {
    ...account,
    phoneHash,
    createdAt: FieldValue.serverTimestamp(),
    deletedAt: null,
  });
  return { userId: userRef.id, account };
}
