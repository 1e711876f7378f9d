import { when } from '@legendapp/state';

import { type Application, createApplication } from '@/state/application/application';
import type { SignedInUser } from '@/state/session/session';

import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeServer, type FakeServer } from './fake-server';
import { createFakeConnection } from './fake-server/connection';

export type FakeClient = Awaited<ReturnType<typeof createFakeClient>>;

const runningApplications = new Set<Application>();

async function stopApplication(application: Application) {
  runningApplications.delete(application);
  await application.dispose();
}

afterEach(() => Promise.all([...runningApplications].map(stopApplication)));

/** Runs the real application, without screens, on a fake device and a fake server. */
export async function createFakeClient(
  server: FakeServer,
  user: SignedInUser | null,
  device: FakeDevice = createFakeDevice(),
) {
  const connection = createFakeConnection(device.connectivity);

  async function launchApplication() {
    const application = createApplication(device, server.createBackend(connection));
    runningApplications.add(application);
    await when(() => application.auth.status$.get() !== 'restoring');
    return application;
  }

  const client = {
    device,
    connection,
    application: await launchApplication(),
    get session() {
      return client.application.auth.getSession()!;
    },
    signIn: (nextUser: SignedInUser) =>
      client.application.auth.signIn({ ...nextUser, customToken: nextUser.userId }),
    /** Stops the app and launches it again on the same storage. */
    async restart() {
      await stopApplication(client.application);
      client.application = await launchApplication();
    },
  };
  if (user) {
    await client.signIn(user);
    await when(client.session.chats.state$.hasSynced);
  }
  return client;
}

/** A signed-in user who has an empty conversation with a peer. */
export async function createChatFixture(device?: FakeDevice) {
  const server = createFakeServer();
  const user = server.createUser('Aisyah');
  const peer = server.createUser('Wei Ling');
  const conversationId = server.chat.openConversation(user.userId, peer.userId);
  return {
    server,
    user,
    peer,
    conversationId,
    client: await createFakeClient(server, user, device),
    receiveText: (body: string, requestTime?: number) =>
      server.chat.sendText(peer.userId, user.userId, body, requestTime),
    listServerBodies: () =>
      server.chat.listThread(conversationId).map(({ content }) => content.body),
  };
}
