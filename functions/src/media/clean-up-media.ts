import type { MediaPurpose } from '@domain/media';
import { TOMBSTONE } from '@domain/message-change';
import { difference } from 'es-toolkit';
import { type DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { BackendContext } from '../shared/context';
import { parseAttachment } from './attachment-record';
import { listReferencedPaths } from './references';
import { MAX_PARALLEL_REMOVALS, removeIfUnreferenced } from './remove-media';

interface DocumentChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/**
 * Removes the photos that `change` dropped from a document whose id is their owner's. The current
 * references decide, so a late or repeated event is safe.
 */
export async function removeReplacedPhotos(
  context: BackendContext,
  purpose: MediaPurpose,
  { before, after }: DocumentChange,
): Promise<void> {
  const droppedPaths = difference(
    listReferencedPaths(before, purpose),
    listReferencedPaths(after, purpose),
  );
  for (const objectPath of droppedPaths) await removeIfUnreferenced(context, before.id, objectPath);
}

/** Removes the attachment of a message that `change` replaced with a tombstone. */
export async function removeDeletedAttachment(
  context: BackendContext,
  { before, after }: DocumentChange,
): Promise<void> {
  if (after.get('kind') !== TOMBSTONE.kind) return;
  for (const objectPath of listReferencedPaths(before, 'message')) {
    await removeIfUnreferenced(context, String(before.get('senderId')), objectPath);
  }
}

/**
 * Deletes each upload that is due for cleanup and that nothing refers to, with its record. An
 * upload that fails is left for the next run, and does not delay the others.
 */
export async function removeAbandonedUploads(context: BackendContext): Promise<void> {
  const dueRecords = context.firestore
    .collection('attachments')
    .where('cleanupAt', '<=', Timestamp.fromMillis(context.getNowMs()))
    .orderBy('cleanupAt')
    .limit(MAX_PARALLEL_REMOVALS);

  let page = await dueRecords.get();
  while (!page.empty) {
    await Promise.all(page.docs.map((document) => cleanUpUpload(context, document)));
    page = await dueRecords.startAfter(page.docs.at(-1)).get();
  }
}

async function cleanUpUpload(context: BackendContext, document: DocumentSnapshot): Promise<void> {
  try {
    const { ownerId, objectPath } = parseAttachment(document);
    if (await removeIfUnreferenced(context, ownerId, objectPath)) await document.ref.delete();
    else await document.ref.update({ cleanupAt: null });
  } catch (error) {
    logger.error(`Cleanup of ${document.ref.path} failed`, error);
  }
}
