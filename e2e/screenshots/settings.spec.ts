import { createUser } from '../../dev/seed/factories';
import { deleteAccount } from '../../functions/src/account/delete-account';
import { suspendAccount } from '../../functions/src/safety/moderation';
import { getBubble, openChat, sendText } from '../support/chat';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openLink } from '../support/links';
import { pressDialogButton, seedUnreadMessage, selectSettingOption } from '../support/settings';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';

/** Replaces the device's stored block list with `json`, and restarts the app on its screen. */
async function restartWithBlockList({ page }: Device, json: string) {
  await page.evaluate((storedJson) => {
    const storageKey = Object.keys(localStorage).find((key) => key.endsWith('blockedUsers'))!;
    localStorage.setItem(storageKey, storedJson);
  }, json);
  await page.goto('/blocked');
}

test('settings', async ({ signInAs }) => {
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

  const saveRequests = await stallRequests(device, /documents:commit/);
  await getButton(t('profile.save')).click();
  await captureScreen(device, 'settings-profile-saving');
  saveRequests.abortRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'settings-profile-failed');
  await saveRequests.allowRequests();
  await getButton(t('profile.save')).click();
  await expect(page.getByRole('alert')).toBeHidden();

  await page.getByRole('switch', { name: t('settings.notifications') }).click();
  await page.getByRole('button', { name: t('settings.appearance') }).click();
  await captureScreen(device, 'settings-appearance');
  await page.getByRole('radio', { name: t('settings.darkAppearance') }).click();
  await captureScreen(device, 'settings-appearance-override');
  await selectSettingOption(device, t('settings.appearance'), t('settings.systemAppearance'));

  await getButton(t('settings.signOut')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(device, 'settings-sign-out');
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
  await expect(page.getByText(t('safety.reportSent'))).toBeHidden();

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
  await getButton(t('safety.unblockUser', { name: LONGEST_NAME })).click();
  await captureScreen(device, 'safety-unblock-confirm');
  await pressDialogButton(device, t('common.cancel'));

  await openLink(device, '/contacts');
  await page.getByRole('searchbox', { name: t('contacts.searchPlaceholder') }).fill(peer.phone);
  await expect(page.getByText(t('contacts.blockedTitle'))).toBeVisible();
  await captureScreen(device, 'contacts-search-blocked');
});

test('failures', async ({ signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t } = device;
  await openLink(device, '/blocked');
  await expect(page.getByText(t('safety.noBlocksTitle'))).toBeVisible();

  await openLink(device, '/unknown');
  await expect(page.getByText(t('common.notFoundTitle'))).toBeVisible();
  await captureScreen(device, 'not-found');

  await stallRequests(device, /Firestore\/Listen/);
  await restartWithBlockList(device, 'null');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(device, 'settings-blocked-loading');
  await expect(device.getButton(t('common.tryAgain'))).toBeVisible();
  await captureScreen(device, 'settings-blocked-error');

  await device.setOnline(false);
  await expect(page.getByText(t('safety.blocksOfflineMessage'))).toBeVisible();
  await captureScreen(device, 'settings-blocked-offline');

  // A row throws while it renders a displayName that is not a string.
  await restartWithBlockList(device, JSON.stringify([{ id: 'user-1', displayName: 1 }]));
  await expect(page.getByText(t('common.renderErrorTitle'))).toBeVisible();
  await captureScreen(device, 'render-error');

  await restartWithBlockList(device, 'invalid JSON');
  await expect(page.getByText(t('common.restoreFailedTitle'))).toBeVisible();
  await captureScreen(device, 'restore-failed');
});

test('closed accounts', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  const peer = await createUser(backend, { displayName: 'Arun Kumar' });
  await seedUnreadMessage(backend, peer, device.user, 'I am changing my number next week.');
  await openChat(device, 'Arun Kumar');
  await expect(getBubble(device, 'I am changing')).toBeVisible();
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
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(device, 'settings-sign-out-unsent');
});
