import { toPublicProfile } from '@domain/user';

import { ANSWER_REQUEST_DELAY_MS } from '@/lib/calls/call-session';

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

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Adds a second device of the callee, and turns on fake timers. */
export async function createIdleFixture() {
  jest.useRealTimers();
  const fixture = await createCallFixture();
  const secondDevice = await createCallParty(fixture.server, fixture.callee.user);
  jest.useFakeTimers();
  return {
    ...fixture,
    secondDevice,
    listPhases: () => [fixture.caller.getPhase(), fixture.callee.getPhase()],
  };
}

export async function createRingingFixture() {
  const fixture = await createIdleFixture();
  fixture.caller.calls.startCall(fixture.callee.target);
  await advanceTime();
  return fixture;
}

export async function createActiveFixture() {
  const fixture = await createRingingFixture();
  fixture.callee.calls.acceptCall();
  await advanceTime(ANSWER_REQUEST_DELAY_MS);
  return fixture;
}
