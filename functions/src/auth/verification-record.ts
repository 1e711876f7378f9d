import { AppError } from '@domain/errors';
import type { Language } from '@domain/language';
import { normalizePhoneNumber } from '@domain/phone';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { BackendContext } from '../shared/context';
import { computeHmac } from '../shared/hash';

/** `verificationCodes/{keyed hash of the number}`. It holds neither the number nor the code. */
export interface VerificationRecord {
  codeHash: string;
  /** Null until the code has been used. */
  usedByAttemptId: string | null;
  hasSendFailed: boolean;
  codeExpiresAtMs: number;
  failedAttemptCount: number;
  /** The times of the requests of the last hour, oldest first. */
  requestTimesMs: number[];
  language: Language;
  /** The TTL policy deletes the record after this time. */
  expiresAt: Timestamp;
}

export function parsePhone(input: string): string {
  const phone = normalizePhoneNumber(input);
  if (phone === null) throw new AppError('invalid-phone', 'phone is not a valid E.164 number');
  return phone;
}

export function getVerificationRef(
  { firestore, secrets }: BackendContext,
  phone: string,
): DocumentReference<VerificationRecord> {
  const recordId = computeHmac(secrets.getCodeHashKey(), phone);
  return firestore.doc(`verificationCodes/${recordId}`) as DocumentReference<VerificationRecord>;
}

/** A six-digit code has only a million values, so an unkeyed hash could be reversed by search. */
export function hashCode({ secrets }: BackendContext, phone: string, code: string): string {
  return computeHmac(secrets.getCodeHashKey(), `${phone}:${code}`);
}
