import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import type { PhotoPurpose, SignedUrls } from '@domain/media';
import type { Firestore } from 'firebase-admin/firestore';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { type AttachmentRecord, findAttachment, listStoredObjects } from './attachment-record';
import { listReferencedPaths } from './references';

const DOWNLOAD_URL_TTL_SECONDS = 600;

/** A photo is visible to others while its owner's document in this collection refers to it. */
const PUBLISHING_COLLECTIONS: Record<PhotoPurpose, string> = {
  'profile-photo': 'users',
  'provider-photo': 'providerListings',
};

export async function getDownloadUrls(
  { firestore, gateways }: BackendContext,
  { objectPaths }: ParsedCallableInput<'getDownloadUrls'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'getDownloadUrls'>> {
  const urlsByPath: Record<string, SignedUrls> = {};
  await Promise.all(
    objectPaths.map(async (objectPath) => {
      const record = await findAttachment(firestore, objectPath);
      if (record === null || !(await canDownload(firestore, record, userId))) return;
      const urls: SignedUrls = {};
      for (const { variant, key } of listStoredObjects(record)) {
        urls[variant] = await gateways.objectStore.createDownloadUrl(key, DOWNLOAD_URL_TTL_SECONDS);
      }
      urlsByPath[objectPath] = urls;
    }),
  );
  return { urlsByPath };
}

async function canDownload(
  firestore: Firestore,
  { objectPath, ownerId, purpose, memberIds, status }: AttachmentRecord,
  userId: string,
): Promise<boolean> {
  if (status !== 'verified') return false;
  if (purpose === 'message') return memberIds.includes(userId);
  if (ownerId === userId) return true;

  const [publication, block] = await Promise.all([
    firestore.doc(`${PUBLISHING_COLLECTIONS[purpose]}/${ownerId}`).get(),
    firestore.doc(`users/${ownerId}/blockedUsers/${userId}`).get(),
  ]);
  return !block.exists && listReferencedPaths(publication, purpose).includes(objectPath);
}
