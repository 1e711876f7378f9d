import { createRandomPhone, createUser } from '../../dev/seed/factories';
import { PEOPLE } from '../../dev/seed/people';
import { expect, test } from '../support/fixtures';
import { openLink } from '../support/links';
import { enterCode, requestCode } from '../support/sign-in';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

const MATCH_URL_PATTERN = /\/matchContacts$/;
const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';

test('contacts and search', async ({ backend, signInAs }) => {
  const member = await createUser(backend, { displayName: LONGEST_NAME });
  const device = await signInAs(await createUser(backend, PEOPLE.aisyah));
  const { page, t, getButton } = device;
  await openLink(device, '/new-chat');
  await getButton(t('contacts.findContacts')).click();
  await expect(getButton('Mak Rohana')).toBeVisible();
  await captureScreen(device, 'contacts-new-chat');

  await getButton(t('common.back')).click();
  await device.openTab(t('contacts.title'));
  await captureScreen(device, 'contacts');

  const searchField = page.getByRole('searchbox', { name: t('contacts.searchPlaceholder') });
  for (const [name, query, expectedText] of [
    ['name', 'ha', 'Pak Hasan'],
    ['no-match', 'xyz', t('contacts.noMatchTitle')],
    ['incomplete', '0177', t('contacts.incompleteNumberTitle')],
    ['own', PEOPLE.aisyah.phone, t('contacts.ownNumberTitle')],
    ['member', member.phone, LONGEST_NAME],
    ['non-member', '017-234 5678', t('contacts.notMemberTitle')],
  ]) {
    await searchField.fill(query);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(device, `contacts-search-${name}`);
  }

  const searchRequests = await stallRequests(device, MATCH_URL_PATTERN);
  await getButton(t('contacts.searchByNumber')).click();
  await page.getByRole('searchbox', { name: t('contacts.numberPlaceholder') }).fill('0172345679');
  await captureScreen(device, 'contacts-search-loading');
  searchRequests.abortRequests();
  await expect(page.getByText(t('contacts.searchFailedTitle'))).toBeVisible();
  await captureScreen(device, 'contacts-search-failed');
});

test('contacts permission states', async ({ openDevice }) => {
  const device = await openDevice({ settings: { contacts: 'undetermined' } });
  const { page, t, getButton } = device;
  await enterCode(device, await requestCode(device, createRandomPhone()));
  await expect(getButton(t('common.continue'))).toBeVisible();
  await page.getByRole('textbox').fill('Aisyah');
  await getButton(t('common.continue')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(device, 'contacts-explainer');

  await getButton(t('contacts.notNow')).click();
  await device.openTab(t('contacts.title'));
  await captureScreen(device, 'contacts-sync-off');

  page.once('dialog', (systemPrompt) => systemPrompt.dismiss());
  await getButton(t('contacts.findContacts')).click();
  await captureScreen(device, 'contacts-denied');

  await device.setPreviewSetting('contacts', 'limited');
  const syncRequests = await stallRequests(device, MATCH_URL_PATTERN);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(device, 'contacts-loading');

  await device.setOnline(false);
  syncRequests.abortRequests();
  await expect(getButton(t('common.tryAgain'))).toBeVisible();
  await captureScreen(device, 'contacts-failed');

  await syncRequests.allowRequests();
  await device.setOnline(true);
  await expect(getButton(t('contacts.chooseMore'))).toBeVisible();
  await captureScreen(device, 'contacts-limited');

  await device.setPreviewSetting('contacts', 'granted');
  await device.setOnline(false);
  await page.reload();
  await expect(page.getByText(t('contacts.outdatedMessage'))).toBeVisible();
  await captureScreen(device, 'contacts-outdated');

  await device.setPreviewSetting('addressBook', {});
  await page.reload();
  await expect(page.getByText(t('contacts.emptyTitle'))).toBeVisible();
  await captureScreen(device, 'contacts-empty');
});
