import type { Stars } from '@domain/review';
import { HOUR_MS } from '@domain/time';
import type { Visit, VisitChange } from '@domain/visit';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { PETALING_JAYA } from '../../dev/seed/locations';
import { createConfirmedVisit, createRequestedVisit } from '../../dev/seed/visit-factories';
import { listReviews } from '../../functions/src/reviews/list-reviews';
import { getReviewId } from '../../functions/src/reviews/review-record';
import { saveReview } from '../../functions/src/reviews/save-review';
import type { AuthenticatedUser } from '../../functions/src/shared/callable';
import { changeVisit } from '../../functions/src/visits/change-visit';
import { getVisitRef, parseVisit } from '../../functions/src/visits/visit-record';
import { cacheSeed } from './cached-seed';
import { createBlock, createHandlerContext } from './handler-context';
import { searchDirectory, seedOwnerAndSeeker } from './provider-handlers';

function bindHandlers(context, parties) {
  const { customer, provider } = parties;
  const createStartedVisit = (fields = {}) =>
    createConfirmedVisit(context, { ...parties, startMs: context.getNowMs() - HOUR_MS, ...fields });
  const rateProvider = (
    stars: Stars,
    author: AuthenticatedUser = customer,
    comment = 'Neat work',
  ) => saveReview(context, { providerId: provider.userId, content: { stars, comment } }, author);

  return {
    context,
    ...parties,
    createStartedVisit,
    rateProvider,
    createRequest: (fields = {}) => createRequestedVisit(context, { ...parties, ...fields }),
    createUpcomingVisit: (fields = {}) => createConfirmedVisit(context, { ...parties, ...fields }),
    sendChange: ({ id, version }: Visit, change: VisitChange, caller: AuthenticatedUser) =>
      changeVisit(context, { visitId: id, expectedVersion: version, change }, caller),
    readVisit: async ({ id }: Visit) => parseVisit(await getVisitRef(context.firestore, id).get())!,
    /** Reads the totals as a directory row receives them. */
    readListedRating: async () => (await searchDirectory(context, provider))[0]!.rating,
    createBlock: (user: AuthenticatedUser, blockedUser: AuthenticatedUser) =>
      createBlock(context, user, blockedUser),
    async createReviewer(stars: Stars) {
      const reviewer = await createUser(context, { displayName: 'Arun' });
      await createStartedVisit({ customer: reviewer });
      await rateProvider(stars, reviewer);
      return reviewer;
    },
  };
}

const seedParties = cacheSeed(async (context) => {
  const { owner, seeker } = await seedOwnerAndSeeker(context);
  await createPublishedProvider(context, owner);
  return { customer: seeker, provider: owner };
});

const seedRequest = cacheSeed(async (context) => {
  const parties = await seedParties(context);
  return {
    parties,
    visit: await createRequestedVisit(context, { ...parties, point: PETALING_JAYA }),
  };
});

const seedReview = cacheSeed(async (context) => {
  const parties = await seedParties(context);
  const { createStartedVisit, rateProvider } = bindHandlers(context, parties);
  await createStartedVisit();
  await rateProvider(4);
  return parties;
});

/** A published provider and a customer, with the visit and review handlers bound to them. */
export async function createVisitHandlerFixture(context = createHandlerContext()) {
  return bindHandlers(context, await seedParties(context));
}

/** The customer has requested `visit`. */
export async function createRequestFixture(context = createHandlerContext()) {
  const { parties, visit } = await seedRequest(context);
  return { ...bindHandlers(context, parties), visit };
}

/** The customer has given four stars. */
export async function createReviewFixture(context = createHandlerContext()) {
  const fixture = bindHandlers(context, await seedReview(context));
  const { customer, provider } = fixture;
  const providerId = provider.userId;
  return {
    ...fixture,
    providerId,
    reviewId: getReviewId(providerId, customer.userId),
    fetchPage: (caller = customer, cursor = null) =>
      listReviews(context, { providerId, cursor }, caller),
  };
}
