import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';
import { createBodies } from '@tests/support/thread';
import { Linking } from 'react-native';

async function renderConversation() {
  const fixture = await createChatFixture();
  await renderApp(fixture.client, `/conversation/${fixture.conversationId}`);
  return fixture;
}

const getComposer = () => screen.getByLabelText('Message');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

test('five quick taps on Send create one message', async () => {
  const { listServerBodies } = await renderConversation();
  fireEvent.changeText(getComposer(), 'Hi');
  const sendButton = getSendButton();

  // One act() defers the render between the taps, as a busy JavaScript thread does.
  act(() => {
    for (let index = 0; index < 5; index += 1) fireEvent.press(sendButton);
  });
  await advanceTime();

  expect(listServerBodies()).toEqual(['Hi']);
});

describe('a 4,001-character text', () => {
  const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);

  async function submitText() {
    const fixture = await renderConversation();
    fireEvent.changeText(getComposer(), text);
    await pressControl('Send');
    return fixture;
  }

  test('is not sent', async () => {
    const { listServerBodies } = await submitText();

    expect(listServerBodies()).toEqual([]);
  });

  test('shows the excess length', async () => {
    await submitText();

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 4000 characters. Remove 1 /);
  });

  test('stays in the composer', async () => {
    await submitText();

    expect(getComposer()).toHaveDisplayValue(text);
  });
});

test('restores the text when the message cannot be stored', async () => {
  const { client } = await renderConversation();
  client.device.databaseFiles.setDiskFull(true);

  fireEvent.changeText(getComposer(), 'Hi');
  fireEvent.press(getSendButton());
  await advanceTime();

  expect(getComposer()).toHaveDisplayValue('Hi');
});

test('keeps a draft across a restart', async () => {
  const { client, conversationId } = await renderConversation();
  fireEvent.changeText(getComposer(), 'Bringing dessert');

  screen.unmount();
  await client.restart();
  await renderApp(client, `/conversation/${conversationId}`);

  expect(getComposer()).toHaveDisplayValue('Bringing dessert');
});

test('sends a failed message when Retry is pressed', async () => {
  const { client, listServerBodies } = await renderConversation();
  client.connection.injectFaults('createMessage', 'request-lost', 'request-lost', 'request-lost');
  fireEvent.changeText(getComposer(), 'Hi');
  fireEvent.press(getSendButton());
  await advanceTime(10_000);
  await layOutLists();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(listServerBodies()).toEqual(['Hi']);
});

test('shows a divider above the unread messages', async () => {
  const { client, conversationId, receiveText } = await createChatFixture();
  receiveText('First');
  receiveText('Second');
  await renderApp(client);
  screen.unmount();

  await renderApp(client, `/conversation/${conversationId}`);
  await layOutLists();

  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();
});

test('does not mark a message read while the app is in the background', async () => {
  const { client, conversationId, receiveText } = await renderConversation();

  act(() => client.device.lifecycle.setForeground(false));
  receiveText('Hi');
  await advanceTime();

  expect(client.session.chats.getConversation(conversationId).unreadCount).toBe(1);
});

test('opens a tapped link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { receiveText } = await renderConversation();
  receiveText('Menu: example.com/menu, take a look');
  await advanceTime();
  await layOutLists();

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/menu');
});

describe('a thread that opens before sync completes', () => {
  async function createSuspendedFixture() {
    const fixture = await createChatFixture();
    fixture.client.device.lifecycle.setForeground(false);
    fixture.client.device.lifecycle.setForeground(true);
    fixture.client.connection.stallListeners();
    return fixture;
  }

  async function renderUnsyncedConversation() {
    const { server, user, client } = await createSuspendedFixture();
    const sender = server.createUser('Arun');
    server.chat.sendText(sender.userId, user.userId, 'Hi');
    await renderApp(
      client,
      `/conversation/${server.chat.openConversation(sender.userId, user.userId)}`,
    );
    return client;
  }

  test('is not reported as missing', async () => {
    await renderUnsyncedConversation();

    expect(screen.queryByText('Chat not found')).toBeNull();
  });

  test('appears when its conversation arrives', async () => {
    const client = await renderUnsyncedConversation();

    await act(client.connection.reconnect);
    await layOutLists();

    expect(screen.getByText('1 unread message')).toBeOnTheScreen();
  });

  test('gets a divider above the messages that arrive late', async () => {
    const { client, conversationId, receiveText } = await createSuspendedFixture();
    receiveText('First');
    receiveText('Second');
    await renderApp(client, `/conversation/${conversationId}`);

    await act(client.connection.reconnect);
    await advanceTime();
    await layOutLists();

    expect(screen.getByText(/unread message/)).toBeOnTheScreen();
  });
});

test('reports a conversation that the server does not have', async () => {
  const { client } = await createChatFixture();

  await renderApp(client, '/conversation/a_b');

  expect(screen.getByText('Chat not found')).toBeOnTheScreen();
});

test("offers no Retry in a deleted user's thread", async () => {
  const { server, user, peer, conversationId } = await renderConversation();
  server.accounts.updateDocument(peer.userId, { status: 'deleted' });
  fireEvent.changeText(getComposer(), 'Hi');
  fireEvent.press(getSendButton());

  const membershipId = `${conversationId}_${user.userId}`;
  server.chat.memberships.updateDocument(membershipId, {
    peer: { ...server.chat.memberships.getDocument(membershipId).peer, isDeleted: true },
    updatedAt: server.getServerTime(),
  });
  await layOutLists();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('opens at the message that the route names', async () => {
  const { client, conversationId, receiveText } = await createChatFixture();
  const messageIds = createBodies(80).map((body) => receiveText(body));

  await renderApp(client, `/conversation/${conversationId}?messageId=${messageIds[9]}`);
  await layOutLists();

  expect(screen.getByText(/^Message 10$/)).toBeOnTheScreen();
});

test('appends a quick reply to the draft', async () => {
  const { client } = await renderConversation();
  await act(() => client.session.quickReplies.saveReply({ id: 'reply-1', text: 'On my way' }));
  fireEvent.changeText(getComposer(), 'Hi.');

  await pressControl('Quick replies');
  await pressControl('On my way');

  expect(getComposer()).toHaveDisplayValue('Hi. On my way');
});
