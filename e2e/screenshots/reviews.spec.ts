import { MAX_REVIEW_TEXT_LENGTH } from '@domain/review';
import { createRandomCenter } from '@tests/support/listings';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { createSampleReviews } from '../../dev/seed/seed-reviews';
import { createConfirmedVisit } from '../../dev/seed/visit-factories';
import { createFillerText, getRelativeStartMs, getTextField } from '../support/business';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

test('the first review of a provider', async ({ backend, signInAs }) => {
  const provider = await createUser(backend, { displayName: 'Hafiz' });
  await createPublishedProvider(backend, provider, createRandomCenter());
  const device = await signInAs('Tengku Nur Aisyah Humaira binti Abdullah');
  const { page, t, getButton, user: customer } = device;
  const startMs = getRelativeStartMs(-1);
  const visit = await createConfirmedVisit(backend, { customer, provider, startMs });

  const listStall = await stallRequests(device, /listReviews$/);
  await page.goto(`/reviews/${provider.userId}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(device, 'reviews-loading');
  listStall.abortRequests();
  await expect(page.getByText(t('reviews.loadFailedTitle'))).toBeVisible();
  await captureScreen(device, 'reviews-error');
  await listStall.allowRequests();
  await getButton(t('common.tryAgain')).click();
  await expect(page.getByText(t('reviews.none'))).toBeVisible();
  await captureScreen(device, 'reviews-empty');

  await page.goto(`/visits/${visit.id}`);
  await expect(getButton(t('reviews.rateVisit'))).toBeVisible();
  await captureScreen(device, 'reviews-visit');
  await getButton(t('reviews.rateVisit')).click();
  await page.getByRole('radio', { name: t('reviews.stars', { count: 4 }) }).click();
  await captureScreen(device, 'reviews-write');

  const comment = createFillerText(MAX_REVIEW_TEXT_LENGTH);
  await getTextField(device, t('reviews.commentLabel')).fill(comment);
  const saveStall = await stallRequests(device, /saveReview$/);
  await getButton(t('reviews.postReview')).click();
  await captureScreen(device, 'reviews-saving');
  saveStall.abortRequests();
  await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
  await captureScreen(device, 'reviews-save-failed');
  await saveStall.allowRequests();
  await getButton(t('reviews.postReview')).click();
  await expect(getButton(t('reviews.editReview'))).toBeVisible();

  await page.goto(`/reviews/${provider.userId}`);
  await expect(page.getByText(comment)).toBeVisible();
  await captureScreen(device, 'reviews-longest');
});

test("a provider's reply", async ({ backend, signInAs }) => {
  const device = await signInAs('Hafiz');
  const { page, t, getButton, user: provider } = device;
  await createPublishedProvider(backend, provider, createRandomCenter());
  await createSampleReviews(backend, provider.userId);

  await page.goto(`/reviews/${provider.userId}`);
  await getButton(t('reviews.reply')).first().click();
  await getTextField(device, t('reviews.replyLabel')).fill('Thank you! Call any time.');
  await captureScreen(device, 'reviews-reply');
  await getButton(t('reviews.postReply')).click();
  await expect(getButton(t('reviews.editReply'))).toBeVisible();
  await captureScreen(device, 'reviews-list');
});
