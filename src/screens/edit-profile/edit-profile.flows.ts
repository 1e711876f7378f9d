import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/layout/navigate-back';
import { useAction } from '@/screens/shared/useAction';
import { type ProfileFormState, useProfileForm } from '@/screens/shared/useProfileForm';
import { useApplication } from '@/state/application/application.context';

/** Closes the screen after a save, and asks before it closes with an unsaved name. */
export function useEditProfileForm(): ProfileFormState {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const navigation = useNavigation();
  const form = useProfileForm();

  const discardAction = useAction(async (leaveAction: NavigationAction) => {
    const isConfirmed = await dialogs.confirm({
      title: t('profile.discardTitle'),
      message: t('profile.discardMessage'),
      confirmLabel: t('profile.discard'),
      cancelLabel: t('profile.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(leaveAction);
  });
  usePreventRemove(form.hasChanges, ({ data }) => discardAction.run(data.action));

  // This waits for the render in which hasChanges is false, so that the prompt does not appear.
  useEffect(() => {
    if (form.isSaved) navigateBack();
  }, [form.isSaved]);

  return form;
}
