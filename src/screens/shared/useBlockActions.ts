import type { BlockedUser } from '@domain/safety';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';

/**
 * Asks for a confirmation, then blocks `user`. The server stores `user.displayName`, so an
 * address-book name goes in `localName`, which is only displayed.
 */
export function useBlockAction(
  closeScreen?: () => void,
): Action<[user: BlockedUser, localName?: string]> {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { blocks } = useSession();

  return useAction(async (user: BlockedUser, localName?: string) => {
    const name = localName ?? user.displayName;
    const isConfirmed = await dialogs.showConfirmation({
      title: t('safety.blockTitle', { name }),
      message: t('safety.blockMessage'),
      confirmLabel: t('safety.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await blocks.blockUser(user);
    // A screen that stays open shows the block itself, and a toast would cover that notice.
    if (closeScreen === undefined) return;
    closeScreen();
    toasts.showToast(t('safety.userBlocked', { name }));
  });
}

/** Asks for a confirmation, then unblocks `userId`. `isRunning` covers only the request. */
export function useUnblockAction(): Action<[userId: string, name: string]> {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { blocks } = useSession();

  const unblockAction = useAction(async (userId: string, name: string) => {
    await blocks.unblockUser(userId);
    toasts.showToast(t('safety.userUnblocked', { name }));
  });

  const confirmAction = useAction(async (userId: string, name: string) => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t('safety.unblockTitle', { name }),
      message: t('safety.unblockMessage'),
      confirmLabel: t('safety.unblock'),
    });
    if (isConfirmed) unblockAction.run(userId, name);
  });

  return { ...unblockAction, run: confirmAction.run };
}
