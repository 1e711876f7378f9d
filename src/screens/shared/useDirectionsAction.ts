import type { Coordinates } from '@domain/geo';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useApplication } from '@/state/application/application.context';

import { type Action, useAction } from './useAction';

/** A point, or an address for the maps app to search. */
type Destination = Coordinates | string;

function getDirectionsUrl(destination: Destination): string {
  const isAddress = typeof destination === 'string';
  const query = isAddress
    ? encodeURIComponent(destination)
    : `${destination.lat},${destination.lng}`;
  // A geo URI lets an Android user choose among the installed navigation apps.
  return Platform.OS === 'android'
    ? `geo:${isAddress ? '0,0' : query}?q=${query}`
    : `https://maps.apple.com/?daddr=${query}`;
}

/** Opens `destination` in the phone's maps app. */
export function useDirectionsAction(destination: Destination): Action {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  return useAction(() =>
    Linking.openURL(getDirectionsUrl(destination)).catch(() =>
      toasts.showToast(t('provider.noMapsApp')),
    ),
  );
}
