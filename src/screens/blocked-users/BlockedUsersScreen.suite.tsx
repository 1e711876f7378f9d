import { act, screen } from '@testing-library/react-native';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { createUnsyncedClient } from '@tests/support/unsynced-client';

import { SYNC_TIMEOUT_MS } from '@/state/shared/first-sync';

/** Renders the screen on a device that has not yet received the block list. */
async function renderBeforeFirstSnapshot() {
  const client = await createUnsyncedClient('Aisyah');
  await renderApp(client, '/blocked');
  return {
    connection: client.connection,
    async setOnline(isOnline: boolean) {
      act(() => client.device.connectivity.setOnline(isOnline));
      await advanceTime();
    },
  };
}

test('explains that the list cannot load offline', async () => {
  const { setOnline } = await renderBeforeFirstSnapshot();

  await setOnline(false);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('loads the list when the connection returns', async () => {
  const { setOnline } = await renderBeforeFirstSnapshot();
  await setOnline(false);

  await setOnline(true);

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});

test('restarts the sync timeout when the connection returns', async () => {
  const { connection, setOnline } = await renderBeforeFirstSnapshot();
  jest.spyOn(connection, 'reconnect').mockResolvedValue();
  await setOnline(false);
  await advanceTime(SYNC_TIMEOUT_MS);

  await setOnline(true);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('clears an earlier timeout error when the connection returns', async () => {
  const { connection, setOnline } = await renderBeforeFirstSnapshot();
  jest.spyOn(connection, 'reconnect').mockResolvedValue();
  await advanceTime(SYNC_TIMEOUT_MS);
  await setOnline(false);

  await setOnline(true);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

describe('after the first sync times out online', () => {
  beforeEach(async () => {
    await renderBeforeFirstSnapshot();
    await advanceTime(SYNC_TIMEOUT_MS);
  });

  test('shows a connection error', () => {
    expect(screen.getByText(/Can’t reach Dekat/)).toBeOnTheScreen();
  });

  test('"Try again" loads the list', async () => {
    await pressControl('Try again');

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });
});
