import { getMembershipId } from '@domain/conversation';
import { encodeWaveform } from '@domain/waveform';
import { act } from '@testing-library/react-native';

import { createAttachmentFixture } from './attachment-fixture';
import { fakePlayers, fakeRecorder } from './fake-device/audio';
import { pressControl } from './press-control';
import { advanceTime, layOutLists, renderApp } from './render-app';

/** Renders a thread with `voiceMessageCount` received voice messages of 24 seconds. */
export async function renderVoiceConversation(voiceMessageCount = 0) {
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
      getMembershipId(conversationId, client.session.userId),
    );
    await act(async () => client.session.calls.startCall(membership));
    await advanceTime();
  }

  return { ...fixture, voiceMessages, startCall };
}

export async function recordVoice(durationMs = 2_000) {
  await pressControl('Record a voice message');
  await advanceTime(durationMs);
}
