import { createHandlerContext, seedCategory } from '@tests/support/handler-context';

import { createConversation, createPublishedProvider, createUser } from '../../dev/seed/factories';
import { deleteAccount } from '../../functions/src/account/delete-account';
import { getListing } from '../../functions/src/directory/listings';
import {
  resolveUserId,
  restoreAccount,
  suspendAccount,
} from '../../functions/src/safety/moderation';
import { reportAbuse } from '../../functions/src/safety/report-abuse';
import { getAccount } from '../../functions/src/shared/accounts';

async function createFixture() {
  const context = createHandlerContext();
  const user = await createUser(context, { displayName: 'Hafiz', phone: '+60123456789' });
  return { context, firestore: context.firestore, user };
}

test('suspension removes the listing', async () => {
  const { context, firestore, user } = await createFixture();
  await seedCategory(context);
  await createPublishedProvider(context, user);

  await suspendAccount(firestore, user.userId, 'scam');

  expect(await getListing(firestore, user.userId)).toBeNull();
});

test('restoration returns the account to its state before the suspension', async () => {
  const { firestore, user } = await createFixture();
  await suspendAccount(firestore, user.userId, 'scam');

  await restoreAccount(firestore, user.userId);

  expect(await getAccount(firestore, user.userId)).toEqual(user.account);
});

test('a deleted account cannot be restored', async () => {
  const { context, firestore, user } = await createFixture();
  await deleteAccount(context, {}, user);

  await expect(restoreAccount(firestore, user.userId)).rejects.toThrow('is deleted');
});

describe('suspending a deleted account', () => {
  async function createReportedFixture() {
    const { context, firestore, user } = await createFixture();
    const reporter = await createUser(context, { displayName: 'Aisyah' });
    const conversationId = await createConversation(context, { user, peer: reporter });
    const target = { kind: 'user', userId: user.userId, conversationId };
    await reportAbuse(context, { target, reason: 'scam' }, reporter);
    await deleteAccount(context, {}, user);
    const signUpAgain = () => createUser(context, { displayName: 'Hafiz', phone: user.phone });
    return { firestore, user, signUpAgain };
  }

  test("suspends the reported number's current account", async () => {
    const { firestore, user, signUpAgain } = await createReportedFixture();
    const currentUser = await signUpAgain();

    await suspendAccount(firestore, user.userId, 'scam');

    expect(await getAccount(firestore, currentUser.userId)).toMatchObject({ status: 'suspended' });
  });

  test("suspends the reported number's next account", async () => {
    const { firestore, user, signUpAgain } = await createReportedFixture();

    await suspendAccount(firestore, user.userId, 'scam');

    expect((await signUpAgain()).account.status).toBe('suspended');
  });

  test('fails if the account was never reported', async () => {
    const { context, firestore, user } = await createFixture();
    await deleteAccount(context, {}, user);

    await expect(suspendAccount(firestore, user.userId, 'scam')).rejects.toThrow(
      'no earlier report',
    );
  });
});

test('resolves a formatted phone number', async () => {
  const { firestore, user } = await createFixture();

  expect(await resolveUserId(firestore, '+60 12-345 6789')).toBe(user.userId);
});

test('rejects an unknown user id', async () => {
  const { firestore } = await createFixture();

  await expect(resolveUserId(firestore, 'unknown-id')).rejects.toThrow('existing user id');
});

test('rejects a phone number without an account', async () => {
  const { firestore } = await createFixture();

  await expect(resolveUserId(firestore, '+60123456780')).rejects.toThrow('No account');
});
