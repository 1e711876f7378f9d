import { HOUR_MS } from '@domain/time';

import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import type { RateLimit } from '../shared/rate-limit';
import { getOwnReview } from './get-own-review';
import { listReviews } from './list-reviews';
import { deleteReview } from './remove-review';
import { replyToReview } from './reply-to-review';
import { saveReview } from './save-review';

const WRITE_RATE_LIMIT: RateLimit = { limit: 60, windowMs: HOUR_MS };

export function createReviewFunctions(context: BackendContext): FunctionGroup {
  return {
    ...defineCallable(context, { name: 'listReviews', handler: listReviews }),
    ...defineCallable(context, { name: 'getOwnReview', handler: getOwnReview }),
    ...defineCallable(context, {
      name: 'saveReview',
      handler: saveReview,
      rateLimit: WRITE_RATE_LIMIT,
      secretScopes: ['push'],
    }),
    ...defineCallable(context, {
      name: 'deleteReview',
      handler: deleteReview,
      rateLimit: WRITE_RATE_LIMIT,
    }),
    ...defineCallable(context, {
      name: 'replyToReview',
      handler: replyToReview,
      rateLimit: WRITE_RATE_LIMIT,
    }),
  };
}
