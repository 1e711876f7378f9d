import { fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { openThread } from '@tests/support/thread';
import { Linking } from 'react-native';

async function renderSettings() {
  const fixture = await createChatFixture();
  fixture.server.callables.deleteAccount = (_input, userId) =>
    fixture.server.accounts.updateDocument(userId, { status: 'deleted' });
  await renderApp(fixture.client, '/settings');
  return {
    ...fixture,
    getServerAccount: () => fixture.server.accounts.getDocument(fixture.user.userId),
    getAuthStatus: () => fixture.client.application.auth.status$.get(),
  };
}

async function confirmDeletion() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete forever');
}

async function editName(name: string) {
  await pressControl('Edit profile');
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
}

test('applies the selected appearance', async () => {
  const { client } = await renderSettings();

  await pressControl(/Appearance/);
  await pressControl('Dark', 'radio');

  expect(client.device.appearance.appliedModes).toEqual(['system', 'dark']);
});

test.each([
  ['Contact support', 'supportUrl'],
  ['Terms of service', 'termsUrl'],
  ['Privacy policy', 'privacyUrl'],
])('"%s" opens the configured %s', async (label, linkName) => {
  const { client } = await renderSettings();

  await pressControl('Help and privacy');
  await pressControl(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(client.device.links[linkName]);
});

describe('Edit profile', () => {
  test('saves the name without extra whitespace', async () => {
    const { getServerAccount } = await renderSettings();

    await editName('  Aisyah   Rahman ');
    await pressControl('Save');

    expect(getServerAccount().displayName).toBe('Aisyah Rahman');
  });

  test('returns to Settings after saving', async () => {
    await renderSettings();

    await editName('Aisyah Rahman');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  });

  test('rejects a blank name', async () => {
    await renderSettings();

    await editName('   ');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your name/);
  });

  describe('after a failed save', () => {
    beforeEach(async () => {
      const { client } = await renderSettings();
      client.connection.injectFaults('updateAccount', 'request-lost');
      await editName('Aisyah Rahman');
      await pressControl('Save');
    });

    test('shows a connection error', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Dekat/);
    });

    test('keeps the typed name', () => {
      expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Aisyah Rahman');
    });
  });

  test('asks before discarding a typed name', async () => {
    await renderSettings();

    await editName('Aisyah Rahman');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('Sign out warns about unsent messages', async () => {
  const { client, conversationId } = await createChatFixture();
  const thread = await openThread(client, conversationId);
  client.device.connectivity.setOnline(false);
  await thread.sendText('First');
  await thread.sendText('Second');
  await renderApp(client, '/settings');

  await pressControl('Sign out');

  expect(screen.getByText(/2 messages haven’t been sent/)).toBeOnTheScreen();
});

describe('Delete account', () => {
  test('signs out without waiting for the account listener', async () => {
    const { client, getAuthStatus } = await renderSettings();
    client.connection.stallListeners();

    await confirmDeletion();

    expect(getAuthStatus()).toBe('signed-out');
  });

  test('signs out if only the response is lost', async () => {
    const { client, getAuthStatus } = await renderSettings();
    client.connection.injectFaults('deleteAccount', 'response-lost');

    await confirmDeletion();

    expect(getAuthStatus()).toBe('signed-out');
  });

  test('shows a connection error if the request is lost', async () => {
    const { client } = await renderSettings();
    client.connection.injectFaults('deleteAccount', 'request-lost');

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Dekat/);
  });

  test('stays signed in if the request is lost', async () => {
    const { client, getAuthStatus } = await renderSettings();
    client.connection.injectFaults('deleteAccount', 'request-lost');

    await confirmDeletion();

    expect(getAuthStatus()).toBe('signed-in');
  });
});

describe('a suspended account', () => {
  async function renderSuspension() {
    const fixture = await renderSettings();
    fixture.server.accounts.updateDocument(fixture.user.userId, {
      status: 'suspended',
      suspensionReason: 'spam',
    });
    await advanceTime();
    return fixture;
  }

  test('sees the reason instead of the tabs', async () => {
    await renderSuspension();

    expect(screen.getByText(/suspended it for sending spam/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('can be deleted', async () => {
    const { getServerAccount } = await renderSuspension();

    await confirmDeletion();

    expect(getServerAccount().status).toBe('deleted');
  });

  test('returns to Chats when it is restored', async () => {
    const { server, user } = await renderSuspension();

    server.accounts.updateDocument(user.userId, { status: 'active' });
    await advanceTime();

    expect(screen.getByText('No chats yet')).toBeOnTheScreen();
  });
});
