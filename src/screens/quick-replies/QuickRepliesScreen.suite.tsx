import { MAX_QUICK_REPLY_LENGTH } from '@domain/quick-reply';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createChatFixture } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { renderApp } from '@tests/support/render-app';

/** Opens the list with one saved reply, "On my way". */
async function renderList() {
  const { server, client, user } = await createChatFixture();
  await client.session.quickReplies.saveReply({ id: 'reply-1', text: 'On my way' });
  await renderApp(client, '/quick-replies');
  const listServerTexts = () =>
    server.quickReplies.listReplies(user.userId).map(({ text }) => text);
  return { client, listServerTexts };
}

async function editReply(controlName: string, text: string) {
  await pressControl(controlName);
  fireEvent.changeText(await screen.findByLabelText('Reply text'), text);
}

test('adds a trimmed reply', async () => {
  const { listServerTexts } = await renderList();
  await editReply('Add a quick reply', ' RM 80 with parts\n');

  await pressControl('Save');

  expect(listServerTexts()).toEqual(['On my way', 'RM 80 with parts']);
});

test('returns to the list with the edited reply', async () => {
  await renderList();
  await editReply('On my way', 'Leaving now');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Leaving now' })).toBeOnTheScreen();
});

test('deletes a reply after a confirmation', async () => {
  const { listServerTexts } = await renderList();
  await pressControl('On my way');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(listServerTexts()).toEqual([]);
});

test('marks "Delete" as busy during the deletion', async () => {
  const { client } = await renderList();
  client.connection.injectFaults('deleteReply', 'request-stalled');
  await pressControl('On my way');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeBusy();
});

test.each([
  ['blank', ' ', 'Type the reply first.'],
  ['too long', 'a'.repeat(MAX_QUICK_REPLY_LENGTH + 1), 'Use 500 characters or fewer.'],
])('rejects text that is %s', async (_description, text, expectedError) => {
  await renderList();
  await editReply('On my way', text);

  await pressControl('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('keeps the text beside the error when a save fails', async () => {
  const { client } = await renderList();
  await editReply('On my way', 'Leaving now');
  act(() => client.device.connectivity.setOnline(false));

  await pressControl('Save');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Leaving now')).toBeOnTheScreen();
});

test('asks before it discards unsaved text', async () => {
  await renderList();
  await editReply('On my way', 'Leaving now');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
