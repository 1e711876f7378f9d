import { extractVerificationCode } from '@domain/auth';
import { waitForInitialSync } from '@tests/support/wait-for-initial-sync';

import { fetchSmsInbox } from '../../dev/fakes/sms/sms.gateway';
import { getVerificationRef } from '../../functions/src/auth/verification-record';
import type { BackendContext } from '../../functions/src/shared/context';
import type { Device } from './device';

export async function readLatestCode(phone: string) {
  const sms = (await fetchSmsInbox()).findLast(({ to }) => to === phone);
  return extractVerificationCode(sms!.text);
}

export function createWrongCode(code: string) {
  return code === '481907' ? '481908' : '481907';
}

/** Submits `phone` on the Welcome screen, and returns the code from the SMS. */
export async function requestCode({ page, t, getButton }: Device, phone: string) {
  await page.getByRole('textbox', { name: t('auth.phoneLabel') }).fill(phone);
  await getButton(t('auth.sendCode')).click();
  await page.getByRole('heading', { name: t('auth.codeTitle') }).waitFor();
  return readLatestCode(phone);
}

export function enterCode({ page, t }: Device, code: string) {
  return page.getByRole('textbox', { name: t('auth.codeLabel') }).fill(code);
}

export async function submitSignIn(device: Device, backend: BackendContext, phone: string) {
  // Without its record, a number can sign in on a second device within the resend interval.
  await getVerificationRef(backend, phone).delete();
  await enterCode(device, await requestCode(device, phone));
  await device.page.getByRole('tab', { name: device.t('common.chatsTab') }).waitFor();
}

export async function signIn(device: Device, backend: BackendContext, phone: string) {
  await submitSignIn(device, backend, phone);
  await waitForInitialSync((sql) =>
    device.page.evaluate(
      (query) => window.previewDatabase.getAllAsync<{ name: string }>(query, []),
      sql,
    ),
  );
}
