import { readFile } from 'node:fs/promises';

import { getMemberIds } from '@domain/conversation';
import { getAttachmentId, IMAGE_MIME } from '@domain/media';
import { createRandomCenter, offsetNorth } from '@tests/support/listings';
import { FieldValue } from 'firebase-admin/firestore';

import {
  createConversation,
  createPublishedProvider,
  createUser,
  type ProviderSeed,
  type SeededUser,
} from '../../dev/seed/factories';
import { createVerifiedUpload } from '../../dev/seed/media-factories';
import { createRequestedVisit } from '../../dev/seed/visit-factories';
import { getReviewId } from '../../functions/src/reviews/review-record';
import { writeReview } from '../../functions/src/reviews/save-review';
import type { BackendContext } from '../../functions/src/shared/context';
import { PHOTO_PATH } from './attachments';

const PROVIDER_SEED: ProviderSeed = {
  areaLabel: 'Taman Melati',
  hours: 'Mon–Sat, 8am–10pm',
  offerings: [{ kind: 'service', title: 'Leak repair', priceText: 'RM 80', detail: 'Any tap' }],
  promotions: [
    { title: '15% off', detail: 'Weekdays', startsOn: '2020-01-01', endsOn: '2099-12-31' },
  ],
};

/** Returns the id of the message. */
async function createPhotoMessage(
  backend: BackendContext,
  conversationId: string,
  sender: SeededUser,
  recipient: SeededUser,
) {
  const content = await readFile(PHOTO_PATH);
  const upload = { purpose: 'message', conversationId, content } as const;
  const objectPath = await createVerifiedUpload(backend, sender, upload);
  const file = { objectPath, fileName: 'shop.jpg', mime: IMAGE_MIME, sizeBytes: content.length };
  const messageId = getAttachmentId(objectPath);
  await backend.firestore.doc(`messages/${messageId}`).set({
    conversationId,
    memberIds: getMemberIds(sender.userId, recipient.userId),
    senderId: sender.userId,
    kind: 'image',
    body: 'Our shop',
    attachment: { ...file, width: 960, height: 600, durationSec: null },
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
  return messageId;
}

/**
 * Creates two providers who are each other's customers, so that `user` has content on the screens
 * of both roles. `routeParameters` has a value for each dynamic segment under src/app.
 */
export async function seedScreenContent(backend: BackendContext) {
  const location = createRandomCenter();
  const user = await createUser(backend, { displayName: 'Aisyah' });
  const peer = await createUser(backend, { displayName: 'Hafiz' });
  await createPublishedProvider(backend, user, { ...PROVIDER_SEED, ...offsetNorth(location, -3) });
  await createPublishedProvider(backend, peer, { ...PROVIDER_SEED, ...offsetNorth(location, 1) });

  const userRef = backend.firestore.doc(`users/${user.userId}`);
  const createdAt = FieldValue.serverTimestamp();
  await userRef.collection('savedProviders').doc(peer.userId).set({ createdAt });
  await userRef.collection('blockedUsers').add({ displayName: 'Fast Cash Loans', createdAt });

  const content = { stars: 5, comment: 'Neat work' };
  await writeReview(backend, { providerId: peer.userId, content }, user.userId);
  await writeReview(backend, { providerId: user.userId, content }, peer.userId);

  const visit = await createRequestedVisit(backend, {
    customer: peer,
    provider: user,
    job: 'Fix the sink',
  });
  const messages = [{ sender: user, body: 'Can you come today?', createdAtMs: Date.now() }];
  const conversationId = await createConversation(backend, {
    user,
    peer,
    isEnquiry: true,
    messages,
  });

  const routeParameters: Record<string, string> = {
    conversationId,
    messageId: await createPhotoMessage(backend, conversationId, peer, user),
    offeringId: 'offering-0',
    promotionId: 'promotion-0',
    providerId: peer.userId,
    replyId: 'reply-0',
    reviewId: getReviewId(user.userId, peer.userId),
    visitId: visit.id,
  };
  return { user, peer, location, routeParameters };
}
