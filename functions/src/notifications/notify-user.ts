import { RING_TIMEOUT_MS } from '@domain/call';
import type { Language } from '@domain/language';
import type { NotificationCategory, NotificationData } from '@domain/notification';
import { DAY_MS, SECOND_MS } from '@domain/time';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getMembershipRef } from '../chat/membership-ref';
import type { PushPayload } from '../gateways/push.gateway';
import { getAccount } from '../shared/accounts';
import type { BackendContext } from '../shared/context';
import { listDeviceTokens, removeDeviceTokens } from './device-tokens';

// A trigger repeats for up to 24 hours.
const SENT_RECORD_TTL_MS = 2 * DAY_MS;

const DELIVERY_OPTIONS: Record<
  NotificationCategory,
  Pick<PushPayload, 'priority' | 'ttlSeconds'>
> = {
  message: { priority: 'default', ttlSeconds: (7 * DAY_MS) / SECOND_MS },
  'incoming-call': { priority: 'high', ttlSeconds: RING_TIMEOUT_MS / SECOND_MS },
};

export interface UserNotification extends Omit<NotificationData, 'userId'> {
  /** The id of the message or call. A user gets one notification per id and category. */
  id: string;
  createText: (language: Language) => Pick<PushPayload, 'title' | 'body'>;
}

/**
 * Sends `notification` to each device of `userId`, in that user's language. A failure of the push
 * gateway is logged and not thrown. The calling function must declare the "push" secret scope.
 */
export async function notifyUser(
  context: BackendContext,
  userId: string,
  { id, createText, ...data }: UserNotification,
): Promise<void> {
  const { firestore, gateways } = context;
  const [account, deviceTokens, membership] = await Promise.all([
    getAccount(firestore, userId),
    listDeviceTokens(firestore, userId),
    getMembershipRef(firestore, data.conversationId, userId).get(),
  ]);
  if (account?.status !== 'active' || !account.notificationsEnabled) return;
  if (membership.get('isMuted') === true && data.category !== 'incoming-call') return;
  if (deviceTokens.length === 0) return;
  if (!(await createSentRecord(context, `${userId}_${data.category}_${id}`))) return;

  try {
    const { invalidTokens } = await gateways.push.send(userId, {
      id,
      deviceTokens,
      ...createText(account.language),
      ...DELIVERY_OPTIONS[data.category],
      data: { userId, ...data },
    });
    const invalidDeviceTokens = deviceTokens.filter(({ token }) => invalidTokens.includes(token));
    await removeDeviceTokens(firestore, invalidDeviceTokens);
  } catch (error) {
    logger.error(`Sending notification ${id} failed`, error);
  }
}

/** Returns false if an earlier or concurrent call has created the record. */
async function createSentRecord(
  { firestore, getNowMs }: BackendContext,
  recordId: string,
): Promise<boolean> {
  try {
    const expiresAt = Timestamp.fromMillis(getNowMs() + SENT_RECORD_TTL_MS);
    await firestore.doc(`sentNotifications/${recordId}`).create({ expiresAt });
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
