import {
  type ProviderListing,
  providerListingSchema,
  type ProviderSummary,
} from '@domain/directory';
import { filterActivePromotions } from '@domain/promotion';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

export function parseListing(snapshot: DocumentSnapshot): ProviderListing | null {
  return snapshot.exists
    ? providerListingSchema.parse({ ...snapshot.data(), id: snapshot.id })
    : null;
}

export async function getListing(
  firestore: Firestore,
  providerId: string,
): Promise<ProviderListing | null> {
  return parseListing(await firestore.doc(`providerListings/${providerId}`).get());
}

export function omitInactivePromotions<Listing extends ProviderSummary>(
  listing: Listing,
  nowMs: number,
): Listing {
  const promotions = filterActivePromotions(listing.promotions, listing.timeZone, new Date(nowMs));
  return { ...listing, promotions };
}
