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

function createUnpromptedDevice() {
  const device = createFakeDevice();
  device.notifications.permission = 'requestable';
  return device;
}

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
  test('is not requested from a user without conversations', async () => {
    const server = createFakeServer();
    const device = createUnpromptedDevice();

    await createFakeClient(server, server.createUser('Aisyah'), device);

    expect(device.notifications.promptCount).toBe(0);
  });

  test('is requested when the first conversation appears', async () => {
    const { client, receiveText } = await createChatFixture(createUnpromptedDevice());

    receiveText('Hi');

    await waitUntil(() => expect(client.device.notifications.promptCount).toBe(1));
  });

  test('is not requested again after a refusal', async () => {
    const device = createUnpromptedDevice();
    device.notifications.promptResult = 'requestable';
    const { client, receiveText } = await createChatFixture(device);
    receiveText('Hi');
    await waitUntil(() => expect(device.notifications.promptCount).toBe(1));

    await client.restart();

    const { conversationIds } = client.session.chats.state$;
    await waitUntil(() => expect(conversationIds.get()).toHaveLength(1));
    expect(device.notifications.promptCount).toBe(1);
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

test('renames the channels when the language changes', async () => {
  const { client, service } = await createFixture();

  client.application.preferences.selectedLanguage$.set('ms');

  expect(service.channelNames).toEqual({ message: 'Mesej', 'incoming-call': 'Panggilan masuk' });
});
