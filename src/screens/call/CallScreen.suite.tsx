import { getConversationId } from '@domain/conversation';
import { act, screen } from '@testing-library/react-native';
import { createCallFixture } from '@tests/support/call-fixture';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';
import { Linking } from 'react-native';

/** Renders the app of Wei Ling, whom Aisyah calls. */
async function renderIncomingCall() {
  const fixture = await createCallFixture();
  await renderApp(fixture.callee.client);
  fixture.caller.calls.startCall(fixture.callee.target);
  await advanceTime();
  return fixture;
}

async function renderActiveCall() {
  const fixture = await renderIncomingCall();
  await pressControl('Accept');
  return fixture;
}

/** Opens the link of a call's notification, in the app of `role`, after the caller cancelled. */
async function renderMissedCall(role: 'caller' | 'callee') {
  const fixture = await createCallFixture();
  const { caller, callee } = fixture;
  jest.useFakeTimers();
  caller.calls.startCall(callee.target);
  await jest.advanceTimersByTimeAsync(0);
  caller.calls.endCall();
  await jest.advanceTimersByTimeAsync(5_000);
  const conversationId = getConversationId(caller.user.userId, callee.user.userId, null);
  await renderApp(fixture[role].client, `/call?conversationId=${conversationId}`);
  await screen.findByLabelText('Message');
  await layOutLists();
  return fixture;
}

test('an incoming call opens the Call screen with the caller’s name', async () => {
  await renderIncomingCall();

  expect(await screen.findByRole('heading', { name: 'Aisyah' })).toBeOnTheScreen();
});

test('an accepted call shows its timer', async () => {
  await renderActiveCall();

  await advanceTime(65_000);

  expect(screen.getByRole('timer')).toHaveTextContent('01:05');
});

test('Speaker routes the audio to the speaker', async () => {
  const { callee } = await renderActiveCall();

  await pressControl('Speaker', 'switch');

  expect(callee.device.callAudio.isSpeakerOn).toBe(true);
});

test('Speaker is checked after a press', async () => {
  await renderActiveCall();

  await pressControl('Speaker', 'switch');

  expect(screen.getByRole('switch', { name: 'Speaker' })).toBeChecked();
});

test('minimizing a call closes the screen', async () => {
  await renderActiveCall();

  await pressControl('Minimise call');

  expect(screen.queryByRole('timer')).toBeNull();
});

test('a minimized call reopens from its bar', async () => {
  await renderActiveCall();
  await pressControl('Minimise call');

  await pressControl('Return to call with Aisyah');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('the screen shows the end reason', async () => {
  const { caller } = await renderActiveCall();

  await act(async () => caller.calls.endCall());

  expect(await screen.findByText('Call ended')).toBeOnTheScreen();
});

test('the screen closes two seconds after the call ends', async () => {
  const { caller } = await renderActiveCall();
  await act(async () => caller.calls.endCall());
  await screen.findByText('Call ended');

  await advanceTime(2_000);

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('unmounting the app ends the call', async () => {
  const { caller } = await renderActiveCall();

  screen.unmount();
  await advanceTime();

  expect(caller.getEndReason()).toBe('hang-up');
});

test('a tap on a missed call’s entry calls back', async () => {
  const { caller } = await renderMissedCall('callee');

  await pressControl(/Tap to call back/);

  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
  expect(caller.getPhase()).toBe('incoming');
});

test('the entry of a blocked caller is disabled', async () => {
  const { server, caller, callee } = await renderMissedCall('callee');

  server.blocks.createBlock(callee.user.userId, { id: caller.user.userId, displayName: 'Aisyah' });
  await advanceTime();

  expect(screen.getByRole('button', { name: /Missed call/ })).toBeDisabled();
});

test('the caller’s entry has no delivery status', async () => {
  await renderMissedCall('caller');

  expect(await screen.findByRole('button', { name: /No answer/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Sent|Delivered|Read)$/)).toBeNull();
});

describe('without the microphone permission', () => {
  async function attemptCall() {
    const { callee } = await renderMissedCall('callee');
    callee.device.webRtc.hasMicrophonePermission = false;
    await pressControl(/Tap to call back/);
    return callee;
  }

  async function attemptAnswer() {
    const { callee } = await renderIncomingCall();
    callee.device.webRtc.hasMicrophonePermission = false;
    await pressControl('Accept');
    await pressControl('Open Settings');
    return callee;
  }

  test('calling shows the explainer', async () => {
    await attemptCall();

    expect(await screen.findByText('Allow the microphone')).toBeOnTheScreen();
  });

  test('calling starts no call', async () => {
    const { client } = await attemptCall();

    expect(client.connection.listRequests('startCall')).toEqual([]);
  });

  test('accepting leads to Settings', async () => {
    await attemptAnswer();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('accepting does not answer', async () => {
    const callee = await attemptAnswer();

    expect(callee.getPhase()).toBe('incoming');
  });
});
