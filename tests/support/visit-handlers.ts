import type { Stars } from '@domain/review';
import { HOUR_MS } from '@domain/time';
import type { Visit, VisitChange } from '@domain/visit';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { createConfirmedVisit, createRequestedVisit } from '../../dev/seed/visit-factories';
import { saveReview } from '../../functions/src/reviews/save-review';
import type { Caller } from '../../functions/src/shared/callable';
import { changeVisit } from '../../functions/src/visits/change-visit';
import { getVisitRef, parseVisit } from '../../functions/src/visits/visit-record';
import { createProviderHandlerFixture } from './provider-handlers';

/** A published provider and a customer, with the visit and review handlers bound to them. */
export async function createVisitHandlerFixture() {
  const {
    context,
    owner: provider,
    seeker: customer,
    searchDirectory,
  } = await createProviderHandlerFixture();
  await createPublishedProvider(context, provider);
  const parties = { customer, provider };

  const createStartedVisit = (fields = {}) =>
    createConfirmedVisit(context, { ...parties, startMs: context.getNowMs() - HOUR_MS, ...fields });
  const rateProvider = (stars: Stars, author: Caller = customer, comment = 'Neat work') =>
    saveReview(context, { providerId: provider.userId, content: { stars, comment } }, author);

  return {
    context,
    ...parties,
    createStartedVisit,
    rateProvider,
    createRequest: (fields = {}) => createRequestedVisit(context, { ...parties, ...fields }),
    createUpcomingVisit: (fields = {}) => createConfirmedVisit(context, { ...parties, ...fields }),
    sendChange: ({ id, version }: Visit, change: VisitChange, caller: Caller) =>
      changeVisit(context, { visitId: id, expectedVersion: version, change }, caller),
    readVisit: async ({ id }: Visit) => parseVisit(await getVisitRef(context.firestore, id).get())!,
    /** Reads the totals as a directory row receives them. */
    readListedRating: async () => (await searchDirectory())[0]!.rating,
    createBlock: (user: Caller, blockedUser: Caller) =>
      context.firestore.doc(`users/${user.userId}/blockedUsers/${blockedUser.userId}`).set({}),
    async createReviewer(stars: Stars) {
      const reviewer = await createUser(context, { displayName: 'Arun' });
      await createStartedVisit({ customer: reviewer });
      await rateProvider(stars, reviewer);
      return reviewer;
    },
  };
}
