import { useValue } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import type { SwitchSetting } from './switch-setting';
import { useAction } from './useAction';
import { useSystemSettingsDialog } from './useSystemSettingsDialog';

/** The switch is on only while both the account's setting and the system permission allow it. */
export function useNotificationsSetting(): SwitchSetting {
  const { t } = useTranslation();
  const { notifications } = useApplication();
  const { account } = useSession();
  const offerSystemSettings = useSystemSettingsDialog();
  const permission = useValue(notifications.permission$);
  const isAccountEnabled = useValue(() => account.getAccount().notificationsEnabled);

  const setEnabled = useAction(async (notificationsEnabled: boolean) => {
    account.queueChanges({ notificationsEnabled });
    if (!notificationsEnabled) return;
    if (permission === 'requestable') await notifications.requestPermission();
    if (permission === 'denied') {
      await offerSystemSettings(t('notifications.deniedTitle'), t('notifications.deniedMessage'));
    }
  }).run;

  return { isEnabled: isAccountEnabled && permission === 'granted', setEnabled };
}
