import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/feedback/ErrorView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

import { OwnerView } from './components/OwnerView';
import { ProviderNotFoundView } from './components/ProviderNotFoundView';
import { ProviderSkeleton } from './components/ProviderSkeleton';
import { SeekerView } from './components/SeekerView';

export function ProviderScreen(): ReactNode {
  const { t } = useTranslation();
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const { userId, directory } = useSession();
  const request = useRequest(directory.fetchProvider, providerId);
  const isOwner = providerId === userId;

  if (request.status === 'loading') return <ProviderSkeleton />;
  if (request.status === 'ready') {
    return isOwner ? (
      <OwnerView provider={request.value} />
    ) : (
      <SeekerView provider={request.value} />
    );
  }

  const isNotFound = request.errorCode === 'not-found' || request.errorCode === 'invalid-input';
  return (
    <Screen>
      <StackHeader />
      {isNotFound ? (
        <ProviderNotFoundView isOwner={isOwner} />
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
