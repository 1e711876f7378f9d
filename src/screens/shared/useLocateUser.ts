import type { Coordinates } from '@domain/geo';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';

/** Reads the device's position for `onLocate`, or tells the user why there is none. */
export function useLocateUser(onLocate: (position: Coordinates) => void): Action {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { location } = useSession();

  return useAction(async () => {
    await location.refreshPosition();
    const { status, position } = location.state$.peek();
    if (position) return onLocate(position);
    if (status !== 'denied') return toasts.showToast(t('places.positionUnavailable'));

    const shouldOpenSettings = await dialogs.confirm({
      title: t('places.deniedTitle'),
      message: t('places.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await Linking.openSettings();
  });
}
