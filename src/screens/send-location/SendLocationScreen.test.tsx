import { act, fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { layOutLists, renderApp } from '@tests/support/render-app';
import { Linking, Platform } from 'react-native';

import { PETALING_JAYA } from '../../../dev/seed/locations';

const PIN = { lat: 3.2, lng: 101.7 };

async function renderScreen({ isPermitted = true } = {}) {
  const { server, client, conversationId } = await createChatFixture();
  client.device.location.requestPermission = async () => isPermitted;
  await renderApp(client, `/conversation/${conversationId}`);
  await pressControl('Attach');
  await pressControl('Location');
  await screen.findByText('Send location');
  return {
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
  const { movePin, listContents } = await renderScreen({ isPermitted: false });
  movePin();

  await pressControl('Send this pin');

  expect(listContents()).toEqual([{ kind: 'location', body: '', location: PIN }]);
});

test('cannot send before there is a point', async () => {
  await renderScreen({ isPermitted: false });

  expect(screen.getByRole('button', { name: 'Send this pin' })).toBeDisabled();
});

test("opens a sent location in the phone's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { movePin } = await renderScreen();
  movePin();
  await pressControl('Send this pin');
  await layOutLists();

  await pressControl('Open in maps');

  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'android'
      ? 'geo:3.2,101.7?q=3.2,101.7'
      : 'https://maps.apple.com/?daddr=3.2,101.7',
  );
});
