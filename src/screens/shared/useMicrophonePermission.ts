import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useApplication } from '@/state/application/application.context';

/** Returns a function that requests the permission, and shows the explainer if it is denied. */
export function useMicrophonePermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { device, dialogs } = useApplication();

  return async () => {
    if (await device.webRtc.requestMicrophonePermission()) return true;
    const shouldOpenSettings = await dialogs.confirm({
      title: t('calls.microphoneTitle'),
      message: t('calls.microphoneMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await Linking.openSettings();
    return false;
  };
}
