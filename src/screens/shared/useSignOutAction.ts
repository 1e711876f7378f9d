import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';

/** Asks for a confirmation, which warns about unsent messages, then signs out. */
export function useSignOutAction(): Action {
  const { t } = useTranslation();
  const { auth, dialogs } = useApplication();
  const { chats } = useSession();

  return useAction(async () => {
    const unsentCount = await chats.countUnsentMessages();
    const isConfirmed = await dialogs.showConfirmation({
      title: t('settings.signOutTitle'),
      message:
        unsentCount > 0
          ? t('settings.signOutUnsentMessage', { count: unsentCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await auth.signOut();
  });
}
