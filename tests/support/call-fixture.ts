import { toPublicProfile } from '@domain/user';

import { createFakeClient } from './fake-client';
import { createFakeServer, type FakeServer } from './fake-server';

export type CallParty = Awaited<ReturnType<typeof createCallParty>>;

export async function createCallParty(server: FakeServer, user = server.createUser('Arun')) {
  const client = await createFakeClient(server, user);
  return {
    user,
    client,
    device: client.device,
    target: { peer: toPublicProfile(user.userId, user.account), business: null },
    get calls() {
      return client.session.calls;
    },
    getPhase: () => client.session.calls.getCall()?.phase,
    getEndReason: () => client.session.calls.getCall()?.ending?.reason,
  };
}

/** Three signed-in users on one fake server. */
export async function createCallFixture() {
  const server = createFakeServer();
  return {
    server,
    caller: await createCallParty(server, server.createUser('Aisyah')),
    callee: await createCallParty(server, server.createUser('Wei Ling')),
    thirdParty: await createCallParty(server),
    listEntries: () => server.chat.messages.listDocuments().map(({ content }) => content),
  };
}
