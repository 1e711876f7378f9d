import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { getMemberIds } from '@domain/conversation';
import { createEmulatorBackend, emulatorContext } from '@tests/support/emulator-client';
import { waitUntil } from '@tests/support/wait-until';
import { retry } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';

import { PROJECT_ID } from '../../dev/endpoints';
import { createConversation, createUser } from '../../dev/seed/factories';
import { deleteAccount } from '../../functions/src/account/delete-account';
import { suspendAccount } from '../../functions/src/safety/moderation';

const { firestore } = emulatorContext;

// The SDK logs each denied write.
setLogLevel('silent');

/** On a slow computer, a function's cold start can exceed the client's timeout. */
function callWithRetry(backend, name: string, input: object) {
  return retry(() => backend.callFunction(name, input), {
    retries: 2,
    shouldRetry: (error) => error.code === 'unavailable',
  });
}

/** A signed-in user who has received one message from a peer. */
async function createFixture(body = 'Hi') {
  const user = await createUser(emulatorContext, { displayName: 'Aisyah' });
  const peer = await createUser(emulatorContext, { displayName: 'Hafiz' });
  const messages = [{ sender: peer, body, createdAtMs: 1 }];
  return {
    user,
    peer,
    conversationId: await createConversation(emulatorContext, {
      user,
      peer,
      messages,
      unreadCount: 1,
    }),
    backend: await createEmulatorBackend(user),
    readUser: async () => (await firestore.doc(`users/${user.userId}`).get()).data(),
  };
}

describe('a valid ID token', () => {
  /** Attempts one write of each kind, and returns the error code or "accepted" for each. */
  async function attemptWrites({ backend, user: { userId }, peer, conversationId }) {
    const results = await Promise.allSettled([
      backend.chat.createMessage({
        id: randomUUID(),
        conversationId,
        senderId: userId,
        memberIds: getMemberIds(userId, peer.userId),
        content: { kind: 'text', body: 'Hi' },
      }),
      backend.chat.writeWatermarks(userId, conversationId, { lastDeliveredAt: 1, lastReadAt: 1 }),
      backend.account.updateAccount(userId, { displayName: 'New name' }),
      backend.blocks.createBlock(userId, { id: 'stranger', displayName: 'Arun' }),
      callWithRetry(backend, 'openConversation', { peerId: peer.userId }),
    ]);
    return new Set(results.map(({ reason }) => reason?.code ?? 'accepted'));
  }

  const DENIALS = new Set(['permission-denied', 'account-inactive']);

  test('writes while the account is active', async () => {
    expect(await attemptWrites(await createFixture())).toEqual(new Set(['accepted']));
  });

  test('writes nothing after suspension', async () => {
    const fixture = await createFixture();

    await suspendAccount(firestore, fixture.user.userId, 'spam');

    expect(await attemptWrites(fixture)).toEqual(DENIALS);
  });

  test('writes nothing after deletion', async () => {
    const fixture = await createFixture();

    await deleteAccount(emulatorContext, {}, fixture.user);

    expect(await attemptWrites(fixture)).toEqual(DENIALS);
  });

  test('deletes a suspended account', async () => {
    const { backend, user, readUser } = await createFixture();
    await suspendAccount(firestore, user.userId, 'spam');

    await callWithRetry(backend, 'deleteAccount', {});

    expect(await readUser()).toMatchObject({ status: 'deleted' });
  });
});

describe('the operator command', () => {
  function runCommand(...commandArguments: string[]) {
    const scriptArguments = ['scripts/moderate.ts', '--project', PROJECT_ID, ...commandArguments];
    // process.env holds the emulator's address, and Jest does not pass it to a child by default.
    const options = { env: process.env };
    return promisify(execFile)(process.execPath, ['--import', 'tsx', ...scriptArguments], options);
  }

  test('lists a report with its control characters escaped', async () => {
    const { backend, peer, conversationId } = await createFixture('\u001B[2JSend RM 500');
    const target = { kind: 'user', userId: peer.userId, conversationId };
    await callWithRetry(backend, 'reportAbuse', { target, reason: 'scam' });

    const { stdout } = await runCommand('reports');

    expect(stdout).toContain('\\x1B[2JSend RM 500');
  });

  test('suspends an account with a reason', async () => {
    const { user, readUser } = await createFixture();

    await runCommand('suspend', user.userId, '--reason', 'scam');

    expect(await readUser()).toMatchObject({ status: 'suspended', suspensionReason: 'scam' });
  });

  test('restores an account', async () => {
    const { user, readUser } = await createFixture();
    await suspendAccount(firestore, user.userId, 'spam');

    await runCommand('restore', user.userId);

    expect(await readUser()).toMatchObject({ status: 'active' });
  });

  test('deletes the account of a phone number through the trigger', async () => {
    const { user, readUser } = await createFixture();

    await runCommand('delete', user.phone, '--confirm');

    await waitUntil(async () => expect(await readUser()).not.toHaveProperty('isDeletionPending'));
    expect(await readUser()).toMatchObject({ status: 'deleted', phone: null });
  });

  test('refuses to delete without --confirm', async () => {
    await expect(runCommand('delete', 'user-id')).rejects.toMatchObject({
      stderr: expect.stringContaining('Deletion is permanent'),
    });
  });
});
