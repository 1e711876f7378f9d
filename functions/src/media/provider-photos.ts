import type { Firestore } from 'firebase-admin/firestore';

import type { BackendContext } from '../shared/context';
import { type DocumentReader, findAttachment, parseAttachment } from './attachment-record';
import { removeIfUnreferenced } from './remove-media';

/** Resolves to true if each of `photoPaths` is a verified provider photo of `ownerId`. */
export async function areVerifiedProviderPhotos(
  firestore: Firestore,
  ownerId: string,
  photoPaths: string[],
  reader: DocumentReader = firestore,
): Promise<boolean> {
  const records = await Promise.all(
    photoPaths.map((objectPath) => findAttachment(firestore, objectPath, reader)),
  );
  return records.every(
    (record) =>
      record?.ownerId === ownerId &&
      record.purpose === 'provider-photo' &&
      record.status === 'verified',
  );
}

/**
 * Removes the provider photos of `ownerId` that neither the working copy nor the listing refers
 * to. That includes the photos of unsaved edits.
 */
export async function removeUnusedProviderPhotos(
  context: BackendContext,
  ownerId: string,
): Promise<void> {
  const { docs } = await context.firestore
    .collection('attachments')
    .where('ownerId', '==', ownerId)
    .where('purpose', '==', 'provider-photo')
    .get();
  await Promise.all(
    docs.map((document) =>
      removeIfUnreferenced(context, ownerId, parseAttachment(document).objectPath),
    ),
  );
}
