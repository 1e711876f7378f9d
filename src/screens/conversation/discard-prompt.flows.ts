import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

/** Asks before the screen closes while `hasUnsentWork` is true. `message` names what is lost. */
export function useDiscardPrompt(hasUnsentWork: boolean, message: string): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useApplication();

  const promptAction = useAction(async (leaveAction: NavigationAction) => {
    const isConfirmed = await dialogs.confirm({
      title: t('attachments.discardTitle'),
      message,
      confirmLabel: t('attachments.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(leaveAction);
  });

  usePreventRemove(hasUnsentWork, ({ data }) => promptAction.run(data.action));
}
