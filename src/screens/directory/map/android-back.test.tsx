import { act, screen } from '@testing-library/react-native';
import { createDirectoryFixture } from '@tests/support/directory';
import { pressControl } from '@tests/support/press-control';
import { renderApp } from '@tests/support/render-app';
import { DeviceEventEmitter } from 'react-native';

test("the system's Back button returns from the map to the list", async () => {
  const { client } = await createDirectoryFixture();
  await renderApp(client, '/directory');
  await pressControl('Show map');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('button', { name: 'Show map' })).toBeOnTheScreen();
});
