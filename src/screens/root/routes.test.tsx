import { toBusinessProfile } from '@domain/conversation';
import { screen } from '@testing-library/react-native';
import { listAppRoutes } from '@tests/support/app-routes';
import { createAttachmentFixture } from '@tests/support/attachment-fixture';
import { createPage } from '@tests/support/directory';
import { createListing } from '@tests/support/listings';
import {
  createCompleteDraft,
  createOffering,
  createPromotion,
} from '@tests/support/provider-drafts';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { createReview } from '@tests/support/reviews';
import { createLocalTimeWindow } from '@tests/support/visit-fixture';
import { waitUntil } from '@tests/support/wait-until';

const REVIEW = createReview('Neat work');

/** Each case is a route, text or a label of its screen, and any state that the route requires. */
const ROUTE_CASES = [
  ['/welcome', 'Send code', signOut],
  ['/country', 'Country or region', signOut],
  ['/code', 'Enter the code', requestCode],
  ['/profile-setup', 'Your name', signInAsNewUser],
  ['/suspended', 'is suspended', suspendAccount],
  ['/call', 'Accept', receiveCall],
  ['/+not-found', 'This link doesn’t work'],
  ['/', 'Search chats'],
  ['/conversation/[conversationId]', 'Wei Ling'],
  ['/media/[messageId]', 'Our shop'],
  ['/send-location?conversationId=[conversationId]', 'Wei Ling'],
  ['/quick-replies', 'Quick replies'],
  ['/quick-replies/[replyId]', 'Save'],
  ['/new-chat', 'Find my contacts'],
  ['/contacts', 'Find my contacts'],
  ['/directory', 'Near me'],
  ['/filters', 'Apply'],
  ['/choose-place', 'Choose on map'],
  ['/choose-on-map', 'Search here'],
  ['/saved', 'Saved'],
  ['/provider/[providerId]', 'Hafiz Plumbing'],
  ['/reviews/[providerId]', 'Reviews'],
  ['/reviews/[providerId]/write', 'Post review'],
  ['/review-reply/[reviewId]', 'Neat work', loadOwnReviews],
  ['/business', 'Save draft'],
  ['/business/location', 'Location'],
  ['/business/offering/[offeringId]', 'Price', loadBusiness],
  ['/business/promotion/[promotionId]', 'First day', loadBusiness],
  ['/business/preview', 'Preview'],
  ['/request-visit?conversationId=[enquiryId]', 'Send request'],
  ['/visits', 'Visits'],
  ['/visits/[visitId]', 'Fix the sink'],
  ['/visits/[visitId]/confirm', 'Confirm visit'],
  ['/visits/[visitId]/reschedule', 'Propose another time'],
  ['/settings', 'Contact sync'],
  ['/edit-profile', 'Your name'],
  ['/help', 'Contact support'],
  ['/blocked', 'Blocked'],
  ['/delete-account', 'Delete my account'],
].map(([route, text, prepareState]) => ({ route, text, prepareState }));

function signOut({ client }) {
  return client.application.auth.signOut();
}

async function requestCode({ client, server }) {
  await signOut({ client });
  server.callables.requestCode = () => ({ resendAfterSeconds: 30 });
  client.application.signIn.updatePhoneInput({ text: '0123456789' });
  await client.application.signIn.submitPhone();
}

async function signInAsNewUser({ client, server }) {
  await signOut({ client });
  await client.signIn(server.createUser(null));
}

function loadBusiness({ client }) {
  return client.session.business.refreshProfile();
}

function loadOwnReviews({ client, user }) {
  return client.session.reviews.loadReviews(user.userId);
}

function suspendAccount({ server, user }) {
  server.accounts.updateDocument(user.userId, { status: 'suspended' });
}

function receiveCall({ server, user, peer }) {
  const input = { callId: crypto.randomUUID(), peerId: user.userId, providerId: null };
  server.callables.startCall(input, peer.userId);
}

async function createRoutesFixture() {
  const fixture = await createAttachmentFixture();
  const { server, user, peer, conversationId, receiveAttachment } = fixture;
  const listing = createListing();
  const enquiryId = server.chat.openConversation(
    user.userId,
    peer.userId,
    toBusinessProfile(listing),
  );
  const details = {
    job: 'Fix the sink',
    timeWindow: createLocalTimeWindow(2),
    address: 'B-12-3, Jalan SS 2/24',
    point: null,
    priceText: '',
  };
  const offeringId = crypto.randomUUID();
  const promotionId = crypto.randomUUID();
  const visitId = crypto.randomUUID();
  server.callables.requestVisit({ visitId, conversationId: enquiryId, details }, user.userId);
  server.business.listings.setDocument(listing.id, listing);
  server.business.profiles.setDocument(user.userId, {
    draft: createCompleteDraft({
      offerings: [createOffering({ id: offeringId })],
      promotions: [createPromotion({ id: promotionId })],
    }),
    status: 'draft',
    hasUnpublishedChanges: false,
  });
  Object.assign(server.callables, {
    searchProviders: () => createPage([listing]),
    listReviews: () => ({
      rating: { reviewCount: 1, starSum: 4 },
      reviews: [REVIEW],
      nextCursor: null,
    }),
    getOwnReview: () => ({ content: null }),
  });
  const { messageId } = receiveAttachment('image', {}, 'Our shop');
  await waitUntil(() => fixture.client.session.gallery.loadGallery(messageId));
  const ids = {
    conversationId,
    enquiryId,
    messageId,
    visitId,
    offeringId,
    promotionId,
    providerId: listing.id,
    reviewId: REVIEW.id,
    replyId: 'new',
  };
  return { ...fixture, ids };
}

test('the cases cover every route file', () => {
  const routes = ROUTE_CASES.map(({ route }) => route.split('?')[0]);

  expect(routes.sort()).toEqual(listAppRoutes().sort());
});

test.each(ROUTE_CASES)('$route renders from a link', async ({ route, text, prepareState }) => {
  const fixture = await createRoutesFixture();
  await prepareState?.(fixture);

  await renderApp(
    fixture.client,
    route.replaceAll(/\[(\w+)\]/g, (_segment, name) => fixture.ids[name]),
  );
  await advanceTime(100);

  const options = { exact: false };
  expect([
    ...screen.queryAllByText(text, options),
    ...screen.queryAllByLabelText(text, options),
  ]).not.toHaveLength(0);
});
