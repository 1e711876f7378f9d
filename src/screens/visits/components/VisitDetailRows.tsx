import type { Visit } from '@domain/visit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/ui/InfoRow';

import { useTimeWindowText } from '../useTimeWindowText';

/** One row each for the job, time, address and price. The parent sets the gap. */
export function VisitDetailRows({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const timeWindowText = useTimeWindowText(visit.timeWindow);
  return (
    <>
      <InfoRow icon="clipboard-text-outline" iconColor="accent" text={visit.job} />
      <InfoRow icon="calendar-clock-outline" iconColor="accent" text={timeWindowText} />
      <InfoRow
        icon="map-marker-outline"
        iconColor="accent"
        text={visit.address ?? t('visits.addressRemoved')}
      />
      {visit.priceText !== '' && <InfoRow icon="cash" iconColor="accent" text={visit.priceText} />}
    </>
  );
}
