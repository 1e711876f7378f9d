import { callCallables } from '@domain/call';
import { expect } from '@playwright/test';

import { FUNCTIONS_REGION, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/endpoints';
import { createConversation } from '../../dev/seed/factories';
import type { BackendContext } from '../../functions/src/shared/context';
import type { Device } from './device';
import type { SignedInDevice } from './device-pool';
import { openLink } from './links';
import { measureReceivedEnergy, trackPeerConnections } from './webrtc-probe';

const MIN_AUDIBLE_ENERGY = 1e-3;
const MAX_SILENT_ENERGY = 1e-6;

/** On a slow computer, the emulator's first start of a function outlasts the timeouts of a call. */
async function warmUpCallFunctions() {
  const baseUrl = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  for (const name of Object.keys(callCallables)) {
    await fetch(`${baseUrl}/${name}`, { method: 'OPTIONS' });
  }
}

/** Opens one new thread on both devices, with their peer connections tracked. */
export async function openSharedThread(
  backend: BackendContext,
  first: SignedInDevice,
  second: SignedInDevice,
) {
  await warmUpCallFunctions();
  const conversationId = await createConversation(backend, { user: first.user, peer: second.user });
  await Promise.all(
    [first, second].map(async (device) => {
      await trackPeerConnections(device.page);
      await openLink(device, `/conversation/${conversationId}`);
      await device.getButton(device.t('calls.call')).waitFor();
    }),
  );
  return conversationId;
}

export function getCallTimer({ page }: Device) {
  return page.getByRole('timer');
}

export async function placeCall(caller: Device, callee: Device) {
  await caller.getButton(caller.t('calls.call')).click();
  await callee.getButton(callee.t('calls.accept')).waitFor();
}

export async function connectCall(caller: Device, callee: Device) {
  await placeCall(caller, callee);
  await callee.getButton(callee.t('calls.accept')).click();
  await getCallTimer(caller).waitFor();
  await getCallTimer(callee).waitFor();
}

export function expectAudio({ page }: Device) {
  return expect.poll(() => measureReceivedEnergy(page)).toBeGreaterThan(MIN_AUDIBLE_ENERGY);
}

export function expectSilence({ page }: Device) {
  return expect.poll(() => measureReceivedEnergy(page)).toBeLessThan(MAX_SILENT_ENERGY);
}
