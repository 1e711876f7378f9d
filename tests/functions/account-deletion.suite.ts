import { cacheSeed } from '@tests/support/cached-seed';
import { createHandlerContext, seedCategory } from '@tests/support/handler-context';
import { createMediaFixture } from '@tests/support/media-fixture';

import { createConversation, createPublishedProvider, createUser } from '../../dev/seed/factories';
import {
  deleteAccount,
  finishDeletion,
  finishPendingDeletions,
} from '../../functions/src/account/delete-account';
import {
  listDeviceTokens,
  registerDeviceToken,
} from '../../functions/src/notifications/device-tokens';
import { restoreAccount, suspendAccount } from '../../functions/src/safety/moderation';

const seedUsers = cacheSeed(async (context) => {
  const user = await createUser(context, { displayName: 'Hafiz' });
  const peer = await createUser(context, { displayName: 'Aisyah' });
  return { user, peer };
});

async function createFixture() {
  const context = createHandlerContext();
  const { user, peer } = await seedUsers(context);
  return {
    context,
    user,
    peer,
    deleteUser: () => finishDeletion(context, user.userId),
    signUpAgain: () => createUser(context, { displayName: 'Hafiz', phone: user.phone }),
    readDocument: async (path: string) => (await context.firestore.doc(path).get()).data(),
    async publishProfile() {
      await seedCategory(context);
      await createPublishedProvider(context, user);
    },
  };
}

test('deleteAccount leaves a tombstone without personal data', async () => {
  const { context, user, readDocument } = await createFixture();

  await deleteAccount(context, {}, user);

  expect(await readDocument(`users/${user.userId}`)).toEqual({
    status: 'deleted',
    phone: null,
    displayName: null,
    photoPath: null,
    language: 'en',
    notificationsEnabled: false,
    createdAt: expect.anything(),
    deletedAt: expect.anything(),
    isDeletionPending: true,
  });
});

describe('finishDeletion', () => {
  test('deletes the sign-in', async () => {
    const { context, user, deleteUser } = await createFixture();
    await context.auth.createUser({ uid: user.userId });

    await deleteUser();

    await expect(context.auth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test.each(['providers', 'providerListings'])(
    "deletes the user's document in %s",
    async (collectionName) => {
      const { user, deleteUser, publishProfile, readDocument } = await createFixture();
      await publishProfile();

      await deleteUser();

      expect(await readDocument(`${collectionName}/${user.userId}`)).toBeUndefined();
    },
  );

  test('deletes the device tokens', async () => {
    const { context, user, deleteUser } = await createFixture();
    await registerDeviceToken(context, { token: 'device-token', platform: 'ios' }, user);

    await deleteUser();

    expect(await listDeviceTokens(context.firestore, user.userId)).toEqual([]);
  });

  test('deletes the authored media', async () => {
    const { context, owner, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');

    await finishDeletion(context, owner.userId);

    expect(await hasObject(objectPath)).toBe(false);
  });

  test.each(['blockedUsers', 'savedProviders'])("deletes the user's %s", async (collectionName) => {
    const { context, user, peer, deleteUser, readDocument } = await createFixture();
    const path = `users/${user.userId}/${collectionName}/${peer.userId}`;
    await context.firestore.doc(path).set({});

    await deleteUser();

    expect(await readDocument(path)).toBeUndefined();
  });

  test("removes the name and the business from a peer's membership", async () => {
    const { context, user, peer, deleteUser, publishProfile, readDocument } = await createFixture();
    await publishProfile();
    const conversationId = await createConversation(context, {
      user: peer,
      peer: user,
      isEnquiry: true,
    });

    await deleteUser();

    expect(await readDocument(`memberships/${conversationId}_${peer.userId}`)).toMatchObject({
      peer: { displayName: '', isDeleted: true },
      business: null,
    });
  });

  test("keeps a peer's block and removes the name from it", async () => {
    const { context, user, peer, deleteUser, readDocument } = await createFixture();
    const path = `users/${peer.userId}/blockedUsers/${user.userId}`;
    await context.firestore.doc(path).set({ blockedUserId: user.userId, displayName: 'Hafiz' });

    await deleteUser();

    expect(await readDocument(path)).toEqual({ blockedUserId: user.userId, displayName: '' });
  });

  test('changes nothing when it runs again', async () => {
    const { user, deleteUser, readDocument } = await createFixture();
    await deleteUser();
    const tombstone = await readDocument(`users/${user.userId}`);

    await deleteUser();

    expect(await readDocument(`users/${user.userId}`)).toEqual(tombstone);
  });
});

describe('finishPendingDeletions', () => {
  async function createInterruptedFixture() {
    const { context, owner, uploadFile, hasObject } = await createMediaFixture();
    const objectPath = await uploadFile('message');
    const objectStore = { remove: () => Promise.reject(new Error('Unreachable')) };
    const failingContext = { ...context, gateways: { objectStore } };
    await expect(finishDeletion(failingContext, owner.userId)).rejects.toThrow('Unreachable');
    return { context, owner, objectPath, hasObject };
  }

  test('repeats the failed step of an interrupted deletion', async () => {
    const { context, objectPath, hasObject } = await createInterruptedFixture();

    await finishPendingDeletions(context);

    expect(await hasObject(objectPath)).toBe(false);
  });

  test('clears isDeletionPending of an interrupted deletion', async () => {
    const { context, owner } = await createInterruptedFixture();

    await finishPendingDeletions(context);

    const tombstone = await context.firestore.doc(`users/${owner.userId}`).get();
    expect(tombstone.data()).not.toHaveProperty('isDeletionPending');
  });

  test('leaves other accounts active', async () => {
    const { context, user, peer, readDocument } = await createFixture();
    await deleteAccount(context, {}, user);

    await finishPendingDeletions(context);

    expect(await readDocument(`users/${peer.userId}`)).toMatchObject({ status: 'active' });
  });
});

describe('the next account of the same number', () => {
  async function createSuspensionFixture() {
    const fixture = await createFixture();
    await suspendAccount(fixture.context.firestore, fixture.user.userId, 'scam');
    await deleteAccount(fixture.context, {}, fixture.user);
    return fixture;
  }

  test('has a new user id', async () => {
    const { context, user, signUpAgain } = await createFixture();
    await deleteAccount(context, {}, user);

    expect((await signUpAgain()).userId).not.toBe(user.userId);
  });

  test('stays active when the earlier deletion finishes late', async () => {
    const { context, user, deleteUser, signUpAgain, readDocument } = await createFixture();
    await deleteAccount(context, {}, user);
    const nextUser = await signUpAgain();

    await deleteUser();

    expect(await readDocument(`users/${nextUser.userId}`)).toMatchObject({ status: 'active' });
  });

  test('inherits a suspension', async () => {
    const { signUpAgain } = await createSuspensionFixture();

    const { account } = await signUpAgain();

    expect(account).toMatchObject({ status: 'suspended', suspensionReason: 'scam' });
  });

  test('is linked to the suspension only through the hash key', async () => {
    const { context, signUpAgain } = await createSuspensionFixture();
    context.secrets = { getCodeHashKey: () => 'other-key' };

    expect((await signUpAgain()).account.status).toBe('active');
  });

  test('does not inherit a suspension that was lifted', async () => {
    const { context, signUpAgain } = await createSuspensionFixture();
    const secondUser = await signUpAgain();
    await restoreAccount(context.firestore, secondUser.userId);
    await deleteAccount(context, {}, secondUser);

    expect((await signUpAgain()).account.status).toBe('active');
  });
});
