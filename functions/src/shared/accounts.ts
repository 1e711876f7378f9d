import { AppError } from '@domain/errors';
import { type Account, accountSchema } from '@domain/user';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { computeSha256 } from './hash';

export function parseAccount(snapshot: DocumentSnapshot): Account | null {
  return snapshot.exists ? accountSchema.parse(snapshot.data()) : null;
}

export async function getAccount(firestore: Firestore, userId: string): Promise<Account | null> {
  return parseAccount(await firestore.doc(`users/${userId}`).get());
}

/** `phone` is an E.164 number. A deleted account has no `phoneHash`, so it never matches. */
export async function findUserByPhone(
  firestore: Firestore,
  phone: string,
): Promise<DocumentSnapshot | null> {
  const users = firestore.collection('users').where('phoneHash', '==', computeSha256(phone));
  return (await users.limit(1).get()).docs[0] ?? null;
}

/** An ID token stays valid for up to an hour after its account is suspended or deleted. */
export function assertAccountActive(account: Account | null): asserts account is Account {
  if (account?.status !== 'active') {
    throw new AppError('account-inactive', `Account status is ${account?.status ?? 'missing'}`);
  }
}
