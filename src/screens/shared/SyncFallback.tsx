import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { useApplication } from '@/state/application/application.context';
import type { FirstSync } from '@/state/shared/first-sync';

import { useRequest } from './useRequest';

interface SyncFallbackProps {
  store: FirstSync;
  skeleton: ReactNode;
  errorTitle: string;
  /** Appears at once while the device is offline. A screen with an offline banner omits it. */
  offlineMessage?: string;
}

/** A skeleton during the device's first sync of `store`, or an error if that sync times out. */
export function SyncFallback({
  store,
  skeleton,
  errorTitle,
  offlineMessage,
}: SyncFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useValue(useApplication().deviceStatus.isOnline$);
  // The key restarts the timeout when the device comes back online.
  const request = useRequest(store.waitUntilSynced, isOnline ? 'online' : 'offline');

  // The listener restarts by itself, so this state has no retry button.
  if (!isOnline && offlineMessage !== undefined) {
    return (
      <EmptyView
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={offlineMessage}
      />
    );
  }
  if (request.status !== 'error') return skeleton;
  return (
    <ErrorView
      title={errorTitle}
      errorCode={request.errorCode}
      onRetry={() => {
        store.restartSync();
        request.retry();
      }}
    />
  );
}
