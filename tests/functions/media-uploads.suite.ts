import { randomUUID } from 'node:crypto';

import { getAttachmentId, getObjectPath, MEDIA_KINDS } from '@domain/media';
import { createBlock } from '@tests/support/handler-context';
import { createMediaFixture } from '@tests/support/media-fixture';

import { putObject } from '../../dev/seed/media-factories';
import { completeUpload } from '../../functions/src/media/complete-upload';
import { createUpload, UPLOAD_BYTES_PER_ACCOUNT } from '../../functions/src/media/create-upload';

const MIME = 'application/pdf';
const SIZE_BYTES = 1000;

async function createFixture() {
  const fixture = await createMediaFixture();
  const { context, owner, conversationId } = fixture;
  const request = {
    attachmentId: randomUUID(),
    purpose: 'message',
    conversationId,
    kind: 'document',
    mime: MIME,
    sizeBytes: SIZE_BYTES,
    thumbnailSizeBytes: null,
  };
  const objectPath = getObjectPath('message', owner.userId, request.attachmentId);
  return {
    ...fixture,
    objectPath,
    requestUploadUrl: async (fields = {}, user = owner) =>
      (await createUpload(context, { ...request, ...fields }, user)).uploadUrls.original,
    requestCompletion: (user = owner) => completeUpload(context, { objectPath }, user),
  };
}

test('serves the uploaded bytes to the other member', async () => {
  const { member, objectPath, requestUploadUrl, requestCompletion, getUrls } =
    await createFixture();
  const content = Buffer.alloc(SIZE_BYTES, 'pdf');
  await putObject(await requestUploadUrl(), MIME, content);
  await requestCompletion();

  const response = await fetch((await getUrls(objectPath, member)).original);

  expect(await response.text()).toBe(content.toString());
});

test('refuses a transfer that is larger than declared', async () => {
  const { requestUploadUrl } = await createFixture();

  const response = await putObject(await requestUploadUrl(), MIME, Buffer.alloc(SIZE_BYTES + 1));

  expect(response.status).toBe(403);
});

test.each([
  ['is larger than declared', { mime: MIME, sizeBytes: SIZE_BYTES + 1 }],
  ['has another type', { mime: 'text/html', sizeBytes: SIZE_BYTES }],
])('does not verify a stored object that %s', async (_description, metadata) => {
  const { context, objectPath, requestUploadUrl, requestCompletion } = await createFixture();
  await requestUploadUrl();
  const url = await context.gateways.objectStore.createUploadUrl(objectPath, metadata, 60);
  await putObject(url, metadata.mime, Buffer.alloc(metadata.sizeBytes));

  await expect(requestCompletion()).rejects.toMatchObject({ code: 'invalid-input' });
});

test('does not verify an upload without an object', async () => {
  const { requestUploadUrl, requestCompletion } = await createFixture();
  await requestUploadUrl();

  await expect(requestCompletion()).rejects.toMatchObject({ code: 'invalid-input' });
});

test('gives no download URL before the upload is verified', async () => {
  const { owner, objectPath, requestUploadUrl, getUrls } = await createFixture();
  await putObject(await requestUploadUrl(), MIME, Buffer.alloc(SIZE_BYTES));

  expect(await getUrls(objectPath, owner)).toBeUndefined();
});

test('gives no upload URL for a verified upload', async () => {
  const { requestUploadUrl, requestCompletion } = await createFixture();
  await putObject(await requestUploadUrl(), MIME, Buffer.alloc(SIZE_BYTES));
  await requestCompletion();

  expect(await requestUploadUrl()).toBeUndefined();
});

test('refuses a repeated request that declares another size', async () => {
  const { requestUploadUrl } = await createFixture();
  await requestUploadUrl();

  await expect(requestUploadUrl({ sizeBytes: SIZE_BYTES + 1 })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test("refuses the attachmentId of another user's upload", async () => {
  const { member, uploadFile, requestUploadUrl } = await createFixture();
  const attachmentId = getAttachmentId(await uploadFile('message', member));

  await expect(requestUploadUrl({ attachmentId })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test("does not complete another user's upload", async () => {
  const { member, requestUploadUrl, requestCompletion } = await createFixture();
  await putObject(await requestUploadUrl(), MIME, Buffer.alloc(SIZE_BYTES));

  await expect(requestCompletion(member)).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses an upload to a conversation of other users', async () => {
  const { stranger, requestUploadUrl } = await createFixture();

  await expect(requestUploadUrl({}, stranger)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('refuses an upload from a blocked sender', async () => {
  const { context, owner, member, requestUploadUrl } = await createFixture();
  await createBlock(context, member, owner);

  await expect(requestUploadUrl()).rejects.toMatchObject({ code: 'recipient-unavailable' });
});

describe('daily quota', () => {
  const sizeBytes = MEDIA_KINDS.document.maxSizeBytes;
  const maxUploadCount = Math.floor(UPLOAD_BYTES_PER_ACCOUNT.limit / sizeBytes);

  async function createExhaustedFixture() {
    const { requestUploadUrl } = await createFixture();
    const attachmentIds = Array.from({ length: maxUploadCount }, () => randomUUID());
    for (const attachmentId of attachmentIds) await requestUploadUrl({ attachmentId, sizeBytes });
    return { requestUploadUrl, attachmentIds };
  }

  test('refuses a new upload beyond the quota', async () => {
    const { requestUploadUrl } = await createExhaustedFixture();

    await expect(requestUploadUrl({ sizeBytes })).rejects.toMatchObject({ code: 'rate-limited' });
  });

  test('does not count a resumed upload again', async () => {
    const { requestUploadUrl, attachmentIds } = await createExhaustedFixture();

    expect(await requestUploadUrl({ attachmentId: attachmentIds[0], sizeBytes })).toBeDefined();
  });
});
