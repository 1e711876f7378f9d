import { createOffering, createPromotion } from '@tests/support/provider-drafts';
import { createProviderHandlerFixture } from '@tests/support/provider-handlers';

import {
  createConversation,
  createProviderDraft,
  createPublishedProvider,
} from '../../dev/seed/factories';
import { createVerifiedUpload } from '../../dev/seed/media-factories';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { refreshBusinessProfile } from '../../functions/src/chat/refresh-profiles';
import { deleteProviderProfile } from '../../functions/src/provider/delete-provider-profile';
import { removeListing } from '../../functions/src/provider/remove-listing';

describe.each([
  ['removeListing', removeListing],
  ['deleteProviderProfile', deleteProviderProfile],
])('%s', (_name, removeProfile) => {
  test('removes the profile from the search results', async () => {
    const { context, owner, searchDirectory } = await createProviderHandlerFixture();
    await createPublishedProvider(context, owner);

    await removeProfile(context, owner.userId);

    expect(await searchDirectory()).toEqual([]);
  });

  test('makes getProvider reject with "not-found"', async () => {
    const { context, owner, fetchListing } = await createProviderHandlerFixture();
    await createPublishedProvider(context, owner);

    await removeProfile(context, owner.userId);

    await expect(fetchListing()).rejects.toMatchObject({ code: 'not-found' });
  });

  test('keeps an enquiry with its business name and last message', async () => {
    const { context, owner, seeker } = await createProviderHandlerFixture();
    await createPublishedProvider(context, owner);
    const messages = [{ sender: seeker, body: 'Burst pipe', createdAtMs: Date.now() }];
    const conversationId = await createConversation(context, {
      user: seeker,
      peer: owner,
      isEnquiry: true,
      messages,
    });

    await removeProfile(context, owner.userId);
    await refreshBusinessProfile(context.firestore, owner.userId);

    const membership = await getMembershipRef(
      context.firestore,
      conversationId,
      seeker.userId,
    ).get();
    expect(membership.data()).toMatchObject({
      business: { name: 'Hafiz Plumbing' },
      lastMessage: { senderId: seeker.userId },
    });
  });

  test('is safe to repeat', async () => {
    const { context, owner } = await createProviderHandlerFixture();
    await createPublishedProvider(context, owner);
    await removeProfile(context, owner.userId);

    await expect(removeProfile(context, owner.userId)).resolves.toBeUndefined();
  });
});

test('removeListing sets the status of a published profile to "unpublished"', async () => {
  const { context, owner, getStatus } = await createProviderHandlerFixture();
  await createPublishedProvider(context, owner);

  await removeListing(context, owner.userId);

  expect(await getStatus()).toBe('unpublished');
});

test('removeListing keeps the status of a draft', async () => {
  const { context, owner, getStatus } = await createProviderHandlerFixture();
  await createProviderDraft(context, owner);

  await removeListing(context, owner.userId);

  expect(await getStatus()).toBe('draft');
});

test('deleteProviderProfile removes the working copy', async () => {
  const { context, owner, providerRef } = await createProviderHandlerFixture();
  await createPublishedProvider(context, owner);

  await deleteProviderProfile(context, owner.userId);

  expect((await providerRef.get()).exists).toBe(false);
});

test('deleteProviderProfile removes the subcollections of the working copy', async () => {
  const { context, owner, providerRef } = await createProviderHandlerFixture();
  await createPublishedProvider(context, owner, {
    offerings: [createOffering()],
    promotions: [createPromotion()],
  });

  await deleteProviderProfile(context, owner.userId);

  expect(await providerRef.listCollections()).toEqual([]);
});

test('deleteProviderProfile removes the photos from the object store', async () => {
  const { context, owner } = await createProviderHandlerFixture();
  const photoPath = await createVerifiedUpload(context, owner, { purpose: 'provider-photo' });
  await createPublishedProvider(context, owner, { photoPaths: [photoPath] });

  await deleteProviderProfile(context, owner.userId);

  expect(await context.gateways.objectStore.getMetadata(photoPath)).toBeNull();
});
