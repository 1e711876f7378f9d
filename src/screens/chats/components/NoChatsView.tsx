import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';

export function NoChatsView(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="message-text-outline"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyMessage')}
      primaryAction={{ label: t('chat.startChat'), onPress: () => router.navigate('/new-chat') }}
      secondaryAction={{
        label: t('chat.browseDirectory'),
        onPress: () => router.navigate('/directory'),
      }}
    />
  );
}
