import { createRandomCenter } from '@tests/support/listings';
import { createOffering, createPromotion } from '@tests/support/provider-drafts';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { removeListing } from '../../functions/src/provider/remove-listing';
import { createFillerText } from '../support/business';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

test('a profile and the Saved list', async ({ signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  await device.openTab(t('common.directoryTab'));
  const listStall = await stallRequests(device, /listSavedProviders$/);
  await getButton(t('provider.savedTitle')).click();
  await captureScreen(device, 'saved-loading');
  listStall.abortRequests();
  await expect(page.getByText(t('provider.savedLoadFailedTitle'))).toBeVisible();
  await captureScreen(device, 'saved-error');
  await listStall.allowRequests();
  await getButton(t('common.tryAgain')).click();
  await expect(page.getByText(t('provider.savedEmptyTitle'))).toBeVisible();
  await captureScreen(device, 'saved-empty');

  await getButton(t('provider.browseDirectory')).click();
  const profileStall = await stallRequests(device, /getProvider$/);
  await getButton(/Hafiz Plumbing/).click();
  await captureScreen(device, 'provider-loading');
  profileStall.abortRequests();
  await expect(page.getByText(t('provider.loadFailedTitle'))).toBeVisible();
  await captureScreen(device, 'provider-error');
  await profileStall.allowRequests();
  await getButton(t('common.tryAgain')).click();
  await expect(getButton(t('provider.coverLabel')).locator('img').last()).toBeVisible();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await captureScreen(device, 'provider-top');

  await getButton(t('provider.save')).click();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText(t('provider.savedToast'))).toBeVisible();
  await captureScreen(device, 'provider-scrolled');

  await getButton(t('common.back')).click();
  await getButton(t('provider.savedTitle')).click();
  await captureScreen(device, 'saved');

  await getButton(/Hafiz Plumbing/).click();
  await getButton(t('provider.moreOptions')).click();
  await captureScreen(device, 'provider-menu');
});

test('the longest profile, and its removal', async ({ backend, signInAs }) => {
  const owner = await createUser(backend, { displayName: 'Roslan' });
  await createPublishedProvider(backend, owner, {
    ...createRandomCenter(),
    isLocationApproximate: true,
    name: createFillerText(60),
    areaLabel: createFillerText(60),
    hours: createFillerText(120),
    offerings: [
      createOffering({
        title: createFillerText(60),
        priceText: createFillerText(30),
        detail: createFillerText(300),
      }),
    ],
    promotions: [createPromotion({ title: createFillerText(60), detail: createFillerText(300) })],
  });
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  await page.goto(`/provider/${owner.userId}`);
  await expect(getButton(t('provider.chat'))).toBeVisible();
  await captureScreen(device, 'provider-longest');
  await captureScreen(device, 'provider-longest-items', () =>
    page
      .getByRole('heading', { name: t('provider.services'), exact: true })
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' })),
  );

  await getButton(t('provider.save')).click();
  await expect(page.getByText(t('provider.savedToast'))).toBeVisible();
  await removeListing(backend, owner.userId);
  await page.reload();
  await expect(page.getByText(t('provider.notFoundTitle'))).toBeVisible();
  await captureScreen(device, 'provider-not-found');

  await page.goto('/saved');
  await expect(getButton(t('provider.unsave'))).toBeVisible();
  await captureScreen(device, 'saved-unavailable');

  await device.setOnline(false);
  await page.reload();
  await expect(page.getByText(t('provider.savedOutdated'))).toBeVisible();
  await captureScreen(device, 'saved-offline');
});
