import { priceTextSchema, type Visit } from '@domain/visit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { useSession } from '@/state/session/session.context';

import { ChangeActionBar } from './components/ChangeActionBar';
import { PriceField } from './components/PriceField';
import { VisitLayout } from './components/VisitLayout';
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
  const { userId, visits } = useSession();
  // A later version must not replace the time just before the user presses the button.
  const [visit, setVisit] = useState(latestVisit);
  const [priceText, setPriceText] = useState(visit.priceText);
  const closeScreen = useDiscardPrompt(priceText !== visit.priceText);

  const confirmAction = useAction(async () => {
    await visits.changeVisit(visit, { action: 'confirm', priceText });
    closeScreen();
  });

  return (
    <>
      <FormScrollView>
        <VisitSummary visit={visit} />
        {userId === visit.providerId && (
          <PriceField priceText={priceText} onChange={setPriceText} />
        )}
      </FormScrollView>
      <ChangeActionBar
        label={t('visits.confirmVisit')}
        action={confirmAction}
        isValid={priceTextSchema.safeParse(priceText).success}
        isOutdated={latestVisit.version !== visit.version && latestVisit.changedBy !== userId}
        onShowLatest={() => setVisit(latestVisit)}
      />
    </>
  );
}
