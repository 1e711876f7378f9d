import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/feedback/ErrorView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { RADII } from '@/constants/layout';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

import { VISIT_AVATAR_SIZE } from './VisitRow';

/** A skeleton during the device's first sync of visits, or an error if that sync times out. */
export function VisitSyncFallback(): ReactNode {
  const { t } = useTranslation();
  const { userId, visits } = useSession();
  const request = useRequest(visits.waitUntilSynced, userId);

  if (request.status !== 'error') {
    return <ListSkeleton rowCount={5} avatarSize={VISIT_AVATAR_SIZE} avatarRadius={RADII.card} />;
  }
  return (
    <ErrorView
      title={t('visits.loadFailedTitle')}
      errorCode={request.errorCode}
      onRetry={() => {
        visits.restartSync();
        request.retry();
      }}
    />
  );
}
