import type { Visit, VisitAction } from '@domain/visit';
import { canReviewVisit, listAllowedActions } from '@domain/visit-state';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '@/hooks/useNowMs';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

type TerminalAction = 'decline' | 'cancel';

interface VisitFlows {
  allowedActions: VisitAction[];
  /** Null unless the user can rate the visit's provider. */
  reviewButton: { label: string; isRated: boolean; onPress: () => void } | null;
  confirmAction: Action;
  /** Asks for a confirmation first. */
  endVisit: (action: TerminalAction) => void;
  isEnding: boolean;
  openReschedule: () => void;
}

/** `visit` is the version on screen. Every action applies to that version or fails. */
export function useVisitFlows(visit: Visit): VisitFlows {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const { userId, blocks, reviews, visits } = useSession();
  const nowMs = useNowMs();
  const isProvider = userId === visit.providerId;
  const peerId = isProvider ? visit.customerId : visit.providerId;
  const isPeerBlocked = useValue(() => blocks.isBlocked(peerId));
  const isPeerDeleted = useValue(() => visits.getMembership(visit.conversationId)?.peer.isDeleted);
  const isRated = useValue(() => reviews.getOwnStars(visit.providerId) !== null);

  const confirmAction = useAction(async () => {
    // The provider confirms in a form, which has the price.
    if (isProvider) router.navigate(`/visits/${visit.id}/confirm`);
    else await visits.changeVisit(visit, { action: 'confirm' });
  });

  const endAction = useAction((action: TerminalAction) => visits.changeVisit(visit, { action }));
  const promptAction = useAction(async (action: TerminalAction) => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t(`visits.${action}Title`),
      message: t('visits.endMessage'),
      confirmLabel: t(`visits.${action}`),
      cancelLabel: t('visits.keep'),
      isDestructive: true,
    });
    if (isConfirmed) endAction.run(action);
  });

  const isPeerAvailable = !isPeerBlocked && !isPeerDeleted;
  const reviewButton = {
    label: t(isRated ? 'reviews.editReview' : 'reviews.rateVisit'),
    isRated,
    onPress: () => router.navigate(`/reviews/${visit.providerId}/write`),
  };
  return {
    allowedActions: listAllowedActions(visit, userId, nowMs).filter(
      (action) => isPeerAvailable || action === 'cancel',
    ),
    reviewButton: canReviewVisit(visit, userId, nowMs) && !isPeerDeleted ? reviewButton : null,
    confirmAction,
    endVisit: promptAction.run,
    isEnding: endAction.isRunning,
    openReschedule: () => router.navigate(`/visits/${visit.id}/reschedule`),
  };
}
