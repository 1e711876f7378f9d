import type { Membership } from '@domain/conversation';
import type { Visit } from '@domain/visit';
import { useValue } from '@legendapp/state/react';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useSession } from '@/state/session/session.context';

import { VisitsOfflineBanner } from './VisitsOfflineBanner';
import { VisitSyncFallback } from './VisitSyncFallback';

interface VisitLayoutProps {
  title: string;
  renderContent: (visit: Visit, membership: Membership) => ReactNode;
}

/** The screen around the visit that the route's `visitId` names. */
export function VisitLayout({ title, renderContent }: VisitLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const { visits } = useSession();
  const hasSynced = useValue(visits.hasSynced);
  const visit = useValue(() => visits.getVisit(visitId));
  const membership = useValue(() => visit && visits.getMembership(visit.conversationId));

  function renderBody(): ReactNode {
    if (visit && membership) return renderContent(visit, membership);
    if (visit || !hasSynced) return <VisitSyncFallback />;
    return (
      <EmptyView
        icon="calendar-remove-outline"
        title={t('visits.notFoundTitle')}
        primaryAction={{ label: t('visits.openList'), onPress: () => router.replace('/visits') }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <VisitsOfflineBanner />
      {renderBody()}
    </Screen>
  );
}
