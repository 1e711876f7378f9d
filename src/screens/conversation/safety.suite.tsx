import { getMembershipId } from '@domain/conversation';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createContactsFixture } from '@tests/support/contacts-fixture';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, renderApp } from '@tests/support/render-app';

const NOTICE = 'Not in your contacts';

/** Opens a thread in which a peer outside the address book has sent the only message. */
async function renderThread(membershipChanges = {}) {
  const fixture = await createChatFixture();
  const { server, client, user, conversationId } = fixture;
  await client.session.contacts.sync.enableSync();
  server.callables.reportAbuse = () => ({});
  server.chat.memberships.updateDocument(
    getMembershipId(conversationId, user.userId),
    membershipChanges,
  );
  fixture.receiveText('You won a prize');
  await renderApp(client, `/conversation/${conversationId}`);
  return fixture;
}

/** Opens a thread with "Rohana", whom the address book names "Mak". */
async function renderContactThread() {
  const fixture = await createContactsFixture();
  const { server, client, user, member } = fixture;
  const conversationId = server.chat.openConversation(user.userId, member.userId);
  server.chat.sendText(member.userId, user.userId, 'Hi');
  await renderApp(client, `/conversation/${conversationId}`);
  await screen.findByRole('heading', { name: 'Mak' });
  return fixture;
}

describe('the unknown sender notice', () => {
  test('appears for a sender outside the address book', async () => {
    await renderThread();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('makes no claim about the address book while contact sync is off', async () => {
    const { client } = await renderContactThread();

    await act(() => client.session.contacts.sync.disableSync());

    expect(screen.getByText('Do you know this person?')).toBeOnTheScreen();
  });

  test('is absent for a contact', async () => {
    await renderContactThread();

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('is absent for a business that the user contacted', async () => {
    await renderThread({
      business: {
        name: 'Hafiz Plumbing',
        categoryId: 'plumbing',
        lat: 3,
        lng: 101,
        photoPath: null,
      },
    });

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('is absent if the peer has received a message from the user', async () => {
    await renderThread({ peerLastDeliveredAt: 1 });

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('disappears when the user replies', async () => {
    await renderThread();

    fireEvent.changeText(screen.getByLabelText('Message'), 'Who is this?');
    await pressControl('Send');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('blocking', () => {
  test('replaces the composer with a notice', async () => {
    await renderThread();

    await pressControl('Block');
    await pressControl('Block');

    expect(screen.getByText(/You blocked this person/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('removes the call button', async () => {
    await renderThread();

    await pressControl('Block');
    await pressControl('Block');

    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  test('sends the public name, not the address-book name', async () => {
    const { server, user, member } = await renderContactThread();

    await pressControl('Chat options');
    await pressControl('Block');
    await pressControl('Block');

    expect(server.blocks.listBlocks(user.userId)).toEqual([
      { id: member.userId, displayName: 'Rohana' },
    ]);
  });

  test('does nothing if the user cancels', async () => {
    const { server, user } = await renderThread();

    await pressControl('Block');
    await pressControl('Cancel');

    expect(server.blocks.listBlocks(user.userId)).toEqual([]);
  });

  test('shows an error if the request is lost', async () => {
    const { client } = await renderThread();
    client.connection.injectFaults('createBlock', 'request-lost');

    await pressControl('Block');
    await pressControl('Block');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Dekat/);
  });

  test('unblocking restores the composer', async () => {
    const { server, user, peer } = await renderThread();
    server.blocks.createBlock(user.userId, { id: peer.userId, displayName: 'Wei Ling' });
    await advanceTime();

    await pressControl('Unblock');
    await pressControl('Unblock');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  test('sends the selected reason', async () => {
    const { client, peer, conversationId } = await renderThread();

    await pressControl('Report');
    await pressControl('Scam or fraud');
    await pressControl('Send report');

    expect(client.connection.listRequests('reportAbuse')).toEqual([
      { target: { kind: 'user', userId: peer.userId, conversationId }, reason: 'scam' },
    ]);
  });

  test('sends nothing if the user cancels', async () => {
    const { client } = await renderThread();

    await pressControl('Report');
    await pressControl('Spam');
    await pressControl('Cancel');

    expect(client.connection.listRequests('reportAbuse')).toEqual([]);
  });
});

test('a suspension ends the call in progress', async () => {
  const { server, client, user } = await renderThread();
  await pressControl('Call');
  expect(client.session.calls.hasLiveCall()).toBe(true);

  server.accounts.updateDocument(user.userId, { status: 'suspended' });
  await advanceTime();

  expect(client.session.calls.hasLiveCall()).toBe(false);
});
