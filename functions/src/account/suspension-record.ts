import type { AbuseReason } from '@domain/abuse-reason';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { BackendContext } from '../shared/context';
import { computeHmac } from '../shared/hash';

/**
 * `suspendedPhones/{keyed hash of the number}`. It holds the suspension of a number that has no
 * account. The number's next account takes it over.
 */
interface SuspensionRecord {
  reason: AbuseReason;
}

export function getSuspensionRef(
  { firestore, secrets }: BackendContext,
  phone: string,
): DocumentReference<SuspensionRecord> {
  const keyedPhoneHash = computeHmac(secrets.getCodeHashKey(), `suspension:${phone}`);
  return getSuspensionRefByHash(firestore, keyedPhoneHash);
}

export function getSuspensionRefByHash(
  firestore: Firestore,
  keyedPhoneHash: string,
): DocumentReference<SuspensionRecord> {
  return firestore.doc(`suspendedPhones/${keyedPhoneHash}`) as DocumentReference<SuspensionRecord>;
}
