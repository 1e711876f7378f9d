import { getMembershipId } from '@domain/conversation';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';

async function renderChats() {
  const fixture = await createChatFixture();
  const messageId = fixture.receiveText('Leak under the Sink');
  await renderApp(fixture.client);
  await layOutLists();
  return { ...fixture, messageId };
}

async function selectRowAction(name: string | RegExp) {
  fireEvent(screen.getByRole('button', { name: /Wei Ling/ }), 'longPress');
  await pressControl(name);
}

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search chats'), query);
  await advanceTime();
}

describe('a long press on a row', () => {
  test.each([
    ['Pinned', /^Pin/],
    ['Muted', /^Mute/],
  ])('can mark it "%s"', async (indicator, actionName) => {
    await renderChats();

    await selectRowAction(actionName);

    expect(screen.getByLabelText(indicator)).toBeOnTheScreen();
  });

  test('deletes the chat after a confirmation', async () => {
    await renderChats();
    await selectRowAction('Delete chat');

    await pressControl('Delete chat');

    expect(screen.getByText('No chats yet')).toBeOnTheScreen();
  });

  test('keeps the chat if the deletion is cancelled', async () => {
    await renderChats();
    await selectRowAction('Delete chat');

    await pressControl('Cancel');

    expect(screen.getByText('Wei Ling')).toBeOnTheScreen();
  });
});

describe('the Conversation menu', () => {
  test('mutes the chat', async () => {
    const { server, user, conversationId } = await renderChats();
    await pressControl(/Wei Ling/);
    await pressControl('Chat options');

    await pressControl(/^Mute/);

    const membershipId = getMembershipId(conversationId, user.userId);
    expect(server.chat.memberships.getDocument(membershipId).isMuted).toBe(true);
  });

  async function deleteChat() {
    await pressControl(/Wei Ling/);
    await pressControl('Chat options');
    await pressControl('Delete chat');
    await pressControl('Delete chat');
  }

  test('returns to Chats after it deletes the chat', async () => {
    await renderChats();

    await deleteChat();

    expect(screen).toHavePathname('/');
  });

  test('deletes the draft with the chat', async () => {
    const { client, conversationId } = await renderChats();
    client.session.drafts.writeDraft(conversationId, 'Draft');

    await deleteChat();

    expect(client.session.drafts.readDraft(conversationId)).toBe('');
  });
});

test('a row with no unread message shows its voice draft', async () => {
  const { client, conversationId } = await renderChats();
  const file = client.device.filePicker.createFile({ kind: 'voice', fileName: 'voice.m4a' });
  await act(async () => client.session.getThread(conversationId).markRead());

  await act(() => client.session.voiceDrafts.saveDraft(conversationId, file));

  expect(screen.getByText('Draft: Voice message')).toBeOnTheScreen();
});

test('an empty filter offers to show all chats', async () => {
  await renderChats();
  await pressControl('Enquiries', 'radio');

  await pressControl('Show all chats');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

describe('search', () => {
  test('highlights the match in its original form', async () => {
    await renderChats();

    await enterQuery('ｓｉｎｋ');
    await layOutLists();

    expect(screen.getByText('Sink')).toHaveStyle({ fontWeight: '700' });
  });

  test('opens the thread at the message', async () => {
    const { conversationId, messageId } = await renderChats();
    await enterQuery('sink');
    await layOutLists();

    await pressControl(/Wei Ling/);

    expect(screen).toHavePathnameWithParams(
      `/conversation/${conversationId}?messageId=${messageId}`,
    );
  });

  test('shows an empty state when nothing matches', async () => {
    await renderChats();

    await enterQuery('roof');

    expect(screen.getByText('No chats or messages found')).toBeOnTheScreen();
  });
});
