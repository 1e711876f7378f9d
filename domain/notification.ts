import { z } from 'zod';

import { conversationIdSchema } from './conversation';
import { emptyObjectSchema, userIdSchema } from './schemas';

const tokenSchema = z.string().min(1).max(4096);

/** An APNs or FCM token. */
export const deviceTokenSchema = z.object({
  token: tokenSchema,
  platform: z.enum(['ios', 'android']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

/** Each category is also the id of an Android notification channel. */
export const NOTIFICATION_CATEGORIES = ['message', 'incoming-call'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** The part of a notification that the app reads. */
export const notificationDataSchema = z.object({
  /** The recipient. The app ignores a notification for any other account. */
  userId: userIdSchema,
  category: z.enum(NOTIFICATION_CATEGORIES),
  conversationId: conversationIdSchema,
  /** The in-app path that a tap opens. The pattern excludes URLs. */
  route: z.string().regex(/^\/(?!\/)/),
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

export const notificationCallables = {
  registerDeviceToken: { input: deviceTokenSchema.strict(), output: emptyObjectSchema },
  unregisterDeviceToken: {
    input: z.strictObject({ token: tokenSchema }),
    output: emptyObjectSchema,
  },
};
