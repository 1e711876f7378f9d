import { encodeWaveform } from '@domain/waveform';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePlayers, fakeRecorder, setIsAudioActiveAsync } from '@tests/support/fake-device/audio';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { recordVoice, renderVoiceConversation } from '@tests/support/voice-fixture';

describe('recording', () => {
  test('sends the file with its duration and waveform', async () => {
    const { server, conversationId } = await renderVoiceConversation();

    await recordVoice();
    await pressControl('Send');

    expect(server.chat.listThread(conversationId)[0].content).toMatchObject({
      kind: 'voice',
      attachment: { mime: 'audio/mp4', durationSec: 2, waveform: encodeWaveform([1]) },
    });
  });

  test('closes the microphone when it is discarded', async () => {
    await renderVoiceConversation();

    await recordVoice();
    await pressControl('Discard recording');

    expect(fakeRecorder.isRecording).toBe(false);
  });

  test('leaves no file when it is discarded', async () => {
    const { fileStorage } = await renderVoiceConversation();

    await recordVoice();
    await pressControl('Discard recording');

    expect(fileStorage.listUris()).toEqual([]);
  });

  test('deactivates the audio session afterwards', async () => {
    await renderVoiceConversation();

    await recordVoice();
    await pressControl('Send');

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  test('is not sent below the minimum duration', async () => {
    const { listServerBodies } = await renderVoiceConversation();

    await recordVoice(200);
    await pressControl('Send');

    expect(listServerBodies()).toEqual([]);
  });

  test('does not start on a second tap on Send', async () => {
    await renderVoiceConversation();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hi');
    await pressControl('Send');

    await recordVoice();

    expect(fakeRecorder.isRecording).toBe(false);
  });

  test('does not start on a second tap on the Send of a recording', async () => {
    await renderVoiceConversation();
    await recordVoice();
    await pressControl('Send');

    await recordVoice();

    expect(fakeRecorder.isRecording).toBe(false);
  });

  test('stops when the chat’s menu opens', async () => {
    await renderVoiceConversation();
    await recordVoice();

    await pressControl('Chat options');

    expect(fakeRecorder.isRecording).toBe(false);
  });

  test('explains a denied microphone', async () => {
    const { webRtc } = await renderVoiceConversation();
    webRtc.hasMicrophonePermission = false;

    await recordVoice();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('stops when a call starts', async () => {
    const { startCall } = await renderVoiceConversation();
    await recordVoice();

    await startCall();

    expect(fakeRecorder.isRecording).toBe(false);
  });
});

describe('a voice draft', () => {
  const queryDraft = () => screen.queryByRole('button', { name: 'Play recording' });

  async function renderDraft() {
    const fixture = await renderVoiceConversation();
    await recordVoice();
    await pressControl('Stop recording');
    return fixture;
  }

  test('can be sent after the app is killed in the background', async () => {
    const { client, server, conversationId, lifecycle } = await renderVoiceConversation();
    await recordVoice();
    await act(async () => lifecycle.setForeground(false));
    screen.unmount();
    lifecycle.setForeground(true);
    await client.restart();
    await renderApp(client, `/conversation/${conversationId}`);

    await pressControl('Send');

    expect(server.chat.listThread(conversationId)).toMatchObject([
      { content: { attachment: { durationSec: 2, waveform: encodeWaveform([1]) } } },
    ]);
  });

  test('is saved when the system pauses the recorder', async () => {
    await renderVoiceConversation();
    await recordVoice();

    fakeRecorder.isRecording = false;
    await advanceTime(100);

    expect(queryDraft()).toBeOnTheScreen();
  });

  test('is saved when the user leaves during a recording', async () => {
    const { client, conversationId } = await renderVoiceConversation();
    await recordVoice();

    await pressControl('Back');

    expect(screen).toHavePathname('/');
    expect(client.session.voiceDrafts.getDraft(conversationId)).toMatchObject({ durationSec: 2 });
  });

  test('plays from persistent storage', async () => {
    await renderDraft();

    await pressControl('Play recording');

    expect(fakePlayers).toMatchObject([
      { playing: true, uri: expect.stringContaining('/persistent/') },
    ]);
  });

  test('stops playing when it is sent', async () => {
    await renderDraft();
    await pressControl('Play recording');

    await pressControl('Send');

    expect(fakePlayers[0].playing).toBe(false);
  });

  test('leaves the composer when it is sent', async () => {
    await renderDraft();

    await pressControl('Send');

    expect(queryDraft()).toBeNull();
  });

  test('leaves no file when it is discarded', async () => {
    const { fileStorage } = await renderDraft();

    await pressControl('Discard recording');

    expect(fileStorage.listUris()).toEqual([]);
  });

  test('leaves no file when its chat is deleted', async () => {
    const { fileStorage, receiveText } = await renderDraft();
    receiveText('Hi');
    await advanceTime();
    await pressControl('Chat options');
    await pressControl('Delete chat');

    await pressControl('Delete chat');

    expect(fileStorage.listUris()).toEqual([]);
  });

  test('leaves no file after sign-out', async () => {
    const { client, fileStorage } = await renderDraft();

    await act(() => client.application.auth.signOut());

    expect(fileStorage.listUris()).toEqual([]);
  });

  test('can still be sent after its save fails', async () => {
    const { fileStorage, listServerBodies } = await renderVoiceConversation();
    jest.spyOn(fileStorage, 'copyFile').mockRejectedValueOnce(new Error('The disk is full'));
    await recordVoice();
    await pressControl('Stop recording');

    await pressControl('Send');

    expect(listServerBodies()).toHaveLength(1);
  });
});
