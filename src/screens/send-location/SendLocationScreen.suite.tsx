import { act, fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { layOutLists, renderApp } from '@tests/support/render-app';
import { Linking } from 'react-native';

import { PETALING_JAYA } from '../../../dev/seed/locations';

const PIN = { lat: 3.2, lng: 101.7 };

const DENIED_SERVICE = { requestPermission: async () => false };

async function renderScreen(locationService = {}) {
  const fixture = await createChatFixture();
  const { server, client, conversationId } = fixture;
  Object.assign(client.device.location, locationService);
  await renderApp(client, `/conversation/${conversationId}`);
  await pressControl('Attach');
  await pressControl('Location');
  await screen.findByText('Send location');
  return {
    ...fixture,
    movePin: () => act(() => client.device.map.moveCamera({ center: PIN, zoom: 15 })),
    listContents: () => server.chat.listThread(conversationId).map(({ content }) => content),
  };
}

test('sends the current position with a note', async () => {
  const { listContents } = await renderScreen();
  fireEvent.changeText(screen.getByLabelText('Unit or landmark (optional)'), ' B-12-3 ');

  await pressControl('Send my current location');

  expect(listContents()).toEqual([{ kind: 'location', body: 'B-12-3', location: PETALING_JAYA }]);
});

test('sends a pin when the location permission is denied', async () => {
  const { movePin, listContents } = await renderScreen(DENIED_SERVICE);
  movePin();

  await pressControl('Send this pin');

  expect(listContents()).toEqual([{ kind: 'location', body: '', location: PIN }]);
});

test('does not present the last known position as the current one', async () => {
  await renderScreen({
    getCurrentPosition: () => Promise.reject(new Error('No position')),
    getLastKnownPosition: async () => ({ ...PIN }),
  });

  expect(await screen.findByText(/^Can’t find you/)).toBeOnTheScreen();
  expect(screen.queryByText('Send my current location')).toBeNull();
});

test("sends the location as the thread's pending reply", async () => {
  const { client, conversationId, receiveText, listContents } = await renderScreen();
  const replyToId = receiveText('Where are you?');
  await act(async () =>
    client.session.getThread(conversationId).composer$.replyToId.set(replyToId),
  );

  await pressControl('Send my current location');

  expect(listContents().at(-1)).toMatchObject({ kind: 'location', replyToId });
});

test('cannot send before there is a point', async () => {
  await renderScreen(DENIED_SERVICE);

  expect(screen.getByRole('button', { name: 'Send this pin' })).toBeDisabled();
});

test("opens a sent location in the phone's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { movePin } = await renderScreen();
  movePin();
  await pressControl('Send this pin');
  await layOutLists();

  await pressControl('Open in maps');

  expect(openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=3.2,101.7');
});
