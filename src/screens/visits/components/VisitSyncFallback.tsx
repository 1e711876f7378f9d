import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/feedback/Skeleton';
import { RADII } from '@/constants/layout';
import { SyncFallback } from '@/screens/shared/SyncFallback';
import { useSession } from '@/state/session/session.context';

import { VISIT_AVATAR_SIZE } from './VisitRow';

export function VisitSyncFallback(): ReactNode {
  const { t } = useTranslation();
  const { visits } = useSession();
  return (
    <SyncFallback
      store={visits}
      skeleton={
        <ListSkeleton rowCount={5} avatarSize={VISIT_AVATAR_SIZE} avatarRadius={RADII.card} />
      }
      errorTitle={t('visits.loadFailedTitle')}
    />
  );
}
