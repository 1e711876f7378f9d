import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

export function useSignOutAction(): Action {
  const { t } = useTranslation();
  const { auth, dialogs } = useApplication();
  return useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await auth.signOut();
  });
}
