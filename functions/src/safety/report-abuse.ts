import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { serverMessageSchema } from '@domain/message';
import { REPORTED_MESSAGE_COUNT, type ReportTarget } from '@domain/safety';
import { DAY_MS } from '@domain/time';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { getMembershipRef } from '../chat/membership-ref';
import { getListing } from '../directory/listings';
import { getReviewRef, parseReview } from '../reviews/review-record';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { computeSha256 } from '../shared/hash';

const REPORT_RETENTION_MS = 90 * DAY_MS;

interface Evidence {
  /** The account that wrote the excerpts. */
  userId: string;
  excerpts: string[];
}

/** Stores a report with the reported text. Reporting the same text again adds no report. */
export async function reportAbuse(
  { firestore, getNowMs }: BackendContext,
  { target, reason }: ParsedCallableInput<'reportAbuse'>,
  { userId: reporterId }: AuthenticatedUser,
): Promise<CallableOutput<'reportAbuse'>> {
  if ('userId' in target && target.userId === reporterId) {
    throw new AppError('invalid-input', "target.userId is the caller's user id");
  }
  const { userId, excerpts } = await collectEvidence(firestore, reporterId, target);
  const nowMs = getNowMs();
  const reportId = computeSha256(JSON.stringify([reporterId, target, excerpts]));
  const reportedUser = await firestore.doc(`users/${userId}`).get();
  await firestore.doc(`abuseReports/${reportId}`).set({
    reporterId,
    target: { ...target, userId },
    reason,
    excerpts,
    // With this, an operator can suspend the number even if the account is deleted first.
    keyedPhoneHash: reportedUser.get('keyedPhoneHash') ?? null,
    createdAt: Timestamp.fromMillis(nowMs),
    expiresAt: Timestamp.fromMillis(nowMs + REPORT_RETENTION_MS),
  });
  return {};
}

/** The server copies the text, so that the reporter cannot forge it and the author cannot edit it. */
async function collectEvidence(
  firestore: Firestore,
  reporterId: string,
  target: ReportTarget,
): Promise<Evidence> {
  if (target.kind === 'review') return collectReviewEvidence(firestore, target.reviewId);
  const excerpts =
    target.kind === 'user'
      ? await listMessageExcerpts(firestore, reporterId, target)
      : await listListingExcerpts(firestore, target.userId);
  return { userId: target.userId, excerpts };
}

async function collectReviewEvidence(firestore: Firestore, reviewId: string): Promise<Evidence> {
  const review = parseReview(await getReviewRef(firestore, reviewId).get());
  if (review === null) throw new AppError('not-found', `reviewId ${reviewId} does not exist`);
  return { userId: review.authorId, excerpts: [`[${review.stars} stars] ${review.comment}`] };
}

async function listMessageExcerpts(
  firestore: Firestore,
  reporterId: string,
  { userId, conversationId }: Extract<ReportTarget, { kind: 'user' }>,
): Promise<string[]> {
  const membership = await getMembershipRef(firestore, conversationId, reporterId).get();
  if (membership.get('peer.userId') !== userId) {
    throw new AppError(
      'not-found',
      `The caller has no conversation ${conversationId} with ${userId}`,
    );
  }
  const { docs } = await firestore
    .collection('messages')
    .where('conversationId', '==', conversationId)
    .where('senderId', '==', userId)
    .orderBy('createdAt', 'desc')
    .limit(REPORTED_MESSAGE_COUNT)
    .get();
  return docs.reverse().map((document) => {
    const { id, content } = serverMessageSchema.parse({ ...document.data(), id: document.id });
    return content.kind === 'text' ? content.body : `[${content.kind} ${id}] ${content.body}`;
  });
}

async function listListingExcerpts(firestore: Firestore, providerId: string): Promise<string[]> {
  const listing = await getListing(firestore, providerId);
  if (listing === null) throw new AppError('not-found', `providerId ${providerId} has no listing`);
  const items = [...listing.offerings, ...listing.promotions];
  return [
    listing.name,
    listing.description,
    ...items.map(({ title, detail }) => `${title}: ${detail}`),
  ];
}
