import {
  type ProviderListing,
  providerListingSchema,
  type ProviderSummary,
} from '@domain/directory';
import { filterActivePromotions } from '@domain/promotion';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { hasBlockBetween } from '../shared/blocks';
import { parseDocuments } from '../shared/documents';

/** Returns null if the listing is missing or malformed. */
export function parseListing(snapshot: DocumentSnapshot): ProviderListing | null {
  if (!snapshot.exists) return null;
  return parseDocuments([snapshot], providerListingSchema)[0] ?? null;
}

export async function getListing(
  firestore: Firestore,
  providerId: string,
): Promise<ProviderListing | null> {
  return parseListing(await firestore.doc(`providerListings/${providerId}`).get());
}

/** Returns null if there is no listing, or if either of the two users has blocked the other. */
export async function getVisibleListing(
  firestore: Firestore,
  providerId: string,
  userId: string,
): Promise<ProviderListing | null> {
  const [listing, isBlocked] = await Promise.all([
    getListing(firestore, providerId),
    hasBlockBetween(firestore, userId, providerId),
  ]);
  return isBlocked ? null : listing;
}

export function omitInactivePromotions<Listing extends ProviderSummary>(
  listing: Listing,
  nowMs: number,
): Listing {
  const promotions = filterActivePromotions(listing.promotions, listing.timeZone, new Date(nowMs));
  return { ...listing, promotions };
}
