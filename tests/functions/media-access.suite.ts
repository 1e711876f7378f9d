import { getAttachmentId, getObjectPath } from '@domain/media';
import { createBlock } from '@tests/support/handler-context';
import { createMediaFixture } from '@tests/support/media-fixture';

import { areVerifiedProviderPhotos } from '../../functions/src/media/provider-photos';

describe('getDownloadUrls', () => {
  test.each([
    ['owner', true],
    ['member', true],
    ['stranger', false],
  ])('signs an attachment for the %s: %s', async (role, isSigned) => {
    const fixture = await createMediaFixture();
    const objectPath = await fixture.uploadFile('message');

    expect((await fixture.getUrls(objectPath, fixture[role])) !== undefined).toBe(isSigned);
  });

  test("signs nothing for another user's attachmentId under the caller's own prefix", async () => {
    const { stranger, uploadFile, getUrls } = await createMediaFixture();
    const attachmentId = getAttachmentId(await uploadFile('message'));
    const objectPath = getObjectPath('profile-photo', stranger.userId, attachmentId);

    expect(await getUrls(objectPath, stranger)).toBeUndefined();
  });

  test("gives no access to another user's object that the caller's listing names", async () => {
    const { context, stranger, uploadFile, getUrls } = await createMediaFixture();
    const objectPath = await uploadFile('provider-photo');
    const listingRef = context.firestore.doc(`providerListings/${stranger.userId}`);
    await listingRef.set({ photoPaths: [objectPath] });

    expect(await getUrls(objectPath, stranger)).toBeUndefined();
  });

  test('signs both variants of a published photo for any user', async () => {
    const { stranger, uploadFile, writeOwnerDocument, getUrls } = await createMediaFixture();
    const objectPath = await uploadFile('provider-photo');
    await writeOwnerDocument('providerListings', { photoPaths: [objectPath] });

    expect(Object.keys(await getUrls(objectPath, stranger))).toEqual(['original', 'thumbnail']);
  });

  test.each([
    ['owner', true],
    ['stranger', false],
  ])('signs the photo of a draft for the %s: %s', async (role, isSigned) => {
    const fixture = await createMediaFixture();
    const objectPath = await fixture.uploadFile('provider-photo');
    await fixture.writeOwnerDocument('providers', { photoPaths: [objectPath] });

    expect((await fixture.getUrls(objectPath, fixture[role])) !== undefined).toBe(isSigned);
  });

  test('signs the current profile photo for another user', async () => {
    const { stranger, uploadFile, writeOwnerDocument, getUrls } = await createMediaFixture();
    const photoPath = await uploadFile('profile-photo');
    await writeOwnerDocument('users', { photoPath });

    expect(await getUrls(photoPath, stranger)).toBeDefined();
  });

  test('does not sign a profile photo for a user that its owner blocked', async () => {
    const { context, owner, stranger, uploadFile, writeOwnerDocument, getUrls } =
      await createMediaFixture();
    const photoPath = await uploadFile('profile-photo');
    await writeOwnerDocument('users', { photoPath });
    await createBlock(context, owner, stranger);

    expect(await getUrls(photoPath, stranger)).toBeUndefined();
  });
});

describe('areVerifiedProviderPhotos', () => {
  test.each([
    ['provider-photo', 'owner', true],
    ['provider-photo', 'stranger', false],
    ['profile-photo', 'owner', false],
    ['message', 'owner', false],
  ])('for a %s upload of the %s is %s', async (purpose, role, expected) => {
    const fixture = await createMediaFixture();
    const { context, owner } = fixture;
    const photoPaths = [await fixture.uploadFile(purpose, fixture[role])];

    expect(await areVerifiedProviderPhotos(context.firestore, owner.userId, photoPaths)).toBe(
      expected,
    );
  });

  test('is false for text that is not an object path', async () => {
    const { context, owner } = await createMediaFixture();

    expect(await areVerifiedProviderPhotos(context.firestore, owner.userId, ['a/'])).toBe(false);
  });
});
