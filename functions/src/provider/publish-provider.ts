import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { categorySchema } from '@domain/category';
import { AppError } from '@domain/errors';
import { getPublicCoordinates, PROVIDER_LIMITS, publishableProviderSchema } from '@domain/provider';
import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';

import { buildSearchKeys } from '../directory/search-keys';
import { areVerifiedProviderPhotos } from '../media/provider-photos';
import { getRatingRef, parseRating } from '../reviews/review-record';
import { assertAccountActive, parseAccount } from '../shared/accounts';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';

/** Validates the caller's working copy and replaces the public listing with a snapshot of it. */
export async function publishProvider(
  { firestore }: BackendContext,
  { timeZone }: ParsedCallableInput<'publishProvider'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'publishProvider'>> {
  const providerRef = firestore.doc(`providers/${userId}`);
  // One document more than each limit is enough for validation to detect an excess.
  const offerings = providerRef
    .collection('offerings')
    .orderBy('sortOrder')
    .limit(PROVIDER_LIMITS.maxOfferingCount + 1);
  const promotions = providerRef
    .collection('promotions')
    .orderBy('endsOn')
    .limit(PROVIDER_LIMITS.maxPromotionCount + 1);

  await firestore.runTransaction(async (transaction) => {
    // Locking the account keeps a concurrent suspension or deletion from leaving a listing.
    assertAccountActive(parseAccount(await transaction.get(firestore.doc(`users/${userId}`))));
    const workingCopy = await transaction.get(providerRef);
    if (!workingCopy.exists) throw new AppError('not-found', `${providerRef.path} does not exist`);

    const { data: provider, error } = publishableProviderSchema.safeParse({
      ...workingCopy.data(),
      offerings: await listDocuments(transaction, offerings),
      promotions: await listDocuments(transaction, promotions),
    });
    if (error) throw createIncompleteError(error.issues.map((issue) => String(issue.path[0])));

    const categorySnapshot = await firestore.doc(`categories/${provider.categoryId}`).get();
    const category = categorySchema.safeParse(categorySnapshot.data()).data;
    if (!category?.parentId) throw createIncompleteError(['categoryId']);
    if (!(await areVerifiedProviderPhotos(firestore, userId, provider.photoPaths, transaction))) {
      throw createIncompleteError(['photoPaths']);
    }

    const rating = parseRating(await transaction.get(getRatingRef(firestore, userId)));
    const listing = { ...provider, ...getPublicCoordinates(provider) };
    const publishedAt = FieldValue.serverTimestamp();
    transaction.update(providerRef, { status: 'published', publishedAt });
    transaction.set(firestore.doc(`providerListings/${userId}`), {
      ...listing,
      timeZone,
      rating,
      searchKeys: buildSearchKeys(listing, category),
      publishedAt,
    });
  });
  return {};
}

async function listDocuments(transaction: Transaction, query: Query): Promise<object[]> {
  const { docs } = await transaction.get(query);
  return docs.map((document) => ({ ...document.data(), id: document.id }));
}

function createIncompleteError(fields: string[]): AppError {
  const invalidFields = [...new Set(fields)];
  return new AppError('profile-incomplete', `Invalid fields: ${invalidFields.join(', ')}`, {
    invalidFields,
  });
}
