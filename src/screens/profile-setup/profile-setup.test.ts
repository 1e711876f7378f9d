import { observe } from '@legendapp/state';
import { createUnsyncedClient } from '@tests/support/unsynced-client';

test('a snapshot from before the save does not clear the saved name', async () => {
  const client = await createUnsyncedClient(null);
  const { account } = client.session;
  await account.saveChanges({ displayName: 'Aisyah' });
  const observedNames: (string | null)[] = [];
  observe(() => observedNames.push(account.getAccount().displayName));

  await client.connection.reconnect();
  await new Promise(setImmediate);

  expect(observedNames).not.toContain(null);
});
