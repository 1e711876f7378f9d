import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/feedback/ErrorView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useSession } from '@/state/session/session.context';

import { BusinessEditor } from './components/BusinessEditor';
import { BusinessSkeleton } from './components/BusinessSkeleton';

export function BusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const isLoaded = useValue(business.isLoaded);
  const errorCode = useValue(business.getLoadErrorCode);

  useEffect(() => void business.refreshProfile(), [business]);

  if (isLoaded) return <BusinessEditor />;
  return (
    <Screen>
      <StackHeader title={t('business.title')} />
      {errorCode === null ? (
        <BusinessSkeleton />
      ) : (
        <ErrorView
          title={t('business.loadFailedTitle')}
          errorCode={errorCode}
          onRetry={() => void business.refreshProfile()}
        />
      )}
    </Screen>
  );
}
