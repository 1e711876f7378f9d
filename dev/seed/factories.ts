// The seed and the tests create their data with these functions, through the real handlers.
import { randomInt, randomUUID } from 'node:crypto';

import { getMemberIds } from '@domain/conversation';
import type { Language } from '@domain/language';
import type { Promotion } from '@domain/promotion';
import type { Offering, PublishableProvider } from '@domain/provider';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { findOrCreateUser } from '../../functions/src/auth/find-or-create-user';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { openConversation } from '../../functions/src/chat/open-conversation';
import { refreshSummary } from '../../functions/src/chat/refresh-summary';
import { publishProvider } from '../../functions/src/provider/publish-provider';
import type { AuthenticatedUser } from '../../functions/src/shared/callable';
import type { BackendContext } from '../../functions/src/shared/context';
import { PETALING_JAYA } from './locations';

export interface UserSeed {
  displayName: string;
  phone?: string;
  language?: Language;
}

export type SeededUser = AuthenticatedUser & { phone: string };

export function createRandomPhone(): string {
  return `+6012${randomInt(2_000_000, 10_000_000)}`;
}

export async function createUser(
  context: BackendContext,
  { displayName, phone = createRandomPhone(), language = 'en' }: UserSeed,
): Promise<SeededUser> {
  const { userId, account } = await context.firestore.runTransaction((transaction) =>
    findOrCreateUser(context, transaction, phone, language),
  );
  await context.firestore.doc(`users/${userId}`).update({ displayName });
  return { userId, phone, account: { ...account, displayName } };
}

export interface ProviderSeed extends Partial<
  Omit<PublishableProvider, 'offerings' | 'promotions'>
> {
  offerings?: Omit<Offering, 'id'>[];
  promotions?: Omit<Promotion, 'id'>[];
}

export async function createProviderDraft(
  { firestore }: BackendContext,
  owner: AuthenticatedUser,
  { offerings = [], promotions = [], ...fields }: ProviderSeed = {},
): Promise<void> {
  const providerRef = firestore.doc(`providers/${owner.userId}`);
  const batch = firestore.batch().set(providerRef, {
    ownerId: owner.userId,
    status: 'draft',
    name: `${owner.account.displayName} Plumbing`,
    categoryId: 'plumbing',
    description: 'Leaks, blocked drains and water heaters.',
    ...PETALING_JAYA,
    isLocationApproximate: false,
    areaLabel: 'SS 2',
    radiusKm: 15,
    hours: '',
    photoPaths: [],
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
  offerings.forEach((offering, sortOrder) =>
    batch.set(providerRef.collection('offerings').doc(`offering-${sortOrder}`), {
      ...offering,
      sortOrder,
    }),
  );
  promotions.forEach((promotion, index) =>
    batch.set(providerRef.collection('promotions').doc(`promotion-${index}`), promotion),
  );
  await batch.commit();
}

export async function createPublishedProvider(
  context: BackendContext,
  owner: AuthenticatedUser,
  seed: ProviderSeed = {},
  timeZone = 'Asia/Kuala_Lumpur',
): Promise<void> {
  await createProviderDraft(context, owner, seed);
  await publishProvider(context, { timeZone }, owner);
}

export interface MessageSeed {
  sender: AuthenticatedUser;
  body: string;
  createdAtMs: number;
}

export interface ConversationSeed {
  user: AuthenticatedUser;
  peer: AuthenticatedUser;
  /** True for an enquiry about the peer's business. */
  isEnquiry?: boolean;
  /** Oldest first. */
  messages?: MessageSeed[];
  /** The number of messages at the end that their recipient has not read. */
  unreadCount?: number;
}

/** Creates a conversation with backdated messages, and returns its id. */
export async function createConversation(
  context: BackendContext,
  { user, peer, isEnquiry = false, messages = [], unreadCount = 0 }: ConversationSeed,
): Promise<string> {
  const { firestore } = context;
  const input = { peerId: peer.userId, providerId: isEnquiry ? peer.userId : null };
  const { conversationId } = await openConversation(context, input, user);
  const [firstMessage] = messages;
  if (firstMessage === undefined) return conversationId;

  const memberIds = getMemberIds(user.userId, peer.userId);
  const batch = firestore.batch();
  for (const { sender, body, createdAtMs } of messages) {
    const createdAt = Timestamp.fromMillis(createdAtMs);
    batch.create(firestore.doc(`messages/${randomUUID()}`), {
      conversationId,
      memberIds,
      senderId: sender.userId,
      kind: 'text',
      body,
      createdAt,
      updatedAt: createdAt,
    });
  }
  const readAt = Timestamp.fromMillis(messages.at(-1 - unreadCount)?.createdAtMs ?? 0);
  for (const memberId of memberIds) {
    batch.update(getMembershipRef(firestore, conversationId, memberId), {
      createdAt: Timestamp.fromMillis(firstMessage.createdAtMs),
      lastDeliveredAt: readAt,
      lastReadAt: readAt,
      peerLastDeliveredAt: readAt,
      peerLastReadAt: readAt,
    });
  }
  await batch.commit();
  await refreshSummary(firestore, conversationId);
  return conversationId;
}
