import { getMembershipId } from '@domain/conversation';
import { act, screen } from '@testing-library/react-native';
import { createFakeClient } from '@tests/support/fake-client';
import { fakePlayers } from '@tests/support/fake-device/audio';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists } from '@tests/support/render-app';
import { recordVoice, renderVoiceConversation } from '@tests/support/voice-fixture';
import { VideoView } from 'expo-video';

async function renderConversation(voiceMessageCount = 0) {
  const fixture = await renderVoiceConversation(voiceMessageCount);
  const { server, peer, conversationId } = fixture;
  const [{ session: peerSession }] = await Promise.all([
    createFakeClient(server, peer),
    advanceTime(100),
  ]);

  async function receiveCall() {
    peerSession.calls.startCall(
      server.chat.memberships.getDocument(getMembershipId(conversationId, peer.userId)),
    );
    await advanceTime();
    await screen.findByText('Incoming voice call', { includeHiddenElements: true });
  }

  return { ...fixture, receiveCall };
}

describe('an incoming call', () => {
  test('dismisses a sheet', async () => {
    const { receiveCall } = await renderConversation();
    await pressControl('Attach');

    await receiveCall();

    expect(screen.queryByText('Photos and videos')).toBeNull();
  });

  test('cancels a confirmation', async () => {
    const { client, receiveCall } = await renderConversation();
    const handleAnswer = jest.fn();
    const request = { title: 'Delete?', message: 'This can’t be undone.', confirmLabel: 'Delete' };
    act(() => void client.application.dialogs.showConfirmation(request).then(handleAnswer));

    await receiveCall();

    expect(handleAnswer).toHaveBeenCalledWith(false);
  });

  test('closes a message menu', async () => {
    const { receiveCall } = await renderConversation(1);
    await pressControl('Message options');

    await receiveCall();

    expect(screen.queryByText('Delete for me', { includeHiddenElements: true })).toBeNull();
  });

  test('ends voice playback without pause(), which would deactivate the audio session', async () => {
    const { receiveCall } = await renderConversation(1);
    await pressControl('Play voice message');

    await receiveCall();

    expect(fakePlayers[0].playing).toBe(false);
    expect(fakePlayers[0].pause).not.toHaveBeenCalled();
  });

  test('saves a recording as a draft', async () => {
    const { client, conversationId, receiveCall } = await renderConversation();
    await recordVoice();

    await receiveCall();

    expect(client.session.voiceDrafts.getDraft(conversationId)).toBeDefined();
  });

  test('keeps a video stopped while it is minimized', async () => {
    const { receiveAttachment, receiveCall } = await renderConversation();
    receiveAttachment('video');
    await layOutLists();
    await pressControl('Play video');
    await screen.findByRole('button', { name: 'Pause' });

    await receiveCall();
    await pressControl('Minimise call');

    expect(screen.UNSAFE_queryByType(VideoView)).toBeNull();
  });
});
