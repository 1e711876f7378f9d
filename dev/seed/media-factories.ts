import { randomUUID } from 'node:crypto';

import { getObjectPath, IMAGE_MIME, type UploadRequest } from '@domain/media';

import { completeUpload } from '../../functions/src/media/complete-upload';
import { createUpload } from '../../functions/src/media/create-upload';
import type { AuthenticatedUser } from '../../functions/src/shared/callable';
import type { BackendContext } from '../../functions/src/shared/context';

export interface UploadSeed
  extends
    Pick<UploadRequest, 'purpose'>,
    Partial<Pick<UploadRequest, 'conversationId' | 'kind' | 'mime'>> {
  content?: Buffer;
  /** The default is `content` for an image, and none for other kinds. */
  thumbnail?: Buffer;
}

export function putObject(url: string, mime: string, content: Buffer): Promise<Response> {
  const body = new Uint8Array(content);
  return fetch(url, { method: 'PUT', headers: { 'content-type': mime }, body });
}

/** Uploads a file through the real handlers, and returns its object path. */
export async function createVerifiedUpload(
  context: BackendContext,
  owner: AuthenticatedUser,
  seed: UploadSeed,
): Promise<string> {
  const { purpose, conversationId = null, kind = 'image', mime = IMAGE_MIME } = seed;
  const content = seed.content ?? Buffer.from('content');
  const thumbnail = seed.thumbnail ?? (kind === 'image' ? content : null);
  const attachmentId = randomUUID();
  const sizes = { sizeBytes: content.length, thumbnailSizeBytes: thumbnail?.length ?? null };

  const request = { attachmentId, purpose, conversationId, kind, mime, ...sizes };
  const { uploadUrls } = await createUpload(context, request, owner);
  if (uploadUrls.original) await putObject(uploadUrls.original, mime, content);
  if (uploadUrls.thumbnail && thumbnail)
    await putObject(uploadUrls.thumbnail, IMAGE_MIME, thumbnail);

  const objectPath = getObjectPath(purpose, owner.userId, attachmentId);
  await completeUpload(context, { objectPath }, owner);
  return objectPath;
}
