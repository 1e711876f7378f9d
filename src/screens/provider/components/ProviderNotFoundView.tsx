import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';

export function ProviderNotFoundView({ isOwner }: { isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isOwner) {
    return (
      <EmptyView
        icon="store-off-outline"
        title={t('provider.notPublishedTitle')}
        message={t('provider.notPublishedMessage')}
        primaryAction={{ label: t('business.title'), onPress: () => router.dismissTo('/business') }}
      />
    );
  }
  return (
    <EmptyView
      icon="store-off-outline"
      title={t('provider.notFoundTitle')}
      message={t('provider.notFoundMessage')}
      primaryAction={{
        label: t('provider.browseDirectory'),
        onPress: () => router.dismissTo('/directory'),
      }}
    />
  );
}
