import { screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { renderApp } from '@tests/support/render-app';

import { HelpScreen } from '../help/HelpScreen';
import { useNotificationTaps } from './useNotificationTaps';

jest.mock('../help/HelpScreen', () => ({ HelpScreen: jest.fn() }));
jest.mock('./useNotificationTaps', () => ({ useNotificationTaps: jest.fn() }));

const ERROR_TITLE = 'This screen couldn’t open';
const RENDER_ERROR = new Error('The component failed to render');

function throwRenderError(): never {
  throw RENDER_ERROR;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(useNotificationTaps).mockReset();
});

async function openFailingScreen() {
  jest.mocked(HelpScreen).mockImplementation(throwRenderError);
  const { client } = await createChatFixture();
  await renderApp(client, '/help');
  await screen.findByText(ERROR_TITLE);
  return client;
}

test('reports the error of a screen', async () => {
  const client = await openFailingScreen();

  expect(client.device.crashReporter.recordedErrors).toEqual([RENDER_ERROR]);
});

test('goes back from a screen that keeps failing', async () => {
  await openFailingScreen();

  await pressControl('Back');

  expect(screen.getByRole('tab', { name: /Chats/ })).toBeVisible();
});

test('renders the screen again on "Try again"', async () => {
  await openFailingScreen();
  jest.mocked(HelpScreen).mockImplementation(() => null);

  await pressControl('Try again');

  expect(screen.queryByText(ERROR_TITLE)).toBeNull();
});

test('shows the error screen for the error of a layout', async () => {
  jest.mocked(useNotificationTaps).mockImplementation(throwRenderError);

  await renderApp((await createChatFixture()).client);

  expect(await screen.findByText(ERROR_TITLE)).toBeVisible();
});
