import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';

import type { ObjectStore } from '../gateways/object-store.gateway';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import {
  findAttachment,
  getAttachmentRef,
  listStoredObjects,
  type StoredObject,
} from './attachment-record';

/** Marks the caller's upload "verified" if the store holds what `createUpload` declared. */
export async function completeUpload(
  { firestore, gateways }: BackendContext,
  { objectPath }: ParsedCallableInput<'completeUpload'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'completeUpload'>> {
  // The lock on the record keeps a concurrent removal from being overwritten.
  await firestore.runTransaction(async (transaction) => {
    const record = await findAttachment(firestore, objectPath, transaction);
    if (record?.ownerId !== userId || record.status === 'removed') {
      throw new AppError('not-found', `The caller has no upload at ${objectPath}`);
    }
    if (record.status === 'verified') return;
    await Promise.all(
      listStoredObjects(record).map((object) => verifyObject(gateways.objectStore, object)),
    );
    transaction.update(getAttachmentRef(firestore, objectPath), { status: 'verified' });
  });
  return {};
}

async function verifyObject(
  objectStore: ObjectStore,
  { key, mime, sizeBytes }: StoredObject,
): Promise<void> {
  const metadata = await objectStore.getMetadata(key);
  // A store may append a charset parameter to a text type.
  if (metadata?.sizeBytes === sizeBytes && metadata.mime.split(';')[0] === mime) return;
  throw new AppError(
    'invalid-input',
    `Object ${key} must be ${sizeBytes} bytes of ${mime}, found ${JSON.stringify(metadata)}`,
  );
}
