import type { ErrorCode } from '@domain/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../layout/navigate-back';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  title: string;
  errorCode: ErrorCode;
  onRetry: () => void;
}

export function ErrorView({ title, errorCode, onRetry }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={errorCode === 'unavailable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={title}
      message={t(`errors.${errorCode}`)}
      primaryAction={
        errorCode === 'not-found'
          ? { label: t('common.goBack'), onPress: navigateBack }
          : { label: t('common.tryAgain'), onPress: onRetry }
      }
    />
  );
}
