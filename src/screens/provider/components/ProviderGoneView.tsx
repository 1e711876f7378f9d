import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';

export function ProviderGoneView({ isOwner }: { isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isOwner) {
    return (
      <EmptyView
        icon="store-off-outline"
        title={t('provider.ownGoneTitle')}
        message={t('provider.ownGoneMessage')}
        primaryAction={{ label: t('business.title'), onPress: () => router.dismissTo('/business') }}
      />
    );
  }
  return (
    <EmptyView
      icon="store-off-outline"
      title={t('provider.goneTitle')}
      message={t('provider.goneMessage')}
      primaryAction={{
        label: t('provider.browseDirectory'),
        onPress: () => router.dismissTo('/directory'),
      }}
    />
  );
}
