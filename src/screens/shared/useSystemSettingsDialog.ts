import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';

/** Returns a function that explains a denied permission and offers to open the system settings. */
export function useSystemSettingsDialog(): (title: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  return async (title, message) => {
    const confirmLabel = t('common.openSettings');
    if (await dialogs.showConfirmation({ title, message, confirmLabel }))
      await Linking.openSettings();
  };
}
