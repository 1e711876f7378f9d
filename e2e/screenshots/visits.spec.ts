import { randomUUID } from 'node:crypto';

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
import { getRelativeDate, getRelativeStartMs, getTextField } from '../support/business';
import { getBubble, openChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { pressDialogButton } from '../support/settings';
import { submitSignIn } from '../support/sign-in';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';

test('a first sync that times out', async ({ backend, openDevice, language }) => {
  const { phone } = await createUser(backend, { displayName: 'Aisyah Rahman', language });
  const device = await openDevice();
  const { page, t } = device;
  const listenStall = await stallRequests(device, /google\.firestore/);
  await submitSignIn(device, backend, phone);

  await device.getButton(t('visits.title')).click();
  await captureScreen(device, 'visits-loading');
  await expect(page.getByText(t('visits.loadFailedTitle'))).toBeVisible();
  await captureScreen(device, 'visits-error');

  await listenStall.allowRequests();
  await page.goto(`/visits/${randomUUID()}`);
  await expect(page.getByText(t('visits.notFoundTitle'))).toBeVisible();
  await captureScreen(device, 'visits-not-found');
});

test('visits of a customer', async ({ backend, signInAs }) => {
  const center = createRandomCenter();
  const provider = await createUser(backend, { displayName: 'Hafiz' });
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
  await createSampleReviews(backend, provider.userId);
  const device = await signInAs('Aisyah Rahman', { settings: { location: center } });
  const { page, t, getButton, user: customer } = device;

  await getButton(t('visits.title')).click();
  await expect(page.getByText(t('visits.upcomingEmptyTitle'))).toBeVisible();
  await captureScreen(device, 'visits-empty');
  await getButton(t('visits.findProvider')).click();
  await getButton(/Hafiz Plumbing/).click();
  await captureScreen(device, 'reviews-profile', () =>
    page.getByText('Farah Nadia').scrollIntoViewIfNeeded(),
  );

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
  await getTextField(device, t('visits.jobLabel')).fill('Fix the sink');
  await getTextField(device, t('visits.addressLabel')).fill('B-12-3, Jalan SS 2/24');
  await expect(page.getByText(t('forms.invalid'))).toBeHidden();
  const visitStall = await stallRequests(device, /requestVisit$/);
  await getButton(t('visits.sendRequest')).click();
  await captureScreen(device, 'visits-request-sending');
  visitStall.abortRequests();
  await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
  await captureScreen(device, 'visits-request-failed');
  await getButton(t('common.back')).click();
  await pressDialogButton(device, t('forms.discard'));

  await createConfirmedVisit(backend, {
    customer,
    provider,
    startMs: getRelativeStartMs(1),
    priceText: 'RM 80',
  });
  await expect(getBubble(device, 'RM 80')).toBeVisible();
  await captureScreen(device, 'visits-card-confirmed');

  await createConfirmedVisit(backend, { customer, provider, startMs: getRelativeStartMs(-1) });
  await expect(getButton(t('reviews.rateVisit'))).toBeVisible();
  await captureScreen(device, 'visits-card-ended');
});

test('visits of a provider', async ({ backend, signInAs }) => {
  const point = createRandomCenter();
  const device = await signInAs('Hafiz', { settings: { location: 'denied' } });
  const { page, t, getButton, user: provider } = device;
  await createPublishedProvider(backend, provider, point);
  const regularCustomer = await createUser(backend, { displayName: 'Arun Kumar' });
  const visitSeed = { customer: regularCustomer, provider, job: 'Install a water heater' };
  await createConfirmedVisit(backend, { ...visitSeed, startMs: getRelativeStartMs(1) });
  await createConfirmedVisit(backend, { ...visitSeed, startMs: getRelativeStartMs(-3) });
  await createRequestedVisit(backend, { ...visitSeed, startMs: getRelativeStartMs(-9) });
  const customer = await createUser(backend, { displayName: LONGEST_NAME });
  const visit = await createRequestedVisit(backend, {
    customer,
    provider,
    point,
    startMs: getRelativeStartMs(2),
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
  await getButton(t('visits.decline')).click();
  await captureScreen(device, 'visits-decline');
  await pressDialogButton(device, t('visits.keep'));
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

  await page.goto('/visits');
  await expect(getButton(/Arun Kumar/)).toBeVisible();
  await captureScreen(device, 'visits-upcoming');
  await device.setOnline(false);
  await page.getByRole('radio', { name: t('visits.past') }).click();
  await captureScreen(device, 'visits-past-offline');
});
