import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePlayers } from '@tests/support/fake-device/audio';
import { pressControl } from '@tests/support/press-control';
import { advanceTime } from '@tests/support/render-app';
import { renderVoiceConversation } from '@tests/support/voice-fixture';
import { router } from 'expo-router';

test.each(['Record a voice message', 'Play voice message'])(
  '"%s" is refused during a call',
  async (label) => {
    const { startCall } = await renderVoiceConversation(1);
    await startCall();
    act(() => router.back());

    await pressControl(label);

    expect(screen.getByText(/aren’t available during a call/)).toBeOnTheScreen();
  },
);

describe('playback', () => {
  const listPlayingStates = () => fakePlayers.map(({ playing }) => playing);

  test('of one message ends that of another', async () => {
    await renderVoiceConversation(2);

    await pressControl('Play voice message');
    await pressControl('Play voice message');

    expect(listPlayingStates()).toEqual([false, true]);
  });

  test('starts at the position that the user chose', async () => {
    await renderVoiceConversation(1);

    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressControl('Play voice message');

    expect(fakePlayers[0].currentTime).toBe(5);
  });

  test.each([
    ['the system pauses it', { playing: false, currentTime: 7, duration: 24 }, 7],
    ['it pauses at the end', { playing: false, currentTime: 24, duration: 24 }, 0],
    ['it finishes', { playing: false, didJustFinish: true }, 0],
  ])('resumes at the expected position after %s', async (_description, status, expectedSec) => {
    await renderVoiceConversation(1);
    await pressControl('Play voice message');
    act(() => fakePlayers[0].emitStatus({ playing: true, currentTime: 7 }));

    act(() => fakePlayers[0].emitStatus(status));
    await pressControl('Play voice message');

    expect(fakePlayers[1].currentTime).toBe(expectedSec);
  });

  test('ends for an outgoing call without pause(), which would deactivate its audio session', async () => {
    const { startCall } = await renderVoiceConversation(1);
    await pressControl('Play voice message');

    await startCall();

    expect(listPlayingStates()).toEqual([false]);
    expect(fakePlayers[0].pause).not.toHaveBeenCalled();
  });

  test('ends when the sender deletes the message', async () => {
    const { server, voiceMessages } = await renderVoiceConversation(1);
    await pressControl('Play voice message');

    server.chat.deleteMessage(voiceMessages[0].messageId);
    await advanceTime();

    expect(listPlayingStates()).toEqual([false]);
  });
});
