import { DAY_MS, HOUR_MS } from '@domain/time';
import { createRandomCenter, offsetNorth } from '@tests/support/listings';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { createSampleReviews } from '../../dev/seed/seed-reviews';
import {
  createConfirmedVisit,
  createRequestedVisit,
  createTimeWindow,
} from '../../dev/seed/visit-factories';
import { changeVisit } from '../../functions/src/visits/change-visit';
import { getRelativeDate, getTextField } from '../support/business';
import { getBubble, openChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { pressDialogButton } from '../support/settings';
import { captureScreen } from './capture';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';

/** Returns 10:00 in the time zone of the test devices, `dayOffset` days from now. */
function getStartMs(dayOffset: number) {
  return Date.parse(`${getRelativeDate(dayOffset)}T10:00+08:00`);
}

test('visits of a customer', async ({ backend, signInAs }) => {
  const center = createRandomCenter();
  const provider = await createUser(backend, { displayName: 'Hafiz' });
  const newProvider = await createUser(backend, { displayName: 'Ah Keong' });
  const promotion = {
    title: '15% off repairs',
    detail: '',
    startsOn: '2020-01-01',
    endsOn: getRelativeDate(9),
  };
  await createPublishedProvider(backend, provider, {
    ...offsetNorth(center, 0.8),
    promotions: [promotion],
  });
  await createPublishedProvider(backend, newProvider, offsetNorth(center, 2));
  await createSampleReviews(backend, provider.userId);
  const device = await signInAs('Aisyah Rahman', { settings: { location: center } });
  const { page, t, getButton, user: customer } = device;

  await getButton(t('visits.title')).click();
  await expect(page.getByText(t('visits.upcomingEmptyTitle'))).toBeVisible();
  await captureScreen(device, 'visits-empty');
  await getButton(t('visits.findProvider')).click();
  await expect(getButton(/Hafiz Plumbing/)).toBeVisible();
  await captureScreen(device, 'reviews-directory');
  await getButton(/Hafiz Plumbing/).click();
  await expect(page.getByText('Farah Nadia')).toBeVisible();
  await captureScreen(device, 'reviews-profile');

  await getButton(t('provider.chat')).click();
  await getButton(t('attachments.attach')).click();
  await getButton(t('location.title')).click();
  await getTextField(device, t('location.noteLabel')).fill('B-12-3, opposite the surau');
  await captureScreen(device, 'location-send');
  await getButton(t('location.sendPosition')).click();

  await getButton(t('attachments.attach')).click();
  await getButton(t('visits.requestVisit')).click();
  await captureScreen(device, 'visits-request');
  await page.getByText(t('visits.addPin')).click();
  await captureScreen(device, 'visits-request-pin');
  await getButton(t('visits.usePin')).click();
  await getButton(t('visits.sendRequest')).click();
  await captureScreen(device, 'visits-request-errors');
  await getButton(t('common.back')).click();
  await pressDialogButton(device, t('forms.discard'));

  await createConfirmedVisit(backend, {
    customer,
    provider,
    startMs: getStartMs(1),
    priceText: 'RM 80',
  });
  await expect(getBubble(device, 'RM 80')).toBeVisible();
  await expect(page.getByText(t('forms.invalid'))).toBeHidden();
  await captureScreen(device, 'visits-card-confirmed');

  await createConfirmedVisit(backend, { customer, provider, startMs: getStartMs(-1) });
  await expect(getButton(t('reviews.rateVisit'))).toBeVisible();
  await captureScreen(device, 'visits-card-ended');
  await getButton(t('reviews.rateVisit')).click();
  await page.getByRole('radio', { name: t('reviews.stars', { count: 4 }) }).click();
  await captureScreen(device, 'reviews-write');
});

test('visits of a provider', async ({ backend, signInAs }) => {
  const point = createRandomCenter();
  const device = await signInAs('Hafiz', { settings: { location: 'denied' } });
  const { page, t, getButton, user: provider } = device;
  await createPublishedProvider(backend, provider, point);
  await createSampleReviews(backend, provider.userId);
  const regularCustomer = await createUser(backend, { displayName: 'Arun Kumar' });
  const parties = { customer: regularCustomer, provider, job: 'Install a water heater' };
  await createConfirmedVisit(backend, { ...parties, startMs: getStartMs(1) });
  await createConfirmedVisit(backend, { ...parties, startMs: getStartMs(-3) });
  await createRequestedVisit(backend, { ...parties, startMs: getStartMs(-9) });
  const customer = await createUser(backend, { displayName: LONGEST_NAME });
  const visit = await createRequestedVisit(backend, {
    customer,
    provider,
    point,
    startMs: getStartMs(2),
    job: 'Replace the kitchen tap and clear the blocked drain in the yard',
    address: 'B-12-3, Pangsapuri Seri Kembangan Indah, Jalan SS 2/24, Petaling Jaya',
  });

  await openChat(device, LONGEST_NAME);
  await expect(getButton(t('visits.confirm'))).toBeVisible();
  await captureScreen(device, 'visits-card-pending');
  await getButton(t('attachments.attach')).click();
  await getButton(t('location.title')).click();
  await expect(page.getByText(t('location.noPosition'))).toBeVisible();
  await captureScreen(device, 'location-denied');
  await getButton(t('common.back')).click();

  await getButton(t('visits.otherReplies')).click();
  await captureScreen(device, 'visits-details');
  await getButton(t('visits.reschedule')).click();
  await captureScreen(device, 'visits-reschedule');
  await getButton(t('common.back')).click();
  await getButton(t('visits.confirm')).click();
  await captureScreen(device, 'visits-confirm');
  const timeWindow = createTimeWindow(visit.timeWindow.startMs + DAY_MS + HOUR_MS);
  const change = { action: 'reschedule', timeWindow } as const;
  await changeVisit(backend, { visitId: visit.id, expectedVersion: 1, change }, customer);
  await expect(getButton(t('visits.showLatest'))).toBeVisible();
  await captureScreen(device, 'visits-confirm-outdated');

  await page.goto(`/reviews/${provider.userId}`);
  await getButton(t('reviews.reply')).first().click();
  await getTextField(device, t('reviews.replyLabel')).fill('Thank you! Call any time.');
  await captureScreen(device, 'reviews-reply');
  await getButton(t('reviews.postReply')).click();
  await expect(getButton(t('reviews.editReply'))).toBeVisible();
  await captureScreen(device, 'reviews-list');

  await getButton(t('common.back')).click();
  await getButton(t('visits.title')).click();
  await captureScreen(device, 'visits-upcoming');
  await device.setOnline(false);
  await page.getByRole('radio', { name: t('visits.past') }).click();
  await captureScreen(device, 'visits-past-offline');
});
