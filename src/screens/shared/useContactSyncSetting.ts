import { useValue } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session/session.context';

import type { SwitchSetting } from './switch-setting';
import { useAction } from './useAction';
import { useContactSyncConsent } from './useContactSyncConsent';
import { useSystemSettingsDialog } from './useSystemSettingsDialog';

/** The switch is on only while both the user's setting and the system permission allow it. */
export function useContactSyncSetting(): SwitchSetting {
  const { t } = useTranslation();
  const { sync } = useSession().contacts;
  const requestConsent = useContactSyncConsent();
  const offerSystemSettings = useSystemSettingsDialog();
  const isSyncEnabled = useValue(sync.isEnabled);
  const permission = useValue(sync.state$.permission);
  const hasPermission = permission === 'granted' || permission === 'limited';

  const setEnabled = useAction(async (shouldEnable: boolean) => {
    if (!shouldEnable) return sync.disableSync();
    const answer = await (permission === 'undetermined' ? requestConsent() : sync.enableSync());
    // A user who has just refused the first prompt is not asked a second time.
    if (permission === 'denied' && answer === 'denied') {
      await offerSystemSettings(t('contacts.deniedTitle'), t('contacts.deniedMessage'));
    }
  }).run;

  return { isEnabled: isSyncEnabled && hasPermission, setEnabled };
}
