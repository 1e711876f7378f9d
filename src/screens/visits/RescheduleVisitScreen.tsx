import { priceTextSchema, type Visit } from '@domain/visit';
import { isSchedulable } from '@domain/visit-state';
import { isEqual } from 'es-toolkit/predicate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { useNowMs } from '@/hooks/useNowMs';
import { useSession } from '@/state/session/session.context';

import { useChangeVisitFlows } from './change-visit.flows';
import { PriceField } from './components/PriceField';
import { ScheduleFields } from './components/ScheduleFields';
import { VisitLayout } from './components/VisitLayout';
import { VisitSubmitBar } from './components/VisitSubmitBar';
import { VisitSummary } from './components/VisitSummary';
import { createDefaultSchedule, toSchedule, toTimeWindow } from './schedule';

export function RescheduleVisitScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VisitLayout
      title={t('visits.reschedule')}
      renderContent={(visit) => <RescheduleForm latestVisit={visit} />}
    />
  );
}

function RescheduleForm({ latestVisit }: { latestVisit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const nowMs = useNowMs();
  const [visit, setVisit] = useState(latestVisit);
  const [initialSchedule] = useState(() =>
    isSchedulable(visit.timeWindow, nowMs)
      ? toSchedule(visit.timeWindow)
      : createDefaultSchedule(nowMs),
  );
  const [schedule, setSchedule] = useState(initialSchedule);
  const [priceText, setPriceText] = useState(visit.priceText);
  const isProvider = userId === visit.providerId;
  const timeWindow = toTimeWindow(schedule);
  const isTimeValid = isSchedulable(timeWindow, nowMs);
  const isNewTime = !isEqual(timeWindow, visit.timeWindow);
  const { submitAction, isOutdated } = useChangeVisitFlows({
    displayedVisit: visit,
    latestVisit,
    change: { action: 'reschedule', timeWindow, priceText: isProvider ? priceText : null },
    hasEdits: !isEqual(schedule, initialSchedule) || (isProvider && priceText !== visit.priceText),
  });

  return (
    <>
      <FormScrollView>
        <VisitSummary visit={visit} />
        <ScheduleFields
          schedule={schedule}
          error={isTimeValid ? null : t('errors.visit-time-invalid')}
          onChange={setSchedule}
        />
        {isProvider && <PriceField priceText={priceText} onChange={setPriceText} />}
      </FormScrollView>
      <VisitSubmitBar
        label={t('visits.sendProposal')}
        action={submitAction}
        isValid={isNewTime && isTimeValid && priceTextSchema.safeParse(priceText).success}
        onShowLatest={isOutdated ? () => setVisit(latestVisit) : undefined}
      />
    </>
  );
}
