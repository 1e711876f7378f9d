import { observe } from '@legendapp/state';
import { createFakeClient } from '@tests/support/fake-client';
import { createFakeServer } from '@tests/support/fake-server';

test('a snapshot from before the save does not clear the saved name', async () => {
  const server = createFakeServer();
  const client = await createFakeClient(server, null);
  client.connection.stallListeners();
  await client.signIn(server.createUser(null));
  const { account } = client.session;
  await account.saveChanges({ displayName: 'Aisyah' });
  const observedNames: (string | null)[] = [];
  observe(() => observedNames.push(account.getAccount().displayName));

  await client.connection.reconnect();
  await new Promise(setImmediate);

  expect(observedNames).not.toContain(null);
});
