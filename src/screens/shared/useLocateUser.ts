import type { Coordinates } from '@domain/geo';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';
import { useSystemSettingsDialog } from './useSystemSettingsDialog';

/** Reads the device's position for `onLocate`, or tells the user why there is none. */
export function useLocateUser(onLocate: (position: Coordinates) => void): Action {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { location } = useSession();
  const showSettingsDialog = useSystemSettingsDialog();

  return useAction(async () => {
    await location.refreshPosition();
    const { status, position } = location.state$.peek();
    if (position) return onLocate(position);
    if (status !== 'denied') return toasts.showToast(t('places.positionUnavailable'));
    await showSettingsDialog(t('places.deniedTitle'), t('places.deniedMessage'));
  });
}
