import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { DAY_MS } from '@domain/time';
import { chunk } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import {
  type AttachmentRecord,
  findAttachment,
  getAttachmentRef,
  listStoredObjects,
  parseAttachment,
} from './attachment-record';
import { isReferenced } from './references';

/**
 * A transfer in progress can store its object after the removal. The record therefore stays for
 * this time, and the scheduled cleanup deletes the objects once more before it deletes the record.
 */
export const REMOVED_RECORD_TTL_MS = DAY_MS;
export const MAX_PARALLEL_REMOVALS = 25;

function createRemovalFields({ getNowMs }: BackendContext): {
  status: string;
  cleanupAt: Timestamp;
} {
  return { status: 'removed', cleanupAt: Timestamp.fromMillis(getNowMs() + REMOVED_RECORD_TTL_MS) };
}

async function deleteObjects(
  { gateways }: BackendContext,
  record: AttachmentRecord,
): Promise<void> {
  await Promise.all(listStoredObjects(record).map(({ key }) => gateways.objectStore.remove(key)));
}

/** Removes an upload of `ownerId` unless a document refers to it. Resolves to true if removed. */
export async function removeIfUnreferenced(
  context: BackendContext,
  ownerId: string,
  objectPath: string,
): Promise<boolean> {
  const { firestore } = context;
  const removedRecord = await firestore.runTransaction(async (transaction) => {
    const record = await findAttachment(firestore, objectPath, transaction);
    if (record?.ownerId !== ownerId) return null;
    if (record.status === 'removed') return record;
    if (await isReferenced(firestore, record, transaction)) return null;
    transaction.update(getAttachmentRef(firestore, objectPath), createRemovalFields(context));
    return record;
  });
  if (removedRecord) await deleteObjects(context, removedRecord);
  return removedRecord !== null;
}

export async function removeUpload(
  context: BackendContext,
  { objectPath }: ParsedCallableInput<'removeUpload'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'removeUpload'>> {
  await removeIfUnreferenced(context, userId, objectPath);
  return {};
}

/** Removes every upload of `ownerId`, referenced or not. A repeated call continues the work. */
export async function removeAuthoredMedia(context: BackendContext, ownerId: string): Promise<void> {
  const { docs } = await context.firestore
    .collection('attachments')
    .where('ownerId', '==', ownerId)
    .where('status', 'in', ['pending', 'verified'])
    .get();
  for (const documents of chunk(docs, MAX_PARALLEL_REMOVALS)) {
    await Promise.all(
      documents.map(async (document) => {
        await deleteObjects(context, parseAttachment(document));
        await document.ref.update(createRemovalFields(context));
      }),
    );
  }
}
