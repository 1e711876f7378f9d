import { RING_TIMEOUT_MS } from '@domain/call';

import type { BackendContext } from '../functions/src/shared/context';
import {
  connectCall,
  expectAudio,
  expectSilence,
  getCallTimer,
  openSharedThread,
  placeCall,
} from './support/calls';
import { getBubble } from './support/chat';
import { expect, test } from './support/fixtures';
import { listStats } from './support/webrtc-probe';

async function fetchCallLog({ firestore }: BackendContext, conversationId: string) {
  const calls = firestore.collection('callLogs').where('conversationId', '==', conversationId);
  return (await calls.get()).docs[0]!;
}

test.slow();

test('the server marks a call missed after 45 seconds, with the caller’s app closed', async ({
  backend,
  signInAs,
}) => {
  const [caller, callee] = await Promise.all([signInAs('Aisyah'), signInAs('Wei Ling')]);
  const conversationId = await openSharedThread(backend, caller, callee);

  await placeCall(caller, callee);
  await caller.page.goto('about:blank');
  // The callee's own timeout must not be what ends the call.
  await callee.context.route('**/endCall', (route) => route.abort());

  await expect(getBubble(callee, 'Missed call')).toBeVisible({ timeout: RING_TIMEOUT_MS + 20_000 });
  await caller.page.goto(`/conversation/${conversationId}`);
  await expect(getBubble(caller, 'Missed call')).toBeVisible();
  const call = await fetchCallLog(backend, conversationId);
  const ringDurationMs = call.get('endedAt').toMillis() - call.get('startedAt').toMillis();
  expect(ringDurationMs).toBeGreaterThanOrEqual(RING_TIMEOUT_MS);
});

test('an answered call carries audio until a party ends it', async ({ backend, signInAs }) => {
  const [caller, callee] = await Promise.all([signInAs('Aisyah'), signInAs('Wei Ling')]);
  const conversationId = await openSharedThread(backend, caller, callee);
  await connectCall(caller, callee);

  await test.step('both parties receive audio', async () => {
    await Promise.all([expectAudio(caller), expectAudio(callee)]);
  });

  await test.step('audio returns through an ICE restart after a short outage', async () => {
    const readIceUsername = async () =>
      (await listStats(callee.page, 'transport'))[0]?.iceLocalUsernameFragment;
    const initialIceUsername = await readIceUsername();
    await callee.setOnline(false);
    await expect(callee.page.getByText('Reconnecting…')).toBeVisible();
    await callee.setOnline(true);
    await expect(getCallTimer(callee)).toBeVisible();
    await expect.poll(readIceUsername).not.toBe(initialIceUsername);
    await expectAudio(callee);
  });

  await test.step('muting silences one direction', async () => {
    await caller.page.getByRole('switch', { name: 'Mute' }).click();
    await Promise.all([expectSilence(callee), expectAudio(caller)]);
  });

  await test.step('ending leaves one entry in each thread and no signaling message', async () => {
    await callee.getButton('End').click();
    await expect(getBubble(caller, /Voice call\d+ (sec|min)/)).toHaveCount(1);
    await expect(getBubble(callee, /Voice call\d+ (sec|min)/)).toHaveCount(1);
    const { ref } = await fetchCallLog(backend, conversationId);
    await expect.poll(() => ref.collection('signalingMessages').listDocuments()).toHaveLength(0);
  });
});
