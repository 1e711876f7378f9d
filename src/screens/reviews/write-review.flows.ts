import {
  MAX_REVIEW_TEXT_LENGTH,
  type ReviewContent,
  reviewContentSchema,
  reviewTextSchema,
  type Stars,
} from '@domain/review';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

interface WriteReviewFlows {
  stars: Stars | null;
  comment: string;
  commentError: string | null;
  isValid: boolean;
  setStars: (stars: Stars) => void;
  setComment: (comment: string) => void;
  saveAction: Action;
  deleteAction: Action;
}

export function useWriteReviewFlows(
  providerId: string,
  savedContent: ReviewContent | null,
): WriteReviewFlows {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { reviews } = useSession();
  const initialContent = savedContent ?? { stars: null, comment: '' };
  const [stars, setStars] = useState(initialContent.stars);
  const [comment, setComment] = useState(initialContent.comment);
  const parsedContent = reviewContentSchema.safeParse({ stars, comment });
  const closeScreen = useDiscardPrompt(
    stars !== initialContent.stars || comment !== initialContent.comment,
  );

  const saveAction = useAction(async () => {
    if (!parsedContent.success) return;
    await reviews.saveReview(providerId, parsedContent.data);
    toasts.showToast(t('reviews.posted'));
    closeScreen();
  }, 'inline');

  const deleteAction = useAction(async () => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t('reviews.deleteTitle'),
      message: t('reviews.deleteMessage'),
      confirmLabel: t('reviews.deleteReview'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reviews.deleteReview(providerId);
    closeScreen();
  });

  return {
    stars,
    comment,
    commentError: reviewTextSchema.safeParse(comment).success
      ? null
      : t('common.tooLong', { limit: MAX_REVIEW_TEXT_LENGTH }),
    isValid: parsedContent.success,
    setStars,
    setComment,
    saveAction,
    deleteAction,
  };
}
