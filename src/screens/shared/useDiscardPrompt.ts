import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/layout/navigate-back';
import { useApplication } from '@/state/application/application.context';

import { useAction } from './useAction';

/**
 * Asks before a form closes while `hasChanges` is true. Returns a function that closes the screen
 * without the prompt, for use after a save.
 */
export function useDiscardPrompt(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  const discardAction = useAction(async (leaveAction: NavigationAction) => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(leaveAction);
  });
  usePreventRemove(hasChanges && !isClosing, ({ data }) => discardAction.run(data.action));

  // This waits for the render in which removal is allowed, so that the prompt does not appear.
  useEffect(() => {
    if (!isClosing) return;
    if (navigation.isFocused()) return navigateBack();
    // Another screen, such as an incoming call, opened during the save and must stay.
    return navigation.addListener('focus', navigateBack);
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
