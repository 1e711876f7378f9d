import { randomUUID, timingSafeEqual } from 'node:crypto';

import { MAX_CODE_ATTEMPTS } from '@domain/auth';
import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';

import type { BackendContext } from '../shared/context';
import { awaitUpstream } from '../shared/upstream-error';
import { findOrCreateUser } from './find-or-create-user';
import { getVerificationRef, hashCode, parsePhone } from './verification-record';

export async function verifyCode(
  context: BackendContext,
  input: ParsedCallableInput<'verifyCode'>,
): Promise<CallableOutput<'verifyCode'>> {
  const phone = parsePhone(input.phone);
  const recordRef = getVerificationRef(context, phone);
  const submittedHash = hashCode(context, phone, input.code);
  const attemptId = input.attemptId ?? randomUUID();

  const result = await context.firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    const isUsedByOtherAttempt = (record?.usedByAttemptId ?? attemptId) !== attemptId;
    if (!record || record.codeExpiresAtMs <= context.getNowMs() || isUsedByOtherAttempt) {
      throw new AppError('code-expired', 'phone has no unused, unexpired code');
    }
    if (record.failedAttemptCount >= MAX_CODE_ATTEMPTS) throw createWrongCodeError(0);

    if (!timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(submittedHash))) {
      const failedAttemptCount = record.failedAttemptCount + 1;
      transaction.update(recordRef, { failedAttemptCount });
      // Throwing here would roll back failedAttemptCount.
      return createWrongCodeError(MAX_CODE_ATTEMPTS - failedAttemptCount);
    }
    const user = await findOrCreateUser(context, transaction, phone, record.language);
    transaction.update(recordRef, { usedByAttemptId: attemptId });
    return user;
  });
  if (result instanceof AppError) throw result;

  // A suspended user also signs in, to read the reason or to delete the account.
  const tokenRequest = context.auth.createCustomToken(result.userId);
  return { ...result, customToken: await awaitUpstream('createCustomToken', tokenRequest) };
}

function createWrongCodeError(remainingAttempts: number): AppError {
  return remainingAttempts === 0
    ? new AppError('too-many-attempts', `code was wrong ${MAX_CODE_ATTEMPTS} times`)
    : new AppError('wrong-code', 'code does not match', { remainingAttempts });
}
