import { priceTextSchema, type Visit } from '@domain/visit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { useSession } from '@/state/session/session.context';

import { useChangeVisitFlows } from './change-visit.flows';
import { PriceField } from './components/PriceField';
import { VisitLayout } from './components/VisitLayout';
import { VisitSubmitBar } from './components/VisitSubmitBar';
import { VisitSummary } from './components/VisitSummary';

export function ConfirmVisitScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VisitLayout
      title={t('visits.confirmVisit')}
      renderContent={(visit) => <ConfirmForm latestVisit={visit} />}
    />
  );
}

function ConfirmForm({ latestVisit }: { latestVisit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  // A later version must not replace the time just before the user presses the button.
  const [visit, setVisit] = useState(latestVisit);
  const [priceText, setPriceText] = useState(visit.priceText);
  const { submitAction, isOutdated } = useChangeVisitFlows({
    displayedVisit: visit,
    latestVisit,
    change: { action: 'confirm', priceText },
    hasEdits: priceText !== visit.priceText,
  });

  return (
    <>
      <FormScrollView>
        <VisitSummary visit={visit} />
        {userId === visit.providerId && (
          <PriceField priceText={priceText} onChange={setPriceText} />
        )}
      </FormScrollView>
      <VisitSubmitBar
        label={t('visits.confirmVisit')}
        action={submitAction}
        isValid={priceTextSchema.safeParse(priceText).success}
        onShowLatest={isOutdated ? () => setVisit(latestVisit) : undefined}
      />
    </>
  );
}
