import { HOUR_MS } from '@domain/time';

import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import type { RateLimit } from '../shared/rate-limit';
import { deleteProviderProfile } from './delete-provider-profile';
import { listSavedProviders } from './list-saved-providers';
import { publishProvider } from './publish-provider';
import { removeListing } from './remove-listing';

const STATUS_CHANGE_RATE_LIMIT: RateLimit = { limit: 30, windowMs: HOUR_MS };

export function createProviderFunctions(context: BackendContext): FunctionGroup {
  return {
    ...defineCallable(context, {
      name: 'publishProvider',
      handler: publishProvider,
      rateLimit: STATUS_CHANGE_RATE_LIMIT,
    }),
    ...defineCallable(context, {
      name: 'unpublishProvider',
      async handler(_context, _input, { userId }) {
        await removeListing(context, userId);
        return {};
      },
      rateLimit: STATUS_CHANGE_RATE_LIMIT,
    }),
    ...defineCallable(context, {
      name: 'deleteProvider',
      async handler(_context, _input, { userId }) {
        await deleteProviderProfile(context, userId);
        return {};
      },
      secretScopes: ['objectStore'],
      rateLimit: STATUS_CHANGE_RATE_LIMIT,
    }),
    ...defineCallable(context, {
      name: 'listSavedProviders',
      handler: listSavedProviders,
      rateLimit: { limit: 120, windowMs: HOUR_MS },
    }),
  };
}
