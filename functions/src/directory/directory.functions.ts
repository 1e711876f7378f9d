import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { dropMalformedEvents, getTriggerOptions } from '../shared/trigger';
import { getProvider } from './get-provider';
import { refreshListingPlaces } from './refresh-place';
import { searchPlaces } from './search-places';
import { searchProviders } from './search-providers';

export function createDirectoryFunctions(context: BackendContext): FunctionGroup {
  return {
    ...defineCallable(context, { name: 'searchProviders', handler: searchProviders }),
    ...defineCallable(context, { name: 'getProvider', handler: getProvider }),
    ...defineCallable(context, { name: 'places', handler: searchPlaces }),

    refreshPlacesOnListing: onDocumentWritten(
      { ...getTriggerOptions(context), document: 'providerListings/{providerId}' },
      dropMalformedEvents(({ data }) =>
        refreshListingPlaces(context.firestore, [data?.before.data(), data?.after.data()]),
      ),
    ),
  };
}
