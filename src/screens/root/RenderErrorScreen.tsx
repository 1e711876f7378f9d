import { type ErrorBoundaryProps, useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { useApplication } from '@/state/application/application.context';

/** Replaces a screen that threw while rendering, or the whole app if a layout threw. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useApplication().device;
  const navigation = useNavigation();
  const backAction = { label: t('common.back'), onPress: () => navigation.goBack() };

  useEffect(() => {
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <Screen>
      <EmptyView
        icon="alert-circle-outline"
        tone="warning"
        title={t('common.renderErrorTitle')}
        message={t('errors.unknown')}
        primaryAction={{ label: t('common.tryAgain'), onPress: () => void retry() }}
        secondaryAction={navigation.canGoBack() ? backAction : undefined}
      />
    </Screen>
  );
}
