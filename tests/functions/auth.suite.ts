import {
  CODE_RESEND_INTERVAL_MS,
  CODE_TTL_MS,
  extractVerificationCode,
  MAX_CODE_ATTEMPTS,
  MAX_CODE_REQUESTS_PER_HOUR,
} from '@domain/auth';
import { HOUR_MS } from '@domain/time';
import {
  countFulfilled,
  createHandlerContext,
  createIsolatedContext,
} from '@tests/support/handler-context';

import { createUser } from '../../dev/seed/factories';
import { requestCode } from '../../functions/src/auth/request-code';
import { getVerificationRef } from '../../functions/src/auth/verification-record';
import { verifyCode } from '../../functions/src/auth/verify-code';
import { suspendAccount } from '../../functions/src/safety/moderation';
import { computeSha256 } from '../../functions/src/shared/hash';

const PHONE = '+60123456789';

function createAuthFixture(context = createHandlerContext()) {
  const sendSms = jest.fn();
  context.gateways.sms = { send: sendSms };
  const getCode = () => extractVerificationCode(sendSms.mock.lastCall[0].text);
  return {
    context,
    sendSms,
    getCode,
    sendCode: (fields = {}) => requestCode(context, { phone: PHONE, language: 'en', ...fields }),
    submitCode: (fields = {}) => verifyCode(context, { phone: PHONE, code: getCode(), ...fields }),
    submitWrongCode: () =>
      verifyCode(context, { phone: PHONE, code: getCode() === '000000' ? '000001' : '000000' }),
  };
}

async function exhaustHourlyLimit({ context, sendCode }) {
  for (let index = 0; index < MAX_CODE_REQUESTS_PER_HOUR; index += 1) {
    await sendCode();
    context.advanceClock(CODE_RESEND_INTERVAL_MS);
  }
}

describe('requestCode', () => {
  test('sends a six-digit code to the normalized number', async () => {
    const { sendCode, sendSms } = createAuthFixture();

    await sendCode({ phone: '＋60 012-345 6789' });

    expect(sendSms).toHaveBeenCalledWith({ to: PHONE, text: expect.stringMatching(/^\d{6} /) });
  });

  test.each([
    ['ms', 'ialah kod Dekat'],
    ['zh', '验证码'],
    ['id', 'adalah kode Dekat'],
  ])('writes the SMS in language "%s"', async (language, expectedText) => {
    const { sendCode, sendSms } = createAuthFixture();

    await sendCode({ language });

    expect(sendSms.mock.lastCall[0].text).toContain(expectedText);
  });

  test('rejects an invalid number', async () => {
    await expect(createAuthFixture().sendCode({ phone: '+60123' })).rejects.toMatchObject({
      code: 'invalid-phone',
    });
  });

  test('stores a hash that only the key can reproduce', async () => {
    const { context, sendCode, getCode } = createAuthFixture();
    await sendCode();
    const record = (await getVerificationRef(context, PHONE).get()).data();
    const otherKeyContext = { ...context, secrets: { getCodeHashKey: () => 'other-key' } };
    await getVerificationRef(otherKeyContext, PHONE).set(record);

    const verification = verifyCode(otherKeyContext, { phone: PHONE, code: getCode() });

    await expect(verification).rejects.toMatchObject({ code: 'wrong-code' });
  });

  test('refuses a resend within 30 seconds, with the seconds remaining', async () => {
    const { context, sendCode } = createAuthFixture();
    await sendCode();
    context.advanceClock(6_000);

    await expect(sendCode()).rejects.toMatchObject({
      code: 'rate-limited',
      details: { retryAfterSeconds: 24 },
    });
  });

  test('refuses the sixth request in an hour, with the seconds remaining', async () => {
    const fixture = createAuthFixture();
    await exhaustHourlyLimit(fixture);

    await expect(fixture.sendCode()).rejects.toMatchObject({
      details: { retryAfterSeconds: 3_450 },
    });
  });

  test('allows a request again after an hour', async () => {
    const fixture = createAuthFixture();
    await exhaustHourlyLimit(fixture);
    fixture.context.advanceClock(HOUR_MS);

    await expect(fixture.sendCode()).resolves.toEqual({ resendAfterSeconds: 30 });
  });

  test.concurrent('sends one SMS for parallel requests', async () => {
    const { sendCode, sendSms } = createAuthFixture(createIsolatedContext());

    await Promise.allSettled(Array.from({ length: 6 }, () => sendCode()));

    expect(sendSms).toHaveBeenCalledTimes(1);
  });

  test('reports no usable code after a failed SMS', async () => {
    const { sendCode, sendSms } = createAuthFixture();
    sendSms.mockRejectedValue(new Error('Webhook timeout'));
    await sendCode().catch(() => {});

    await expect(sendCode()).rejects.toMatchObject({ details: { hasUsableCode: false } });
  });

  test('reports a gateway failure as "sms-failed"', async () => {
    const { sendCode, sendSms } = createAuthFixture();
    sendSms.mockRejectedValue(new Error('Webhook timeout'));

    await expect(sendCode()).rejects.toMatchObject({ code: 'sms-failed' });
  });
});

describe('verifyCode', () => {
  test('creates a user with a phoneHash and no displayName', async () => {
    const { context, sendCode, submitCode } = createAuthFixture();
    await sendCode();

    const { userId } = await submitCode();

    const user = await context.firestore.doc(`users/${userId}`).get();
    expect(user.data()).toMatchObject({ phoneHash: computeSha256(PHONE), displayName: null });
  });

  test('returns the same user for a returning number', async () => {
    const { context, sendCode, submitCode } = createAuthFixture();
    await sendCode();
    const { userId } = await submitCode();
    context.advanceClock(CODE_RESEND_INTERVAL_MS);
    await sendCode();

    await expect(submitCode()).resolves.toMatchObject({ userId });
  });

  test('signs in a suspended user, who can then delete the account', async () => {
    const { context, sendCode, submitCode } = createAuthFixture();
    const { userId } = await createUser(context, { displayName: 'Hafiz', phone: PHONE });
    await suspendAccount(context.firestore, userId, 'spam');
    await sendCode();

    await expect(submitCode()).resolves.toMatchObject({
      customToken: expect.any(String),
      account: { status: 'suspended', suspensionReason: 'spam' },
    });
  });

  test('rejects a wrong code with the remaining attempts', async () => {
    const { sendCode, submitWrongCode } = createAuthFixture();
    await sendCode();

    await expect(submitWrongCode()).rejects.toMatchObject({
      code: 'wrong-code',
      details: { remainingAttempts: 4 },
    });
  });

  test('rejects the right code after five wrong ones', async () => {
    const { sendCode, submitCode, submitWrongCode } = createAuthFixture();
    await sendCode();
    for (let index = 0; index < MAX_CODE_ATTEMPTS; index += 1)
      await submitWrongCode().catch(() => {});

    await expect(submitCode()).rejects.toMatchObject({ code: 'too-many-attempts' });
  });

  test.concurrent('counts each of several parallel wrong attempts', async () => {
    const { sendCode, submitWrongCode } = createAuthFixture(createIsolatedContext());
    await sendCode();

    const results = await Promise.allSettled(Array.from({ length: 3 }, submitWrongCode));

    expect(results.map(({ reason }) => reason.details.remainingAttempts).sort()).toEqual([2, 3, 4]);
  });

  test.concurrent('accepts a code once under parallel requests', async () => {
    const { sendCode, submitCode } = createAuthFixture(createIsolatedContext());
    await sendCode();

    expect(
      countFulfilled(await Promise.allSettled([submitCode(), submitCode(), submitCode()])),
    ).toBe(1);
  });

  test('accepts a retry of the attempt that used the code', async () => {
    const { sendCode, submitCode } = createAuthFixture();
    await sendCode();
    const { userId } = await submitCode({ attemptId: 'first-attempt' });

    await expect(submitCode({ attemptId: 'first-attempt' })).resolves.toMatchObject({ userId });
  });

  test('rejects a code after ten minutes', async () => {
    const { context, sendCode, submitCode } = createAuthFixture();
    await sendCode();
    context.advanceClock(CODE_TTL_MS);

    await expect(submitCode()).rejects.toMatchObject({ code: 'code-expired' });
  });
});
