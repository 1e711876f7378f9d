import { createUser } from '../../dev/seed/factories';
import { deleteAccount } from '../../functions/src/account/delete-account';
import { suspendAccount } from '../../functions/src/safety/moderation';
import { getBubble, openChat, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { pressDialogButton, seedUnreadMessage } from '../support/settings';
import { captureScreen } from './capture';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';

test('settings', async ({ signInAs, colorScheme }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  await device.openTab(t('common.settingsTab'));
  await expect(page.getByRole('switch', { name: t('settings.contactSync') })).toBeVisible();
  await captureScreen(device, 'settings');

  await getButton(t('settings.help')).click();
  await captureScreen(device, 'settings-help');
  await getButton(t('common.back')).click();

  await getButton(t('safety.blockedTitle')).click();
  await expect(page.getByText(t('safety.noBlocksTitle'))).toBeVisible();
  await captureScreen(device, 'settings-blocked-empty');
  await getButton(t('common.back')).click();

  await getButton(t('account.delete')).click();
  await captureScreen(device, 'settings-delete');
  await getButton(t('account.deleteMyAccount')).click();
  await captureScreen(device, 'settings-delete-confirm');
  await pressDialogButton(device, t('common.cancel'));
  await getButton(t('common.back')).click();

  await getButton(t('profile.editTitle')).click();
  await page.getByRole('textbox').fill(LONGEST_NAME);
  await captureScreen(device, 'settings-profile');
  await getButton(t('common.back')).click();
  await captureScreen(device, 'settings-profile-discard');
  await pressDialogButton(device, t('forms.keepEditing'));
  await getButton(t('profile.save')).click();

  await page.getByRole('switch', { name: t('settings.notifications') }).click();
  await page.getByRole('button', { name: t('settings.appearance') }).click();
  await captureScreen(device, 'settings-appearance');
  const oppositeScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await page.getByRole('radio', { name: t(`settings.${oppositeScheme}Appearance`) }).click();
  await captureScreen(device, 'settings-appearance-override');
});

test('safety', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  const peer = await createUser(backend, { displayName: LONGEST_NAME });
  await seedUnreadMessage(backend, peer, device.user, 'You won RM 5,000! Send me your bank code.');
  await openChat(device, LONGEST_NAME);
  await expect(getBubble(device, 'You won')).toBeVisible();
  await captureScreen(device, 'safety-unknown-sender');

  await getButton(t('safety.chatMenu')).click();
  await captureScreen(device, 'safety-menu');
  await pressDialogButton(device, t('safety.report'));
  await captureScreen(device, 'safety-report-reason');
  await pressDialogButton(device, t('safety.scamReason'));
  await captureScreen(device, 'safety-report-confirm');
  await pressDialogButton(device, t('safety.sendReport'));
  await expect(page.getByText(t('safety.reportSent'))).toBeVisible();

  await getButton(t('safety.block')).click();
  await captureScreen(device, 'safety-block-confirm');
  await pressDialogButton(device, t('safety.block'));
  await expect(getButton(t('safety.unblock'))).toBeVisible();
  await captureScreen(device, 'safety-blocked-chat');
  await getButton(t('common.back')).click();

  const blocks = backend.firestore.collection(`users/${device.user.userId}/blockedUsers`);
  await blocks.doc('loans').set({ displayName: 'Fast Cash Loans' });
  await blocks.doc('deleted').set({ displayName: '' });
  await device.openTab(t('common.settingsTab'));
  await getButton(t('safety.blockedTitle')).click();
  await expect(page.getByText(t('chat.deletedUser'))).toBeVisible();
  await captureScreen(device, 'safety-blocked-list');
});

test('closed accounts', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  const peer = await createUser(backend, { displayName: 'Arun Kumar' });
  await seedUnreadMessage(backend, peer, device.user, 'I am changing my number next week.');
  await openChat(device, 'Arun Kumar');
  await device.setOnline(false);
  await sendText(device, 'Send me the new one');
  await deleteAccount(backend, {}, peer);
  await device.setOnline(true);
  await expect(page.getByText(t('safety.deletedPeerNotice'))).toBeVisible();
  await captureScreen(device, 'safety-deleted-user');

  await suspendAccount(backend.firestore, device.user.userId, 'inappropriate');
  await expect(page.getByText(t('account.suspendedTitle'))).toBeVisible();
  await captureScreen(device, 'safety-suspended');
  await getButton(t('settings.signOut')).click();
  await captureScreen(device, 'settings-sign-out-unsent');
});
