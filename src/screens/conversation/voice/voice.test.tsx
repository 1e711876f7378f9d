import { encodeWaveform } from '@domain/waveform';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAttachmentFixture } from '@tests/support/attachment-fixture';
import { fakePlayers, fakeRecorder, setIsAudioActiveAsync } from '@tests/support/fake-device/audio';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';
import { router } from 'expo-router';

async function renderConversation(voiceMessageCount = 0) {
  const fixture = await createAttachmentFixture();
  const { client, conversationId, server } = fixture;
  fakePlayers.length = 0;
  fakeRecorder.uri = fixture.fileStorage.createTemporaryFile(2048);
  await renderApp(client, `/conversation/${conversationId}`);
  const voiceMessages = Array.from({ length: voiceMessageCount }, () =>
    fixture.receiveAttachment('voice', { durationSec: 24, waveform: encodeWaveform([1]) }),
  );
  if (voiceMessageCount > 0) await layOutLists();

  async function startCall() {
    const membership = server.chat.memberships.getDocument(
      `${conversationId}_${client.session.userId}`,
    );
    act(() => client.session.calls.startCall(membership));
    await advanceTime();
  }

  return { ...fixture, voiceMessages, startCall };
}

async function recordVoice(durationMs = 2_000) {
  await pressControl('Record a voice message');
  await advanceTime(durationMs);
}

describe('recording', () => {
  test('sends the file with its duration and waveform', async () => {
    const { server, conversationId } = await renderConversation();

    await recordVoice();
    await pressControl('Send');

    expect(server.chat.listThread(conversationId)[0].content).toMatchObject({
      kind: 'voice',
      attachment: { mime: 'audio/mp4', durationSec: 2, waveform: encodeWaveform([1]) },
    });
  });

  test('closes the microphone and removes the file when it is discarded', async () => {
    const { fileStorage } = await renderConversation();

    await recordVoice();
    await pressControl('Discard recording');

    expect([fakeRecorder.isRecording, fileStorage.listUris()]).toEqual([false, []]);
  });

  test('returns the audio session to other apps afterwards', async () => {
    await renderConversation();

    await recordVoice();
    await pressControl('Send');

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  test('does not send an accidental tap', async () => {
    const { listServerBodies } = await renderConversation();

    await recordVoice(200);
    await pressControl('Send');

    expect(listServerBodies()).toEqual([]);
  });

  test('does not start on a second tap on Send', async () => {
    await renderConversation();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hi');
    await pressControl('Send');

    await recordVoice();

    expect(fakeRecorder.isRecording).toBe(false);
  });

  test('explains a denied microphone', async () => {
    const { webRtc } = await renderConversation();
    webRtc.hasMicrophonePermission = false;

    await recordVoice();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('can be sent after the app was in the background', async () => {
    const { lifecycle, listServerBodies } = await renderConversation();
    await recordVoice();

    act(() => lifecycle.setForeground(false));
    await screen.findByLabelText('Recording stopped');
    await pressControl('Send');

    expect(listServerBodies()).toHaveLength(1);
  });

  test('stops when a call starts', async () => {
    const { startCall } = await renderConversation();
    await recordVoice();

    await startCall();

    expect(fakeRecorder.isRecording).toBe(false);
  });
});

test.each(['Record a voice message', 'Play voice message'])(
  '"%s" is refused during a call',
  async (label) => {
    const { startCall } = await renderConversation(1);
    await startCall();
    act(() => router.back());

    await pressControl(label);

    expect(screen.getByText(/aren’t available during a call/)).toBeOnTheScreen();
  },
);

describe('playback', () => {
  const listPlayingStates = () => fakePlayers.map(({ playing }) => playing);

  test('of one message ends that of another', async () => {
    await renderConversation(2);

    await pressControl('Play voice message');
    await pressControl('Play voice message');

    expect(listPlayingStates()).toEqual([false, true]);
  });

  test('starts at the position that the user chose', async () => {
    await renderConversation(1);

    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressControl('Play voice message');

    expect(fakePlayers[0].currentTime).toBe(5);
  });

  test.each([
    ['the system pauses it', { playing: false }, 7],
    ['it finishes', { playing: false, didJustFinish: true }, 0],
  ])('continues from the right position after %s', async (_description, status, expectedSec) => {
    await renderConversation(1);
    await pressControl('Play voice message');
    act(() => fakePlayers[0].emitStatus({ playing: true, currentTime: 7 }));

    act(() => fakePlayers[0].emitStatus(status));
    await pressControl('Play voice message');

    expect(fakePlayers[1].currentTime).toBe(expectedSec);
  });

  test('ends for a call without pause(), which would deactivate its audio session', async () => {
    const { startCall } = await renderConversation(1);
    await pressControl('Play voice message');

    await startCall();

    expect(listPlayingStates()).toEqual([false]);
    expect(fakePlayers[0].pause).not.toHaveBeenCalled();
  });

  test('ends when the sender deletes the message', async () => {
    const { server, voiceMessages } = await renderConversation(1);
    await pressControl('Play voice message');

    server.chat.deleteMessage(voiceMessages[0].messageId);
    await advanceTime();

    expect(listPlayingStates()).toEqual([false]);
  });
});
