import { useValue } from '@legendapp/state/react';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

/** Asks about unsaved edits before the editor closes. It stays open if `saveDraft` fails. */
export function useLeavePrompt(saveDraft: (onSaved: () => void) => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useApplication();
  const { business } = useSession();

  const promptAction = useAction(async (leaveAction: NavigationAction) => {
    const choice = await dialogs.showChoiceSheet({
      title: t('business.unsavedChanges'),
      choices: [
        { value: 'save', icon: 'content-save-outline', label: t('business.saveDraft') },
        {
          value: 'keep',
          icon: 'clock-outline',
          label: t('business.finishLater'),
          description: t('business.finishLaterDescription'),
        },
        { value: 'discard', icon: 'undo', label: t('business.discard'), isDestructive: true },
      ],
    });
    if (choice === null) return;
    if (choice === 'save') return saveDraft(() => navigation.dispatch(leaveAction));
    if (choice === 'discard') business.discardEdits();
    navigation.dispatch(leaveAction);
  });

  usePreventRemove(useValue(business.hasUnsavedEdits), ({ data }) => promptAction.run(data.action));
}
