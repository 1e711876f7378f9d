import type { DeviceToken, NotificationData } from '@domain/notification';
import { z } from 'zod';

import { postWebhook, type WebhookParameters } from './webhook';

export interface PushPayload {
  /** On a device, a notification replaces an earlier one with the same id. */
  id: string;
  deviceTokens: DeviceToken[];
  title: string;
  body: string;
  /** A "high" notification is time-sensitive, and interrupts the user. */
  priority: 'default' | 'high';
  /** The push service discards a notification that it cannot deliver within this time. */
  ttlSeconds: number;
  data: NotificationData;
}

const pushResultSchema = z.object({
  /** The tokens that APNs or FCM reported as unregistered. */
  invalidTokens: z.array(z.string()),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export interface PushSender {
  send: (userId: string, payload: PushPayload) => Promise<PushResult>;
}

export function createWebhookPushSender(parameters: WebhookParameters): PushSender {
  return {
    async send(userId, payload) {
      const response = await postWebhook(parameters, { userId, ...payload });
      // The response body is optional.
      const body: unknown = await response.json().catch(() => null);
      return pushResultSchema.safeParse(body).data ?? { invalidTokens: [] };
    },
  };
}
