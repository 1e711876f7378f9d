import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAttachmentFixture } from '@tests/support/attachment-fixture';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { waitUntil } from '@tests/support/wait-until';
import { router } from 'expo-router';
import { VideoView } from 'expo-video';
import { Gallery } from 'react-native-zoom-toolkit';

/** Waits until the message has synced, and opens it. */
async function renderViewer(client, { messageId }) {
  await waitUntil(() => client.session.gallery.loadGallery(messageId));
  await renderApp(client, `/media/${messageId}`);
  await advanceTime(100);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

test('shows the position of the requested item among the photos and videos', async () => {
  const { client, receiveAttachment } = await createAttachmentFixture();
  const attachments = ['video', 'document', 'image', 'image'].map((kind) =>
    receiveAttachment(kind),
  );

  await renderViewer(client, attachments[2]);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('shares the downloaded photo', async () => {
  const { client, fileViewer, receiveAttachment } = await createAttachmentFixture();
  await renderViewer(client, receiveAttachment('image'));

  await pressButton('Share');

  expect(fileViewer.sharedFiles).toMatchObject([
    { uri: expect.stringMatching(/original\/photo\.jpg$/) },
  ]);
});

test('reports that a removed photo is no longer available', async () => {
  const { client, server, receiveAttachment } = await createAttachmentFixture();
  const photo = receiveAttachment('image');
  server.media.verifiedPaths.clear();

  await renderViewer(client, photo);

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('stops showing a photo that its sender deletes', async () => {
  const { client, server, receiveAttachment } = await createAttachmentFixture();
  const photo = receiveAttachment('image');
  await renderViewer(client, photo);

  server.chat.deleteMessage(photo.messageId);

  expect(await screen.findByText('This photo or video isn’t in your chats.')).toBeOnTheScreen();
});

test('explains a link to an unknown message', async () => {
  const { client } = await createAttachmentFixture();

  await renderApp(client, '/media/unknown');

  expect(screen.getByText('This photo or video isn’t in your chats.')).toBeOnTheScreen();
});

test('a released drag closes only the viewer, although each frame reports it', async () => {
  const { client, conversationId, receiveAttachment } = await createAttachmentFixture();
  const { messageId } = receiveAttachment('image');
  await renderApp(client, `/conversation/${conversationId}`);
  await act(async () => router.navigate(`/media/${messageId}`));
  await advanceTime();
  const { onVerticalPull } = screen.UNSAFE_getByType(Gallery).props;

  await act(async () => {
    for (const translateY of [300, 200]) onVerticalPull({ translateY, released: true });
  });
  await advanceTime();

  expect(screen).toHavePathname(`/conversation/${conversationId}`);
});

test('mounts no video during a call', async () => {
  const { client, receiveAttachment } = await createAttachmentFixture();
  jest.spyOn(client.session.calls, 'hasLiveCall').mockReturnValue(true);
  await renderViewer(client, receiveAttachment('video'));

  await pressButton('Download · 2 KB');

  expect(screen.UNSAFE_queryByType(VideoView)).toBeNull();
});

describe('a downloaded video', () => {
  const getPlayer = () => screen.UNSAFE_getByType(VideoView).props.player;

  beforeEach(async () => {
    const { client, receiveAttachment } = await createAttachmentFixture();
    await renderViewer(client, receiveAttachment('video'));
    await pressButton('Download · 2 KB');
  });

  test('pauses', async () => {
    await pressButton('Pause');

    expect(getPlayer().playing).toBe(false);
  });

  test('is released when another screen covers the viewer', async () => {
    await act(async () => router.navigate('/help'));

    expect(screen.UNSAFE_queryByType(VideoView)).toBeNull();
  });

  test('seeks to the position of the slider', () => {
    getPlayer().currentTime = 3;

    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 12);

    expect(getPlayer().currentTime).toBe(12);
  });

  test('seeks for a screen reader', () => {
    act(() => getPlayer().emit('timeUpdate', { currentTime: 0 }));

    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getPlayer().currentTime).toBe(5);
  });

  test('explains a playback error', () => {
    act(() => getPlayer().emit('statusChange', { status: 'error' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t play the video/);
  });
});
