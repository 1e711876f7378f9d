import { getAttachmentId, IMAGE_MIME } from '@domain/media';
import { createMediaFixture } from '@tests/support/media-fixture';

import { putObject } from '../../dev/seed/media-factories';
import {
  removeAbandonedUploads,
  removeReplacedPhotos,
} from '../../functions/src/media/clean-up-media';
import { UNREFERENCED_UPLOAD_TTL_MS } from '../../functions/src/media/create-upload';
import { removeUnusedProviderPhotos } from '../../functions/src/media/provider-photos';
import {
  removeAuthoredMedia,
  REMOVED_RECORD_TTL_MS,
  removeUpload,
} from '../../functions/src/media/remove-media';

function createMessage({ firestore }, objectPath: string) {
  return firestore
    .doc(`messages/${getAttachmentId(objectPath)}`)
    .set({ attachment: { objectPath } });
}

describe('removeUpload', () => {
  test('removes the original and the thumbnail', async () => {
    const { context, owner, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');

    await removeUpload(context, { objectPath }, owner);

    const keys = [objectPath, `${objectPath}-thumbnail`];
    expect(await Promise.all(keys.map(hasObject))).toEqual([false, false]);
  });

  test("keeps another user's upload", async () => {
    const { context, member, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');

    await removeUpload(context, { objectPath }, member);

    expect(await hasObject(objectPath)).toBe(true);
  });

  test('keeps an upload that a message refers to', async () => {
    const { context, owner, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');
    await createMessage(context, objectPath);

    await removeUpload(context, { objectPath }, owner);

    expect(await hasObject(objectPath)).toBe(true);
  });
});

describe('removeReplacedPhotos', () => {
  test('removes only the previous profile photo', async () => {
    const { context, uploadFile, writeOwnerDocument, hasObject } = await createMediaFixture();
    const paths = [await uploadFile('profile-photo'), await uploadFile('profile-photo')];
    await writeOwnerDocument('users', { photoPath: paths[0] });
    const change = await writeOwnerDocument('users', { photoPath: paths[1] });

    await removeReplacedPhotos(context, 'profile-photo', change);

    expect(await Promise.all(paths.map(hasObject))).toEqual([false, true]);
  });

  test('keeps a photo that the working copy dropped and the listing still has', async () => {
    const { context, uploadFile, writeOwnerDocument, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('provider-photo');
    await writeOwnerDocument('providerListings', { photoPaths: [objectPath] });
    await writeOwnerDocument('providers', { photoPaths: [objectPath] });
    const change = await writeOwnerDocument('providers', { photoPaths: [] });

    await removeReplacedPhotos(context, 'provider-photo', change);

    expect(await hasObject(objectPath)).toBe(true);
  });

  test("keeps another user's photo that a working copy named and dropped", async () => {
    const { context, stranger, uploadFile, writeOwnerDocument, hasObject } =
      await createMediaFixture();
    const objectPath = await uploadFile('provider-photo', stranger);
    await writeOwnerDocument('providers', { photoPaths: [objectPath] });
    const change = await writeOwnerDocument('providers', { photoPaths: [] });

    await removeReplacedPhotos(context, 'provider-photo', change);

    expect(await hasObject(objectPath)).toBe(true);
  });
});

describe('removeAbandonedUploads', () => {
  test.each([
    ['keeps', UNREFERENCED_UPLOAD_TTL_MS - 1, true],
    ['removes', UNREFERENCED_UPLOAD_TTL_MS, false],
  ])('%s an unreferenced upload after %i ms', async (_verb, ageMs, isKept) => {
    const { context, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');
    context.advanceClock(ageMs);

    await removeAbandonedUploads(context);

    expect(await hasObject(objectPath)).toBe(isKept);
  });

  test('continues after a record that fails', async () => {
    const { context, uploadFile, hasObject } = await createMediaFixture();
    await context.firestore.doc('attachments/malformed').set({ cleanupAt: new Date(0) });
    const objectPath = await uploadFile('message');
    context.advanceClock(UNREFERENCED_UPLOAD_TTL_MS);

    await removeAbandonedUploads(context);

    expect(await hasObject(objectPath)).toBe(false);
  });

  test('keeps an old upload that a message refers to', async () => {
    const { context, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');
    await createMessage(context, objectPath);
    context.advanceClock(UNREFERENCED_UPLOAD_TTL_MS);

    await removeAbandonedUploads(context);

    expect(await hasObject(objectPath)).toBe(true);
  });

  test('removes an object whose transfer finished after its removal', async () => {
    const { context, owner, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');
    const metadata = { mime: IMAGE_MIME, sizeBytes: 1 };
    const url = await context.gateways.objectStore.createUploadUrl(objectPath, metadata, 60);
    await removeUpload(context, { objectPath }, owner);
    await putObject(url, IMAGE_MIME, Buffer.alloc(1));
    context.advanceClock(REMOVED_RECORD_TTL_MS);

    await removeAbandonedUploads(context);

    expect(await hasObject(objectPath)).toBe(false);
  });
});

test('removeUnusedProviderPhotos removes only the photos that neither copy has', async () => {
  const { context, owner, uploadFile, writeOwnerDocument, hasObject } = await createMediaFixture();
  const draftPath = await uploadFile('provider-photo');
  const listedPath = await uploadFile('provider-photo');
  const unusedPath = await uploadFile('provider-photo');
  await writeOwnerDocument('providers', { photoPaths: [draftPath] });
  await writeOwnerDocument('providerListings', { photoPaths: [listedPath] });

  await removeUnusedProviderPhotos(context, owner.userId);

  const paths = [draftPath, listedPath, unusedPath];
  expect(await Promise.all(paths.map(hasObject))).toEqual([true, true, false]);
});

describe('removeAuthoredMedia', () => {
  test("removes the user's sent attachments and keeps the received ones", async () => {
    const { context, owner, member, uploadFile, hasObject } = await createMediaFixture();
    const paths = [await uploadFile('message'), await uploadFile('message', member)];
    await Promise.all(paths.map((objectPath) => createMessage(context, objectPath)));

    await removeAuthoredMedia(context, owner.userId);

    expect(await Promise.all(paths.map(hasObject))).toEqual([false, true]);
  });

  test('finishes on a second call after the store failed', async () => {
    const { context, owner, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('profile-photo');
    const objectStore = { remove: () => Promise.reject(new Error('Unreachable')) };
    const failingContext = { ...context, gateways: { objectStore } };
    await expect(removeAuthoredMedia(failingContext, owner.userId)).rejects.toThrow('Unreachable');

    await removeAuthoredMedia(context, owner.userId);

    expect(await hasObject(objectPath)).toBe(false);
  });
});
