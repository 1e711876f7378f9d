import type { PushPayload, PushSender } from '../../../functions/src/gateways/push.gateway';
import { FAKES_URL } from '../../endpoints';

const PUSH_URL = `${FAKES_URL}/push`;

export const fakePushSender: PushSender = {
  async send(_userId, payload) {
    await fetch(PUSH_URL, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(payload),
    });
    return { invalidTokens: [] };
  },
};

/** Removes and returns the notifications that are queued for `token`, oldest first. */
export async function dequeuePushPayloads(token: string): Promise<PushPayload[]> {
  const response = await fetch(`${PUSH_URL}/${token}/dequeue`, { method: 'POST' });
  return (await response.json()) as PushPayload[];
}
