import { createRandomCenter } from '@tests/support/listings';

import { createProviderDraft, createUser } from '../../dev/seed/factories';
import { PEOPLE } from '../../dev/seed/people';
import {
  addBusinessPhoto,
  getPickerField,
  getRelativeDate,
  getTextField,
} from '../support/business';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

test('a new profile', async ({ signInAs }) => {
  const device = await signInAs('Roslan');
  const { page, t, getButton } = device;
  await page.goto('/business');
  await expect(getButton(t('business.publish'))).toBeVisible();
  await captureScreen(device, 'business-empty');

  await getButton(t('business.publish')).click();
  await captureScreen(device, 'business-errors');

  await getPickerField(device, t('businessForm.categoryLabel')).click();
  await captureScreen(device, 'business-category');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.getByRole('dialog').getByRole('radio').first().click();

  await getPickerField(device, t('businessForm.locationLabel')).click();
  await page.getByRole('radio', { name: 'SS 2', exact: true }).click();
  await captureScreen(device, 'business-location');

  await getButton(t('businessForm.searchAddress')).click();
  await expect(getButton(/Sea Park/)).toBeVisible();
  await captureScreen(device, 'business-location-search');

  await getButton(/Sea Park/).click();
  await page.getByRole('switch').click();
  await captureScreen(device, 'business-location-approximate');
  await getButton(t('businessForm.useLocation')).click();

  await getButton(t('business.preview')).click();
  await captureScreen(device, 'business-preview-incomplete');

  await getButton(t('provider.continueEditing')).click();
  await getButton(t('common.back')).click();
  await captureScreen(device, 'business-leave');
});

test('a photo upload and a publication in progress', async ({ backend, signInAs }) => {
  const device = await signInAs('Roslan');
  const { page, t, getButton } = device;
  await createProviderDraft(backend, device.user, createRandomCenter());
  await page.goto('/business');

  const uploadStall = await stallRequests(device, /createUpload$/);
  await addBusinessPhoto(device);
  await captureScreen(device, 'business-uploading');

  // Without its local file, the retry of the upload fails permanently.
  await page.evaluate(() => caches.delete('media'));
  uploadStall.abortRequests();
  const failedTile = getButton(new RegExp(t('media.uploadFailedTitle', { count: 1 })));
  await expect(failedTile).toBeVisible();
  await captureScreen(device, 'business-upload-failed');
  await failedTile.click();
  await getButton(t('media.removePhoto')).click();

  await stallRequests(device, /publishProvider$/);
  await getButton(t('business.publish')).click();
  await captureScreen(device, 'business-publishing');
});

test('offerings and promotions', async ({ backend, signInAs }) => {
  const device = await signInAs('Roslan');
  const { page, t, getButton } = device;
  const createPromotion = (title: string, startDayOffset: number) => ({
    title,
    detail: 'Weekday visits',
    startsOn: getRelativeDate(startDayOffset),
    endsOn: getRelativeDate(startDayOffset + 14),
  });
  await createProviderDraft(backend, device.user, {
    ...createRandomCenter(),
    offerings: [
      { kind: 'service', title: 'Leak repair', priceText: 'From RM 80', detail: 'Taps and pipes' },
      { kind: 'product', title: 'Water filter', priceText: null, detail: '' },
    ],
    promotions: [
      createPromotion('Year-end pipe check', -30),
      createPromotion('15% off repairs', -2),
      createPromotion('Free inspection', 30),
    ],
  });
  await page.goto('/business');
  await getButton(t('business.preview')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'business-items');

  await getButton(/Leak repair/).click();
  await captureScreen(device, 'business-offering');
  await getButton(t('businessItems.done')).click();

  await getButton(/15% off repairs/).click();
  await captureScreen(device, 'business-promotion');
  await getButton(t('businessItems.done')).click();

  await getButton(t('business.preview')).click();
  await captureScreen(device, 'business-preview');
});

test('a published profile', async ({ backend, signInAs }) => {
  const device = await signInAs(await createUser(backend, PEOPLE.hafiz));
  const { page, t, getButton } = device;
  await page.goto('/business');
  await getButton(t('business.viewProfile')).click();
  await expect(getButton(t('provider.coverLabel')).locator('img').last()).toBeVisible();
  await captureScreen(device, 'business-owner-view');

  await getButton(t('provider.editProfile')).click();
  await captureScreen(device, 'business-published');

  await getTextField(device, t('businessForm.nameLabel')).fill('Hafiz Plumbing & Heating');
  await captureScreen(device, 'business-changed');

  await getButton(t('provider.moreOptions')).click();
  await captureScreen(device, 'business-menu');

  await getButton(t('business.delete')).click();
  await captureScreen(device, 'business-delete');
  await getButton(t('common.cancel')).click();

  await device.setOnline(false);
  await getButton(t('business.publishChanges')).click();
  await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
  await captureScreen(device, 'business-offline');
});

test('a first load without a connection', async ({ signInAs }) => {
  const device = await signInAs('Roslan');
  const { page, t } = device;
  await stallRequests(device, /google\.firestore/);
  await page.goto('/business');
  await expect(page.getByRole('heading', { name: t('business.title') })).toBeVisible();
  await captureScreen(device, 'business-loading');

  await expect(page.getByText(t('business.loadFailedTitle'))).toBeVisible();
  await captureScreen(device, 'business-load-failed');
});
