import type { Visit } from '@domain/visit';
import { getVisitPhase, isUpcoming } from '@domain/visit-state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/constants/colors';
import { useNowMs } from '@/hooks/useNowMs';
import { useSession } from '@/state/session/session.context';

const TONE_BY_LABEL = {
  needsReply: 'warning',
  awaitingReply: 'warning',
  confirmed: 'brand',
  ended: 'accent',
  expired: 'neutral',
  declined: 'error',
  cancelled: 'error',
} satisfies Record<string, Tone>;

function getLabelKey(visit: Visit, userId: string, nowMs: number): keyof typeof TONE_BY_LABEL {
  const phase = getVisitPhase(visit, nowMs);
  if (phase === 'pending') return visit.changedBy === userId ? 'awaitingReply' : 'needsReply';
  if (phase === 'started') return isUpcoming(visit, nowMs) ? 'confirmed' : 'ended';
  return phase;
}

export function VisitStatusTag({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const labelKey = getLabelKey(visit, useSession().userId, useNowMs());
  return <Tag label={t(`visits.${labelKey}`)} tone={TONE_BY_LABEL[labelKey]} />;
}
