import { createRandomPhone } from '../../dev/seed/factories';
import { LANGUAGE_NAMES } from '../../src/i18n/language-names';
import { expect, test } from '../support/fixtures';
import { createWrongCode, enterCode, requestCode } from '../support/sign-in';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

test('welcome', async ({ openDevice, language }) => {
  const device = await openDevice();
  const { page, t, getButton } = device;
  await expect(getButton(t('auth.sendCode'))).toBeVisible();
  await captureScreen(device, 'welcome-empty');
  await page.getByRole('textbox').fill('123456789');
  await captureScreen(device, 'welcome');

  const scrollToForm = () => getButton(t('auth.sendCode')).scrollIntoViewIfNeeded();
  const codeRequests = await stallRequests(device, /\/requestCode$/);
  await page.getByRole('textbox').fill('01123456789');
  await getButton(t('auth.sendCode')).click();
  await captureScreen(device, 'welcome-sending', scrollToForm);
  codeRequests.abortRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'welcome-offline', scrollToForm);

  await page.getByRole('textbox').fill('1234');
  await getButton(t('auth.sendCode')).click();
  await captureScreen(device, 'welcome-invalid', scrollToForm);

  await getButton(LANGUAGE_NAMES[language]).click();
  await captureScreen(device, 'welcome-language');
  await page.getByRole('radio', { checked: true }).click();

  await getButton(t('auth.countryCode', { callingCode: '+60' })).click();
  await captureScreen(device, 'country');
  await page.getByRole('radio', { checked: true }).hover();
  await captureScreen(device, 'country-end', () => page.mouse.wheel(0, 20_000));
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(device, 'country-empty');
});

test('code and profile setup', async ({ openDevice }) => {
  const device = await openDevice();
  const { page, t, getButton } = device;
  const code = await requestCode(device, createRandomPhone());
  await enterCode(device, '481');
  await captureScreen(device, 'code');

  await enterCode(device, createWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'code-wrong');

  const verifyRequests = await stallRequests(device, /\/verifyCode$/);
  await enterCode(device, code);
  await captureScreen(device, 'code-verifying');
  verifyRequests.abortRequests();
  await expect(getButton(t('common.tryAgain'))).toBeVisible();
  await expect(getButton(t('auth.resendCode'))).toBeVisible();
  await captureScreen(device, 'code-offline');

  await verifyRequests.allowRequests();
  await getButton(t('common.tryAgain')).click();
  await getButton(t('common.continue')).click();
  await captureScreen(device, 'profile-setup-invalid');
  await page.getByRole('textbox').fill('Aisyah Rahman');
  await captureScreen(device, 'profile-setup');
  await page.getByRole('textbox').fill('Tengku Nur Aisyah Humaira binti Abdul Rahman');
  await captureScreen(device, 'profile-setup-too-long');
});
