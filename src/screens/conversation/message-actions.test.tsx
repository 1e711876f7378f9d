import { EDIT_WINDOW_MS, TOMBSTONE } from '@domain/message-change';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { createAttachmentFixture } from '@tests/support/attachment-fixture';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';
import { setStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const getComposer = () => screen.getByLabelText('Message');
const listMenuLabels = () =>
  screen.getAllByRole('menuitem').map((item) => within(item).getByText(/\w/).props.children);

async function sendText(text: string) {
  fireEvent.changeText(getComposer(), text);
  await pressControl('Send');
}

async function selectAction(label: string) {
  await pressControl('Message options');
  await pressControl(label, 'menuitem');
}

/** Renders a thread whose only message is "Hi". */
async function renderConversation(sender: 'user' | 'peer') {
  const fixture = await createAttachmentFixture();
  await renderApp(fixture.client, `/conversation/${fixture.conversationId}`);
  if (sender === 'user') await sendText('Hi');
  else fixture.receiveText('Hi');
  await layOutLists();
  const listServerMessages = () => fixture.server.chat.listThread(fixture.conversationId);
  return { ...fixture, listServerMessages };
}

test.each([
  ['user', ['Reply', 'Copy', 'Edit', 'Delete for me', 'Delete for everyone']],
  ['peer', ['Reply', 'Copy', 'Delete for me']],
])('a long press on a message of the %s offers %j', async (sender, expectedLabels) => {
  await renderConversation(sender);

  fireEvent(screen.getByText('Hi'), 'longPress');

  expect(listMenuLabels()).toEqual(expectedLabels);
});

test('does not offer Edit after the window', async () => {
  await renderConversation('user');
  jest.setSystemTime(Date.now() + EDIT_WINDOW_MS);

  await pressControl('Message options');

  expect(listMenuLabels()).not.toContain('Edit');
});

test('Copy puts the text on the clipboard', async () => {
  await renderConversation('peer');

  await selectAction('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('Hi');
});

test('only the next message after Reply refers to the quoted one', async () => {
  const { listServerMessages } = await renderConversation('peer');

  await selectAction('Reply');
  await sendText('Hello');
  await sendText('How are you?');

  const [quotedMessage, ...sentMessages] = listServerMessages();
  expect(sentMessages.map(({ content }) => content)).toEqual([
    { kind: 'text', body: 'Hello', replyToId: quotedMessage.id },
    { kind: 'text', body: 'How are you?' },
  ]);
});

describe('Edit', () => {
  async function editMessage(text: string) {
    await selectAction('Edit');
    fireEvent.changeText(getComposer(), text);
    await pressControl('Save edit');
  }

  test('saves the trimmed text', async () => {
    const { listServerBodies } = await renderConversation('user');

    await editMessage(' Hello\n');

    expect(listServerBodies()).toEqual(['Hello']);
  });

  test('keeps the draft', async () => {
    await renderConversation('user');
    fireEvent.changeText(getComposer(), 'Bringing dessert');

    await editMessage('Hello');

    expect(getComposer()).toHaveDisplayValue('Bringing dessert');
  });

  test('does not save empty text', async () => {
    const { listServerBodies } = await renderConversation('user');

    await editMessage('  ');

    expect(listServerBodies()).toEqual(['Hi']);
  });

  test("reports the server's refusal", async () => {
    const { server } = await renderConversation('user');
    server.advanceServerTime(EDIT_WINDOW_MS);

    await editMessage('Hello');

    expect(screen.getByText('Edit not saved')).toBeOnTheScreen();
  });
});

test.each([
  ['Delete', TOMBSTONE],
  ['Cancel', { kind: 'text', body: 'Hi' }],
])('Delete for everyone and then %s leaves %j', async (answer, expectedContent) => {
  const { listServerMessages } = await renderConversation('user');

  await selectAction('Delete for everyone');
  await pressControl(answer);
  await advanceTime();

  expect(listServerMessages()[0].content).toEqual(expectedContent);
});
