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
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';
import { listStats } from './support/webrtc-probe';

async function fetchCallLog({ firestore }: BackendContext, conversationId: string) {
  const calls = firestore.collection('callLogs').where('conversationId', '==', conversationId);
  return (await calls.get()).docs[0]!;
}

test('the server marks a call missed after 45 seconds, with the caller’s app closed', async ({
  backend,
  signInAs,
}) => {
  const [caller, callee] = await Promise.all([signInAs('Aisyah'), signInAs('Wei Ling')]);
  const conversationId = await openSharedThread(backend, caller, callee);
  // Neither the caller's closing page nor the callee's own timeout may end the call.
  for (const { page } of [caller, callee]) await page.route('**/endCall', (route) => route.abort());

  await placeCall(caller, callee);
  await caller.closeApp();

  await expect(getBubble(callee, 'Missed call')).toBeVisible({ timeout: RING_TIMEOUT_MS + 20_000 });
  await caller.page.goto(`/conversation/${conversationId}`);
  await expect(getBubble(caller, 'Missed call')).toBeVisible();
  const call = await fetchCallLog(backend, conversationId);
  const ringDurationMs = call.get('endedAt').toMillis() - call.get('startedAt').toMillis();
  expect(ringDurationMs).toBeGreaterThanOrEqual(RING_TIMEOUT_MS);
});

test.describe('an answered call', () => {
  let caller: SignedInDevice;
  let callee: SignedInDevice;
  let conversationId: string;

  shareDevices(async ({ backend, devicePool }) => {
    caller = await devicePool.signInAs('Aisyah');
    callee = await devicePool.signInAs('Wei Ling');
    conversationId = await openSharedThread(backend, caller, callee);
    await connectCall(caller, callee);
  });

  test('carries audio in both directions', async () => {
    await Promise.all([expectAudio(caller), expectAudio(callee)]);
  });

  test('recovers from a short outage through an ICE restart', async () => {
    const readIceUsername = async () =>
      (await listStats(callee.page, 'transport'))[0]?.iceLocalUsernameFragment;
    const initialIceUsername = await readIceUsername();
    await callee.setOnline(false);
    await callee.page.getByText('Reconnecting…').waitFor();

    await callee.setOnline(true);

    await expect(getCallTimer(callee)).toBeVisible();
    await expect.poll(readIceUsername).not.toBe(initialIceUsername);
    await expectAudio(callee);
  });

  test('is silent in one direction while a party is muted', async () => {
    await caller.page.getByRole('switch', { name: 'Mute' }).click();

    await Promise.all([expectSilence(callee), expectAudio(caller)]);
  });

  test('leaves one entry in each thread when it ends', async () => {
    await callee.getButton('End').click();

    await expect(getBubble(caller, /Voice call\d+ (sec|min)/)).toHaveCount(1);
    await expect(getBubble(callee, /Voice call\d+ (sec|min)/)).toHaveCount(1);
  });

  test('leaves no signaling message after its end', async ({ backend }) => {
    const { ref } = await fetchCallLog(backend, conversationId);

    await expect.poll(() => ref.collection('signalingMessages').listDocuments()).toHaveLength(0);
  });
});
