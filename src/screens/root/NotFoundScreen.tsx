import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { useApplication } from '@/state/application/application.context';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useApplication();
  const openHome = (): void => router.replace(auth.getSession() ? '/' : '/welcome');
  return (
    <Screen>
      <EmptyView
        icon="link-variant-off"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        primaryAction={{ label: t('common.openHome'), onPress: openHome }}
      />
    </Screen>
  );
}
