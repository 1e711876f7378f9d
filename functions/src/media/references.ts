import { getAttachmentId, type MediaPurpose } from '@domain/media';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { AttachmentRecord, DocumentReader } from './attachment-record';

const REFERENCE_FIELDS: Record<MediaPurpose, string> = {
  message: 'attachment.objectPath',
  'profile-photo': 'photoPath',
  'provider-photo': 'photoPaths',
};

/** Lists the object paths in the field of `document` that holds uploads of `purpose`. */
export function listReferencedPaths(document: DocumentSnapshot, purpose: MediaPurpose): string[] {
  const value: unknown = document.get(REFERENCE_FIELDS[purpose]);
  return [value].flat().filter((path) => typeof path === 'string');
}

export async function isReferenced(
  firestore: Firestore,
  { objectPath, ownerId, purpose }: AttachmentRecord,
  reader: DocumentReader,
): Promise<boolean> {
  const documentPaths = {
    message: [`messages/${getAttachmentId(objectPath)}`],
    'profile-photo': [`users/${ownerId}`],
    'provider-photo': [`providers/${ownerId}`, `providerListings/${ownerId}`],
  }[purpose];
  const documents = await reader.getAll(...documentPaths.map((path) => firestore.doc(path)));
  return documents.some((document) => listReferencedPaths(document, purpose).includes(objectPath));
}
