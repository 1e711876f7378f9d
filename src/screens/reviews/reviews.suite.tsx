import { fireEvent, screen } from '@testing-library/react-native';
import { createListing } from '@tests/support/listings';
import { pressControl } from '@tests/support/press-control';
import { layOutLists, renderApp } from '@tests/support/render-app';
import { createReview } from '@tests/support/reviews';
import { createLocalTimeWindow, createVisitFixture } from '@tests/support/visit-fixture';

const RATING = { reviewCount: 2, starSum: 9 };
const REVIEW = createReview('Came late');

async function createFixture(role: 'customer' | 'provider') {
  const fixture = await createVisitFixture(role);
  Object.assign(fixture.server.callables, {
    listReviews: () => ({ rating: RATING, reviews: [REVIEW], nextCursor: null }),
    getOwnReview: () => ({ content: null }),
    saveReview: () => ({}),
    replyToReview: () => ({}),
    reportAbuse: () => ({}),
  });
  return fixture;
}

describe('a confirmed visit', () => {
  async function renderVisit(dayOffset: number) {
    const fixture = await createFixture('customer');
    const visit = fixture.createRequest({ timeWindow: createLocalTimeWindow(dayOffset) });
    fixture.applyServerChange(visit, { action: 'confirm' }, fixture.providerId);
    await renderApp(fixture.client, `/visits/${visit.id}`);
    await screen.findByText('Fix the sink');
    return fixture;
  }

  async function postReview() {
    await pressControl('Rate this visit');
    await pressControl('4 stars', 'radio');
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Neat work');
    await pressControl('Post review');
  }

  test('offers no rating before its start', async () => {
    await renderVisit(1);

    expect(screen.queryByText('Rate this visit')).toBeNull();
  });

  test('offers an edit after the rating', async () => {
    await renderVisit(-1);

    await postReview();

    expect(screen.getByRole('button', { name: 'Edit your review' })).toBeOnTheScreen();
  });

  test('keeps the comment when the review cannot be sent', async () => {
    const { client } = await renderVisit(-1);
    client.connection.injectFaults('saveReview', 'request-lost');

    await postReview();

    expect(screen.getByDisplayValue('Neat work')).toBeOnTheScreen();
  });
});

describe("the provider's list of reviews", () => {
  async function renderReviews() {
    const fixture = await createFixture('provider');
    await renderApp(fixture.client, `/reviews/${fixture.providerId}`);
    await layOutLists();
    return fixture;
  }

  test('shows a posted reply', async () => {
    await renderReviews();
    await pressControl('Reply');
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'Sorry, it rained');

    await pressControl('Post reply');

    expect(await screen.findByText('Sorry, it rained')).toBeOnTheScreen();
  });

  test('reports a review', async () => {
    const { client } = await renderReviews();
    await pressControl('Options for the review by Farah');
    await pressControl('Report');
    await pressControl('Spam');

    await pressControl('Send report');

    expect(client.connection.listRequests('reportAbuse')).toEqual([
      { target: { kind: 'review', reviewId: REVIEW.id }, reason: 'spam' },
    ]);
  });
});

test.each([
  [RATING, ['4.5', '2 reviews', 'Came late']],
  [{ reviewCount: 0, starSum: 0 }, ['New', 'No reviews yet']],
])('a profile with the totals %j shows %j', async (rating, expectedTexts) => {
  const { server, client, providerId } = await createFixture('customer');
  server.business.listings.setDocument(providerId, createListing({ id: providerId, rating }));

  await renderApp(client, `/provider/${providerId}`);

  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
});
