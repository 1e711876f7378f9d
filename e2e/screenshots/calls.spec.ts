import { randomUUID } from 'node:crypto';

import { type EndReason, RING_TIMEOUT_MS } from '@domain/call';

import { createConversation, createPublishedProvider, createUser } from '../../dev/seed/factories';
import { answerCall } from '../../functions/src/calls/answer-call';
import { createCall } from '../../functions/src/calls/create-call';
import { endCall } from '../../functions/src/calls/end-call';
import { expireRingingCall } from '../../functions/src/calls/ring-timeout';
import { connectCall, getCallTimer, openSharedThread, placeCall } from '../support/calls';
import { getBubble, openChat } from '../support/chat';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';
const LONGEST_BUSINESS_NAME = 'Syarikat Paip dan Pemanas Air Hafiz Bersaudara Petaling Jaya';

/** An ended call closes before all its variants are captured, so this postpones that timer. */
function keepEndedCallsOpen({ page }: Device) {
  return page.evaluate(() => {
    window.setTimeout = new Proxy(setTimeout, {
      apply: (original, _thisArgument, [callback, delayMs, ...callbackArguments]) =>
        original(
          callback,
          callback.name === 'dismissEndedCall' ? 60_000 : delayMs,
          ...callbackArguments,
        ),
    });
  });
}

async function captureWithText(device: Device, text: string, name: string) {
  await expect(device.page.getByText(text, { exact: true }).last()).toBeVisible();
  await captureScreen(device, name);
}

test.slow();

test('answered call', async ({ backend, signInAs }) => {
  const [caller, callee] = await Promise.all([signInAs('Aisyah Rahman'), signInAs('Wei Ling')]);
  const { t, page } = caller;
  await openSharedThread(backend, caller, callee);
  await captureWithText(caller, t('chat.emptyThreadTitle'), 'conversation-empty');

  await placeCall(callee, caller);
  await captureScreen(caller, 'call-incoming');
  await captureWithText(callee, t('calls.ringing'), 'call-ringing');
  await callee.getButton(t('calls.end')).click();
  await expect(getBubble(caller, t('calls.missedCall'))).toBeVisible();

  await placeCall(caller, callee);
  await callee.getButton(t('calls.decline')).click();
  await captureWithText(caller, t('calls.callAgain'), 'call-declined');
  await caller.getButton(t('common.close')).click();

  await placeCall(caller, callee);
  await callee.page.route(/documents:commit/, (route) => route.abort());
  await callee.getButton(t('calls.accept')).click();
  await captureWithText(caller, t('calls.connecting'), 'call-connecting');
  await callee.page.unroute(/documents:commit/);
  await getCallTimer(caller).waitFor();
  await page.getByRole('switch', { name: t('calls.speaker') }).click();
  await captureScreen(caller, 'call-active');

  await caller.getButton(t('calls.minimize')).click();
  await captureScreen(caller, 'call-bar');
  await keepEndedCallsOpen(callee);
  await caller.getButton(t('calls.end')).click();
  await captureWithText(callee, t('calls.ended'), 'call-ended');
  await callee.getButton(t('common.close')).click();
  await expect(page.getByText(t('calls.ended'))).toBeHidden();
  await expect(getBubble(caller, t('calls.voiceCall'))).toBeVisible();
  await captureScreen(caller, 'call-entries');

  await connectCall(caller, callee);
  await callee.getButton(t('calls.minimize')).click();
  await callee.getButton(t('common.back')).click();
  await captureScreen(callee, 'call-bar-chats');
  await caller.setOnline(false);
  await captureWithText(caller, t('calls.reconnecting'), 'call-reconnecting');
  await captureWithText(caller, t('calls.connection-lost'), 'call-connection-lost');
});

test('unanswered call', async ({ backend, signInAs }) => {
  const owner = await createUser(backend, { displayName: 'Hafiz' });
  await createPublishedProvider(backend, owner, { name: LONGEST_BUSINESS_NAME, lat: -40, lng: 20 });
  const [caller, callee] = await Promise.all([signInAs(LONGEST_NAME), signInAs(owner)]);
  const { t, page } = caller;
  const seed = { user: caller.user, peer: owner, isEnquiry: true };
  await page.goto(`/conversation/${await createConversation(backend, seed)}`);

  await caller.setPreviewSetting('microphone', 'denied');
  await caller.getButton(t('calls.call')).click();
  await captureWithText(caller, t('calls.microphoneTitle'), 'call-microphone-denied');
  await caller.getButton(t('common.cancel')).click();
  await caller.setPreviewSetting('microphone', 'granted');

  await caller.page.route(
    '**/startCall',
    async (route) => {
      await captureWithText(caller, t('calls.calling'), 'call-calling');
      await route.continue();
    },
    { times: 1 },
  );
  await placeCall(caller, callee);
  await captureScreen(callee, 'call-incoming-enquiry');

  const calls = backend.firestore.collection('callLogs').where('calleeId', '==', owner.userId);
  const backendAtDeadline = { ...backend, getNowMs: () => Date.now() + RING_TIMEOUT_MS };
  await expireRingingCall(backendAtDeadline, (await calls.get()).docs[0]!.id);
  await captureWithText(caller, t('calls.callAgain'), 'call-no-answer');

  await backend.firestore.doc(`users/${owner.userId}/blockedUsers/${caller.user.userId}`).set({});
  await caller.getButton(t('calls.callAgain')).click();
  await captureWithText(caller, t('calls.failed'), 'call-failed');
});

test('calls that end without the user', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { t, getButton, user } = device;
  const peer = await createUser(backend, { displayName: LONGEST_NAME });
  await keepEndedCallsOpen(device);

  async function receiveCall() {
    const callId = randomUUID();
    await createCall(backend, { callId, peerId: user.userId, providerId: null }, peer);
    await getButton(t('calls.accept')).waitFor();
    return callId;
  }

  function endAsPeer(callId: string, reason: EndReason) {
    return endCall(backend, { callId, reason, durationSeconds: null, answerId: null }, peer);
  }

  const answeredCallId = await receiveCall();
  await answerCall(backend, { callId: answeredCallId, answerId: randomUUID() }, user);
  await captureWithText(device, t('calls.answered-elsewhere'), 'call-answered-elsewhere');
  await endAsPeer(answeredCallId, 'hang-up');
  await getButton(t('common.close')).click();

  const missedCallId = await receiveCall();
  await getButton(t('calls.minimize')).click();
  await captureScreen(device, 'call-bar-incoming');
  await getButton(t('calls.returnToCall', { name: LONGEST_NAME })).click();
  await endAsPeer(missedCallId, 'cancelled');
  await getButton(t('common.close')).waitFor();
  await captureScreen(device, 'call-missed');
  await getButton(t('common.close')).click();

  await openChat(device, LONGEST_NAME);
  await getButton(t('calls.call')).click();
  await expect(device.page.getByText(t('calls.ringing'))).toBeVisible();
  const calls = backend.firestore.collection('callLogs').where('calleeId', '==', peer.userId);
  await endAsPeer((await calls.get()).docs[0]!.id, 'busy');
  await captureWithText(device, t('calls.busy'), 'call-busy');

  await getButton(t('calls.callAgain')).click();
  await getButton(t('calls.end')).click();
  await captureWithText(device, t('calls.cancelled'), 'call-cancelled');
});
