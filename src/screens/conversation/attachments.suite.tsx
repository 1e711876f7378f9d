import { MEGABYTE } from '@domain/media';
import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { createAttachmentFixture } from '@tests/support/attachment-fixture';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';

import { AttachmentPreview } from './attachment-preview/AttachmentPreview';

async function renderConversation() {
  const fixture = await createAttachmentFixture();
  await renderApp(fixture.client, `/conversation/${fixture.conversationId}`);
  return fixture;
}

async function pressButton(name: string | RegExp, container = screen) {
  fireEvent.press(container.getByRole('button', { name }));
  await advanceTime(100);
}

async function attachFrom(source: string) {
  await pressButton('Attach');
  await pressButton(source);
}

const getPreview = () => within(screen.UNSAFE_getByType(AttachmentPreview));
const typeCaption = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Add a caption'), text);

test.each([
  [150 * MEGABYTE, '“leak.mp4” is too large: 150 MB. The limit is 100 MB.'],
  [100 * MEGABYTE + 1, '“leak.mp4” is too large: 100.1 MB. The limit is 100 MB.'],
  [0, '“leak.mp4” is empty.'],
])('explains why a video of %i bytes is refused', async (sizeBytes, expectedText) => {
  const { filePicker } = await renderConversation();
  filePicker.selectFiles({ kind: 'video', sizeBytes });

  await attachFrom('Photos and videos');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('previews the other files of a selection that has an oversize one', async () => {
  const { filePicker } = await renderConversation();
  filePicker.selectFiles({ kind: 'image', sizeBytes: 17 * MEGABYTE }, { kind: 'image' });
  await attachFrom('Photos and videos');

  await pressButton('OK');

  expect(screen.getByText('Send 1 item')).toBeOnTheScreen();
});

test('sends each file with its own caption', async () => {
  const { filePicker, listServerBodies } = await renderConversation();
  filePicker.selectFiles({ kind: 'image' }, { kind: 'video' });
  await attachFrom('Photos and videos');
  typeCaption(' The sink ');
  fireEvent.press(screen.getByRole('radio', { name: 'leak.mp4' }));
  typeCaption('The leak');

  await pressButton('Send', getPreview());

  expect(listServerBodies()).toEqual(['The sink', 'The leak']);
});

test('does not send a file that was removed from the preview', async () => {
  const { connection, filePicker } = await renderConversation();
  filePicker.selectFiles({ kind: 'image' }, { kind: 'video' });
  await attachFrom('Photos and videos');

  await pressButton('Remove this item');
  await pressButton('Send', getPreview());

  expect(connection.listRequests('createUpload')).toMatchObject([{ kind: 'video' }]);
});

describe('when the second of two files cannot be imported', () => {
  async function sendWithImportFailure() {
    const { connection, filePicker, imageEncoder } = await renderConversation();
    jest.spyOn(imageEncoder, 'encodeImage').mockRejectedValueOnce(new Error('The disk is full'));
    filePicker.selectFiles({ kind: 'video' }, { kind: 'image' });
    await attachFrom('Photos and videos');
    await pressButton('Send', getPreview());
    return connection;
  }

  test('the preview shows an error', async () => {
    await sendWithImportFailure();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be used/);
  });

  test('a repeated Send sends no file twice', async () => {
    const connection = await sendWithImportFailure();

    await pressButton('Send', getPreview());

    expect(connection.listRequests('createUpload')).toMatchObject([
      { kind: 'video' },
      { kind: 'image' },
    ]);
  });
});

test('disables Send for an oversize caption', async () => {
  const { filePicker } = await renderConversation();
  filePicker.selectFiles({ kind: 'document' });
  await attachFrom('Document');

  typeCaption('a'.repeat(MAX_MESSAGE_LENGTH + 1));

  expect(getPreview().getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('asks before it discards a caption', async () => {
  const { filePicker } = await renderConversation();
  filePicker.selectFiles({ kind: 'image' });
  await pressButton('Camera');
  typeCaption('The sink');

  await pressButton('Close');

  expect(screen.getByText('Discard without sending?')).toBeOnTheScreen();
});

test('offers Settings when the camera permission is denied', async () => {
  const { filePicker } = await renderConversation();
  jest.spyOn(filePicker, 'requestCameraPermission').mockResolvedValue(false);

  await pressButton('Camera');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

describe('an upload in progress', () => {
  beforeEach(async () => {
    const { filePicker, fileStorage } = await renderConversation();
    fileStorage.transferMode = 'stall';
    filePicker.selectFiles({ kind: 'document' });
    await attachFrom('Document');
    await pressButton('Send', getPreview());
    await layOutLists();
  });

  test('shows its progress', () => {
    expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  test('disappears when it is cancelled', async () => {
    await pressButton('Cancel sending');

    expect(screen.queryByText('Quote.pdf')).toBeNull();
  });
});

describe('a received attachment', () => {
  async function renderReceivedAttachment(kind: string) {
    const fixture = await renderConversation();
    const { objectPath } = fixture.receiveAttachment(kind);
    await layOutLists();
    return { ...fixture, downloadUrl: `fake://download/${objectPath}` };
  }

  test.each([
    ['image', true],
    ['video', false],
    ['document', false],
  ])('of kind %s downloads without a tap: %s', async (kind, expected) => {
    const { fileStorage, downloadUrl } = await renderReceivedAttachment(kind);

    expect(fileStorage.transferredUrls.includes(downloadUrl)).toBe(expected);
  });

  test('of kind document opens in the system viewer', async () => {
    const { fileViewer } = await renderReceivedAttachment('document');

    await pressButton(/Quote\.pdf/);

    expect(fileViewer.openedFiles).toMatchObject([{ uri: expect.stringMatching(/Quote\.pdf$/) }]);
  });

  test('of kind video plays in the media viewer', async () => {
    await renderReceivedAttachment('video');

    await pressButton('Play video');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
