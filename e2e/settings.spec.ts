import { createUser } from '../dev/seed/factories';
import {
  getBubble,
  getChatRow,
  getComposer,
  getStatusIcon,
  openChat,
  sendText,
} from './support/chat';
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';
import { pressDialogButton, seedUnreadMessage, selectSettingOption } from './support/settings';
import { signIn } from './support/sign-in';

test.describe('on one device', () => {
  const DARK_THEME_TEXT_COLOR = 'rgb(238, 244, 242)';
  const LIGHT_THEME_TEXT_COLOR = 'rgb(27, 42, 54)';
  let device: SignedInDevice;

  const getTitle = () => device.page.getByRole('heading', { name: 'Settings' });

  shareDevices(async ({ devicePool }) => {
    device = await devicePool.signInAs('Aisyah');
    await device.openTab('Settings');
  });

  test('"Dark" overrides the system’s light theme', async () => {
    await selectSettingOption(device, 'Appearance', 'Dark');

    await expect(getTitle()).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  });

  test('the appearance survives a restart', async () => {
    await device.page.reload();

    await expect(getTitle()).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  });

  test('"System" restores the system’s theme', async () => {
    await selectSettingOption(device, 'Appearance', 'System');

    await expect(getTitle()).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
  });

  test('switching the language changes labels and category names at once', async () => {
    const { page, openTab } = device;
    await openTab('Directory');
    await expect(page.getByRole('radio', { name: 'Home services' })).toBeVisible();

    await openTab('Settings');
    await selectSettingOption(device, 'Language', 'Melayu');

    await expect(page.getByRole('heading', { name: 'Tetapan' })).toBeVisible();
    await openTab('Direktori');
    await expect(page.getByRole('radio', { name: 'Perkhidmatan rumah' })).toBeVisible();
  });
});

test.describe('between two users', () => {
  let aisyah: SignedInDevice;
  let arun: SignedInDevice;

  shareDevices(async ({ backend, devicePool }) => {
    aisyah = await devicePool.signInAs('Aisyah');
    arun = await devicePool.signInAs('Arun');
    await seedUnreadMessage(backend, arun.user, aisyah.user, 'You won a prize');
    await openChat(aisyah, 'Arun');
    await openChat(arun, 'Aisyah');
  });

  test('a block removes the composer', async () => {
    await aisyah.getButton('Chat options').click();
    await pressDialogButton(aisyah, 'Block');

    await pressDialogButton(aisyah, 'Block');

    await expect(getComposer(aisyah)).toBeHidden();
  });

  test('a block hides the chat', async () => {
    await aisyah.getButton('Back').click();

    await expect(aisyah.page.getByText('No chats yet')).toBeVisible();
  });

  test('a blocked user’s message is rejected', async () => {
    await sendText(arun, 'Are you there?');

    await expect(getStatusIcon(arun, 'Are you there?', 'failed')).toBeVisible();
  });

  test('after an unblock, a retry delivers the rejected message', async () => {
    await aisyah.openTab('Settings');
    await aisyah.getButton('Blocked people').click();
    await aisyah.getButton('Unblock Arun').click();
    await pressDialogButton(aisyah, 'Unblock');
    await aisyah.page.getByText('No one is blocked').waitFor();
    await aisyah.getButton('Back').click();
    await aisyah.openTab('Chats');

    await arun.getButton('Retry').click();

    await expect(getStatusIcon(arun, 'Are you there?', 'delivered')).toBeVisible();
    await expect(getChatRow(aisyah, 'Arun')).toContainText('Are you there?');
  });

  test('deleting an account signs it out', async () => {
    await openChat(aisyah, 'Arun');
    await arun.getButton('Back').click();
    await arun.openTab('Settings');
    await arun.getButton('Delete account').click();
    await arun.getButton('Delete my account').click();

    await pressDialogButton(arun, 'Delete forever');

    await expect(arun.page.getByRole('textbox', { name: 'Your phone number' })).toBeVisible();
  });

  test('the peer keeps a read-only thread with "Deleted user"', async () => {
    await expect(aisyah.page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
    await expect(getBubble(aisyah, 'Are you there?')).toBeVisible();
    await expect(getComposer(aisyah)).toBeHidden();
  });
});

test('the next user of the device sees no data of the previous user', async ({
  backend,
  signInAs,
}) => {
  const device = await signInAs('Aisyah');
  const peer = await createUser(backend, { displayName: 'Arun' });
  await seedUnreadMessage(backend, peer, device.user, 'Private message');
  await openChat(device, 'Arun');
  await getComposer(device).fill('Private draft');
  await device.getButton('Back').click();
  await device.openTab('Settings');
  await device.getButton('Sign out').click();
  await pressDialogButton(device, 'Sign out');

  await signIn(device, backend, (await createUser(backend, { displayName: 'Budi' })).phone);

  const lastUserPattern = new RegExp(`Aisyah|Arun|Private|${device.user.userId}`);
  await expect(device.page.getByText('No chats yet')).toBeVisible();
  await expect(device.page.locator('body')).not.toContainText(lastUserPattern);
  expect(await device.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    lastUserPattern,
  );
});
