import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

/** Shown when the user's database cannot be opened, which a full disk causes. */
export function RestoreFailedView(): ReactNode {
  const { t } = useTranslation();
  const restoreAction = useAction(useApplication().auth.restoreSession);
  return (
    <Screen>
      <EmptyView
        icon="database-alert-outline"
        tone="warning"
        title={t('common.restoreFailedTitle')}
        message={t('common.restoreFailedMessage')}
        primaryAction={{
          label: t('common.tryAgain'),
          isBusy: restoreAction.isRunning,
          onPress: restoreAction.run,
        }}
      />
    </Screen>
  );
}
