import { useTranslation } from 'react-i18next';

import { formatNonBreakingPhone } from '@/i18n/format-phone';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

/** `isRunning` is true only after the confirmation. */
export function useDeleteAccountAction(): Action {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { account } = useSession();

  const deleteAction = useAction(async () => {
    await account.deleteAccount();
    toasts.showToast(t('account.deleted'));
  });

  const confirmAction = useAction(async () => {
    const phone = formatNonBreakingPhone(account.getAccount().phone ?? '');
    const isConfirmed = await dialogs.showConfirmation({
      title: t('account.confirmTitle'),
      message: t('account.confirmMessage', { phone }),
      confirmLabel: t('account.confirmDelete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.run();
  });

  return { ...deleteAction, run: confirmAction.run };
}
