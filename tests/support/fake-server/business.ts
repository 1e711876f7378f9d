import type { ProviderListing } from '@domain/directory';
import { AppError } from '@domain/errors';
import type { OwnedProfile } from '@domain/provider-draft';

import type { BusinessApi } from '@/lib/business/business.api';
import type { SavedApi } from '@/lib/saved/saved.api';

import { createCollection } from './collection';
import type { FakeConnection } from './connection';

/** Owners' working copies, public listings and each user's saved providers. */
export function createFakeBusinessService() {
  const profiles = createCollection<OwnedProfile | null>();
  const listings = createCollection<ProviderListing | null>();
  const savedIds = createCollection<string[]>();
  const listSavedIds = (userId: string) => savedIds.getDocument(userId) ?? [];

  const callables = {
    publishProvider: (_input: unknown, userId: string) =>
      profiles.updateDocument(userId, { status: 'published', hasUnpublishedChanges: false }),
    unpublishProvider: (_input: unknown, userId: string) =>
      profiles.updateDocument(userId, { status: 'unpublished', hasUnpublishedChanges: false }),
    deleteProvider: (_input: unknown, userId: string) => profiles.setDocument(userId, null),
    getProvider({ providerId }: { providerId: string }) {
      const listing = listings.getDocument(providerId);
      if (!listing) throw new AppError('not-found', `providerId ${providerId} has no listing`);
      return listing;
    },
    listSavedProviders: (_input: unknown, userId: string) => ({
      providers: listSavedIds(userId).flatMap((id) => listings.getDocument(id) ?? []),
      unavailableIds: listSavedIds(userId).filter((id) => !listings.getDocument(id)),
    }),
  };

  function createApi({ sendRequest }: FakeConnection): BusinessApi {
    return {
      fetchProfile: (ownerId) =>
        sendRequest('fetchProfile', null, () => profiles.getDocument(ownerId)),
      saveDraft: (ownerId, draft) =>
        sendRequest('saveDraft', draft, () => {
          const status = profiles.getDocument(ownerId)?.status ?? 'draft';
          const hasUnpublishedChanges = status === 'published';
          profiles.setDocument(ownerId, { draft, status, hasUnpublishedChanges });
        }),
    };
  }

  function createSavedApi({ sendRequest }: FakeConnection): SavedApi {
    return {
      addProvider: (userId, providerId) =>
        sendRequest('addSavedProvider', providerId, () =>
          savedIds.setDocument(userId, [...new Set([providerId, ...listSavedIds(userId)])]),
        ),
      removeProviders: (userId, providerIds) =>
        sendRequest('removeSavedProviders', providerIds, () =>
          savedIds.setDocument(
            userId,
            listSavedIds(userId).filter((id) => !providerIds.includes(id)),
          ),
        ),
    };
  }

  return { profiles, listings, savedIds, callables, createApi, createSavedApi };
}
