import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useAction } from '@/screens/shared/useAction';
import { type MenuItem, useMenu } from '@/screens/shared/useMenu';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

type DestructiveCommand = 'discard' | 'unpublish' | 'delete';

export function useBusinessMenu(): { openMenu: () => void; isChangingStatus: boolean } {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { business, directory } = useSession();
  const status = useValue(business.getStatus);
  const hasUnsavedEdits = useValue(business.hasUnsavedEdits);

  const unpublishAction = useAction(async () => {
    await business.unpublishProfile();
    void directory.reloadResults();
  });
  const deleteAction = useAction(async () => {
    await business.deleteProfile();
    toasts.showToast(t('business.deletedToast'));
    void directory.reloadResults();
  });
  const confirmAction = useAction(async (command: DestructiveCommand, onConfirm: () => void) => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t(`business.${command}Title`),
      message: t(`business.${command}Message`),
      confirmLabel: t(`business.${command}`),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  });

  function createItem(
    command: DestructiveCommand,
    icon: IconName,
    onConfirm: () => void,
  ): MenuItem {
    return {
      value: command,
      icon,
      label: t(`business.${command}`),
      isDestructive: command === 'delete',
      onSelect: () => confirmAction.run(command, onConfirm),
    };
  }

  const items: MenuItem[] = [
    {
      value: 'preview',
      icon: 'eye-outline',
      label: t('business.preview'),
      onSelect: () => router.navigate('/business/preview'),
    },
  ];
  if (hasUnsavedEdits) items.push(createItem('discard', 'undo', business.discardEdits));
  if (status === 'published') {
    items.push(createItem('unpublish', 'eye-off-outline', unpublishAction.run));
  }
  if (status !== null) items.push(createItem('delete', 'trash-can-outline', deleteAction.run));

  const openMenu = useMenu(t('business.title'), items);
  return { openMenu, isChangingStatus: unpublishAction.isRunning || deleteAction.isRunning };
}
