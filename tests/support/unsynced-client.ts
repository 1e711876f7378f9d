import { createFakeClient } from './fake-client';
import { createFakeServer } from './fake-server';

/** A client that is signed in as a new user, and whose listeners have delivered no snapshot. */
export async function createUnsyncedClient(displayName: string | null) {
  const server = createFakeServer();
  const client = await createFakeClient(server, null);
  client.connection.stallListeners();
  await client.signIn(server.createUser(displayName));
  return client;
}
