import { createRandomPhone } from '../dev/seed/factories';
import { expect, test } from './support/fixtures';
import { createWrongCode, enterCode, requestCode } from './support/sign-in';

test('a new user passes Profile setup and sees "No chats yet"', async ({ openDevice }) => {
  const device = await openDevice();

  await enterCode(device, await requestCode(device, createRandomPhone()));
  await device.page.getByRole('textbox', { name: 'Your name' }).fill('Aisyah');
  await device.getButton('Continue').click();
  await device.getButton('Find my contacts').click();

  await expect(device.page.getByText('No chats yet')).toBeVisible();
});

test('a wrong code shows an error and stays on the code screen', async ({ openDevice }) => {
  const device = await openDevice();

  await enterCode(device, createWrongCode(await requestCode(device, createRandomPhone())));

  await expect(device.page.getByRole('alert')).toContainText(
    'That code isn’t right. 4 tries left.',
  );
  await expect(device.page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
});

test('the dev entry shows the SMS in a banner', async ({ openDevice }) => {
  const device = await openDevice();

  await requestCode(device, createRandomPhone());

  await expect(device.page.getByRole('note', { name: 'Incoming SMS' })).toContainText(/\d{6} /);
});

test('a session survives an offline restart', async ({ signInAs }) => {
  const device = await signInAs('Aisyah');

  await device.setOnline(false);
  await device.page.reload();

  await expect(device.page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
});

test('signing out returns to Welcome', async ({ signInAs }) => {
  const { page, openTab, getButton } = await signInAs('Aisyah');

  await openTab('Settings');
  await getButton('Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('textbox', { name: 'Your phone number' })).toHaveValue('');
});
