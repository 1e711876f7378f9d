import { useEffect } from 'react';

import { useAction } from '@/screens/shared/useAction';
import { useContactSyncConsent } from '@/screens/shared/useContactSyncConsent';
import { useSession } from '@/state/session/session.context';

/** Offers contact sync once, to a user who has just saved Profile setup. */
export function useContactsExplainer(): void {
  const { isExplainerPending$ } = useSession().contacts.sync;
  const requestConsent = useContactSyncConsent();
  const showExplainer = useAction(() =>
    requestConsent().finally(() => isExplainerPending$.set(false)),
  ).run;

  useEffect(() => {
    if (isExplainerPending$.peek()) showExplainer();
  }, [isExplainerPending$, showExplainer]);
}
