import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/feedback/ErrorView';
import { Screen } from '@/components/layout/Screen';
import { useApplication } from '@/state/application/application.context';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useApplication().device;

  useEffect(() => {
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <Screen>
      <ErrorView
        title={t('common.renderErrorTitle')}
        errorCode="unknown"
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
