import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { getObjectPath, MEGABYTE, type SignedUrls, UPLOAD_URL_TTL_SECONDS } from '@domain/media';
import { DAY_MS } from '@domain/time';
import { isEqual } from 'es-toolkit';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { getAccount } from '../shared/accounts';
import { hasBlockBetween } from '../shared/blocks';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { consumeRateLimit, type RateLimit } from '../shared/rate-limit';
import {
  type AttachmentRecord,
  getAttachmentRef,
  listStoredObjects,
  parseAttachment,
} from './attachment-record';

export const UPLOAD_BYTES_PER_ACCOUNT: RateLimit = { limit: 2048 * MEGABYTE, windowMs: DAY_MS };
/** An upload that nothing refers to after this time is abandoned. */
export const UNREFERENCED_UPLOAD_TTL_MS = 14 * DAY_MS;

/** Records an upload and signs its URLs. A repeated request resumes the same upload. */
export async function createUpload(
  context: BackendContext,
  { attachmentId, ...declaration }: ParsedCallableInput<'createUpload'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'createUpload'>> {
  const { firestore, gateways } = context;
  const { purpose, conversationId } = declaration;
  const record = await storeRecord(context, {
    ...declaration,
    objectPath: getObjectPath(purpose, userId, attachmentId),
    ownerId: userId,
    memberIds:
      conversationId === null ? [] : await getReachableMemberIds(firestore, conversationId, userId),
    status: 'pending',
  });

  const uploadUrls: SignedUrls = {};
  if (record.status === 'verified') return { uploadUrls };
  for (const { variant, key, ...metadata } of listStoredObjects(record)) {
    uploadUrls[variant] = await gateways.objectStore.createUploadUrl(
      key,
      metadata,
      UPLOAD_URL_TTL_SECONDS,
    );
  }
  return { uploadUrls };
}

/** Throws unless `userId` may send a message in the conversation. */
async function getReachableMemberIds(
  firestore: Firestore,
  conversationId: string,
  userId: string,
): Promise<string[]> {
  const conversation = await firestore.doc(`conversations/${conversationId}`).get();
  const memberIds = (conversation.get('memberIds') ?? []) as string[];
  const peerId = memberIds.find((memberId) => memberId !== userId);
  if (peerId === undefined || !memberIds.includes(userId)) {
    throw new AppError('permission-denied', `The caller is not a member of ${conversationId}`);
  }
  const [peer, isBlocked] = await Promise.all([
    getAccount(firestore, peerId),
    hasBlockBetween(firestore, userId, peerId),
  ]);
  if (peer?.status !== 'active' || isBlocked) {
    throw new AppError('recipient-unavailable', `User ${peerId} cannot receive messages`);
  }
  return memberIds;
}

/** Stores `newRecord`, or resolves to the record of an earlier request with the same values. */
async function storeRecord(
  context: BackendContext,
  newRecord: AttachmentRecord,
): Promise<AttachmentRecord> {
  const { firestore, getNowMs } = context;
  const { objectPath, ownerId, sizeBytes, thumbnailSizeBytes } = newRecord;
  const totalBytes = sizeBytes + (thumbnailSizeBytes ?? 0);
  const recordRef = getAttachmentRef(firestore, objectPath);
  if (!(await recordRef.get()).exists) {
    await consumeRateLimit(context, `${ownerId}_uploadBytes`, UPLOAD_BYTES_PER_ACCOUNT, totalBytes);
  }

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(recordRef);
    const record = snapshot.exists ? parseAttachment(snapshot) : newRecord;
    if (record.status === 'removed' || !isEqual(record, { ...newRecord, status: record.status })) {
      throw new AppError('permission-denied', `${recordRef.path} belongs to another upload`);
    }
    const cleanupAt = Timestamp.fromMillis(getNowMs() + UNREFERENCED_UPLOAD_TTL_MS);
    transaction.set(recordRef, { ...record, cleanupAt });
    return record;
  });
}
