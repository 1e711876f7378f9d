import {
  getAttachmentId,
  IMAGE_MIME,
  mediaKindSchema,
  mediaPurposeSchema,
  type MediaVariant,
  objectPathSchema,
} from '@domain/media';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ObjectMetadata } from '../gateways/object-store.gateway';

/** `attachments/{attachmentId}`. Its `cleanupAt` is the time of the next check for references. */
const attachmentRecordSchema = z.object({
  objectPath: z.string(),
  ownerId: z.string(),
  purpose: mediaPurposeSchema,
  conversationId: z.string().nullable(),
  /** The members of the conversation. Empty for a photo. */
  memberIds: z.array(z.string()),
  kind: mediaKindSchema,
  mime: z.string(),
  sizeBytes: z.number(),
  thumbnailSizeBytes: z.number().nullable(),
  /** Only a "verified" upload can be referenced or downloaded. */
  status: z.enum(['pending', 'verified', 'removed']),
});
export type AttachmentRecord = z.infer<typeof attachmentRecordSchema>;

/** Firestore, or a transaction. */
export interface DocumentReader {
  getAll: (...refs: DocumentReference[]) => Promise<DocumentSnapshot[]>;
}

export interface StoredObject extends ObjectMetadata {
  variant: MediaVariant;
  key: string;
}

export function getAttachmentRef(firestore: Firestore, objectPath: string): DocumentReference {
  return firestore.collection('attachments').doc(getAttachmentId(objectPath));
}

export function parseAttachment(snapshot: DocumentSnapshot): AttachmentRecord {
  return attachmentRecordSchema.parse(snapshot.data());
}

/** Resolves to null unless a record has exactly `objectPath`, which may be any client's text. */
export async function findAttachment(
  firestore: Firestore,
  objectPath: string,
  reader: DocumentReader = firestore,
): Promise<AttachmentRecord | null> {
  if (!objectPathSchema.safeParse(objectPath).success) return null;
  const [snapshot] = await reader.getAll(getAttachmentRef(firestore, objectPath));
  return snapshot?.get('objectPath') === objectPath ? parseAttachment(snapshot) : null;
}

export function listStoredObjects(record: AttachmentRecord): StoredObject[] {
  const { objectPath, mime, sizeBytes, thumbnailSizeBytes } = record;
  const original: StoredObject = { variant: 'original', key: objectPath, mime, sizeBytes };
  if (thumbnailSizeBytes === null) return [original];
  const key = `${objectPath}-thumbnail`;
  return [original, { variant: 'thumbnail', key, mime: IMAGE_MIME, sizeBytes: thumbnailSizeBytes }];
}
