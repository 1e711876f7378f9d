import type { AbuseReason } from '@domain/abuse-reason';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { BackendContext } from '../shared/context';
import { computeHmac } from '../shared/hash';

/**
 * `suspendedPhones/{keyed hash of the number}`. It exists from the deletion of a suspended account
 * until the number starts its next account, which takes over the suspension.
 */
interface SuspensionRecord {
  reason: AbuseReason;
}

export function getSuspensionRef(
  { firestore, secrets }: BackendContext,
  phone: string,
): DocumentReference<SuspensionRecord> {
  const recordId = computeHmac(secrets.getCodeHashKey(), `suspension:${phone}`);
  return firestore.doc(`suspendedPhones/${recordId}`) as DocumentReference<SuspensionRecord>;
}
