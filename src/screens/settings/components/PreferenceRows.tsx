import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LanguageRow } from '@/screens/shared/LanguageRow';
import { useContactSyncSetting } from '@/screens/shared/useContactSyncSetting';
import { useNotificationsSetting } from '@/screens/shared/useNotificationsSetting';
import { useApplication } from '@/state/application/application.context';

import { useAppearancePicker } from '../settings.flows';

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const appearanceMode = useValue(useApplication().preferences.appearanceMode$);
  const openAppearancePicker = useAppearancePicker();
  const notifications = useNotificationsSetting();
  const contactSync = useContactSyncSetting();
  return (
    <ListGroup>
      <LanguageRow />
      <ListRow
        icon="theme-light-dark"
        label={t('settings.appearance')}
        value={t(`settings.${appearanceMode}Appearance`)}
        hasChevron
        onPress={openAppearancePicker}
      />
      <SwitchRow
        icon="bell-outline"
        label={t('settings.notifications')}
        isOn={notifications.isEnabled}
        onChange={notifications.setEnabled}
      />
      <SwitchRow
        icon="account-sync-outline"
        label={t('settings.contactSync')}
        isOn={contactSync.isEnabled}
        onChange={contactSync.setEnabled}
      />
      <ListRow
        icon="lightning-bolt-outline"
        label={t('quickReplies.title')}
        hasChevron
        onPress={() => router.navigate('/quick-replies')}
      />
      <ListRow
        icon="cancel"
        label={t('safety.blockedTitle')}
        hasChevron
        onPress={() => router.navigate('/blocked')}
      />
      <ListRow
        icon="help-circle-outline"
        label={t('settings.help')}
        hasChevron
        onPress={() => router.navigate('/help')}
      />
    </ListGroup>
  );
}
