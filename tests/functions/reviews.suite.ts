import { REVIEW_PAGE_SIZE } from '@domain/review';
import { createIsolatedContext } from '@tests/support/handler-context';
import { createReviewFixture, createVisitHandlerFixture } from '@tests/support/visit-handlers';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { finishDeletion } from '../../functions/src/account/delete-account';
import { registerDeviceToken } from '../../functions/src/notifications/device-tokens';
import { deleteProviderProfile } from '../../functions/src/provider/delete-provider-profile';
import { getOwnReview } from '../../functions/src/reviews/get-own-review';
import { deleteReview, removeReview } from '../../functions/src/reviews/remove-review';
import { replyToReview } from '../../functions/src/reviews/reply-to-review';
import { writeReview } from '../../functions/src/reviews/save-review';
import { listReports } from '../../functions/src/safety/moderation';
import { reportAbuse } from '../../functions/src/safety/report-abuse';

const NOT_ALLOWED = { code: 'review-not-allowed' };

describe('a review', () => {
  test('is rejected without a visit', async () => {
    const { rateProvider } = await createVisitHandlerFixture();

    await expect(rateProvider(5)).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('is rejected for a request that was never confirmed', async () => {
    const { context, createRequest, rateProvider } = await createVisitHandlerFixture();
    context.setClock((await createRequest()).timeWindow.startMs);

    await expect(rateProvider(5)).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('is rejected for a confirmed visit that was cancelled', async () => {
    const { context, customer, createUpcomingVisit, sendChange, rateProvider } =
      await createVisitHandlerFixture();
    const visit = await sendChange(await createUpcomingVisit(), { action: 'cancel' }, customer);
    context.setClock(visit.timeWindow.startMs);

    await expect(rateProvider(5)).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('is rejected 1 ms before the start', async () => {
    const { context, createUpcomingVisit, rateProvider } = await createVisitHandlerFixture();
    context.setClock((await createUpcomingVisit()).timeWindow.startMs - 1);

    await expect(rateProvider(5)).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('is accepted at the start', async () => {
    const { context, createUpcomingVisit, rateProvider, readListedRating } =
      await createVisitHandlerFixture();
    context.setClock((await createUpcomingVisit()).timeWindow.startMs);

    await rateProvider(5);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 5 });
  });

  test("is rejected for the caller's own business", async () => {
    const { provider, rateProvider } = await createReviewFixture();

    await expect(rateProvider(5, provider)).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('is accepted after the provider has blocked the customer', async () => {
    const { customer, provider, createBlock, rateProvider, readListedRating } =
      await createReviewFixture();
    await createBlock(provider, customer);

    await rateProvider(1);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 1 });
  });

  async function createPushFixture() {
    const fixture = await createReviewFixture();
    const sendPush = jest.fn().mockResolvedValue({ invalidTokens: [] });
    fixture.context.gateways.push = { send: sendPush };
    await registerDeviceToken(
      fixture.context,
      { token: 'token-1', platform: 'ios' },
      fixture.provider,
    );
    return { ...fixture, sendPush };
  }

  test('notifies the provider when it is new', async () => {
    const { createReviewer, sendPush } = await createPushFixture();

    await createReviewer(3);

    expect(sendPush.mock.calls.map(([, { body }]) => body)).toEqual(['New review · ★★★']);
  });

  test('does not notify the provider when it is edited', async () => {
    const { rateProvider, sendPush } = await createPushFixture();

    await rateProvider(5);

    expect(sendPush).not.toHaveBeenCalled();
  });

  test('is returned to its author for editing', async () => {
    const { context, customer, providerId } = await createReviewFixture();

    expect(await getOwnReview(context, { providerId }, customer)).toEqual({
      content: { stars: 4, comment: 'Neat work' },
    });
  });
});

describe('the totals', () => {
  test.concurrent('count concurrent repeats of a review once', async () => {
    const { createStartedVisit, rateProvider, readListedRating } =
      await createVisitHandlerFixture(createIsolatedContext());
    await createStartedVisit();

    await Promise.all([rateProvider(4), rateProvider(4)]);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 4 });
  });

  test.concurrent('include concurrent reviews by different customers', async () => {
    const { createReviewer, readListedRating } = await createReviewFixture(createIsolatedContext());

    await Promise.all([createReviewer(5), createReviewer(1)]);

    expect(await readListedRating()).toEqual({ reviewCount: 3, starSum: 10 });
  });

  test('follow an edit, also after a second visit', async () => {
    const { createStartedVisit, rateProvider, readListedRating } = await createReviewFixture();
    await createStartedVisit();

    await rateProvider(2);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 2 });
  });

  test('drop a review that its author deletes', async () => {
    const { context, customer, providerId, readListedRating } = await createReviewFixture();

    await deleteReview(context, { providerId }, customer);

    expect(await readListedRating()).toEqual({ reviewCount: 0, starSum: 0 });
  });

  test('do not change when the provider calls deleteReview', async () => {
    const { context, provider, providerId, readListedRating } = await createReviewFixture();

    await deleteReview(context, { providerId }, provider);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 4 });
  });

  test("drop a review once when its author's account deletion runs twice", async () => {
    const { context, createReviewer, readListedRating } = await createReviewFixture();
    const reviewer = await createReviewer(1);

    await finishDeletion(context, reviewer.userId);
    await finishDeletion(context, reviewer.userId);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 4 });
  });

  test('persist when a deleted profile is published again', async () => {
    const { context, provider, providerId, readListedRating } = await createReviewFixture();

    await deleteProviderProfile(context, providerId);
    await createPublishedProvider(context, provider);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 4 });
  });

  test('include an edit that was made while the profile was deleted', async () => {
    const { context, provider, providerId, rateProvider, readListedRating } =
      await createReviewFixture();
    await deleteProviderProfile(context, providerId);

    await rateProvider(1);
    await createPublishedProvider(context, provider);

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 1 });
  });

  test('reach the directory without a read of any document but the listing', async () => {
    const { context, readListedRating } = await createReviewFixture();
    const { firestore } = context;

    await firestore.recursiveDelete(firestore.collection('providerRatings'));
    await firestore.recursiveDelete(firestore.collection('reviews'));

    expect(await readListedRating()).toEqual({ reviewCount: 1, starSum: 4 });
  });
});

describe('listReviews', () => {
  test('names the author without their user id', async () => {
    const { customer, provider, fetchPage } = await createReviewFixture();

    const page = await fetchPage(provider);

    expect(page.reviews).toMatchObject([{ authorName: 'Aisyah', isOwn: false }]);
    expect(JSON.stringify(page)).not.toContain(customer.userId);
  });

  test('skips a malformed review', async () => {
    const { context, providerId, fetchPage } = await createReviewFixture();
    await context.firestore.collection('reviews').add({ providerId, updatedAtMs: 1 });

    expect((await fetchPage()).reviews).toHaveLength(1);
  });

  test('pages through reviews that have the same time', async () => {
    const { context, customer, providerId, fetchPage } = await createReviewFixture();
    for (let index = 0; index < REVIEW_PAGE_SIZE; index += 1) {
      const { userId } = await createUser(context, { displayName: `Author ${index}` });
      await writeReview(context, { providerId, content: { stars: 5, comment: '' } }, userId);
    }

    const firstPage = await fetchPage();
    const lastPage = await fetchPage(customer, firstPage.nextCursor);

    const reviewIds = [...firstPage.reviews, ...lastPage.reviews].map(({ id }) => id);
    expect(new Set(reviewIds).size).toBe(REVIEW_PAGE_SIZE + 1);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('rejects a user whom the provider has blocked', async () => {
    const { customer, provider, createBlock, fetchPage } = await createReviewFixture();
    await createBlock(provider, customer);

    await expect(fetchPage()).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('a reply', () => {
  test('stays when the review is edited', async () => {
    const { context, provider, reviewId, rateProvider, fetchPage } = await createReviewFixture();
    await replyToReview(context, { reviewId, reply: 'Thank you' }, provider);

    await rateProvider(5);

    expect((await fetchPage()).reviews).toMatchObject([{ reply: 'Thank you', isEdited: true }]);
  });

  test('is rejected from anyone but the provider', async () => {
    const { context, customer, reviewId } = await createReviewFixture();

    await expect(replyToReview(context, { reviewId, reply: 'Hi' }, customer)).rejects.toMatchObject(
      {
        code: 'not-found',
      },
    );
  });
});

describe('a report of a review', () => {
  async function reportReview() {
    const fixture = await createReviewFixture();
    const { context, provider, reviewId } = fixture;
    await reportAbuse(context, { target: { kind: 'review', reviewId }, reason: 'spam' }, provider);
    return fixture;
  }

  test("gives the operator the review's id, author and text", async () => {
    const { context, customer, reviewId } = await reportReview();

    expect(await listReports(context.firestore, 10)).toMatchObject([
      { target: { reviewId, userId: customer.userId }, excerpts: ['[4 stars] Neat work'] },
    ]);
  });

  test('does not remove the review', async () => {
    const { fetchPage } = await reportReview();

    expect((await fetchPage()).reviews).toHaveLength(1);
  });

  test('lets the operator remove the review', async () => {
    const { context, reviewId, fetchPage } = await reportReview();

    await removeReview(context.firestore, reviewId);

    expect(await fetchPage()).toMatchObject({
      reviews: [],
      rating: { reviewCount: 0, starSum: 0 },
    });
  });
});

test("the deletion of a provider's account removes the reviews of their business", async () => {
  const { context, providerId } = await createReviewFixture();

  await finishDeletion(context, providerId);

  expect((await context.firestore.collection('reviews').get()).size).toBe(0);
});
