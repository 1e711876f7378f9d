import { MINUTE_MS } from '@domain/time';
import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { createFakeDevice } from '@tests/support/fake-device';
import { createFakeServer } from '@tests/support/fake-server';
import { waitUntil } from '@tests/support/wait-until';

async function createFixture() {
  const fixture = await createChatFixture();
  const { server, client, user, conversationId } = fixture;
  const { userIdsByToken } = server.notifications;
  await waitUntil(() => expect(userIdsByToken.size).toBe(1));
  const route = `/conversation/${conversationId}`;
  return {
    ...fixture,
    userIdsByToken,
    service: client.device.notifications,
    notification: { userId: user.userId, category: 'message', conversationId, route } as const,
  };
}

/** A null `displayName` signs in a new user. */
async function createUnpromptedClient(displayName: string | null = null) {
  const server = createFakeServer();
  const device = createFakeDevice();
  device.notifications.permission = 'requestable';
  const client = await createFakeClient(server, null, device);
  await client.signIn(server.createUser(displayName));
  return client;
}

afterEach(() => jest.useRealTimers());

describe('token', () => {
  test('is registered for the signed-in user', async () => {
    const { userIdsByToken, service, user } = await createFixture();

    expect([...userIdsByToken]).toEqual([[service.token, user.userId]]);
  });

  test('is replaced when the push service rotates it', async () => {
    const { userIdsByToken, service } = await createFixture();

    service.rotateToken();

    await waitUntil(() => expect([...userIdsByToken.keys()]).toEqual([service.token]));
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE'))],
    ['times out', () => new Promise(() => {})],
  ])('is registered by a retry after getToken %s', async (_failure, getToken) => {
    const { userIdsByToken, service } = await createFixture();
    jest.useFakeTimers();
    jest.spyOn(service, 'getToken').mockImplementationOnce(getToken);

    service.rotateToken();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect([...userIdsByToken.keys()]).toEqual([service.token]);
  });

  test('is not removed by a restart', async () => {
    const { client } = await createFixture();

    await client.restart();

    const { listRequests } = client.connection;
    await waitUntil(() => expect(listRequests('registerDeviceToken')).toHaveLength(2));
    expect(listRequests('unregisterDeviceToken')).toEqual([]);
  });

  test('is removed at sign-out', async () => {
    const { client, userIdsByToken } = await createFixture();

    await client.application.auth.signOut();

    await waitUntil(() => expect(userIdsByToken.size).toBe(0));
  });

  test('is revoked on the device at an offline sign-out', async () => {
    const { client, service } = await createFixture();
    client.device.connectivity.setOnline(false);

    await client.application.auth.signOut();

    await waitUntil(() => expect(service.isTokenRevoked).toBe(true));
  });

  test('is removed by a later launch after an offline sign-out', async () => {
    const { client, userIdsByToken } = await createFixture();
    client.device.connectivity.setOnline(false);
    await client.application.auth.signOut();

    await client.restart();
    client.device.connectivity.setOnline(true);

    await waitUntil(() => expect(userIdsByToken.size).toBe(0));
  });

  test('moves to the next account when its removal has failed', async () => {
    const { client, userIdsByToken, peer } = await createFixture();
    client.connection.injectFaults('unregisterDeviceToken', 'request-lost', 'request-lost');
    await client.application.auth.signOut();

    await client.signIn(peer);

    await waitUntil(() => expect([...userIdsByToken.values()]).toEqual([peer.userId]));
  });
});

describe('permission', () => {
  test('is not requested while the contacts explainer is pending', async () => {
    const client = await createUnpromptedClient();

    expect(client.device.notifications.promptCount).toBe(0);
  });

  test('is requested after the contacts explainer, before any conversation', async () => {
    const client = await createUnpromptedClient();

    client.session.contacts.sync.isExplainerPending$.set(false);

    expect(client.device.notifications.promptCount).toBe(1);
  });

  test('is requested when a returning user signs in', async () => {
    const client = await createUnpromptedClient('Aisyah');

    expect(client.device.notifications.promptCount).toBe(1);
  });

  test('is not requested again after a refusal', async () => {
    const client = await createUnpromptedClient();
    client.device.notifications.promptResult = 'requestable';
    client.session.contacts.sync.isExplainerPending$.set(false);

    await client.restart();

    expect(client.device.notifications.promptCount).toBe(1);
  });

  test('leads to a registration when it is granted in the system settings', async () => {
    const device = createFakeDevice();
    device.notifications.permission = 'denied';
    const { server } = await createChatFixture(device);

    device.lifecycle.setForeground(false);
    device.notifications.permission = 'granted';
    device.lifecycle.setForeground(true);

    await waitUntil(() => expect(server.notifications.userIdsByToken.size).toBe(1));
  });
});

describe('a notification in the foreground', () => {
  test('is shown while a different thread is open', async () => {
    const { client, service, notification } = await createFixture();
    client.application.notifications.suppressConversation('user-1_user-9');

    service.receiveInForeground(notification);

    expect(service.delivered).toEqual([notification]);
  });

  test('is hidden if it is for another account', async () => {
    const { service, notification, peer } = await createFixture();

    service.receiveInForeground({ ...notification, userId: peer.userId });

    expect(service.delivered).toEqual([]);
  });

  test('is hidden for an incoming call', async () => {
    const { service, notification } = await createFixture();

    service.receiveInForeground({ ...notification, category: 'incoming-call' });

    expect(service.delivered).toEqual([]);
  });
});

test('sign-out dismisses the delivered notifications', async () => {
  const { client, service, notification } = await createFixture();
  service.delivered.push(notification);

  await client.application.auth.signOut();

  expect(service.delivered).toEqual([]);
});

test('an offline sign-out disables the channels', async () => {
  const { client, service } = await createFixture();
  client.device.connectivity.setOnline(false);

  await client.application.auth.signOut();

  expect(service.channelNames).toEqual({});
});

test('a launch without a user leaves the channels disabled', async () => {
  const { client, service } = await createFixture();
  await client.application.auth.signOut();

  await client.restart();

  await waitUntil(() => expect(service.channelNames).toEqual({}));
});

test('the next sign-in restores the channels', async () => {
  const { client, service, peer } = await createFixture();
  await client.application.auth.signOut();

  await client.signIn(peer);

  expect(Object.keys(service.channelNames)).toEqual(['message', 'incoming-call']);
});

test('renames the channels when the language changes', async () => {
  const { client, service } = await createFixture();

  client.application.preferences.selectedLanguage$.set('ms');

  expect(service.channelNames).toEqual({ message: 'Mesej', 'incoming-call': 'Panggilan masuk' });
});
