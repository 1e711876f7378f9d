import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

interface MenuItem {
  value: 'preview' | 'discard' | 'unpublish' | 'delete';
  icon: IconName;
  isAvailable: boolean;
}

export function useBusinessMenu(): { openMenu: () => void; isChangingStatus: boolean } {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { business } = useSession();

  const unpublishAction = useAction(business.unpublishProfile);
  const deleteAction = useAction(async () => {
    await business.deleteProfile();
    toasts.showToast(t('business.deletedToast'));
  });
  const confirmedCommands = {
    discard: business.discardEdits,
    unpublish: unpublishAction.run,
    delete: deleteAction.run,
  };

  function listMenuItems(): MenuItem[] {
    const status = business.getStatus();
    const items: MenuItem[] = [
      { value: 'preview', icon: 'eye-outline', isAvailable: true },
      { value: 'discard', icon: 'undo', isAvailable: business.hasUnsavedEdits() },
      { value: 'unpublish', icon: 'eye-off-outline', isAvailable: status === 'published' },
      { value: 'delete', icon: 'trash-can-outline', isAvailable: status !== null },
    ];
    return items.filter(({ isAvailable }) => isAvailable);
  }

  const menuAction = useAction(async () => {
    const command = await dialogs.choose({
      title: t('business.title'),
      choices: listMenuItems().map(({ value, icon }) => ({
        value,
        icon,
        label: t(`business.${value}`),
        isDestructive: value === 'delete',
      })),
    });
    if (command === null) return;
    if (command === 'preview') return router.navigate('/business/preview');

    const isConfirmed = await dialogs.confirm({
      title: t(`business.${command}Title`),
      message: t(`business.${command}Message`),
      confirmLabel: t(`business.${command}`),
      isDestructive: true,
    });
    if (isConfirmed) confirmedCommands[command]();
  });

  return {
    openMenu: menuAction.run,
    isChangingStatus: unpublishAction.isRunning || deleteAction.isRunning,
  };
}
