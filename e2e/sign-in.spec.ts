import { createRandomPhone } from '../dev/seed/factories';
import type { Device } from './support/device';
import { expect, shareDevices, test } from './support/fixtures';
import { pressDialogButton } from './support/settings';
import { createWrongCode, enterCode, requestCode } from './support/sign-in';

test.describe('on the code screen', () => {
  let device: Device;
  let code: string;

  shareDevices(async ({ devicePool }) => {
    device = await devicePool.openDevice();
    code = await requestCode(device, createRandomPhone());
  });

  test('the dev entry shows the SMS in a banner', async () => {
    await expect(device.page.getByRole('note', { name: 'Incoming SMS' })).toContainText(/\d{6} /);
  });

  test('a wrong code shows an error and stays on the screen', async () => {
    await enterCode(device, createWrongCode(code));

    await expect(device.page.getByRole('alert')).toContainText(
      'That code isn’t right. 4 tries left.',
    );
    await expect(device.page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  });
});

test.describe('a new user', () => {
  let device: Device;

  shareDevices(async ({ devicePool }) => {
    device = await devicePool.openDevice();
  });

  test('passes Profile setup and sees "No chats yet"', async () => {
    await enterCode(device, await requestCode(device, createRandomPhone()));
    await device.page.getByRole('textbox', { name: 'Your name' }).fill('Aisyah');
    await device.getButton('Continue').click();
    await device.getButton('Find my contacts').click();

    await expect(device.page.getByText('No chats yet')).toBeVisible();
  });

  test('stays signed in after an offline restart', async () => {
    await device.setOnline(false);

    await device.page.reload();

    await expect(device.page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
  });

  test('returns to Welcome after signing out', async () => {
    await device.setOnline(true);
    await device.openTab('Settings');
    await device.getButton('Sign out').click();

    await pressDialogButton(device, 'Sign out');

    await expect(device.page.getByRole('textbox', { name: 'Your phone number' })).toHaveValue('');
  });
});
