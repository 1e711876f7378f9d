import { createUser } from '../dev/seed/factories';
import {
  getBubble,
  getChatRow,
  getComposer,
  getStatusIcon,
  openChat,
  sendText,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { pressDialogButton, seedUnreadMessage, selectOption } from './support/settings';
import { signIn } from './support/sign-in';

test('switching the language changes labels and category names at once', async ({ signInAs }) => {
  const device = await signInAs('Aisyah');
  const { page, openTab } = device;
  await openTab('Directory');
  await expect(page.getByRole('radio', { name: 'Home services' })).toBeVisible();

  await openTab('Settings');
  await selectOption(device, 'Language', 'Melayu');

  await expect(page.getByRole('heading', { name: 'Tetapan' })).toBeVisible();
  await openTab('Direktori');
  await expect(page.getByRole('radio', { name: 'Perkhidmatan rumah' })).toBeVisible();
});

test('the selected appearance overrides the system until "System" is selected', async ({
  signInAs,
}) => {
  const device = await signInAs('Aisyah');
  const title = device.page.getByRole('heading', { name: 'Settings' });
  await device.openTab('Settings');

  await selectOption(device, 'Appearance', 'Dark');
  await expect(title).toHaveCSS('color', 'rgb(238, 244, 242)');
  await device.page.reload();
  await expect(title).toHaveCSS('color', 'rgb(238, 244, 242)');

  await selectOption(device, 'Appearance', 'System');
  await expect(title).toHaveCSS('color', 'rgb(27, 42, 54)');
});

test('a block hides the chat and rejects messages until it is removed', async ({
  backend,
  signInAs,
}) => {
  const [aisyah, arun] = await Promise.all([signInAs('Aisyah'), signInAs('Arun')]);
  await seedUnreadMessage(backend, arun.user, aisyah.user, 'You won a prize');
  await openChat(aisyah, 'Arun');
  await openChat(arun, 'Aisyah');

  await test.step('block', async () => {
    await aisyah.getButton('Chat options').click();
    await pressDialogButton(aisyah, 'Block');
    await pressDialogButton(aisyah, 'Block');
    await expect(getComposer(aisyah)).toBeHidden();
    await aisyah.getButton('Back').click();
    await sendText(arun, 'Are you there?');

    await expect(getStatusIcon(arun, 'Are you there?', 'failed')).toBeVisible();
    await expect(aisyah.page.getByText('No chats yet')).toBeVisible();
  });

  await test.step('unblock', async () => {
    await aisyah.openTab('Settings');
    await aisyah.getButton('Blocked people').click();
    await aisyah.getButton('Unblock Arun').click();
    await pressDialogButton(aisyah, 'Unblock');
    await expect(aisyah.page.getByText('No one is blocked')).toBeVisible();
    await aisyah.getButton('Back').click();
    await aisyah.openTab('Chats');
    await arun.getButton('Retry').click();

    await expect(getStatusIcon(arun, 'Are you there?', 'delivered')).toBeVisible();
    await expect(getChatRow(aisyah, 'Arun')).toContainText('Are you there?');
  });
});

test('deleting an account signs it out and shows its peer "Deleted user"', async ({
  backend,
  signInAs,
}) => {
  const [aisyah, arun] = await Promise.all([signInAs('Aisyah'), signInAs('Arun')]);
  await seedUnreadMessage(backend, arun.user, aisyah.user, 'Goodbye');
  await openChat(aisyah, 'Arun');

  await arun.openTab('Settings');
  await arun.getButton('Delete account').click();
  await arun.getButton('Delete my account').click();
  await pressDialogButton(arun, 'Delete forever');

  await expect(arun.page.getByRole('textbox', { name: 'Your phone number' })).toBeVisible();
  await expect(aisyah.page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(getBubble(aisyah, 'Goodbye')).toBeVisible();
  await expect(getComposer(aisyah)).toBeHidden();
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
