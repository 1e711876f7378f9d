import { act, fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { createFakeDevice } from '@tests/support/fake-device';
import { createFakeServer } from '@tests/support/fake-server';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, renderApp } from '@tests/support/render-app';

async function createFixture() {
  const { client, user, peer, conversationId } = await createChatFixture();
  const route = `/conversation/${conversationId}`;
  const notification = { userId: user.userId, category: 'message', conversationId, route } as const;
  return { client, peer, route, notification, service: client.device.notifications };
}

test('the system prompt appears when the contacts explainer closes', async () => {
  const server = createFakeServer();
  const device = createFakeDevice();
  device.notifications.permission = 'requestable';
  const client = await createFakeClient(server, null, device);
  await client.signIn(server.createUser(null));
  await renderApp(client);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Aisyah');
  await pressControl('Continue');
  expect(device.notifications.promptCount).toBe(0);

  await pressControl('Not now');

  expect(device.notifications.promptCount).toBe(1);
});

test('a tap opens the thread', async () => {
  const { client, service, notification } = await createFixture();
  await renderApp(client);

  act(() => service.tapNotification(notification));

  expect(await screen.findByRole('heading', { name: 'Wei Ling' })).toBeOnTheScreen();
});

test('the tap that launched the app opens the thread', async () => {
  const { client, service, notification } = await createFixture();
  service.launchNotification = notification;
  await client.restart();

  await renderApp(client);

  expect(await screen.findByRole('heading', { name: 'Wei Ling' })).toBeOnTheScreen();
});

test("a tap on another account's notification opens nothing", async () => {
  const { client, service, notification, peer } = await createFixture();
  await renderApp(client);

  act(() => service.tapNotification({ ...notification, userId: peer.userId }));
  await advanceTime();

  expect(screen).toHavePathname('/');
});

test('the open thread shows no notification', async () => {
  const { client, service, notification, route } = await createFixture();
  await renderApp(client, route);

  service.receiveInForeground(notification);

  expect(service.delivered).toEqual([]);
});

test('a thread shows notifications again after it closes', async () => {
  const { client, service, notification, route } = await createFixture();
  await renderApp(client, route);
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  await advanceTime();

  service.receiveInForeground(notification);

  expect(service.delivered).toEqual([notification]);
});

test('opening a thread dismisses only its own notifications', async () => {
  const { client, service, notification, route } = await createFixture();
  const otherNotification = { ...notification, conversationId: 'user-1_user-9' };
  service.delivered.push(notification, otherNotification);

  await renderApp(client, route);

  expect(service.delivered).toEqual([otherNotification]);
});
