import { createEmulatorBackend, emulatorContext } from '@tests/support/emulator-client';

import { createUser } from '../../dev/seed/factories';
import { computeSha256 } from '../../functions/src/shared/hash';

const INPUT = { phoneHashes: [computeSha256('+60120000000')] };

test('rejects a signed-out caller', async () => {
  const { callFunction } = await createEmulatorBackend(null);

  await expect(callFunction('matchContacts', INPUT)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('rejects input that does not match the contract', async () => {
  const { callFunction } = await createEmulatorBackend(
    await createUser(emulatorContext, { displayName: 'Aisyah' }),
  );

  await expect(
    callFunction('matchContacts', { phoneHashes: ['+60123456789'] }),
  ).rejects.toMatchObject({ code: 'invalid-input' });
});

test('rejects the valid token of a suspended account', async () => {
  const user = await createUser(emulatorContext, { displayName: 'Aisyah' });
  const { callFunction } = await createEmulatorBackend(user);
  await emulatorContext.firestore.doc(`users/${user.userId}`).update({ status: 'suspended' });

  await expect(callFunction('matchContacts', INPUT)).rejects.toMatchObject({
    code: 'account-inactive',
  });
});
