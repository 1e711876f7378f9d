import type { Locator } from '@playwright/test';
import { createRandomCenter, offsetNorth } from '@tests/support/listings';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { selectCategory } from '../support/business';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { dragMap } from '../support/map';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

const LONGEST_NAME = 'Perkhidmatan Paip dan Pembaikan Rumah Haji Abdul Rahman Jaya';
const LONGEST_AREA = 'Taman Perindustrian Bandar Baru Sultan Suleiman Seksyen Lima';

/** A virtualized list mounts `element` only when it is near the viewport. */
function scrollToElement({ page }: Device, element: Locator) {
  return expect(async () => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 2000);
    await expect(element).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

test('directory list and filters', async ({ signInAs, language }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  const searchField = page.getByRole('searchbox', { name: t('directory.searchProviders') });
  await device.openTab(t('common.directoryTab'));
  await expect(
    getButton(/Hafiz Plumbing/)
      .locator('img')
      .last(),
  ).toBeVisible();
  await captureScreen(device, 'directory');

  await device.setOnline(false);
  await captureScreen(device, 'directory-page-failed', () =>
    scrollToElement(device, getButton(t('common.tryAgain'))),
  );
  await device.setOnline(true);

  await searchField.fill('zzz');
  await expect(getButton(t('directory.clearFilters'))).toBeVisible();
  await captureScreen(device, 'directory-empty');
  await getButton(t('directory.clearFilters')).click();

  await getButton(t('directory.filters')).click();
  await captureScreen(device, 'directory-filters');
  await getButton(t('directory.allCategories')).click();
  await selectCategory(device, language, 'home-services');
  await selectCategory(device, language, 'air-conditioning');
  await captureScreen(device, 'directory-filters-category');

  const placesStall = await stallRequests(device, /places$/);
  await getButton(t('directory.choosePlace')).click();
  await captureScreen(device, 'places-loading');
  placesStall.abortRequests();
  await expect(page.getByText(t('places.loadFailedTitle'))).toBeVisible();
  await captureScreen(device, 'places-error');
  await placesStall.allowRequests();
  await getButton(t('common.tryAgain')).click();
  await getButton(/^Taman Paramount/).click();
  await getButton(t('directory.choosePlace')).click();
  await expect(getButton(/^Sea Park/)).toBeVisible();
  await captureScreen(device, 'places');
  await page.getByPlaceholder(t('places.searchPlaceholder')).fill('Atlantis');
  await expect(page.getByText(t('places.noMatch'))).toBeVisible();
  await captureScreen(device, 'places-empty');
  await getButton(t('directory.chooseOnMap')).click();
  await captureScreen(device, 'places-map');
  await getButton(t('directory.searchHere')).click();
  await getButton(t('directory.apply')).click();
  await expect(getButton(/Sejuk Aircond/)).toBeVisible();
  await captureScreen(device, 'directory-filtered');

  await getButton(/Sejuk Aircond/).click();
  await getButton(t('provider.chat')).click();
  await expect(page.getByRole('heading', { name: t('chat.emptyThreadTitle') })).toBeVisible();
  await captureScreen(device, 'conversation-empty');
});

test('directory map', async ({ signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  const searchField = page.getByRole('searchbox', { name: t('directory.searchProviders') });
  await device.openTab(t('common.directoryTab'));
  await getButton(t('directory.showMap')).click();
  await expect(getButton(t('directory.showMore'))).toBeVisible();
  await captureScreen(device, 'map');

  await searchField.fill('paip');
  await expect(getButton(t('directory.showMore'))).toBeHidden();
  await getButton('Paip Kilat 24 Jam').click();
  await dragMap(device, 0, -60);
  await captureScreen(device, 'map-selected');

  await searchField.fill('zzz');
  await expect(getButton(t('directory.clearFilters'))).toBeVisible();
  await captureScreen(device, 'map-empty');

  await device.setOnline(false);
  await searchField.fill('kek');
  await expect(getButton(t('common.tryAgain'))).toBeVisible();
  await captureScreen(device, 'map-offline');
  await getButton(t('directory.showList')).click();
  await captureScreen(device, 'directory-offline');

  await stallRequests(device, /searchProviders$/);
  await getButton(t('common.tryAgain')).click();
  await captureScreen(device, 'directory-loading');
});

test('directory without a position', async ({ signInAs }) => {
  const device = await signInAs('Aisyah Rahman', { settings: { location: 'unavailable' } });
  const { t, getButton } = device;
  await device.openTab(t('common.directoryTab'));
  await expect(getButton(t('directory.choosePlace'))).toBeVisible();
  await captureScreen(device, 'directory-position-unavailable');

  await device.setPreviewSetting('location', 'denied');
  await getButton(t('common.tryAgain')).click();
  await captureScreen(device, 'directory-denied');
  await getButton(t('directory.filters')).click();
  await captureScreen(device, 'directory-filters-denied');
});

test('directory with the longest names', async ({ backend, signInAs }) => {
  const location = createRandomCenter();
  await createPublishedProvider(backend, await createUser(backend, { displayName: 'Rahman' }), {
    ...offsetNorth(location, 2),
    name: LONGEST_NAME,
    areaLabel: LONGEST_AREA,
    promotions: [{ title: LONGEST_NAME, detail: '', startsOn: '2020-01-01', endsOn: '2099-01-01' }],
  });
  const device = await signInAs('Aisyah Rahman', { settings: { location } });
  const { t, getButton } = device;
  await device.openTab(t('common.directoryTab'));
  await getButton(t('directory.filters')).click();
  await getButton(t('directory.choosePlace')).click();
  await getButton(/^Taman Perindustrian/)
    .first()
    .click();
  await getButton(t('directory.apply')).click();
  await expect(getButton(/^Perkhidmatan Paip.*< 0[.,]1 km/)).toBeVisible();
  await captureScreen(device, 'directory-longest');

  await getButton(t('directory.showMap')).click();
  // Moves the pin to where its card appears.
  await dragMap(device, 0, 220);
  await getButton(t('directory.searchThisArea')).waitFor();
  await getButton(LONGEST_NAME).click();
  await captureScreen(device, 'map-longest');
});
