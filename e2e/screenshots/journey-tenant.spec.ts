import { createRandomPhone } from '../../dev/seed/factories';
import { getTextField } from '../support/business';
import { getComposer, getStatusIcon, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { dragMap } from '../support/map';
import { enterCode, requestCode } from '../support/sign-in';
import { captureScreen } from './capture';

const SEARCH_TEXTS = { en: 'burst pipe', ms: 'paip bocor', zh: '水管漏水', id: 'pipa bocor' };
const MAX_TAP_COUNT = 4;

test('a new tenant with location denied reaches a plumber', async ({ openDevice, language }) => {
  const device = await openDevice({ settings: { location: 'denied' } });
  const { page, t, getButton } = device;
  const searchText = SEARCH_TEXTS[language];

  await test.step('signs up', async () => {
    await enterCode(device, await requestCode(device, createRandomPhone()));
    await getTextField(device, t('profile.nameLabel')).fill('Nadia');
    await getButton(t('common.continue')).click();
    await getButton(t('contacts.notNow')).click();
    await expect(page.getByText(t('chat.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'journey-tenant-1-chats');
  });

  await test.step('searches for the problem', async () => {
    await getButton(t('chat.browseDirectory')).click();
    await page.getByRole('searchbox', { name: t('directory.searchProviders') }).fill(searchText);
    await captureScreen(device, 'journey-tenant-2-denied');
  });

  await test.step('enters a town that is not an area, then a street address', async () => {
    const placeField = page.getByPlaceholder(t('places.searchPlaceholder'));
    await getButton(t('directory.choosePlace')).click();
    await expect(page.getByText(t('places.popular'))).toBeVisible();
    await captureScreen(device, 'journey-tenant-3-places');

    await placeField.fill('Petaling Jaya');
    await expect(page.getByText(t('places.noMatch'))).toBeVisible();
    await captureScreen(device, 'journey-tenant-4-town');

    await placeField.fill('12 Jalan 21/12, Sea Park');
    await expect(page.getByText(t('places.results'), { exact: true })).toBeVisible();
    await captureScreen(device, 'journey-tenant-5-address');
    await getButton(/^Sea Park/).click();
  });

  await test.step('opens a plumber', async () => {
    await expect(getButton(/Paip Kilat/)).toBeVisible();
    await captureScreen(device, 'journey-tenant-6-results');
    await getButton(/Paip Kilat/).click();
    await expect(page.getByText(t('provider.servesPlace', { place: 'Sea Park' }))).toBeVisible();
    await captureScreen(device, 'journey-tenant-7-profile');
  });

  await test.step('sends a message and the location', async () => {
    await getButton(t('provider.chat')).click();
    await sendText(device, searchText);
    await expect(getStatusIcon(device, searchText, 'sent')).toBeVisible();
    await captureScreen(device, 'journey-tenant-8-chat');

    await getButton(t('attachments.attach')).click();
    await getButton(t('location.title')).click();
    await expect(page.getByText(t('location.noPosition'))).toBeVisible();
    await captureScreen(device, 'journey-tenant-9-location');
    await dragMap(device, 40, 40);
    await getButton(t('location.sendPin')).click();
    await expect(getButton(t('location.openInMaps'))).toBeVisible();
  });
});

test("a provider's conversation is at most four taps from Chats", async ({ signInAs }) => {
  const device = await signInAs('Nadia');
  const { page, t, getButton } = device;
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await device.openTab(t('common.directoryTab'));
  await getButton(/Hafiz Plumbing/).click();
  await getButton(t('provider.chat')).click();

  await expect(getComposer(device)).toBeVisible();
  expect((await counterHandle.jsonValue()).tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
