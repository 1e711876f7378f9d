import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { getConversationId } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { Language } from '@domain/language';

import { notifyUser } from '../notifications/notify-user';
import { assertAccountActive, parseAccount } from '../shared/accounts';
import { hasBlockBetween } from '../shared/blocks';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import {
  adjustRating,
  getReviewId,
  getReviewRef,
  parseReview,
  type ReviewRecord,
} from './review-record';

const NOTIFICATION_LABEL: Record<Language, string> = {
  en: 'New review',
  ms: 'Ulasan baharu',
  zh: '新评价',
  id: 'Ulasan baru',
};

/** A block does not prevent a review, because a provider could then avoid every bad one. */
export async function saveReview(
  context: BackendContext,
  input: ParsedCallableInput<'saveReview'>,
  { userId, account }: AuthenticatedUser,
): Promise<CallableOutput<'saveReview'>> {
  const { providerId, content } = input;
  if (!(await hasStartedVisit(context, providerId, userId))) {
    throw new AppError(
      'review-not-allowed',
      `The caller has no confirmed visit with providerId ${providerId} that has started`,
    );
  }

  const { isNew } = await writeReview(context, input, userId);
  if (isNew && !(await hasBlockBetween(context.firestore, userId, providerId))) {
    await notifyUser(context, providerId, {
      id: getReviewId(providerId, userId),
      category: 'message',
      conversationId: getConversationId(userId, providerId, providerId),
      route: `/reviews/${providerId}`,
      createText: (language) => ({
        title: account.displayName ?? '',
        body: `${NOTIFICATION_LABEL[language]} · ${'★'.repeat(content.stars)}`,
      }),
    });
  }
  return {};
}

async function hasStartedVisit(
  { firestore, getNowMs }: BackendContext,
  providerId: string,
  customerId: string,
): Promise<boolean> {
  const visits = await firestore
    .collection('visits')
    .where('providerId', '==', providerId)
    .where('customerId', '==', customerId)
    .where('status', '==', 'confirmed')
    .where('timeWindow.startMs', '<=', getNowMs())
    .limit(1)
    .get();
  return !visits.empty;
}

/** Creates or replaces a review, and changes the totals in the same transaction. */
export function writeReview(
  { firestore, getNowMs }: BackendContext,
  { providerId, content }: ParsedCallableInput<'saveReview'>,
  authorId: string,
): Promise<{ isNew: boolean }> {
  const reviewRef = getReviewRef(firestore, getReviewId(providerId, authorId));
  return firestore.runTransaction(async (transaction) => {
    // Locking both accounts keeps a concurrent account deletion from leaving a review.
    assertAccountActive(parseAccount(await transaction.get(firestore.doc(`users/${authorId}`))));
    const provider = parseAccount(await transaction.get(firestore.doc(`users/${providerId}`)));
    if (provider?.status === 'deleted') {
      throw new AppError('not-found', `The account of providerId ${providerId} is deleted`);
    }

    const previous = parseReview(await transaction.get(reviewRef));
    const isNew = previous === null;
    if (previous?.stars === content.stars && previous.comment === content.comment) return { isNew };

    await adjustRating(firestore, transaction, providerId, {
      reviewCount: isNew ? 1 : 0,
      starSum: content.stars - (previous?.stars ?? 0),
    });
    transaction.set(reviewRef, {
      ...content,
      providerId,
      authorId,
      isEdited: !isNew,
      updatedAtMs: getNowMs(),
      reply: previous?.reply ?? '',
    } satisfies ReviewRecord);
    return { isNew };
  });
}
