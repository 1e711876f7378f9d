import { randomInt } from 'node:crypto';

import {
  CODE_LENGTH,
  CODE_RESEND_INTERVAL_MS,
  CODE_TTL_MS,
  MAX_CODE_ATTEMPTS,
  MAX_CODE_REQUESTS_PER_HOUR,
} from '@domain/auth';
import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import type { Language } from '@domain/language';
import { HOUR_MS, SECOND_MS } from '@domain/time';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { BackendContext } from '../shared/context';
import {
  getVerificationRef,
  hashCode,
  parsePhone,
  type VerificationRecord,
} from './verification-record';

const SMS_TEMPLATES: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your Dekat code. Don't share it with anyone.`,
  ms: (code) => `${code} ialah kod Dekat anda. Jangan kongsikannya dengan sesiapa.`,
  zh: (code) => `${code} 是你的 Dekat 验证码，请勿告诉他人。`,
  id: (code) => `${code} adalah kode Dekat Anda. Jangan berikan kepada siapa pun.`,
};

export async function requestCode(
  context: BackendContext,
  input: ParsedCallableInput<'requestCode'>,
): Promise<CallableOutput<'requestCode'>> {
  const phone = parsePhone(input.phone);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const recordRef = getVerificationRef(context, phone);

  const resendAfterSeconds = await context.firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    const nowMs = context.getNowMs();
    const earlierTimesMs = record?.requestTimesMs.filter((ms) => ms > nowMs - HOUR_MS) ?? [];
    const retryAfterSeconds = computeWaitSeconds(earlierTimesMs, nowMs);
    if (retryAfterSeconds > 0) {
      throw new AppError('rate-limited', `The next code is allowed in ${retryAfterSeconds} s`, {
        retryAfterSeconds,
        hasUsableCode: record !== undefined && isCodeUsable(record, nowMs),
      });
    }
    const requestTimesMs = [...earlierTimesMs, nowMs];
    transaction.set(recordRef, {
      codeHash: hashCode(context, phone, code),
      codeExpiresAtMs: nowMs + CODE_TTL_MS,
      usedByAttemptId: null,
      hasSendFailed: false,
      failedAttemptCount: 0,
      requestTimesMs,
      language: input.language,
      expiresAt: Timestamp.fromMillis(nowMs + HOUR_MS),
    });
    return computeWaitSeconds(requestTimesMs, nowMs);
  });

  try {
    await context.gateways.sms.send({ to: phone, text: SMS_TEMPLATES[input.language](code) });
  } catch (error) {
    logger.error('SmsGateway.send failed', error);
    await recordRef.update({ hasSendFailed: true });
    // The request still counts, because a gateway that timed out may have sent the SMS.
    throw new AppError('sms-failed', 'SmsGateway.send failed', {
      retryAfterSeconds: resendAfterSeconds,
    });
  }
  return { resendAfterSeconds };
}

function isCodeUsable(record: VerificationRecord, nowMs: number): boolean {
  return (
    !record.hasSendFailed &&
    record.usedByAttemptId === null &&
    record.failedAttemptCount < MAX_CODE_ATTEMPTS &&
    record.codeExpiresAtMs > nowMs
  );
}

/** Returns the time until both the resend interval and the hourly limit allow a request. */
function computeWaitSeconds(requestTimesMs: number[], nowMs: number): number {
  const intervalEndMs = (requestTimesMs.at(-1) ?? -Infinity) + CODE_RESEND_INTERVAL_MS;
  const hourEndMs = (requestTimesMs.at(-MAX_CODE_REQUESTS_PER_HOUR) ?? -Infinity) + HOUR_MS;
  return Math.ceil((Math.max(nowMs, intervalEndMs, hourEndMs) - nowMs) / SECOND_MS);
}
