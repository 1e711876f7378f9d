import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

test('directory', async ({ signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  await device.openTab(t('common.directoryTab'));
  await expect(getButton(/Hafiz Plumbing/)).toBeVisible();
  await captureScreen(device, 'directory');

  await getButton(/Hafiz Plumbing/).click();
  await expect(getButton(t('provider.chat'))).toBeVisible();
  await captureScreen(device, 'provider');

  await getButton(t('provider.chat')).click();
  await captureScreen(device, 'conversation-empty');
});
