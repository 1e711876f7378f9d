import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

import { ProviderProfile } from './components/ProviderProfile';
import { ProviderSkeleton } from './components/ProviderSkeleton';

export function ProviderScreen(): ReactNode {
  const { t } = useTranslation();
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const request = useRequest(useSession().directory.fetchProvider, providerId);

  if (request.status === 'ready') return <ProviderProfile provider={request.value} />;
  if (request.status === 'loading') return <ProviderSkeleton />;

  const isGone = request.errorCode === 'not-found' || request.errorCode === 'invalid-input';
  return (
    <Screen>
      <StackHeader />
      {isGone ? (
        <EmptyView
          icon="store-off-outline"
          title={t('provider.goneTitle')}
          message={t('provider.goneMessage')}
        />
      ) : (
        <ErrorView
          title={t('provider.loadFailedTitle')}
          errorCode={request.errorCode}
          onRetry={request.retry}
        />
      )}
    </Screen>
  );
}
