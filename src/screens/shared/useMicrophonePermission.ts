import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';

import { useSystemSettingsDialog } from './useSystemSettingsDialog';

/** Returns a function that requests the permission, and shows the explainer if it is denied. */
export function useMicrophonePermission(
  messageKey: 'calls.microphoneMessage' | 'voice.microphoneMessage',
): () => Promise<boolean> {
  const { t } = useTranslation();
  const { device } = useApplication();
  const showSettingsDialog = useSystemSettingsDialog();

  return async () => {
    if (await device.webRtc.requestMicrophonePermission()) return true;
    await showSettingsDialog(t('calls.microphoneTitle'), t(messageKey));
    return false;
  };
}
