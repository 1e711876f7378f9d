import type { ReactNode } from 'react';

import { ErrorView } from '@/components/feedback/ErrorView';
import { useSession } from '@/state/session/session.context';
import type { FirstSync } from '@/state/shared/first-sync';

import { useRequest } from './useRequest';

interface SyncFallbackProps {
  store: FirstSync;
  skeleton: ReactNode;
  errorTitle: string;
}

/** A skeleton during the device's first sync of `store`, or an error if that sync times out. */
export function SyncFallback({ store, skeleton, errorTitle }: SyncFallbackProps): ReactNode {
  const request = useRequest(store.waitUntilSynced, useSession().userId);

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
